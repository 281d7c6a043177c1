import { existsSync } from 'node:fs';
import path from 'node:path';

import type { DatasetId } from '../../contract/catalogRows.ts';
import { buildCatalogRows } from '../catalog/buildCatalogRows.ts';
import { dropUnlistedRecords } from '../catalog/dropUnlistedRecords.ts';
import { listDatasets } from '../catalog/listDatasets.ts';
import { CommandError } from '../CommandError.ts';
import { selectVersions } from '../database/selectVersions.ts';
import type { Session } from '../database/withSession.ts';
import { expandAvoidList } from '../import/content/expandAvoidList.ts';
import { loadContent } from '../import/content/loadContent.ts';
import { readSourceRecords } from '../import/sources/readSourceRecords.ts';
import { type CatalogDiff, diffCatalogs } from './diffCatalogs.ts';
import { describeRowDrops } from './describeRowDrops.ts';
import {
  importLeaflets,
  type LeafletReport,
  selectLeafletRows,
  selectRetainedLinks,
} from './importLeaflets.ts';
import { publishSnapshot } from './publishSnapshot.ts';
import { storeSnapshot } from './storeSnapshot.ts';
import { type PublishOptions, withPublishLock } from './withPublishLock.ts';

export type ImportOptions = PublishOptions & {
  sourceDirectory: string;
  sourceDate?: string;
  isRowDropAllowed?: boolean;
};

export type ImportResult = {
  /** The version that is served after the import, or that would be after a dry run. */
  version: number;
  isChanged: boolean;
  datasets: { id: DatasetId; importedCount: number; skippedCounts: Record<string, number> }[];
  leafletCount: number;
  /** Absent when the source directory has no `leaflets/`. */
  leafletReport?: LeafletReport;
  ruleReports: { label: string; medicationNames: string[] }[];
  /** One message for each dataset that lost too many rows. */
  rowDrops: string[];
  /** Computed in a dry run only. */
  diff?: CatalogDiff;
};

/** Matches no row, so a first import compares with an empty catalog. */
const NO_SNAPSHOT_ID = 0;

const selectComparedRows = async ({ database }: Session, snapshotId: number) => {
  const isInSnapshot = ['snapshot_id', '=', snapshotId] as const;
  return {
    medication: await database
      .selectFrom('medication')
      .selectAll()
      .where(...isInSnapshot)
      .execute(),
    avoid_entry: await database
      .selectFrom('avoid_entry')
      .selectAll()
      .where(...isInSnapshot)
      .execute(),
    shortage: await database
      .selectFrom('shortage')
      .selectAll()
      .where(...isInSnapshot)
      .execute(),
    safety_notice: await database
      .selectFrom('safety_notice')
      .selectAll()
      .where(...isInSnapshot)
      .execute(),
  };
};

/** Reads a source directory and publishes it as a new version, unless its content is unchanged. */
export const importCatalog = (options: ImportOptions): Promise<ImportResult> =>
  withPublishLock(options, async session => {
    const { database } = session;
    const { sourceDirectory, sourceDate, isDryRun, isRowDropAllowed, onProgress } = options;
    const latest = await selectVersions(database).limit(1).executeTakeFirst();
    const latestSnapshotId = latest?.snapshot_id ?? NO_SNAPSHOT_ID;

    const content = await loadContent({ sourceDirectory });
    const sources = dropUnlistedRecords(
      await readSourceRecords({ sourceDirectory, sourceDate, onProgress }),
    );
    const avoidList = expandAvoidList(content.avoidList, sources);

    const medications = sources.medications.records;
    const leafletDirectory = path.join(sourceDirectory, 'leaflets');
    const leaflets = existsSync(leafletDirectory)
      ? await importLeaflets(session, leafletDirectory, medications, onProgress)
      : {
          links: await selectRetainedLinks(session, latestSnapshotId, medications),
          report: undefined,
        };

    onProgress?.('Building the catalog');
    const rows = buildCatalogRows({
      sources,
      avoidList,
      glossaryRows: content.glossaryRows,
      leafletRows: await selectLeafletRows(session, leaflets.links),
    });
    const publishedDatasets = await database
      .selectFrom('dataset')
      .selectAll()
      .where('snapshot_id', '=', latestSnapshotId)
      .execute();
    const rowDrops = isRowDropAllowed ? [] : describeRowDrops(publishedDatasets, rows.dataset);
    if (rowDrops.length > 0 && !isDryRun) {
      throw new CommandError(rowDrops.join('\n'));
    }

    onProgress?.('Storing the catalog');
    const snapshotId = await storeSnapshot(session, rows, leaflets.links);
    const isChanged = snapshotId !== latest?.snapshot_id;
    return {
      diff: isDryRun
        ? diffCatalogs(await selectComparedRows(session, latestSnapshotId), rows)
        : undefined,
      version: isChanged ? await publishSnapshot(session, snapshotId, latest) : latest.version,
      isChanged,
      datasets: listDatasets(sources).map(({ id, records, skippedCounts }) => ({
        id,
        importedCount: records.length,
        skippedCounts,
      })),
      leafletCount: leaflets.links.length,
      leafletReport: leaflets.report,
      ruleReports: avoidList.ruleReports,
      rowDrops,
    };
  });
