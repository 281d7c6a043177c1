import initSqlJs from 'sql.js';

import type { CatalogRows } from '../../contract/catalogRows.ts';
import { writeCatalog } from '../../contract/writeCatalog.ts';

/** Returns the bytes of the SQLite file. Equal rows give equal bytes. */
export const createCatalogFile = async (rows: CatalogRows): Promise<Uint8Array> => {
  const database = new (await initSqlJs()).Database();
  try {
    // A failed build is discarded, so it needs no journal. The cache holds the whole real catalog.
    database.run('PRAGMA journal_mode = OFF; PRAGMA cache_size = -65536');
    writeCatalog(database, rows);
    return database.export();
  } finally {
    database.close();
  }
};
