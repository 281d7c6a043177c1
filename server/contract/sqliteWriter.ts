export type SqlValue = string | number | null;

/** The part of a sql.js database that writes a catalog. */
export type SqliteWriter = {
  run(sql: string): unknown;
  prepare(sql: string): { run(values: SqlValue[]): unknown; free(): unknown };
};

/** Running a statement costs more than binding a row, so each statement inserts several. */
const BATCH_ROW_COUNT = 50;

/** Inserts `rows`, whose keys are the column names of `tableName`. */
export const insertRows = (
  database: SqliteWriter,
  tableName: string,
  rows: readonly Record<string, SqlValue>[],
): void => {
  const columnNames = Object.keys(rows[0] ?? {});
  const rowPlaceholder = `(${columnNames.map(() => '?').join()})`;

  const insertBatches = (batchedRows: typeof rows, batchRowCount: number) => {
    if (batchedRows.length === 0) {
      return;
    }
    const placeholders = Array(batchRowCount).fill(rowPlaceholder);
    const statement = database.prepare(
      `INSERT INTO ${tableName} (${columnNames.join()}) VALUES ${placeholders.join()}`,
    );
    for (let start = 0; start < batchedRows.length; start += batchRowCount) {
      const values: SqlValue[] = [];
      for (const row of batchedRows.slice(start, start + batchRowCount)) {
        for (const columnName of columnNames) {
          values.push(row[columnName] ?? null);
        }
      }
      statement.run(values);
    }
    statement.free();
  };

  const remainderCount = rows.length % BATCH_ROW_COUNT;
  insertBatches(rows.slice(0, remainderCount), remainderCount);
  insertBatches(rows.slice(remainderCount), BATCH_ROW_COUNT);
};
