import type { SourceDataset, SourceDatasetId, SourceRecords } from '../import/sourceRecords.ts';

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

/** Lists the datasets that the source publishes, in a fixed order. */
export const listDatasets = (sources: SourceRecords) =>
  SOURCE_DATASET_IDS.flatMap(id => {
    const dataset: SourceDataset<unknown> | undefined = sources[id];
    return dataset === undefined ? [] : [{ id, ...dataset }];
  });
