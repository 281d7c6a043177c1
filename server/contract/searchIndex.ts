import type { CatalogRows, MedicationRow } from './catalogRows.ts';
import { normalizeSearchText } from './normalizeSearchText.ts';
import { insertRows, type SqliteWriter } from './sqliteWriter.ts';

/** A positional inverted index: one row for each distinct normalised word. */
export type SearchWordTable = 'search_name_word' | 'search_substance_word';

/**
 * The medications whose normalised text has a word at offset `start`. Each id is stored as its
 * difference from the previous one, which compresses far better than the id.
 */
export type EncodedPosting = [start: number, idGaps: number[]];

/** `postings` is a JSON array of `EncodedPosting`. */
export type SearchWordRow = { word: string; postings: string };

const SEARCH_SCHEMA = `
  CREATE TABLE search_name_word (word TEXT PRIMARY KEY, postings TEXT) WITHOUT ROWID;
  CREATE TABLE search_substance_word (word TEXT PRIMARY KEY, postings TEXT) WITHOUT ROWID;
  CREATE TABLE search_combination (medication_id INTEGER PRIMARY KEY);
`;

/** Two spaces, so that no normalised query spans two substances. */
const SUBSTANCE_SEPARATOR = '  ';
const SORT_KEY_DIGIT_COUNT = 12;

const compareStrings = (left: string, right: string) => (left < right ? -1 : left > right ? 1 : 0);

const getOrInsert = <Key, Value>(
  map: Pick<Map<Key, Value>, 'get'> & { set(key: Key, value: Value): unknown },
  key: Key,
  createValue: () => Value,
) => {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
};

// Sorting and indexing both need every normalised name.
const normalizedNames = new WeakMap<MedicationRow, string>();

const getNormalizedName = (row: MedicationRow): string =>
  getOrInsert(normalizedNames, row, () => normalizeSearchText(row.name));

const getSortKey = (row: MedicationRow): string => {
  const paddedName = getNormalizedName(row).replace(/(?:^| )\d+/g, integerPart =>
    integerPart.padStart(SORT_KEY_DIGIT_COUNT),
  );
  return `${paddedName}\t${row.cis}`;
};

/** Returns `rows` in alphabetical order of name, with numbers in numeric order, then by CIS. */
export const sortMedications = (rows: readonly MedicationRow[]): MedicationRow[] =>
  rows
    .map(row => ({ row, sortKey: getSortKey(row) }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
    .map(({ row }) => row);

const encodePosting = ([start, ids]: [number, number[]]): EncodedPosting => [
  start,
  ids.map((id, index) => id - (ids[index - 1] ?? 0)),
];

/** `texts[index]` is the normalised text of the medication whose id is `index + 1`. */
const writeWordTable = (database: SqliteWriter, tableName: SearchWordTable, texts: string[]) => {
  const postingsByWord = new Map<string, Map<number, number[]>>();
  texts.forEach((text, index) => {
    let start = 0;
    for (const word of text.split(' ')) {
      if (word !== '') {
        const idsByStart = getOrInsert(postingsByWord, word, () => new Map<number, number[]>());
        getOrInsert(idsByStart, start, () => []).push(index + 1);
      }
      start += word.length + 1;
    }
  });
  const rows: SearchWordRow[] = [...postingsByWord]
    .map(([word, idsByStart]) => ({
      word,
      postings: JSON.stringify([...idsByStart].map(encodePosting)),
    }))
    .sort((left, right) => compareStrings(left.word, right.word));
  insertRows(database, tableName, rows);
};

/** "chlorhydrate de metformine" already matches every query that "metformine" does. */
const dropContainedNames = (names: string[]): string[] =>
  names.filter(
    name =>
      name !== '' && !names.some(other => other !== name && ` ${other} `.includes(` ${name} `)),
  );

const getSubstanceTexts = (rows: CatalogRows): string[] => {
  const normalizedSubstances = new Map<string, string>();
  const namesByCis = new Map<string, Set<string>>();
  const addName = (cis: string, name: string) =>
    getOrInsert(namesByCis, cis, () => new Set<string>()).add(
      getOrInsert(normalizedSubstances, name, () => normalizeSearchText(name)),
    );
  for (const { cis, name } of rows.ingredient) {
    addName(cis, name);
  }
  for (const { cis, name, moiety_name } of rows.substance) {
    addName(cis, name);
    addName(cis, moiety_name);
  }
  return rows.medication.map(({ cis }) =>
    dropContainedNames([...(namesByCis.get(cis) ?? [])]).join(SUBSTANCE_SEPARATOR),
  );
};

const getCombinationRows = (rows: CatalogRows) => {
  const ingredientCounts = new Map<string, number>();
  for (const { cis } of rows.ingredient) {
    ingredientCounts.set(cis, (ingredientCounts.get(cis) ?? 0) + 1);
  }
  return rows.medication.flatMap(({ cis }, index) =>
    (ingredientCounts.get(cis) ?? 0) > 1 ? [{ medication_id: index + 1 }] : [],
  );
};

/**
 * Creates and fills the search tables. `rows.medication` must be in the order of
 * `sortMedications`, and `medication.id` must be the 1-based index in that order.
 */
export const writeSearchIndex = (database: SqliteWriter, rows: CatalogRows): void => {
  database.run(SEARCH_SCHEMA);
  writeWordTable(database, 'search_name_word', rows.medication.map(getNormalizedName));
  writeWordTable(database, 'search_substance_word', getSubstanceTexts(rows));
  insertRows(database, 'search_combination', getCombinationRows(rows));
};
