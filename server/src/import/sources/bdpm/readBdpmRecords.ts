import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { Publisher } from '../../../../contract/catalogRows.ts';
import { InputError } from '../../InputError.ts';
import type { SourceDataset, SourceRecords } from '../../sourceRecords.ts';
import { collectRecords, type RowParser } from '../collectRecords.ts';
import { indexHasLinks, parseHasLinkRow } from '../hasLinks.ts';
import type { SourceDirectory } from '../sourceDirectory.ts';
import {
  BDPM_BASE_URL,
  BDPM_DIRECTORY,
  BDPM_FILES,
  splitBdpmRows,
  type BdpmFile,
} from './bdpmFiles.ts';
import {
  parseCompositionRow,
  parseEvaluationRow,
  parseGenericRow,
  parseMedicationRow,
  parsePrescriptionConditionRow,
  parsePresentationRow,
  parseSafetyNoticeRow,
  parseShortageRow,
} from './parseBdpmRows.ts';

// A browser saves this file with the time of its generation in the name.
const SAFETY_NOTICE_FILE_NAME = /^CIS_InfoImportantes(?:_(20\d\d)(\d\d)(\d\d)\d{6}_bdpm)?\.txt$/;

const findSafetyNoticeFile = async (sourceDirectory: string): Promise<BdpmFile> => {
  const bdpmDirectory = path.join(sourceDirectory, BDPM_DIRECTORY);
  const fileNames = (await readdir(bdpmDirectory)).filter(fileName =>
    SAFETY_NOTICE_FILE_NAME.test(fileName),
  );
  if (fileNames.length > 1) {
    throw new InputError(
      { filePath: bdpmDirectory },
      `found ${fileNames.join(' and ')}; keep only the most recent one`,
    );
  }
  const [fileName, year, month, day] = SAFETY_NOTICE_FILE_NAME.exec(fileNames[0] ?? '') ?? [];
  return year === undefined
    ? BDPM_FILES.safetyNotices
    : {
        ...BDPM_FILES.safetyNotices,
        relativePath: `${BDPM_DIRECTORY}/${fileName}`,
        fileNameDate: `${year}-${month}-${day}`,
      };
};

export const readBdpmRecords = async (directory: SourceDirectory): Promise<SourceRecords> => {
  const readDataset = async <Item extends object>(
    file: BdpmFile,
    publisher: Publisher,
    parser: RowParser<string[], Item>,
  ): Promise<SourceDataset<Item>> => {
    const { filePath, text, updatedAt } = await directory.readFile(file);
    return {
      filePath,
      publisher,
      updatedAt,
      url: `${BDPM_BASE_URL}/telechargement`,
      ...collectRecords(filePath, splitBdpmRows(text, filePath, file.columnCount), parser),
    };
  };

  const medications = await readDataset(BDPM_FILES.medications, 'bdpm', {
    parseRow: parseMedicationRow,
    getKey: ({ cis }) => cis,
  });
  const hasLinks = await readDataset(BDPM_FILES.hasLinks, 'has', { parseRow: parseHasLinkRow });
  const urlsByHasCode = indexHasLinks(hasLinks.records);

  return {
    medications,
    presentations: await readDataset(BDPM_FILES.presentations, 'bdpm', {
      parseRow: parsePresentationRow,
      getKey: ({ cip13 }) => cip13,
    }),
    composition: await readDataset(BDPM_FILES.composition, 'bdpm', {
      parseRow: parseCompositionRow,
    }),
    evaluations: await readDataset(BDPM_FILES.evaluations, 'has', {
      parseRow: row => parseEvaluationRow(row, urlsByHasCode),
    }),
    generics: await readDataset(BDPM_FILES.generics, 'bdpm', { parseRow: parseGenericRow }),
    prescriptionConditions: await readDataset(BDPM_FILES.prescriptionConditions, 'bdpm', {
      parseRow: parsePrescriptionConditionRow,
    }),
    shortages: await readDataset(BDPM_FILES.shortages, 'ansm', {
      parseRow: parseShortageRow,
      getKey: shortage => JSON.stringify(shortage),
    }),
    safetyNotices: await readDataset(await findSafetyNoticeFile(directory.directoryPath), 'ansm', {
      parseRow: parseSafetyNoticeRow,
    }),
    lookups: { hasLinks },
  };
};
