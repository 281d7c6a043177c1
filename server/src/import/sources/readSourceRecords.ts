import type { SourceRecords } from '../sourceRecords.ts';
import { readBdpmRecords } from './bdpm/readBdpmRecords.ts';
import { markHomeopathicMedications } from './markHomeopathicMedications.ts';
import { openSourceDirectory, type SourceOptions } from './sourceDirectory.ts';

export const readSourceRecords = async (options: SourceOptions): Promise<SourceRecords> => {
  const records = await readBdpmRecords(await openSourceDirectory(options));
  markHomeopathicMedications(records);
  return records;
};
