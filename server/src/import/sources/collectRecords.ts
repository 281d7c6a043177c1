import { isDeepStrictEqual } from 'node:util';
import { InputError } from '../InputError.ts';
import { FieldError } from './fields.ts';

export type NumberedRow<Row> = { lineNumber: number; row: Row };

export type RowParser<Row, Item> = {
  /** Returns the row's record, or the reason to skip the row. Throws a `FieldError`. */
  parseRow: (row: Row) => Item | string;
  /** Records that share a key must be equal, and only the first is kept. */
  getKey?: (record: Item) => string;
};

type CollectedRecords<Item> = { records: Item[]; skippedCounts: Record<string, number> };

export const collectRecords = <Row, Item extends object>(
  filePath: string,
  rows: Iterable<NumberedRow<Row>>,
  { parseRow, getKey }: RowParser<Row, Item>,
): CollectedRecords<Item> => {
  const records: Item[] = [];
  const skippedCounts: Record<string, number> = {};
  const recordsByKey = new Map<string, Item>();

  const parseUniqueRow = (row: Row): Item | string => {
    const record = parseRow(row);
    if (typeof record === 'string' || !getKey) {
      return record;
    }
    const key = getKey(record);
    const firstRecord = recordsByKey.get(key);
    if (!firstRecord) {
      recordsByKey.set(key, record);
      return record;
    }
    if (!isDeepStrictEqual(firstRecord, record)) {
      throw new FieldError('code', key, 'a unique code, but an earlier row has other values');
    }
    return 'duplicate row';
  };

  for (const { lineNumber, row } of rows) {
    try {
      const result = parseUniqueRow(row);
      if (typeof result === 'string') {
        skippedCounts[result] = (skippedCounts[result] ?? 0) + 1;
      } else {
        records.push(result);
      }
    } catch (error) {
      throw error instanceof FieldError
        ? new InputError({ filePath, lineNumber }, error.message)
        : error;
    }
  }
  return { records, skippedCounts };
};
