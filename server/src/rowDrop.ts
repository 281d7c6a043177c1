export const MAX_ROW_DROP_PERCENT = 10;

/** A file that was cut between two rows is well formed, so only its row count reveals the cut. */
export const isExcessiveRowDrop = (previousRowCount: number, rowCount: number): boolean =>
  rowCount * 100 < previousRowCount * (100 - MAX_ROW_DROP_PERCENT);
