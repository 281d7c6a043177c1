import { distance } from 'fastest-levenshtein';

import type { SearchWordTable } from '../../../server/contract/searchIndex';
import type { Database } from '../../shared/services/AppServices';
import { WORD_CONDITIONS } from './wordIndex';

const WORD_TABLES: SearchWordTable[] = ['search_name_word', 'search_substance_word'];

/** Almost every shorter word is one edit away from an unrelated name. */
const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,}$/;
const TWO_EDIT_MIN_LENGTH = 6;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

const isKnownWord = (database: Database, word: string): boolean =>
  WORD_TABLES.some(
    table =>
      database.selectRows(`SELECT 1 FROM ${table} WHERE ${WORD_CONDITIONS.startsWith} LIMIT 1`, [
        word,
      ]).length > 0,
  );

/** Returns `word` with its first letter removed, replaced, preceded or swapped with the second. */
const listInitialEdits = (word: string): string[] => [
  word.slice(1),
  word.replace(/(.)(.)/, '$2$1'),
  ...[...ALPHABET].flatMap(letter => [letter + word, letter + word.slice(1)]),
];

// A candidate has the same initial or differs only there, so that both lookups use the index.
const selectCandidates = (database: Database, word: string, maxDistance: number): string[] =>
  WORD_TABLES.flatMap(table => {
    const [row] = database.selectRows<{ words: string | null }>(
      `SELECT group_concat(word, ' ') AS words FROM ${table}
       WHERE (${WORD_CONDITIONS.startsWith} AND abs(length(word) - ?2) <= ?3)
         OR word IN (SELECT value FROM json_each(?4))`,
      [word.charAt(0), word.length, maxDistance, JSON.stringify(listInitialEdits(word))],
    );
    return row?.words?.split(' ') ?? [];
  });

const findNearestWord = (database: Database, word: string): string | null => {
  const maxDistance = word.length >= TWO_EDIT_MIN_LENGTH ? 2 : 1;
  const [nearest] = selectCandidates(database, word, maxDistance)
    .map(candidate => ({ candidate, editCount: distance(word, candidate) }))
    .filter(({ editCount }) => editCount <= maxDistance)
    .sort((left, right) => left.editCount - right.editCount);
  return nearest?.candidate ?? null;
};

/**
 * Returns `words` with the first unknown word replaced by the nearest word of a name or, failing
 * that, of a substance. Returns null when there is nothing to correct. Numbers are never changed.
 */
export const correctSpelling = (database: Database, words: string[]): string[] | null => {
  const unknownWord = words.find(
    word => CORRECTABLE_WORD_PATTERN.test(word) && !isKnownWord(database, word),
  );
  const nearestWord = unknownWord === undefined ? null : findNearestWord(database, unknownWord);
  return nearestWord === null
    ? null
    : words.map(word => (word === unknownWord ? nearestWord : word));
};
