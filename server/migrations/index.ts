import type { Migration } from 'kysely';

import * as createCatalogTables from './001_createCatalogTables.ts';
import * as addRestoredVersion from './002_addRestoredVersion.ts';

/** Applied in the alphabetical order of their keys. */
export const migrations: Record<string, Migration> = {
  '001_createCatalogTables': createCatalogTables,
  '002_addRestoredVersion': addRestoredVersion,
};
