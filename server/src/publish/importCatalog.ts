import { buildCatalogRows, buildDatasetRow } from '../catalog/buildCatalogRows.ts';
import { dropUnlistedRecords } from '../catalog/dropUnlistedRecords.ts';
import { listDatasets } from '../catalog/listDatasets.ts';
import { CommandError } from '../CommandError.ts';
import { selectSnapshotRows } from '../database/selectSnapshotRows.ts';
import { selectVersions } from '../database/selectVersions.ts';
import type { Session } from '../database/withSession.ts';
import { expandAvoidList } from '../import/content/expandAvoidList.ts';
import { loadContent } from '../import/content/loadContent.ts';
import { readSourceRecords } from '../import/sources/readSourceRecords.ts';
import type { SourceOptions } from '../import/sources/sourceDirectory.ts';
import { collectLeaflets } from './collectLeaflets.ts';
import { type CatalogDiff, diffCatalogs } from './diffCatalogs.ts';
import { type DatasetReport, findRegressions, type RegressionOptions } from './findRegressions.ts';
import type { LeafletReport } from './importLeaflets.ts';
import { publishSnapshot } from './publishSnapshot.ts';
import { storeSnapshot } from './storeSnapshot.ts';
import { type PublishOptions, withPublishLock } from './withPublishLock.ts';

export type ImportOptions = PublishOptions & SourceOptions & RegressionOptions;

export type ImportResult = {
  /** The version that is served after the import, or that would be after a dry run. */
  version: number;
  isChanged: boolean;
  datasets: DatasetReport[];
  /** Absent when the source directory has no `leaflets/`. */
  leafletReport?: LeafletReport;
  ruleReports: { label: string; medicationNames: string[] }[];
  /** The reasons to stop the import. Only a dry run returns any. */
  regressions: string[];
  /** Computed in a dry run only. */
  diff?: CatalogDiff;
};

const selectComparedRows = async (session: Session, snapshotId: number | undefined) => ({
  medication: await selectSnapshotRows(session, 'medication', snapshotId),
  avoid_entry: await selectSnapshotRows(session, 'avoid_entry', snapshotId),
  shortage: await selectSnapshotRows(session, 'shortage', snapshotId),
  safety_notice: await selectSnapshotRows(session, 'safety_notice', snapshotId),
});

/** The source records do not outlive this call, which lowers the import's peak memory. */
const buildContent = async (
  session: Session,
  { sourceDirectory, sourceDate, onProgress }: ImportOptions,
  publishedSnapshotId: number | undefined,
) => {
  const { glossaryRows, avoidList: avoidRules } = await loadContent({ sourceDirectory });
  const sources = dropUnlistedRecords(
    await readSourceRecords({ sourceDirectory, sourceDate, onProgress }),
  );
  const avoidList = expandAvoidList(avoidRules, sources);
  const leaflets = await collectLeaflets(session, {
    sourceDirectory,
    medications: sources.medications.records,
    publishedSnapshotId,
    onProgress,
  });

  onProgress?.('Building the catalog');
  const lookupDatasets = Object.entries(sources.lookups).map(([id, dataset]) => ({
    id,
    ...dataset,
  }));
  const sourceReports = [...listDatasets(sources), ...lookupDatasets].map(
    ({ records, ...dataset }): DatasetReport => ({ ...dataset, importedCount: records.length }),
  );
  return {
    content: {
      rows: buildCatalogRows({ sources, avoidList, glossaryRows, leafletRows: leaflets.rows }),
      lookupDatasetRows: lookupDatasets.map(buildDatasetRow),
      leafletLinks: leaflets.links,
    },
    report: {
      datasets: [...sourceReports, leaflets.dataset],
      leafletReport: leaflets.report,
      ruleReports: avoidList.ruleReports,
    },
  };
};

/** Reads a source directory and publishes it as a new version, unless its content is unchanged. */
export const importCatalog = (options: ImportOptions): Promise<ImportResult> =>
  withPublishLock(options, async session => {
    const { isDryRun, onProgress } = options;
    const latest = await selectVersions(session.database).limit(1).executeTakeFirst();
    const { content, report } = await buildContent(session, options, latest?.snapshot_id);

    const imported = { ...report, cisCodes: content.rows.medication.map(({ cis }) => cis) };
    const regressions = latest
      ? await findRegressions(session, latest.snapshot_id, imported, options)
      : [];
    if (regressions.length > 0 && !isDryRun) {
      throw new CommandError(regressions.join('\n'));
    }
    const diff = isDryRun
      ? diffCatalogs(await selectComparedRows(session, latest?.snapshot_id), content.rows)
      : undefined;

    onProgress?.('Storing the catalog');
    const snapshotId = await storeSnapshot(session, content);
    const isChanged = snapshotId !== latest?.snapshot_id;
    const version = isChanged ? await publishSnapshot(session, snapshotId, latest) : latest.version;
    return { ...report, version, isChanged, regressions, diff };
  });
