import type { SourceDatasetId, SourceRecords } from '../import/sourceRecords.ts';

const SOURCE_DATASET_IDS: SourceDatasetId[] = [
  'medications',
  'presentations',
  'composition',
  'evaluations',
  'generics',
  'prescriptionConditions',
  'shortages',
  'safetyNotices',
];

/** Lists the datasets that the catalog credits, in a fixed order. */
export const listDatasets = (sources: SourceRecords) =>
  SOURCE_DATASET_IDS.map(id => ({ id, ...sources[id] }));
