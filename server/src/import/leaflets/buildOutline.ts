import { detectHeading } from './detectHeading.ts';
import type { Block, Paragraph, Table, TableCell, TextRun } from './sourceBlocks.ts';
import { splitStackedRows } from './splitStackedRows.ts';
import { isStyledThroughout, normalizeRuns, sliceRuns } from './textRuns.ts';

export type TextNode = { tag: 'p' | 'h3' | 'h4'; runs: TextRun[] };
export type ListNode = { tag: 'ul' | 'ol'; start: number; items: OutlineNode[][] };
export type CellNode = Omit<TableCell, 'blocks' | 'isShaded'> & { children: OutlineNode[] };

/** The structure that Word's flat paragraphs only suggest: headings, nested lists and tables. */
export type OutlineNode = TextNode | ListNode | { tag: 'table'; rows: CellNode[][] };

type ListItem = { number?: number; runs: TextRun[]; paragraph: Paragraph };
type OpenList = { list: ListNode; lastItem: ListItem; itemChildren: OutlineNode[] };

/** Authors align the items of one level by eye. */
const INDENT_TOLERANCE_POINTS = 8;

// Arrows, ticks, boxes and letters carry a meaning or are referred to, so they stay in the text.
// Word also turns the number of "25 mg" or "1- 2 comprimés" into a marker, which a dot would alter.
const GENERATED_MARKER_PATTERN = /^(?:[•·o▪■●○◦◆♦❖➢\-‐‑–—−]|([1-9]\d?) ?[.)])$/;
// A typed dash before a number may be a minus sign, and "1 - 2" is a range.
const TYPED_MARKER_PATTERN = /^(?:[•·▪■●○◦]\s?|[-‐‑–—]\s?(?=\p{L})|o\s|([1-9]\d?)[.)]\s(?!\d))/u;
const SECOND_BULLET_PATTERN = /^\s?[•·-]\s(?=\p{L})/u;

const parseListItem = (paragraph: Paragraph): ListItem | undefined => {
  const match =
    GENERATED_MARKER_PATTERN.exec(paragraph.generatedMarker ?? '') ??
    TYPED_MARKER_PATTERN.exec(paragraph.text);
  if (!match || paragraph.runs[0]?.style.script) {
    return undefined;
  }
  const number = match[1] === undefined ? undefined : Number(match[1]);
  const typedBullet = SECOND_BULLET_PATTERN.exec(paragraph.text.slice(match[0].length))?.[0] ?? '';
  const runs = normalizeRuns(sliceRuns(paragraph.runs, match[0].length + typedBullet.length));
  return number !== undefined && runs.length === 0 ? undefined : { number, runs, paragraph };
};

const getStyleLevel = (paragraph: Paragraph): number =>
  Number(/listepuces([1-9])/.exec(paragraph.className)?.[1]);

/** Positive if `item` is nested deeper than `other`, negative if shallower, otherwise zero. */
const compareDepth = ({ paragraph }: ListItem, { paragraph: other }: ListItem): number => {
  const indentDifference = paragraph.indent - other.indent;
  if (Math.abs(indentDifference) > INDENT_TOLERANCE_POINTS) {
    return indentDifference;
  }
  return getStyleLevel(paragraph) - getStyleLevel(other) || 0;
};

const isContinuedBy = ({ lastItem }: OpenList, item: ListItem): boolean =>
  item.number === (lastItem.number === undefined ? undefined : lastItem.number + 1);

const isHeaderRow = (row: TableCell[]): boolean =>
  row.every(
    cell =>
      cell.isShaded ||
      cell.blocks.every(
        block =>
          block.kind === 'paragraph' && isStyledThroughout(block.runs, style => style.isBold),
      ),
  );

/** An empty row under a rowspan stays: removing it would shift the cells below. */
const removeEmptyRows = (rows: TableCell[][]): TableCell[][] => {
  let spanEndIndex = 0;
  return rows.filter((row, index) => {
    const isSpanned = index < spanEndIndex || row.some(cell => cell.rowspan > 1);
    spanEndIndex = Math.max(spanEndIndex, ...row.map(cell => index + cell.rowspan));
    return isSpanned || row.some(cell => cell.blocks.length > 0);
  });
};

const buildTable = (table: Table, isInCell: boolean): OutlineNode[] => {
  const cells = table.rows.flat();
  const filledCells = cells.filter(cell => cell.blocks.length > 0);
  // Word positions text boxes and images with tables whose other cells are empty.
  if (filledCells.length === 1) {
    const children = buildNodes(filledCells[0]?.blocks ?? [], true);
    const frame = { children, isHeader: false, colspan: 1, rowspan: 1 };
    return isInCell ? children : [{ tag: 'table', rows: [[frame]] }];
  }
  const rows = splitStackedRows(removeEmptyRows(table.rows));
  const [firstRow = []] = rows;
  const headerHeight = Math.max(...firstRow.map(cell => cell.rowspan));
  const hasHeader =
    rows.length > headerHeight && cells.length > rows.length && isHeaderRow(firstRow);
  const rowNodes = rows.map((row, rowIndex) =>
    row.map(({ blocks, isHeader, colspan, rowspan }) => ({
      children: buildNodes(blocks, true),
      isHeader: isHeader || (hasHeader && rowIndex < headerHeight),
      colspan,
      rowspan: Math.min(rowspan, rows.length - rowIndex),
    })),
  );
  return [{ tag: 'table', rows: rowNodes }];
};

const buildNodes = (blocks: Block[], isInCell: boolean, hasHeadings = false): OutlineNode[] => {
  const nodes: OutlineNode[] = [];
  const openLists: OpenList[] = [];

  const closeListsWhile = (predicate: (openList: OpenList) => boolean) => {
    openLists.length = openLists.findLastIndex(openList => !predicate(openList)) + 1;
  };
  const appendNode = (node: OutlineNode) => (openLists.at(-1)?.itemChildren ?? nodes).push(node);

  const appendItem = (item: ListItem) => {
    closeListsWhile(({ lastItem }) => compareDepth(item, lastItem) < 0);
    const innermostList = openLists.at(-1);
    const sibling =
      innermostList && compareDepth(item, innermostList.lastItem) === 0
        ? openLists.pop()
        : undefined;
    let list = sibling && isContinuedBy(sibling, item) ? sibling.list : undefined;
    if (!list) {
      list = { tag: item.number === undefined ? 'ul' : 'ol', start: item.number ?? 1, items: [] };
      appendNode(list);
    }
    const itemChildren: OutlineNode[] = [{ tag: 'p', runs: item.runs }];
    list.items.push(itemChildren);
    openLists.push({ list, lastItem: item, itemChildren });
  };

  const appendParagraph = (paragraph: Paragraph, canBeHeading: boolean) => {
    const item = parseListItem(paragraph);
    const isBullet = item && item.number === undefined;
    const headingTag = canBeHeading && !isBullet ? detectHeading(paragraph) : undefined;
    if (headingTag) {
      openLists.length = 0;
      appendNode({ tag: headingTag, runs: paragraph.runs });
    } else if (!item) {
      // A paragraph that starts under the text of an item continues that item.
      closeListsWhile(
        ({ lastItem }) =>
          paragraph.firstLineIndent <
          Math.max(lastItem.paragraph.indent - INDENT_TOLERANCE_POINTS, INDENT_TOLERANCE_POINTS),
      );
      appendNode({ tag: 'p', runs: paragraph.runs });
    } else if (item.runs.length > 0) {
      appendItem(item);
    }
  };

  blocks.forEach((block, index) => {
    if (block.kind === 'table') {
      openLists.length = 0;
      nodes.push(...buildTable(block, isInCell));
    } else {
      appendParagraph(block, hasHeadings && index < blocks.length - 1);
    }
  });
  return nodes;
};

export const buildOutline = (
  blocks: Block[],
  { hasHeadings }: { hasHeadings: boolean },
): OutlineNode[] => buildNodes(blocks, false, hasHeadings);
