import type { SourceDataset, SourceRecords } from '../../sourceRecords.ts';
import { collectRecords } from '../collectRecords.ts';
import { parseCis } from '../fields.ts';
import { indexHasLinks, parseHasLinkRow } from '../hasLinks.ts';
import { convertToSingleLine } from '../plainText.ts';
import type { SourceDirectory } from '../sourceDirectory.ts';
import {
  DATA_GOUV_BASE_URL,
  DATASET_SLUGS,
  OPEN_DATA_FILES,
  type OpenDataFile,
} from './openDataFiles.ts';
import { parseCsvRows } from './parseCsvRows.ts';
import {
  getComponentKey,
  parseCompositionRow,
  parseEvaluationRow,
  parseGenericRow,
  parseMedicationRow,
  parsePrescriptionConditionRow,
  parsePresentationRow,
  parseSafetyNoticeRow,
  parseShortageRow,
} from './parseOpenDataRows.ts';

const readDataset = async <Column extends string, Item extends object>(
  directory: SourceDirectory,
  file: OpenDataFile<Column>,
  parseRow: (row: Record<Column, string>, fileDate: string) => Item | string,
  getKey?: (record: Item) => string,
): Promise<SourceDataset<Item>> => {
  const { filePath, text, updatedAt } = await directory.readFile(file);
  return {
    filePath,
    publisher: file.publisher,
    updatedAt,
    url: `${DATA_GOUV_BASE_URL}/datasets/${DATASET_SLUGS[file.publisher]}`,
    ...collectRecords(filePath, parseCsvRows(text, filePath, file), {
      parseRow: row => parseRow(row, updatedAt),
      getKey,
    }),
  };
};

const indexHolders = (records: { cis: string; holder: string }[]): Map<string, Set<string>> => {
  const holdersByCis = new Map<string, Set<string>>();
  for (const { cis, holder } of records.filter(record => record.holder !== '')) {
    holdersByCis.set(cis, (holdersByCis.get(cis) ?? new Set<string>()).add(holder));
  }
  return holdersByCis;
};

const readComposition = async (directory: SourceDirectory) => {
  const components = await readDataset(
    directory,
    OPEN_DATA_FILES.components,
    row => row,
    getComponentKey,
  );
  const componentsByKey = new Map(components.records.map(row => [getComponentKey(row), row]));
  return readDataset(directory, OPEN_DATA_FILES.composition, row =>
    parseCompositionRow(row, componentsByKey),
  );
};

const readPrescriptionConditions = async (directory: SourceDirectory) => {
  const labels = await readDataset(
    directory,
    OPEN_DATA_FILES.conditionLabels,
    row => row,
    ({ code }) => code,
  );
  const labelsByCode = new Map(
    labels.records.map(row => [row.code, row.libelle_long || row.libelle_court]),
  );
  return readDataset(directory, OPEN_DATA_FILES.prescriptionConditions, row =>
    parsePrescriptionConditionRow(row, labelsByCode),
  );
};

export const readOpenDataRecords = async (directory: SourceDirectory): Promise<SourceRecords> => {
  const holders = await readDataset(directory, OPEN_DATA_FILES.holders, row => ({
    cis: parseCis(row.cis),
    holder: convertToSingleLine(row.raison_sociale_longue || row.raison_sociale),
  }));
  const holdersByCis = indexHolders(holders.records);
  const hasLinks = await readDataset(directory, OPEN_DATA_FILES.hasLinks, ({ code, url }) =>
    parseHasLinkRow([code, url]),
  );
  const urlsByHasCode = indexHasLinks(hasLinks.records);
  const presentations = await readDataset(
    directory,
    OPEN_DATA_FILES.presentations,
    parsePresentationRow,
    ({ cip13 }) => cip13,
  );
  const marketedCisCodes = new Set(
    presentations.records.filter(({ isMarketed }) => isMarketed).map(({ cis }) => cis),
  );
  return {
    medications: await readDataset(
      directory,
      OPEN_DATA_FILES.medications,
      row => parseMedicationRow(row, holdersByCis, marketedCisCodes),
      ({ cis }) => cis,
    ),
    presentations,
    composition: await readComposition(directory),
    // HAS repeats an evaluation for each presentation of the medication.
    evaluations: await readDataset(
      directory,
      OPEN_DATA_FILES.evaluations,
      row => parseEvaluationRow(row, urlsByHasCode),
      evaluation => JSON.stringify(evaluation),
    ),
    generics: await readDataset(directory, OPEN_DATA_FILES.generics, parseGenericRow),
    prescriptionConditions: await readPrescriptionConditions(directory),
    shortages: await readDataset(directory, OPEN_DATA_FILES.shortages, parseShortageRow, shortage =>
      JSON.stringify(shortage),
    ),
    safetyNotices: await readDataset(
      directory,
      OPEN_DATA_FILES.safetyNotices,
      parseSafetyNoticeRow,
    ),
    lookups: { holders, hasLinks },
  };
};
