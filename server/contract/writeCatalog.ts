import type { CatalogRows } from './catalogRows.ts';
import { CATALOG_FORMAT_VERSION, CATALOG_SCHEMA } from './catalogSchema.ts';
import { insertRows, type SqliteWriter } from './sqliteWriter.ts';

/** Fills an empty SQLite database. The import and the app's tests both build catalogs with it. */
export const writeCatalog = (database: SqliteWriter, rows: CatalogRows): void => {
  database.run(`PRAGMA user_version = ${CATALOG_FORMAT_VERSION}; BEGIN; ${CATALOG_SCHEMA}`);
  for (const [tableName, tableRows] of Object.entries(rows)) {
    insertRows(database, tableName, tableRows);
  }
  database.run('COMMIT');
};
