import type { LeafletSectionKey } from '../../../server/contract/leafletFormat';
import type { MappedSearchText } from '../../../server/contract/normalizeSearchText';

/** A half-open range of offsets. All blocks of a leaflet share one sequence of offsets. */
export type TextRange = { start: number; end: number };

export type TextFormat = {
  isBold: boolean;
  isItalic: boolean;
  isUnderlined: boolean;
  isStruck: boolean;
};

export type LinkTarget = { kind: 'term'; termId: string } | { kind: 'url'; url: string };

export type TextLink = TextRange & { target: LinkTarget };

export type TextBlock = TextRange & {
  kind: 'text';
  role: 'heading' | 'subheading' | 'paragraph';
  text: string;
  /** Its source offsets index `text`. */
  searchText: MappedSearchText;
  /** Consecutive ranges that cover the block. */
  runs: (TextRange & { format: TextFormat })[];
  /** Disjoint ranges in text order. */
  links: TextLink[];
};

export type ListBlock = TextRange & {
  kind: 'list';
  /** Null for a bulleted list. */
  firstNumber: number | null;
  /** The number of enclosing lists. */
  depth: number;
  items: LeafletBlock[][];
};

export type TableCell = {
  rowIndex: number;
  columnIndex: number;
  rowSpan: number;
  columnSpan: number;
  isHeader: boolean;
  blocks: LeafletBlock[];
};

export type TableBlock = TextRange & {
  kind: 'table';
  columnCount: number;
  /** Each row covers every column. A cell that spans rows appears in each of them. */
  rows: TableCell[][];
};

export type IllustrationBlock = TextRange & { kind: 'illustration'; url: string };

export type LeafletBlock = TextBlock | ListBlock | TableBlock | IllustrationBlock;

/** The opening box is displayed, searched and counted as a section. */
export type DocumentSectionKey = 'introduction' | LeafletSectionKey;

export type DocumentSection = TextRange & {
  key: DocumentSectionKey;
  blocks: LeafletBlock[];
  /** Every text block of `blocks` at any depth, in reading order. */
  textBlocks: TextBlock[];
};

export type LeafletDocument = { sections: DocumentSection[] };

export const doRangesOverlap = (first: TextRange, second: TextRange): boolean =>
  first.start < second.end && second.start < first.end;

/** Converts a range of `block.searchText.text` to leaflet offsets. */
export const getSourceRange = (block: TextBlock, { start, end }: TextRange): TextRange => ({
  start: block.start + (block.searchText.sourceStarts[start] ?? 0),
  end: block.start + (block.searchText.sourceEnds[end - 1] ?? 0),
});

/** Returns the text blocks of `blocks` at any depth, in reading order. */
export const collectTextBlocks = (blocks: LeafletBlock[]): TextBlock[] =>
  blocks.flatMap(block => {
    switch (block.kind) {
      case 'text':
        return block;
      case 'list':
        return block.items.flatMap(collectTextBlocks);
      case 'table':
        return [...new Set(block.rows.flat())].flatMap(cell => collectTextBlocks(cell.blocks));
      case 'illustration':
        return [];
    }
  });
