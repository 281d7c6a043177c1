import { collectTextBlocks, type TableBlock, type TableCell } from './leafletDocument';

export const CELL_PADDING = 8;

// Upper estimates for Inter SemiBold, as shares of the font size.
const CHARACTER_WIDTH = 0.61;
const NARROW_CHARACTER_WIDTH = 0.38;
const WIDE_CHARACTER_WIDTH = 0.9;
const CAPITAL_WIDTH = 0.74;

// Multiples of the font size.
const LINE_HEIGHT = 1.6;
const NARROW_LINE_WIDTH = 7;
const PROSE_LINE_WIDTH = 15;
const ILLUSTRATION_WIDTH = 9;
const MAXIMUM_LINE_WIDTH = 24;
const LIST_INDENT_WIDTH = 1.5;
const SAFETY_MARGIN_WIDTH = 0.3;

type CellWidths = {
  minimum: number;
  /** For a table that scrolls anyway: a long text gets longer lines. */
  scrolling: number;
  preferred: number;
};

const getCharacterWidth = (character: string) => {
  if (/[mwMW%œŒ…]/.test(character)) {
    return WIDE_CHARACTER_WIDTH;
  }
  if (/[fijltI.,:;'’()/\s]/.test(character)) {
    return NARROW_CHARACTER_WIDTH;
  }
  return /[A-ZÀ-Ý]/.test(character) ? CAPITAL_WIDTH : CHARACTER_WIDTH;
};

export const sumWidths = (widths: number[]): number =>
  widths.reduce((total, width) => total + width, 0);

const getMaximumWidth = (texts: string[]) =>
  Math.max(0, ...texts.map(text => sumWidths([...text].map(getCharacterWidth))));

const measureCell = ({ blocks }: TableCell): CellWidths => {
  const lines = collectTextBlocks(blocks).flatMap(block => block.text.split('\n'));
  const hasList = blocks.some(block => block.kind === 'list');
  const hasIllustration = blocks.some(block => block.kind === 'illustration');
  const extraWidth = SAFETY_MARGIN_WIDTH + (hasList ? LIST_INDENT_WIDTH : 0);
  const lineWidth = getMaximumWidth(lines);
  const unbreakableWidth = Math.max(
    getMaximumWidth(lines.flatMap(line => line.split(' '))),
    hasIllustration ? ILLUSTRATION_WIDTH : 0,
  );
  const getWidth = (lineLimit: number) =>
    Math.max(unbreakableWidth, Math.min(lineWidth, lineLimit)) + extraWidth;
  // The square root is the width at which the text is about as wide as it is tall.
  const squareWidth = Math.sqrt(getMaximumWidth([lines.join(' ')]) * LINE_HEIGHT);
  return {
    minimum: getWidth(NARROW_LINE_WIDTH),
    scrolling: getWidth(Math.min(squareWidth, PROSE_LINE_WIDTH)),
    preferred: getWidth(MAXIMUM_LINE_WIDTH),
  };
};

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
    .map(cell => ({ ...cell, textWidths: measureCell(cell) }));

  const computeWidths = (widthKind: keyof CellWidths, initialWidths: number[]) =>
    cells.reduce((widths, { columnIndex, columnSpan, textWidths }) => {
      const textWidth = textWidths[widthKind] * fontSize;
      const cellWidth = Math.min(textWidth + 2 * CELL_PADDING, availableWidth);
      const endIndex = columnIndex + columnSpan;
      const deficit = Math.max(0, cellWidth - sumWidths(widths.slice(columnIndex, endIndex)));
      return widths.map((width, index) =>
        index >= columnIndex && index < endIndex ? width + deficit / columnSpan : width,
      );
    }, initialWidths);

  const minimumWidths = computeWidths('minimum', new Array<number>(table.columnCount).fill(0));
  const spareWidth = availableWidth - sumWidths(minimumWidths);
  if (spareWidth < 0) {
    return computeWidths('scrolling', minimumWidths);
  }
  const weights = computeWidths('preferred', minimumWidths);
  const totalWeight = sumWidths(weights);
  return minimumWidths.map(
    (width, index) => width + (spareWidth * (weights[index] ?? 0)) / totalWeight,
  );
};

/**
 * Returns the width of the first column if it can stay in view while the others scroll, else 0. It
 * usually holds the age or weight that a dose applies to.
 */
export const getPinnedWidth = (
  table: TableBlock,
  columnWidths: number[],
  availableWidth: number,
): number => {
  const [firstWidth = 0, ...otherWidths] = columnWidths;
  // A header over the first columns would scroll away, and leave another one above the pinned column.
  const isSeparable = table.rows.every(cells => cells.length === 1 || cells[0]?.columnSpan === 1);
  const leavesEnoughWidth = firstWidth + Math.max(firstWidth, ...otherWidths) <= availableWidth;
  return isSeparable && leavesEnoughWidth ? firstWidth : 0;
};

/**
 * Returns the scroll offsets at which a column starts at the leading edge, up to the first that
 * shows the last column whole. At any other offset, "1500 mg" could be cut to "500 mg".
 */
export const getSnapOffsets = (
  columnWidths: number[],
  { pinnedWidth, availableWidth }: { pinnedWidth: number; availableWidth: number },
): number[] => {
  const overflowWidth = sumWidths(columnWidths) - availableWidth;
  const offsets = [];
  let offset = 0;
  for (const columnWidth of columnWidths.slice(pinnedWidth > 0 ? 1 : 0)) {
    offsets.push(offset);
    if (offset >= overflowWidth) {
      break;
    }
    offset += columnWidth;
  }
  return offsets;
};
