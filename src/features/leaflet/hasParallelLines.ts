import { collectTextBlocks, type TableBlock, type TableCell } from './leafletDocument';

const VALUE_LINE_PATTERN = /^[\s<>≤≥]*\d/;

const getLines = (cell: TableCell) =>
  collectTextBlocks(cell.blocks).flatMap(block => block.text.split('\n'));

const isValueColumn = (lines: string[]) => lines.every(line => VALUE_LINE_PATTERN.test(line));

/**
 * Whether a row lists several values in one cell beside several lines in another. The source aligns
 * such lines by the width of its page, so on a screen a dose can end up beside the wrong label.
 */
export const hasParallelLines = (table: TableBlock): boolean =>
  table.rows.some(cells => {
    const multilineCells = cells.map(getLines).filter(lines => lines.length > 1);
    return multilineCells.length > 1 && multilineCells.some(isValueColumn);
  });
