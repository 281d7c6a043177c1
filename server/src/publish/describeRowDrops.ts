import type { DatasetId, DatasetRow } from '../../contract/catalogRows.ts';

export const MAX_ROW_DROP_PERCENT = 10;

export type DatasetCounts = {
  id: DatasetId;
  filePath: string;
  importedCount: number;
  skippedCounts: Record<string, number>;
  /** Skipped rows that are reported one by one and do not count as a drop. */
  toleratedCount?: number;
};

/** Describes each dataset that lost too many rows. One that disappeared has lost them all. */
export const describeRowDrops = (
  publishedDatasets: DatasetRow[],
  importedDatasets: DatasetCounts[],
  sourceDirectory: string,
): string[] =>
  publishedDatasets
    // The maintainer edits the avoid list by hand, so a shorter one is intended.
    .filter(({ id }) => id !== 'avoidList')
    .flatMap(({ id, record_count: publishedCount }) => {
      const {
        filePath = sourceDirectory,
        importedCount = 0,
        toleratedCount = 0,
      } = importedDatasets.find(dataset => dataset.id === id) ?? {};
      const droppedCount = publishedCount - importedCount - toleratedCount;
      return droppedCount * 100 > publishedCount * MAX_ROW_DROP_PERCENT
        ? `${filePath}: ${id} dropped from ${publishedCount} to ${importedCount} rows, by more than ${MAX_ROW_DROP_PERCENT}%; if that is correct, pass --allow-row-drop`
        : [];
    });
