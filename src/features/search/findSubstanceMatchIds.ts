import type { SearchWordTable } from '../../../server/contract/searchIndex';
import type { Database } from '../../shared/services/AppServices';
import { containsPhrase, matchWords } from './matchText';
import { splitAtStrength } from './searchQuery';
import { buildSparseTexts, selectCombinationIds, selectPostings } from './wordIndex';

/** A shorter word starts too many others: the "d" of "vitamine d" would match any "de". */
const MIN_UNORDERED_WORD_LENGTH = 3;

const selectTexts = (
  database: Database,
  table: SearchWordTable,
  words: string[],
  candidateIds?: number[],
) =>
  buildSparseTexts(
    words.map(word => selectPostings(database, table, 'startsWith', word)),
    candidateIds,
  );

const findContainingIds = (database: Database, substanceWords: string[]): number[] => {
  const isAnyOrderAllowed = substanceWords.every(word => word.length >= MIN_UNORDERED_WORD_LENGTH);
  return [...selectTexts(database, 'search_substance_word', substanceWords)]
    .filter(([, text]) => isAnyOrderAllowed || containsPhrase(text, substanceWords))
    .map(([id]) => id);
};

const findUnsortedIds = (database: Database, words: string[]): number[] => {
  const { substanceWords, strengthWords } = splitAtStrength(words);
  const ids = findContainingIds(database, substanceWords);
  if (ids.length === 0 || strengthWords.length === 0) {
    return ids;
  }
  const names = selectTexts(database, 'search_name_word', strengthWords, ids);
  // The number is not a strength when it belongs to the substance, as in "vitamine B12".
  const substances = selectTexts(database, 'search_substance_word', words, ids);
  return ids.filter(
    id =>
      matchWords(names.get(id) ?? '', strengthWords) !== null ||
      containsPhrase(substances.get(id) ?? '', words),
  );
};

/**
 * Returns the ids of the medications that contain the substances in `words` and have its strength
 * in their name. Those with a single substance come first, each group in alphabetical order.
 */
export const findSubstanceMatchIds = (database: Database, words: string[]): number[] => {
  const ids = findUnsortedIds(database, words);
  const combinationIds = selectCombinationIds(database, ids);
  return ids.sort(
    (left, right) =>
      Number(combinationIds.has(left)) - Number(combinationIds.has(right)) || left - right,
  );
};
