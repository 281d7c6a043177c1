import type { DatasetId, DatasetRow } from '../../../server/contract/catalogRows';
import type { Database } from '../../shared/services/AppServices';

export type Datasets = Partial<Record<DatasetId, DatasetRow>>;

// A catalog file never changes while it is open.
const datasetsByDatabase = new WeakMap<Database, Datasets>();

/** Returns the publisher, date and link of each dataset in the catalog. */
export const findDatasets = (database: Database): Datasets => {
  let datasets = datasetsByDatabase.get(database);
  if (datasets === undefined) {
    const rows = database.selectRows<DatasetRow>('SELECT * FROM dataset');
    datasets = Object.fromEntries(rows.map(row => [row.id, row]));
    datasetsByDatabase.set(database, datasets);
  }
  return datasets;
};
