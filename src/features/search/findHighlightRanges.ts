import { mapSearchText } from '../../../server/contract/normalizeSearchText';
import { matchName, matchWords, type TextRange } from './matchText';
import { interpretQuery, splitAtStrength } from './searchQuery';

const findNormalizedRanges = (normalizedName: string, query: string): TextRange[] => {
  const interpretations = interpretQuery(query);
  const candidates = [
    ...interpretations.map(words => matchName(normalizedName, words)?.ranges),
    // The name of a substance match holds only the typed strength.
    ...interpretations.map(words =>
      matchWords(normalizedName, splitAtStrength(words).strengthWords),
    ),
  ];
  return candidates.find(ranges => ranges?.length) ?? [];
};

/**
 * Returns the ranges of `text` that `query` matches, in order. When `text` is a medication's title
 * or form description, pass its whole `name`, because a match can span both.
 */
export const findHighlightRanges = (text: string, query: string, name = text): TextRange[] => {
  const textOffset = name.startsWith(text) ? 0 : name.lastIndexOf(text);
  if (textOffset === -1) {
    return [];
  }
  const { text: normalizedName, sourceStarts, sourceEnds } = mapSearchText(name);
  return findNormalizedRanges(normalizedName, query)
    .map(({ start, end }) => ({
      start: Math.max((sourceStarts[start] ?? 0) - textOffset, 0),
      end: Math.min((sourceEnds[end - 1] ?? 0) - textOffset, text.length),
    }))
    .filter(({ start, end }) => start < end);
};
