import { pipeline } from 'node:stream/promises';

import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

import type { SqlValue } from '../../contract/sqliteWriter.ts';

type Row = Record<string, SqlValue>;

const CHUNK_LENGTH = 64 * 1024;

// In COPY's CSV format, an unquoted empty field is NULL and a quoted one is the empty string.
const formatField = (value: SqlValue = null) =>
  typeof value === 'string' ? `"${value.replaceAll('"', '""')}"` : (value ?? '');

function* formatChunks(snapshotId: number, columnNames: string[], rows: readonly Row[]) {
  let chunk = '';
  for (const row of rows) {
    chunk += snapshotId;
    for (const columnName of columnNames) {
      chunk += `,${formatField(row[columnName])}`;
    }
    chunk += '\n';
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield chunk;
}

/** Bulk-loads a snapshot's `rows`, whose keys are the column names of `tableName`. */
export const copyRows = async (
  client: pg.ClientBase,
  tableName: string,
  snapshotId: number,
  rows: readonly Row[],
): Promise<void> => {
  const [firstRow] = rows;
  if (firstRow !== undefined) {
    const columnNames = Object.keys(firstRow);
    const statement = `COPY ${tableName} (snapshot_id, ${columnNames.join()}) FROM STDIN (FORMAT csv)`;
    await pipeline(formatChunks(snapshotId, columnNames, rows), client.query(copyFrom(statement)));
  }
};
