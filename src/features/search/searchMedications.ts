import type { Database } from '../../shared/services/AppServices';
import { selectMedicationSummaries, type MedicationSummary } from '../medication/medicationSummary';
import { correctSpelling } from './correctSpelling';
import { findNameMatchIds } from './findNameMatchIds';
import { findSubstanceMatchIds } from './findSubstanceMatchIds';
import { interpretQuery } from './searchQuery';

export const MAX_RESULT_COUNT = 50;

export type SearchMatch = MedicationSummary;

export type SearchResult = {
  nameMatches: SearchMatch[];
  /** Medications that contain the typed substance and are not in `nameMatches`. */
  substanceMatches: SearchMatch[];
  /** Whether more than `MAX_RESULT_COUNT` medications match. */
  isTruncated: boolean;
  /** A near spelling that has matches. Null unless both lists are empty. */
  suggestion: string | null;
};

/** `ids` is in display order, and its first `nameMatchCount` items are the name matches. */
type MatchIds = { ids: number[]; nameMatchCount: number };

const findMatchIds = (database: Database, words: string[]): MatchIds | null => {
  const nameIds = findNameMatchIds(database, words, MAX_RESULT_COUNT + 1);
  const substanceIds =
    nameIds.length > MAX_RESULT_COUNT ? [] : findSubstanceMatchIds(database, words);
  const ids = [...new Set([...nameIds, ...substanceIds])];
  return ids.length === 0 ? null : { ids, nameMatchCount: nameIds.length };
};

const selectSummariesInOrder = (database: Database, ids: number[]): SearchMatch[] => {
  const summaries = selectMedicationSummaries(database, 'id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
  const ascendingIds = [...ids].sort((left, right) => left - right);
  return ids.flatMap(id => summaries[ascendingIds.indexOf(id)] ?? []);
};

const suggestQuery = (database: Database, words: string[]): string | null => {
  const correctedWords = correctSpelling(database, words);
  if (correctedWords === null) {
    return null;
  }
  if (words.length === 1 || findMatchIds(database, correctedWords) !== null) {
    return correctedWords.join(' ').toUpperCase();
  }
  const [firstWord = ''] = correctedWords;
  return firstWord === words[0] ? null : firstWord.toUpperCase();
};

export const searchMedications = (database: Database, query: string): SearchResult => {
  const interpretations = interpretQuery(query);
  for (const words of interpretations) {
    const matchIds = findMatchIds(database, words);
    if (matchIds !== null) {
      const matches = selectSummariesInOrder(database, matchIds.ids.slice(0, MAX_RESULT_COUNT));
      return {
        nameMatches: matches.slice(0, matchIds.nameMatchCount),
        substanceMatches: matches.slice(matchIds.nameMatchCount),
        isTruncated: matchIds.ids.length > MAX_RESULT_COUNT,
        suggestion: null,
      };
    }
  }
  const suggestion = suggestQuery(database, interpretations[0] ?? []);
  return { nameMatches: [], substanceMatches: [], isTruncated: false, suggestion };
};
