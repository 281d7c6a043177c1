export type TextStyle = {
  isBold?: boolean;
  isItalic?: boolean;
  isUnderlined?: boolean;
  isStruck?: boolean;
  script?: 'sup' | 'sub';
  href?: string;
};

/** Text in one style. A line break is `\n`, and an image is `ILLUSTRATION_CHARACTER`. */
export type TextRun = { text: string; style: TextStyle };

/** U+FFFC OBJECT REPLACEMENT CHARACTER */
export const ILLUSTRATION_CHARACTER = '\uFFFC';

export type Paragraph = {
  kind: 'paragraph';
  runs: TextRun[];
  text: string;
  /** The Word style, in lower case. */
  className: string;
  /** Offsets from the left edge, in points. */
  indent: number;
  firstLineIndent: number;
  /** The text before the tab of a Word list item, such as "•" or "2.". It is also in `runs`. */
  generatedMarker?: string;
  isAfterBlankLine: boolean;
};

export type TableCell = {
  blocks: Block[];
  isHeader: boolean;
  isShaded: boolean;
  colspan: number;
  rowspan: number;
};

export type Table = { kind: 'table'; rows: TableCell[][] };

/** The source as Word models it: flat paragraphs and tables, with no list or heading elements. */
export type Block = Paragraph | Table;
