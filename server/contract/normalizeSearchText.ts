const SEPARATOR = ' ';
const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015\u2212'’‘ʼ`´.,;:!?…()[\]{}/"«»“”]/;
const IGNORED_PATTERN = /[\u0300-\u036f]|\u00ad|\u200b/g;

/** Normalised text, with the source range of each of its UTF-16 code units. */
export type MappedSearchText = {
  text: string;
  sourceStarts: number[];
  sourceEnds: number[];
};

const foldedCharacters = new Map<string, string>();

const foldCharacter = (character: string): string => {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    // The upper-case round trip maps the micro sign and the Greek mu to one character.
    folded = SEPARATOR_PATTERN.test(character)
      ? SEPARATOR
      : character
          .toUpperCase()
          .toLowerCase()
          .normalize('NFD')
          .replace(IGNORED_PATTERN, '')
          .replace('œ', 'oe')
          .replace('æ', 'ae');
    foldedCharacters.set(character, folded);
  }
  return folded;
};

const isDigit = (character: string): boolean => character >= '0' && character <= '9';

const isDecimalSeparator = (source: string, index: number): boolean =>
  (source[index] === ',' || source[index] === '.') &&
  isDigit(source.charAt(index - 1)) &&
  isDigit(source.charAt(index + 1));

/** Normalises `source` as `normalizeSearchText` does, and keeps the offsets that highlights need. */
export const mapSearchText = (source: string): MappedSearchText => {
  let text = '';
  const sourceStarts: number[] = [];
  const sourceEnds: number[] = [];
  let isSeparatorPending = false;
  let isInNumber = false;

  const appendText = (fragment: string, start: number, end: number) => {
    text += fragment;
    while (sourceStarts.length < text.length) {
      sourceStarts.push(start);
      sourceEnds.push(end);
    }
  };

  for (let index = 0; index < source.length; index++) {
    const isDecimal = isDecimalSeparator(source, index);
    const folded = isDecimal ? '.' : foldCharacter(source.charAt(index));
    if (folded === SEPARATOR) {
      isSeparatorPending = true;
    } else if (folded !== '') {
      const isNumeric = isDecimal || isDigit(folded);
      if (text !== '' && (isSeparatorPending || isNumeric !== isInNumber)) {
        appendText(SEPARATOR, index, index);
      }
      appendText(folded, index, index + 1);
      isSeparatorPending = false;
      isInNumber = isNumeric;
    }
  }
  return { text, sourceStarts, sourceEnds };
};

/**
 * Returns lower-case, unaccented words separated by single spaces. Hyphens, apostrophes and
 * punctuation separate words, and a number is its own word: "Co-Rénitec 2,5mg" becomes
 * "co renitec 2.5 mg".
 */
export const normalizeSearchText = (source: string): string => mapSearchText(source).text;
