import { collectTextBlocks, type TableBlock, type TableCell } from './leafletDocument';

export const CELL_PADDING = 10;

// Inter's bold glyphs average less than this share of the font size.
const CHARACTER_WIDTH_RATIO = 0.62;
// Shorter lines than this, in characters, make a sentence hard to follow.
const COMFORTABLE_LINE_LENGTH = 14;
const MAXIMUM_LINE_LENGTH = 40;
const LIST_INDENT_LENGTH = 2;

type CellLengths = { minimum: number; preferred: number };

const measureCell = (cell: TableCell): CellLengths => {
  const lines = collectTextBlocks(cell.blocks).flatMap(block => block.text.split('\n'));
  const getMaximumLength = (texts: string[]) => Math.max(1, ...texts.map(text => text.length));
  const indentLength = cell.blocks.some(block => block.kind === 'list') ? LIST_INDENT_LENGTH : 0;
  const hasIllustration = cell.blocks.some(block => block.kind === 'illustration');
  const lineLength = Math.max(getMaximumLength(lines), hasIllustration ? MAXIMUM_LINE_LENGTH : 0);
  const wordLength = getMaximumLength(lines.flatMap(line => line.split(' ')));
  return {
    minimum: Math.max(wordLength, Math.min(lineLength, COMFORTABLE_LINE_LENGTH)) + indentLength,
    preferred: Math.min(lineLength, MAXIMUM_LINE_LENGTH) + indentLength,
  };
};

export const sumWidths = (widths: number[]): number =>
  widths.reduce((total, width) => total + width, 0);

/**
 * Returns column widths that fill `availableWidth`, or exceed it when the words would not fit. The
 * widths are estimated from the text, so that a table needs one layout pass.
 */
export const getColumnWidths = (
  table: TableBlock,
  { availableWidth, fontSize }: { availableWidth: number; fontSize: number },
): number[] => {
  const cells = [...new Set(table.rows.flat())]
    .sort((first, second) => first.columnSpan - second.columnSpan)
    .map(cell => ({ ...cell, lengths: measureCell(cell) }));

  const computeWidths = (lengthKind: keyof CellLengths, initialWidths: number[]) =>
    cells.reduce((widths, { columnIndex, columnSpan, lengths }) => {
      const textWidth = lengths[lengthKind] * fontSize * CHARACTER_WIDTH_RATIO;
      const cellWidth = Math.min(textWidth + 2 * CELL_PADDING, availableWidth);
      const endIndex = columnIndex + columnSpan;
      const deficit = Math.max(0, cellWidth - sumWidths(widths.slice(columnIndex, endIndex)));
      return widths.map((width, index) =>
        index >= columnIndex && index < endIndex ? width + deficit / columnSpan : width,
      );
    }, initialWidths);

  const minimumWidths = computeWidths('minimum', new Array<number>(table.columnCount).fill(0));
  const spareWidth = availableWidth - sumWidths(minimumWidths);
  if (spareWidth <= 0) {
    return minimumWidths;
  }
  const weights = computeWidths('preferred', minimumWidths);
  const totalWeight = sumWidths(weights);
  return minimumWidths.map(
    (width, index) => width + (spareWidth * (weights[index] ?? 0)) / totalWeight,
  );
};
