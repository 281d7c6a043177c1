export type SqlValue = string | number | null;

/** The part of a sql.js database that writes a catalog. */
export type SqliteWriter = {
  run(sql: string): unknown;
  prepare(sql: string): { run(values: SqlValue[]): unknown; free(): unknown };
};

/** Inserts `rows`, whose keys are the column names of `tableName`. */
export const insertRows = (
  database: SqliteWriter,
  tableName: string,
  rows: readonly Record<string, SqlValue>[],
): void => {
  const [firstRow] = rows;
  if (firstRow === undefined) {
    return;
  }
  const columnNames = Object.keys(firstRow);
  const placeholders = columnNames.map(() => '?');
  const statement = database.prepare(
    `INSERT INTO ${tableName} (${columnNames.join()}) VALUES (${placeholders.join()})`,
  );
  for (const row of rows) {
    statement.run(columnNames.map(columnName => row[columnName] ?? null));
  }
  statement.free();
};
