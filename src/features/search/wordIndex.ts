// Reads the index that server/contract/searchIndex.ts writes.
import type { EncodedPosting, SearchWordTable } from '../../../server/contract/searchIndex';
import type { Database } from '../../shared/services/AppServices';

/** The medications whose normalised text has `word` at offset `start`. */
export type Posting = { word: string; start: number; idGaps: number[] };

/** Conditions on an indexed word. `?1` is a word of the query. */
export const WORD_CONDITIONS = {
  startsWith: 'word >= ?1 AND word < ?1 || char(0x10ffff)',
  contains: 'instr(word, ?1)',
  startsOrEndsWith:
    'instr(word, ?1) AND ?1 IN (substr(word, 1, length(?1)), substr(word, -length(?1)))',
};

export const selectPostings = (
  database: Database,
  table: SearchWordTable,
  condition: keyof typeof WORD_CONDITIONS,
  queryWord: string,
): Posting[] => {
  // One JSON value reaches JavaScript several times faster than a row for each word.
  const [row] = database.selectRows<{ entries: string | null }>(
    `SELECT group_concat('[' || json_quote(word) || ',' || postings || ']') AS entries FROM ${table}
     WHERE ${WORD_CONDITIONS[condition]}`,
    [queryWord],
  );
  const entries: [string, EncodedPosting[]][] = JSON.parse(`[${row?.entries ?? ''}]`);
  const postings: Posting[] = [];
  for (const [word, encodedPostings] of entries) {
    for (const [start, idGaps] of encodedPostings) {
      postings.push({ word, start, idGaps });
    }
  }
  return postings;
};

export const decodeIds = ({ idGaps }: Posting): number[] => {
  let id = 0;
  return idGaps.map(gap => (id += gap));
};

const countIds = (postings: Posting[]) =>
  postings.reduce((count, { idGaps }) => count + idGaps.length, 0);

const renderText = (postings: Posting[]): string =>
  postings
    .sort((left, right) => left.start - right.start)
    .reduce(
      (text, { word, start }) => (start < text.length ? text : text.padEnd(start) + word),
      '',
    );

/**
 * Returns, by id, the text of each medication that is in every one of `postingLists` and, if it is
 * given, in `candidateIds`. A text has the words of `postingLists` at their offsets and spaces in
 * place of the others, so the matching rules treat it as they would the whole text.
 */
export const buildSparseTexts = (
  postingLists: readonly Posting[][],
  candidateIds?: readonly number[],
): Map<number, string> => {
  let candidates = candidateIds && new Map<number, Posting[]>(candidateIds.map(id => [id, []]));
  // The shortest list goes first, so that the longer ones only filter.
  for (const postings of [...postingLists].sort(
    (left, right) => countIds(left) - countIds(right),
  )) {
    const remaining = new Map<number, Posting[]>();
    for (const posting of postings) {
      for (const id of decodeIds(posting)) {
        const earlierPostings = candidates ? candidates.get(id) : [];
        if (earlierPostings) {
          remaining.set(id, [...(remaining.get(id) ?? earlierPostings), posting]);
        }
      }
    }
    candidates = remaining;
  }
  const texts = new Map<number, string>();
  candidates?.forEach((postings, id) => texts.set(id, renderText(postings)));
  return texts;
};

/** Returns those of `ids` that have several active substances. */
export const selectCombinationIds = (database: Database, ids: readonly number[]): Set<number> =>
  new Set(
    database
      .selectRows<{ id: number }>(
        'SELECT value AS id FROM json_each(?) WHERE value IN search_combination',
        [JSON.stringify(ids)],
      )
      .map(({ id }) => id),
  );
