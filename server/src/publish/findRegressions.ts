import { sql } from 'kysely';

import { selectSnapshotRows } from '../database/selectSnapshotRows.ts';
import type { Session } from '../database/withSession.ts';
import { isExcessiveRowDrop, MAX_ROW_DROP_PERCENT } from '../rowDrop.ts';

export type DatasetReport = {
  id: string;
  filePath: string;
  /** Absent for leaflets, which each have their own date. */
  updatedAt?: string;
  importedCount: number;
  skippedCounts: Record<string, number>;
  /** Skipped rows that are reported one by one and do not count as a drop. */
  toleratedCount?: number;
};

export type RegressionOptions = { isRowDropAllowed?: boolean; isOlderSourceAllowed?: boolean };

const hasAnyMedication = async ({ database }: Session, snapshotId: number, cisCodes: string[]) => {
  const { rows } = await sql`
    SELECT FROM medication WHERE snapshot_id = ${snapshotId} AND cis = ANY (${cisCodes}) LIMIT 1
  `.execute(database);
  return rows.length > 0;
};

/** Describes each dataset that is much smaller or older than in the published snapshot. */
export const findRegressions = async (
  session: Session,
  snapshotId: number,
  imported: { datasets: DatasetReport[]; cisCodes: string[] },
  { isRowDropAllowed, isOlderSourceAllowed }: RegressionOptions,
): Promise<string[]> => {
  // Between unrelated catalogs, such as the sample and the real one, only the number of
  // medications is comparable. It lets the real one replace the sample, and not the reverse.
  const isRelated = await hasAnyMedication(session, snapshotId, imported.cisCodes);
  const messages: string[] = [];
  for (const published of await selectSnapshotRows(session, 'dataset', snapshotId)) {
    const dataset = imported.datasets.find(({ id }) => id === published.id);
    if (dataset === undefined || !(isRelated || dataset.id === 'medications')) {
      continue;
    }
    const { id, filePath, updatedAt, importedCount, toleratedCount = 0 } = dataset;
    const { record_count: publishedCount, updated_at: publishedDate } = published;
    if (!isRowDropAllowed && isExcessiveRowDrop(publishedCount, importedCount + toleratedCount)) {
      messages.push(
        `${filePath}: ${id} dropped from ${publishedCount} to ${importedCount} rows, by more than ${MAX_ROW_DROP_PERCENT}%; if that is correct, pass --allow-row-drop`,
      );
    }
    if (!isOlderSourceAllowed && isRelated && updatedAt && updatedAt < publishedDate) {
      messages.push(
        `${filePath}: its date, ${updatedAt}, is earlier than the published ${publishedDate}; if that is correct, pass --allow-older-sources`,
      );
    }
  }
  return messages;
};
