import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { UNLISTED_CIS_REASON } from '../catalog/dropUnlistedRecords.ts';
import { computeHash } from '../computeHash.ts';
import type { Tables } from '../database/tables.ts';
import type { Session } from '../database/withSession.ts';
import {
  convertLeaflet,
  LEAFLET_CONVERTER_VERSION,
  MAX_LEAFLET_BYTES,
} from '../import/leaflets/convertLeaflet.ts';
import type { MedicationRecord } from '../import/sourceRecords.ts';
import { storeLeafletDocument } from './leafletDocuments.ts';

const PROGRESS_INTERVAL = 250;

export type LeafletLink = Omit<Tables['leaflet'], 'snapshot_id'>;

export type LeafletReport = {
  /** Files that were parsed, because they are new or changed. */
  parsedCount: number;
  skippedCounts: Record<string, number>;
  rejections: { cis: string; cause: string }[];
};

type LeafletSource = Pick<MedicationRecord, 'cis' | 'leafletUrl'>;

type Conversion = Pick<Tables['leaflet_conversion'], 'document_hash' | 'rejection_cause'>;

const readLeafletFile = (filePath: string): { bytes: Buffer } | { cause: string } => {
  try {
    const { size } = statSync(filePath);
    return size > MAX_LEAFLET_BYTES
      ? { cause: `the file has ${size} bytes; the limit is ${MAX_LEAFLET_BYTES}` }
      : { bytes: readFileSync(filePath) };
  } catch (error) {
    return { cause: `the file is unreadable (${(error as NodeJS.ErrnoException).code})` };
  }
};

const convertAndStoreDocument = async (
  session: Session,
  { cis, leafletUrl: sourceUrl }: LeafletSource,
  bytes: Buffer,
): Promise<Conversion> => {
  const result = convertLeaflet(bytes, { sourceUrl });
  if (result.kind !== 'converted') {
    return {
      document_hash: null,
      rejection_cause: result.kind === 'rejected' ? result.cause : null,
    };
  }
  const { introductionHtml, sections, updatedAt, usesExcerpt } = result;
  const leaflet = { cis, introductionHtml, sections, sourceUrl, updatedAt };
  const hash = await storeLeafletDocument(session, leaflet, usesExcerpt);
  return { document_hash: hash, rejection_cause: null };
};

/**
 * Converts each new or changed `<cis>.html` of `leafletDirectory`, one at a time. A medication
 * gets a link only if its present file converts, whatever was published for it before.
 */
export const importLeaflets = async (
  session: Session,
  leafletDirectory: string,
  medications: LeafletSource[],
  onProgress?: (message: string) => void,
): Promise<{ links: LeafletLink[]; report: LeafletReport }> => {
  const { database } = session;
  const medicationsByFileName = new Map(medications.map(source => [`${source.cis}.html`, source]));
  const storedConversions = await database.selectFrom('leaflet_conversion').selectAll().execute();
  const conversionsByInputHash = new Map(storedConversions.map(row => [row.input_hash, row]));
  const links: LeafletLink[] = [];
  const report: LeafletReport = { parsedCount: 0, skippedCounts: {}, rejections: [] };

  const countSkipped = (reason: string) => {
    report.skippedCounts[reason] = (report.skippedCounts[reason] ?? 0) + 1;
  };

  const convertFile = async (source: LeafletSource, fileName: string): Promise<Conversion> => {
    const file = readLeafletFile(path.join(leafletDirectory, fileName));
    if ('cause' in file) {
      return { document_hash: null, rejection_cause: file.cause };
    }
    const { cis, leafletUrl } = source;
    const inputHash = computeHash(`${LEAFLET_CONVERTER_VERSION} ${cis} ${leafletUrl} `, file.bytes);
    const storedConversion = conversionsByInputHash.get(inputHash);
    if (storedConversion !== undefined) {
      return storedConversion;
    }
    report.parsedCount++;
    const conversion = await convertAndStoreDocument(session, source, file.bytes);
    const columns = { input_hash: inputHash, ...conversion };
    await database
      .insertInto('leaflet_conversion')
      .values({ cis, ...columns })
      .onConflict(conflict => conflict.column('cis').doUpdateSet(columns))
      .execute();
    return conversion;
  };

  const fileNames = readdirSync(leafletDirectory).sort();
  for (const [index, fileName] of fileNames.entries()) {
    if (index % PROGRESS_INTERVAL === 0) {
      onProgress?.(`Importing leaflets: ${index} of ${fileNames.length}`);
    }
    const source = medicationsByFileName.get(fileName);
    if (source === undefined) {
      countSkipped(/^\d{8}\.html$/.test(fileName) ? UNLISTED_CIS_REASON : 'not named <cis>.html');
      continue;
    }
    const conversion = await convertFile(source, fileName);
    if (conversion.document_hash !== null) {
      links.push({ cis: source.cis, document_hash: conversion.document_hash });
    } else if (conversion.rejection_cause !== null) {
      countSkipped('rejected');
      report.rejections.push({ cis: source.cis, cause: conversion.rejection_cause });
    } else {
      countSkipped('page without a leaflet');
    }
  }
  return { links, report };
};
