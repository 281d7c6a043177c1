import type { DatasetRow } from '../../contract/catalogRows.ts';

export const MAX_ROW_DROP_PERCENT = 10;

/** Describes each dataset that lost too many rows. One that disappeared has lost them all. */
export const describeRowDrops = (
  publishedRows: DatasetRow[],
  importedRows: DatasetRow[],
): string[] =>
  publishedRows
    // The maintainer edits the avoid list by hand, so a shorter one is intended.
    .filter(({ id }) => id !== 'avoidList')
    .flatMap(({ id, record_count: publishedCount }) => {
      const importedCount = importedRows.find(row => row.id === id)?.record_count ?? 0;
      return (publishedCount - importedCount) * 100 > publishedCount * MAX_ROW_DROP_PERCENT
        ? `${id} dropped from ${publishedCount} to ${importedCount} rows, by more than ${MAX_ROW_DROP_PERCENT}%. If that is correct, pass --allow-row-drop.`
        : [];
    });
