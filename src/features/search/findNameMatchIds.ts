import type { Database } from '../../shared/services/AppServices';
import { matchName } from './matchText';
import {
  buildSparseTexts,
  decodeIds,
  selectCombinationIds,
  selectPostings,
  type Posting,
} from './wordIndex';

const CANDIDATE_GROWTH_FACTOR = 4;

type RankedMatch = { id: number; start: number; isWordMatch: boolean };

const compareStarts = (left: { start: number }, right: { start: number }) =>
  left.start - right.start;

/** Returns the `limit` names that have `word` earliest and all ties with the last, in that order. */
const findEarliestMatches = (postings: Posting[], word: string, limit: number): RankedMatch[] => {
  const occurrences = postings
    .map(posting => ({ posting, start: posting.start + posting.word.indexOf(word) }))
    .sort(compareStarts);
  const matches = new Map<number, RankedMatch>();
  let previousStart = 0;
  for (const { posting, start } of occurrences) {
    if (matches.size >= limit && start > previousStart) {
      break;
    }
    for (const id of decodeIds(posting)) {
      if (!matches.has(id)) {
        matches.set(id, { id, start, isWordMatch: false });
      }
    }
    previousStart = start;
  }
  return [...matches.values()];
};

const findOneWordMatches = (database: Database, word: string, limit: number): RankedMatch[] => {
  // Names that start with the word outrank all others, and finding them needs no dictionary scan.
  const leadingPostings = selectPostings(database, 'search_name_word', 'startsWith', word).filter(
    ({ start }) => start === 0,
  );
  const leadingMatches = findEarliestMatches(leadingPostings, word, limit);
  return leadingMatches.length >= limit
    ? leadingMatches
    : findEarliestMatches(
        selectPostings(database, 'search_name_word', 'contains', word),
        word,
        limit,
      );
};

const verifyCandidates = (postingLists: Posting[][], words: string[], candidateIds: number[]) => {
  const matches: RankedMatch[] = [];
  buildSparseTexts(postingLists, candidateIds).forEach((text, id) => {
    const match = matchName(text, words);
    if (match?.ranges[0]) {
      matches.push({ id, start: match.ranges[0].start, isWordMatch: match.rule === 'words' });
    }
  });
  return matches;
};

const findSeveralWordMatches = (
  database: Database,
  words: string[],
  limit: number,
): RankedMatch[] => {
  const [firstWord = '', ...laterWords] = words;
  // A substring can start inside a word. Under both rules, every later word starts one.
  const firstPostings = selectPostings(database, 'search_name_word', 'startsOrEndsWith', firstWord);
  if (firstPostings.length === 0) {
    return [];
  }
  const postingLists = [
    firstPostings,
    ...laterWords.map(word => selectPostings(database, 'search_name_word', 'startsWith', word)),
  ];
  // No match starts before the first word does, so the names that have it earliest usually suffice.
  for (let count = limit * CANDIDATE_GROWTH_FACTOR; ; count *= CANDIDATE_GROWTH_FACTOR) {
    const candidates = findEarliestMatches(firstPostings, firstWord, count);
    const matches = verifyCandidates(
      postingLists,
      words,
      candidates.map(({ id }) => id),
    );
    if (candidates.length < count) {
      return matches;
    }
    const lastStart = candidates.at(-1)?.start ?? 0;
    const certainMatches = matches.filter(({ start }) => start <= lastStart);
    if (certainMatches.length >= limit) {
      return certainMatches;
    }
  }
};

/** Returns the ids of the first `limit` medications whose name matches `words`, in display order. */
export const findNameMatchIds = (database: Database, words: string[], limit: number): number[] => {
  const matches =
    words.length === 1
      ? findOneWordMatches(database, words.join(''), limit)
      : findSeveralWordMatches(database, words, limit);
  const combinationIds = selectCombinationIds(
    database,
    matches.filter(({ isWordMatch }) => isWordMatch).map(({ id }) => id),
  );
  return matches
    .sort(
      (left, right) =>
        compareStarts(left, right) ||
        Number(left.isWordMatch) - Number(right.isWordMatch) ||
        Number(combinationIds.has(left.id)) - Number(combinationIds.has(right.id)) ||
        left.id - right.id,
    )
    .slice(0, limit)
    .map(({ id }) => id);
};
