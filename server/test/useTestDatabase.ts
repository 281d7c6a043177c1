import { afterAll, beforeAll, beforeEach } from 'vitest';

import { ENTITY_TABLE_NAMES } from '../src/database/tables.ts';
import { withSession } from '../src/database/withSession.ts';
import { importCatalog, type ImportOptions } from '../src/publish/importCatalog.ts';
import { createTestDatabase } from './createTestDatabase.ts';

/** Gives the calling test file its own database, emptied before each test. */
export const useTestDatabase = () => {
  let testDatabase: Awaited<ReturnType<typeof createTestDatabase>>;

  const selectRows = async (statement: string) =>
    (await withSession(testDatabase.databaseUrl, ({ client }) => client.query(statement))).rows;

  beforeAll(async () => {
    testDatabase = await createTestDatabase();
  });
  beforeEach(async () => {
    const tableNames = [
      'catalog_version',
      'snapshot',
      'leaflet',
      'leaflet_conversion',
      'leaflet_document',
      ...ENTITY_TABLE_NAMES,
    ];
    await selectRows(tableNames.map(tableName => `DELETE FROM ${tableName}`).join(';'));
  });
  afterAll(() => testDatabase.dropDatabase());

  return {
    get databaseUrl() {
      return testDatabase.databaseUrl;
    },
    selectRows,
    runImport: (
      { sourceDirectory }: { sourceDirectory: string },
      options?: Partial<ImportOptions>,
    ) => importCatalog({ databaseUrl: testDatabase.databaseUrl, sourceDirectory, ...options }),
    selectVersionNumbers: async () =>
      (await selectRows('SELECT version FROM catalog_version ORDER BY 1')).map(row => row.version),
  };
};
