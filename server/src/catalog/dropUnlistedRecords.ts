import type { SourceDataset, SourceRecords } from '../import/sourceRecords.ts';

export const UNLISTED_CIS_REASON = 'CIS not listed';

/** Drops the records whose CIS `medications` does not list, and adds them to `skippedCounts`. */
export const dropUnlistedRecords = (sources: SourceRecords): SourceRecords => {
  const listedCisCodes = new Set(sources.medications.records.map(({ cis }) => cis));

  const filterDataset = <Item extends { cis: string }>(dataset: SourceDataset<Item>) => {
    const records = dataset.records.filter(({ cis }) => listedCisCodes.has(cis));
    const droppedCount = dataset.records.length - records.length;
    const skippedCounts = {
      ...dataset.skippedCounts,
      ...(droppedCount > 0 && { [UNLISTED_CIS_REASON]: droppedCount }),
    };
    return { ...dataset, records, skippedCounts };
  };

  return {
    ...sources,
    presentations: filterDataset(sources.presentations),
    composition: filterDataset(sources.composition),
    evaluations: filterDataset(sources.evaluations),
    generics: filterDataset(sources.generics),
    prescriptionConditions: filterDataset(sources.prescriptionConditions),
    shortages: filterDataset(sources.shortages),
    safetyNotices: filterDataset(sources.safetyNotices),
  };
};
