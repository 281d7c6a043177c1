import { sql } from 'kysely';

import type { Tables } from './tables.ts';
import type { Session } from './withSession.ts';

type SnapshotTableName = {
  [TableName in keyof Tables]: Tables[TableName] extends { snapshot_id: number }
    ? TableName
    : never;
}[keyof Tables];

/** Returns no rows when `snapshotId` is undefined, as it is before the first import. */
export const selectSnapshotRows = async <TableName extends SnapshotTableName>(
  { database }: Session,
  tableName: TableName,
  snapshotId: number | undefined,
): Promise<Tables[TableName][]> => {
  const { rows } = await sql<Tables[TableName]>`
    SELECT * FROM ${sql.table(tableName)} WHERE snapshot_id = ${snapshotId ?? null}
  `.execute(database);
  return rows;
};
