import type { TableBlock, TableCell } from './leafletDocument';

export type SourceCell = Omit<TableCell, 'rowIndex' | 'columnIndex'>;

const createEmptyCell = (rowIndex: number, columnIndex: number): TableCell => ({
  rowIndex,
  columnIndex,
  rowSpan: 1,
  columnSpan: 1,
  isHeader: false,
  blocks: [],
});

/** Positions cells as the HTML table model does, and fills short rows with empty cells. */
export const createTableGrid = (
  sourceRows: SourceCell[][],
): Pick<TableBlock, 'columnCount' | 'rows'> => {
  const slotRows = sourceRows.map((): (TableCell | undefined)[] => []);

  slotRows.forEach((slots, rowIndex) => {
    let columnIndex = 0;
    for (const sourceCell of sourceRows[rowIndex] ?? []) {
      while (slots[columnIndex] !== undefined) {
        columnIndex++;
      }
      // A column span stops at a slot that a row span occupies, so that no cell hides another.
      let columnSpan = 1;
      while (columnSpan < sourceCell.columnSpan && slots[columnIndex + columnSpan] === undefined) {
        columnSpan++;
      }
      const spannedRows = slotRows.slice(rowIndex, rowIndex + sourceCell.rowSpan);
      const cell = {
        ...sourceCell,
        rowIndex,
        columnIndex,
        columnSpan,
        rowSpan: spannedRows.length,
      };
      for (const spannedSlots of spannedRows) {
        for (let offset = 0; offset < columnSpan; offset++) {
          spannedSlots[columnIndex + offset] = cell;
        }
      }
    }
  });

  const columnCount = Math.max(0, ...slotRows.map(slots => slots.length));
  const rows = slotRows.map((slots, rowIndex) => [
    ...new Set(
      Array.from(
        { length: columnCount },
        (_, columnIndex) => slots[columnIndex] ?? createEmptyCell(rowIndex, columnIndex),
      ),
    ),
  ]);
  return { columnCount, rows };
};
