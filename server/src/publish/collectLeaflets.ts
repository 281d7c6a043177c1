import { existsSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';

import type { LeafletRow } from '../../contract/catalogRows.ts';
import type { Session } from '../database/withSession.ts';
import type { MedicationRecord } from '../import/sourceRecords.ts';
import type { DatasetReport } from './findRegressions.ts';
import { importLeaflets, type LeafletLink } from './importLeaflets.ts';
import { relinkLeafletDocument } from './leafletDocuments.ts';

/** A few rejections never stop an import. Many more mean that the publisher's layout changed. */
export const MAX_TOLERATED_REJECTIONS = 20;

type LeafletOptions = {
  sourceDirectory: string;
  medications: MedicationRecord[];
  publishedSnapshotId: number | undefined;
  onProgress?: (message: string) => void;
};

const retainPublishedLeaflets = async (session: Session, options: LeafletOptions) => {
  const leafletUrlsByCis = new Map(options.medications.map(row => [row.cis, row.leafletUrl]));
  const publishedLeaflets = await session.database
    .selectFrom('leaflet')
    .innerJoin('leaflet_document', 'hash', 'document_hash')
    .select(['cis', 'hash', 'source_url'])
    .where('snapshot_id', '=', options.publishedSnapshotId ?? null)
    .execute();
  const links: LeafletLink[] = [];
  for (const { cis, hash, source_url } of publishedLeaflets) {
    const leafletUrl = leafletUrlsByCis.get(cis);
    if (leafletUrl !== undefined) {
      // The URLs differ after a change of source format.
      const document_hash =
        leafletUrl === source_url ? hash : await relinkLeafletDocument(session, hash, leafletUrl);
      links.push({ cis, document_hash });
    }
  }
  return { links, report: undefined };
};

const selectLeafletRows = async ({ database }: Session, links: LeafletLink[]) => {
  const { rows } = await sql<LeafletRow>`
    SELECT cis, left(hash, 8) AS revision, updated_at, source_url, uses_excerpt
    FROM json_to_recordset(${JSON.stringify(links)}) AS link (cis text, document_hash text)
    JOIN leaflet_document ON hash = document_hash
    ORDER BY cis
  `.execute(database);
  return rows;
};

/** Imports `<sourceDirectory>/leaflets/`. Without that directory, keeps the published leaflets. */
export const collectLeaflets = async (session: Session, options: LeafletOptions) => {
  const leafletDirectory = path.join(options.sourceDirectory, 'leaflets');
  const { links, report } = existsSync(leafletDirectory)
    ? await importLeaflets(session, leafletDirectory, options.medications, options.onProgress)
    : await retainPublishedLeaflets(session, options);
  const dataset: DatasetReport = {
    id: 'leaflets',
    filePath: leafletDirectory,
    importedCount: links.length,
    skippedCounts: report?.skippedCounts ?? {},
    toleratedCount: Math.min(report?.rejections.length ?? 0, MAX_TOLERATED_REJECTIONS),
  };
  return { links, rows: await selectLeafletRows(session, links), report, dataset };
};
