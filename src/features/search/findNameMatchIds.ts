import type { Database } from '../../shared/services/AppServices';
import { matchName } from './matchText';
import {
  buildSparseTexts,
  decodeIds,
  selectCombinationIds,
  selectPostings,
  type Posting,
} from './wordIndex';

type RankedMatch = { id: number; start: number; isWordMatch: boolean };

const compareStarts = (left: { start: number }, right: { start: number }) =>
  left.start - right.start;

/** Returns the earliest matches: at least `limit` if there are as many, and all ties with the last. */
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

const findSeveralWordMatches = (
  database: Database,
  words: string[],
  limit: number,
): RankedMatch[] => {
  // A substring can start inside a word. Under both rules, every later word starts one.
  const postingLists = words.map((word, index) =>
    selectPostings(
      database,
      'search_name_word',
      index === 0 ? 'startsOrEndsWith' : 'startsWith',
      word,
    ),
  );
  const matches: RankedMatch[] = [];
  buildSparseTexts(postingLists).forEach((text, id) => {
    const match = matchName(text, words);
    if (match?.ranges[0]) {
      matches.push({ id, start: match.ranges[0].start, isWordMatch: match.rule === 'words' });
    }
  });
  const lastStart = matches.sort(compareStarts)[limit - 1]?.start ?? Infinity;
  return matches.filter(({ start }) => start <= lastStart);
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
