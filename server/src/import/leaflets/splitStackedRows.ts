import { LeafletRejection } from './LeafletRejection.ts';
import { ILLUSTRATION_CHARACTER, type Paragraph, type TableCell } from './sourceBlocks.ts';
import { isStyledThroughout, splitLines } from './textRuns.ts';

// Authors stack several labels and their doses in one row, and align them by line count on their
// own page. Lines wrap differently on a phone, so each label needs a row of its own.

/** One label or value, with the lines that continue it. Empty for a leading blank line. */
type Entry = Paragraph[];

type StackedCell = {
  cell: TableCell;
  entries: Entry[];
  hasLeadingBlank: boolean;
  /** Whether the position of a line in the cell tells which label it belongs to. */
  isPositional: boolean;
};

const MAX_VALUE_LENGTH = 40;
const MAX_QUOTED_LENGTH = 60;

const CONTINUATION_PATTERN = /^(?:[(+*]|(?:soit|ou|et|puis)(?!\p{L})|par )/iu;
const OPEN_END_PATTERN = /(?:^|\s)(?:soit|ou|et|puis|de|à|\+)$/iu;
/** A quantity, or a dash for "none". "5. Fixez…" is a step number. */
const VALUE_PATTERN = /^(?:[•·] )?(?:[<>≤≥] ?)?(?!\d+[.)] |\d+ - \p{L})\d|^[-–—]+$/u;
const BARE_VALUE_PATTERN = /^(?:\P{L}|à )+\S*$/u;
const DOSE_PATTERN =
  /\d ?(?:[mµμk]?g|ml|ui|%|microgramme|comprimé|gélule|sachet|goutte|cuill|bouffée|ampoule)s?(?!\p{L})/iu;
const FIGURE_PATTERN = new RegExp(`${ILLUSTRATION_CHARACTER}|^(figure|schéma) \\d`, 'i');
const ALTERNATIVE_PATTERN = /^ou$/i;

const isValue = ({ text }: Paragraph): boolean => VALUE_PATTERN.test(text);

const isShortLine = ({ text }: Paragraph): boolean => text.length <= MAX_VALUE_LENGTH;

const getFirstLines = (entries: Entry[]): Paragraph[] =>
  entries.flatMap(entry => entry.slice(0, 1));

const groupEntries = (lines: Paragraph[]): Entry[] => {
  const entries: Entry[] = [];
  let isOpen = false;
  let parenthesisDepth = 0;
  for (const line of lines) {
    const { text } = line;
    const lastEntry = entries.at(-1);
    if (lastEntry && (isOpen || CONTINUATION_PATTERN.test(text))) {
      lastEntry.push(line);
    } else {
      entries.push([line]);
    }
    parenthesisDepth = Math.max(
      0,
      parenthesisDepth + text.split('(').length - text.split(')').length,
    );
    isOpen = parenthesisDepth > 0 || OPEN_END_PATTERN.test(text);
  }
  return entries;
};

/** A lower-case line may be a label, or the end of the one above, wrapped by its author. */
const mayBeWrapped = (line: Paragraph): boolean =>
  /^\p{Ll}/u.test(line.text) && !line.isAfterBlankLine && !line.generatedMarker;

const readStackedCell = (cell: TableCell): StackedCell => {
  const paragraphs = cell.blocks.filter(block => block.kind === 'paragraph');
  const lines = paragraphs.flatMap(splitLines);
  // Lines beside a picture are its captions.
  const isText =
    paragraphs.length === cell.blocks.length && !lines.some(line => FIGURE_PATTERN.test(line.text));
  if (!isText) {
    return { cell, entries: [], hasLeadingBlank: false, isPositional: false };
  }
  const entries = groupEntries(lines);
  const firstLines = getFirstLines(entries);
  const alternatives = lines.filter((_, index) =>
    ALTERNATIVE_PATTERN.test(lines[index - 1]?.text ?? ''),
  );
  const isAlignedByBlanks = firstLines.some(
    line =>
      line.isAfterBlankLine && (DOSE_PATTERN.test(line.text) || firstLines.every(isShortLine)),
  );
  return {
    cell,
    entries,
    hasLeadingBlank: lines[0]?.isAfterBlankLine === true,
    isPositional: isAlignedByBlanks || [...firstLines, ...alternatives].filter(isValue).length > 1,
  };
};

const isBold = (line: Paragraph): boolean => isStyledThroughout(line.runs, style => style.isBold);

/** Whether the first entry introduces the others, so that no value belongs to it. */
const hasCaption = ({ entries: [firstEntry = [], secondEntry = []] }: StackedCell): boolean => {
  const [first] = firstEntry;
  const [second] = secondEntry;
  return (
    firstEntry.at(-1)?.text.endsWith(':') === true ||
    (first !== undefined &&
      second !== undefined &&
      ((isBold(first) && !isBold(second)) || (!first.generatedMarker && !!second.generatedMarker)))
  );
};

/** Two diseases beside "200 mg chez l'enfant" and "400 mg chez l'adulte" are not pairs. */
const hasPairingEvidence = (cells: StackedCell[]): boolean => {
  const valueCells = cells.filter(cell => cell.isPositional);
  const valueLines = valueCells.flatMap(cell => getFirstLines(cell.entries));
  return (
    valueCells.length === cells.length ||
    valueLines.some(line => line.isAfterBlankLine) ||
    valueLines.every(line => isShortLine(line) && BARE_VALUE_PATTERN.test(line.text))
  );
};

/** Returns each cell's entry in each new row, or undefined if the pairing is uncertain. */
const pairEntries = (cells: StackedCell[]): Entry[][] | undefined => {
  const hasCaptionRow =
    cells.some(cell => cell.hasLeadingBlank) && !cells.every(cell => cell.hasLeadingBlank);
  if (hasCaptionRow && !cells.every(cell => cell.hasLeadingBlank || hasCaption(cell))) {
    return undefined;
  }
  const columns = cells.map(({ entries, hasLeadingBlank }) =>
    hasCaptionRow && hasLeadingBlank ? [[], ...entries] : entries,
  );
  const hasEqualCounts = columns.every(column => column.length === columns[0]?.length);
  const isAmbiguous = cells.some(cell => getFirstLines(cell.entries).slice(1).some(mayBeWrapped));
  return hasEqualCounts && !isAmbiguous && hasPairingEvidence(cells) ? columns : undefined;
};

const rejectRow = (cells: StackedCell[]): never => {
  const text = cells[0]?.entries[0]?.[0]?.text.slice(0, MAX_QUOTED_LENGTH);
  throw new LeafletRejection(`uncertain pairing of the lines in the table row at "${text}"`);
};

/** Returns one row for each label of `row`, or only `row` if its lines are not paired. */
const splitRow = (row: TableCell[]): TableCell[][] => {
  const cells = row.map(readStackedCell).filter(({ entries }) => entries.length > 0);
  // The reader draws the lines of a merged cell together, beside the first row that it spans.
  const spanningCells = cells.filter(
    ({ cell, entries, isPositional }) => cell.rowspan > 1 && entries.length > 1 && isPositional,
  );
  if (spanningCells.length > 0) {
    rejectRow(spanningCells);
  }
  // A blank line above the row's only label is padding, and so is one above a value beside it.
  const isPadded = cells[0]?.entries.length === 1 && cells[0].hasLeadingBlank;
  const stackedCells = cells.filter(
    ({ entries, isPositional, hasLeadingBlank }) =>
      entries.length > 1 || (isPositional && !(isPadded && hasLeadingBlank)),
  );
  if (
    stackedCells.length < 2 ||
    !stackedCells.some(cell => cell.isPositional) ||
    !stackedCells.some(cell => cell.entries.length > 1)
  ) {
    return [row];
  }
  const columns = pairEntries(stackedCells);
  if (!columns?.[0] || stackedCells.some(({ cell }) => cell.rowspan > 1)) {
    return rejectRow(stackedCells);
  }
  const columnsByCell = new Map(stackedCells.map(({ cell }, index) => [cell, columns[index]]));
  return columns[0].map((_, entryIndex) =>
    row.flatMap(cell => {
      const blocks = columnsByCell.get(cell)?.[entryIndex];
      if (blocks) {
        return { ...cell, blocks };
      }
      return entryIndex === 0 ? cell : [];
    }),
  );
};

/** Gives each stacked label and its values a row, or rejects the leaflet if that is uncertain. */
export const splitStackedRows = (rows: TableCell[][]): TableCell[][] => {
  const rowGroups = rows.map(splitRow);
  return rowGroups.flatMap((group, rowIndex) =>
    group.map(row =>
      // A cell that was not split spans every row that replaces the ones it spanned.
      row.map(cell =>
        rows[rowIndex]?.includes(cell)
          ? { ...cell, rowspan: rowGroups.slice(rowIndex, rowIndex + cell.rowspan).flat().length }
          : cell,
      ),
    ),
  );
};
