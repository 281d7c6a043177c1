const LETTERS = 'A-Za-zµÀ-ÖØ-öø-ɏΈ-ώ\\u1e00-\\u1eff\\ufb00-\\ufb04';
/** Combining accents, the soft hyphen and the zero-width space. */
const IGNORED = '\\u0300-\\u036f\\u00ad\\u200b';
const SEPARATORS = '\\s\\x00-\\x1f\\-\\u2010-\\u2015\\u2212\'’‘ʼ`´.,;:!?…()[\\]{}/"«»“”*^+';
const SCRIPT_DIGITS = '⁰¹²³⁴-⁹₀-₉';

// "10 000" is one number. "D3 500 mg" is not, nor is a strength of 100 after a brand's own number,
// as in "MIXTARD 30 100 UI/ml".
const SPACED_THOUSANDS = '[1-9]\\d{0,2}(?!\\s100(?!\\s000))(?:\\s\\d{3})+(?!\\d)';
// Only a last group of zeros tells "750.000" from a decimal.
const DOTTED_THOUSANDS = '[1-9]\\d{0,2}(?:\\.\\d{3})*\\.000(?!\\d)';
const DOTTED_THOUSANDS_PATTERN = new RegExp(`^${DOTTED_THOUSANDS}$`);

const WORD_PATTERN = new RegExp(
  [
    `[${LETTERS}][${IGNORED}${LETTERS}]*`,
    DOTTED_THOUSANDS,
    `(?:\\b${SPACED_THOUSANDS}|\\d+)(?:[.,]\\d+)?`,
    `[${SCRIPT_DIGITS}]+`,
    `[^${IGNORED}${LETTERS}${SEPARATORS}${SCRIPT_DIGITS}\\d]+`,
  ].join('|'),
  'g',
);
const FOLDABLE_PATTERN = new RegExp(`[${IGNORED}${LETTERS}${SCRIPT_DIGITS}]`);
const IGNORED_PATTERN = new RegExp(`[${IGNORED}]`, 'g');

/** Normalised text, with the source range of each of its UTF-16 code units. */
export type MappedSearchText = {
  text: string;
  sourceStarts: number[];
  sourceEnds: number[];
};

export const isNumberWord = (word: string): boolean => word >= '0' && word < ':';

const foldedCharacters = new Map<string, string>();

const foldCharacter = (character: string): string => {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    // The upper-case round trip maps the micro sign and the Greek mu to one character.
    folded = FOLDABLE_PATTERN.test(character)
      ? character
          .toUpperCase()
          .toLowerCase()
          .normalize('NFKD')
          .replace(IGNORED_PATTERN, '')
          .replace('œ', 'oe')
          .replace('æ', 'ae')
      : character;
    foldedCharacters.set(character, folded);
  }
  return folded;
};

const foldNumber = (number: string): string => {
  if (/^\d+$/.test(number)) {
    return number;
  }
  if (DOTTED_THOUSANDS_PATTERN.test(number)) {
    return number.replace(/\./g, '');
  }
  // "0,50" is "0.5" and "1,0" is "1". "1,000" keeps its zeros: in English it is a thousand.
  return number
    .replace(/\s/g, '')
    .replace(',', '.')
    .replace(/(\.\d*[1-9])0+$|^([1-9]\d*)\.00?$/, '$1$2');
};

const foldWord = (word: string): string =>
  isNumberWord(word) ? foldNumber(word) : word.replace(/[^A-Za-z]/g, foldCharacter).toLowerCase();

/**
 * Returns lower-case, unaccented words separated by single spaces. Hyphens, apostrophes and
 * punctuation separate words. A number, a superscript and a run of symbols are each their own
 * word: "Co-Rénitec 2,50mg" becomes "co renitec 2.5 mg".
 */
export const normalizeSearchText = (source: string): string =>
  (source.match(WORD_PATTERN) ?? []).map(foldWord).join(' ');

/** Returns how many code units of the folded word each code unit of `word` gives. */
const getFoldedLengths = (word: string, foldedWord: string): number[] => {
  if (!isNumberWord(word)) {
    return word.split('').map(character => foldCharacter(character).length);
  }
  let foldedIndex = 0;
  return word.split('').map(character => {
    const length = character.replace(',', '.') === foldedWord[foldedIndex] ? 1 : 0;
    foldedIndex += length;
    return length;
  });
};

/** Normalises `source` as `normalizeSearchText` does, and keeps the offsets that highlights need. */
export const mapSearchText = (source: string): MappedSearchText => {
  const foldedWords: string[] = [];
  const sourceStarts: number[] = [];
  const sourceEnds: number[] = [];

  for (const { 0: word, index: wordStart } of source.matchAll(WORD_PATTERN)) {
    if (foldedWords.length > 0) {
      sourceStarts.push(wordStart);
      sourceEnds.push(wordStart);
    }
    const foldedWord = foldWord(word);
    foldedWords.push(foldedWord);
    getFoldedLengths(word, foldedWord).forEach((length, offset) => {
      for (let count = 0; count < length; count++) {
        sourceStarts.push(wordStart + offset);
        sourceEnds.push(wordStart + offset + 1);
      }
      // A dropped character, such as a combining accent, belongs to the character before it.
      sourceEnds[sourceEnds.length - 1] = wordStart + offset + 1;
    });
  }
  return { text: foldedWords.join(' '), sourceStarts, sourceEnds };
};
