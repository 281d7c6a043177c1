import { isNumberWord, normalizeSearchText } from '../../../server/contract/normalizeSearchText';

const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;

export const isSearchableQuery = (query: string): boolean =>
  query.length <= MAX_QUERY_LENGTH && normalizeSearchText(query).length >= MIN_QUERY_LENGTH;

/**
 * Returns the normalised words of each interpretation of `query`, the most likely first. A space
 * between digits separates thousands ("10 000"), two strengths ("5 160" for 5 mg/160 mg) or a
 * group of zeros that is still being typed ("10 0"). Names spell out micrograms.
 */
export const interpretQuery = (query: string): string[][] => {
  if (!isSearchableQuery(query)) {
    return [];
  }
  const spellings = [
    query,
    query.replace(/(\d)\s(?=[1-9])/g, '$1/'),
    query.replace(/(\d)\s(00?)$/, '$1$2'),
    query.replace(/(\d)\s?(?:[µμu]|mc)g\b/gi, '$1 microg'),
  ];
  return [...new Set(spellings.map(normalizeSearchText))].map(text => text.split(' '));
};

/** Splits "paracetamol 1000 mg" before its first number. */
export const splitAtStrength = (words: readonly string[]) => {
  const numberIndex = words.findIndex(isNumberWord);
  const splitIndex = numberIndex === -1 ? words.length : numberIndex;
  return { substanceWords: words.slice(0, splitIndex), strengthWords: words.slice(splitIndex) };
};
