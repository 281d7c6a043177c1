// The matching rules. Texts and words are normalised.
import { isNumberWord } from '../../../server/contract/normalizeSearchText';

export type TextRange = { start: number; end: number };

type NameMatch = { rule: 'substring' | 'words'; ranges: TextRange[] };

/** A word may be the start of a longer one, but a number may not: 50 mg is not 500 mg. */
const getSearchTerm = (word: string) => (isNumberWord(word) ? ` ${word} ` : ` ${word}`);

/** Returns a range for each of `words` if each starts a word of `text`, in order. */
export const matchWords = (text: string, words: readonly string[]): TextRange[] | null => {
  const paddedText = ` ${text} `;
  const ranges: TextRange[] = [];
  let end = 0;
  for (const word of words) {
    const start = paddedText.indexOf(getSearchTerm(word), end);
    if (start === -1) {
      return null;
    }
    end = start + word.length;
    ranges.push({ start, end });
  }
  return ranges;
};

/** Whether `words` are consecutive words of `text`. The last may be the start of a word. */
export const containsPhrase = (text: string, words: readonly string[]): boolean => {
  const terminator = isNumberWord(words.at(-1) ?? '') ? ' ' : '';
  return ` ${text} `.includes(` ${words.join(' ')}${terminator}`);
};

export const matchName = (name: string, words: readonly string[]): NameMatch | null => {
  const phrase = words.join(' ');
  const start = name.indexOf(phrase);
  if (start !== -1) {
    return { rule: 'substring', ranges: [{ start, end: start + phrase.length }] };
  }
  const ranges = matchWords(name, words);
  return ranges && { rule: 'words', ranges };
};
