import { InputError } from '../InputError.ts';
import type { SourceRecords } from '../sourceRecords.ts';
import { readBdpmRecords } from './bdpm/readBdpmRecords.ts';
import { markHomeopathicMedications } from './markHomeopathicMedications.ts';
import { readOpenDataRecords } from './openData/readOpenDataRecords.ts';
import { openSourceDirectory, type SourceOptions } from './sourceDirectory.ts';
import { findSourceFormats } from './sourceFormats.ts';

const READERS = { bdpm: readBdpmRecords, 'open-data': readOpenDataRecords };

/** Reads the one source format that `options.sourceDirectory` holds. Throws an `InputError`. */
export const readSourceRecords = async (options: SourceOptions): Promise<SourceRecords> => {
  const [format, otherFormat] = findSourceFormats(options.sourceDirectory);
  if (!format || otherFormat) {
    throw new InputError(
      { filePath: options.sourceDirectory },
      `expected a directory with either bdpm/ or open-data/, found ${format ? 'both' : 'neither'}`,
    );
  }
  const records = await READERS[format](await openSourceDirectory(options));
  markHomeopathicMedications(records);
  return records;
};
