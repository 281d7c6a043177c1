import { distance } from 'fastest-levenshtein';

import type { SearchWordTable } from '../../../server/contract/searchIndex';
import type { Database } from '../../shared/services/AppServices';

const WORD_TABLES: SearchWordTable[] = ['search_name_word', 'search_substance_word'];

/** Almost every shorter word is one edit away from an unrelated name. */
const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,}$/;
const TWO_EDIT_MIN_LENGTH = 6;

const isKnownWord = (database: Database, word: string): boolean =>
  WORD_TABLES.some(
    table =>
      database.selectRows(`SELECT 1 FROM ${table} WHERE word >= ?1 AND word < ?1 || '{' LIMIT 1`, [
        word,
      ]).length > 0,
  );

const splitEvenly = (word: string, partCount: number): string[] =>
  Array.from({ length: partCount }, (_, index) =>
    word.slice((index * word.length) / partCount, ((index + 1) * word.length) / partCount),
  );

const selectCandidates = (database: Database, word: string, maxDistance: number): string[] => {
  // `maxDistance` edits leave at least one of `maxDistance + 1` parts of the word intact.
  const parts = splitEvenly(word, maxDistance + 1);
  return WORD_TABLES.flatMap(table =>
    database.selectRows<{ word: string }>(
      `SELECT word FROM ${table}
       WHERE length(word) BETWEEN ? AND ? AND (${parts.map(() => 'instr(word, ?)').join(' OR ')})`,
      [word.length - maxDistance, word.length + maxDistance, ...parts],
    ),
  ).map(row => row.word);
};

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
