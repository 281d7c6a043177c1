import { defaultTreeAdapter } from 'parse5';
import { decodeCharacters } from './decodeCharacters.ts';
import {
  getClassName,
  getFontFamily,
  getTextStyle,
  parseDeclarations,
  parsePoints,
  type Declarations,
} from './elementStyle.ts';
import { LeafletRejection } from './LeafletRejection.ts';
import {
  getAttribute,
  getChildElements,
  getTextContent,
  type SourceElement,
  type SourceNode,
} from './parseMarkup.ts';
import { rejectSpaceColumns } from './rejectSpaceColumns.ts';
import {
  ILLUSTRATION_CHARACTER,
  type Block,
  type Paragraph,
  type TableCell,
  type TextRun,
  type TextStyle,
} from './sourceBlocks.ts';
import { joinRuns, normalizeRuns } from './textRuns.ts';

type ParagraphFormat = Pick<Paragraph, 'className' | 'indent' | 'firstLineIndent'>;
type Context = { style: TextStyle; fontFamily?: string; format: ParagraphFormat };

const PLAIN_FORMAT: ParagraphFormat = { className: '', indent: 0, firstLineIndent: 0 };

/** The indent of each level of the agency's list styles. */
const LIST_INDENT_POINTS = 17.85;
const MAX_CELL_SPAN = 100;

const IGNORED_TAG_PATTERN =
  /^(head|title|script|style|noscript|noembed|noframes|template|iframe|nav|button|select|textarea)$/;
const IMAGE_TAG_PATTERN = /^(img|svg|math|object|embed|video|canvas)$/;
const BLOCK_TAG_PATTERN =
  /^(p|div|h[1-6]|hr|li|dl|dt|dd|pre|blockquote|center|address|section|article|figure|figcaption|caption)$/;

/** Word exports a text box as an image, with the words in its `alt` after this prefix. */
const TEXT_BOX_PATTERN = /^(?:zone de texte|text box) ?:(.*)$/is;

const PICTURE_BULLET_ALT = '*';
const BARE_BULLET_PATTERN = /^[•·]$/;

const isHidden = (element: SourceElement, declarations: Declarations): boolean =>
  IGNORED_TAG_PATTERN.test(element.tagName) ||
  declarations.display === 'none' ||
  declarations.visibility === 'hidden' ||
  getAttribute(element, 'hidden') !== undefined ||
  getClassName(element).includes('fr-tooltip');

/** Word renders the tab after a list marker as blanks in a 7-point font. */
const isMarkerTab = (element: SourceElement, declarations: Declarations): boolean =>
  declarations.font?.startsWith('7.0pt') === true && getTextContent(element).trim() === '';

const getParagraphFormat = (
  element: SourceElement,
  declarations: Declarations,
  inheritedFormat: ParagraphFormat,
): ParagraphFormat => {
  const className = getClassName(element);
  const listLevel = Number(/listepuces([1-9])/.exec(className)?.[1] ?? 0);
  const indent =
    parsePoints(declarations['margin-left']) ??
    (listLevel > 0 ? listLevel * LIST_INDENT_POINTS : inheritedFormat.indent);
  const textIndent =
    parsePoints(declarations['text-indent']) ?? (listLevel > 0 ? -LIST_INDENT_POINTS : 0);
  return { className, indent, firstLineIndent: indent + textIndent };
};

const readCellSpan = (cell: SourceElement, name: 'colspan' | 'rowspan'): number => {
  const span = Number.parseInt(getAttribute(cell, name) ?? '', 10) || 1;
  if (span > MAX_CELL_SPAN) {
    throw new LeafletRejection(`${name}=${span} exceeds the limit of ${MAX_CELL_SPAN}`);
  }
  return Math.max(span, 1);
};

const isShaded = (cell: SourceElement): boolean =>
  !/^(white|transparent|none|#fff(fff)?)$/i.test(
    parseDeclarations(cell).background ?? getAttribute(cell, 'bgcolor') ?? 'none',
  );

const getVisibleChildren = (element: SourceElement): SourceElement[] =>
  getChildElements(element).filter(child => !isHidden(child, parseDeclarations(child)));

const enterElement = (
  element: SourceElement,
  context: Context,
  declarations = parseDeclarations(element),
): Context => ({
  style: getTextStyle(element, declarations, context.style),
  fontFamily: getFontFamily(element, declarations) ?? context.fontFamily,
  format: BLOCK_TAG_PATTERN.test(element.tagName)
    ? getParagraphFormat(element, declarations, context.format)
    : context.format,
});

const readTable = (table: SourceElement, context: Context): Block[] => {
  const tableContext = { ...context, format: PLAIN_FORMAT };
  const children = getVisibleChildren(table);
  const captions = children.filter(child => child.tagName === 'caption');
  const rowGroups = children.filter(child => /^t(head|body|foot)$/.test(child.tagName));
  const rows = rowGroups.flatMap(rowGroup =>
    getVisibleChildren(rowGroup).map(row =>
      getVisibleChildren(row).map((cell): TableCell => ({
        blocks: readBlocks([cell], enterElement(row, tableContext)),
        // Authors also mark every row as a repeating header, which leaves only a `thead`.
        isHeader: cell.tagName === 'th' || (rowGroup.tagName === 'thead' && rowGroups.length > 1),
        isShaded: isShaded(cell),
        colspan: readCellSpan(cell, 'colspan'),
        rowspan: readCellSpan(cell, 'rowspan'),
      })),
    ),
  );
  const hasContent = rows.flat().some(cell => cell.blocks.length > 0);
  const captionBlocks = readBlocks(captions, tableContext);
  return hasContent ? [...captionBlocks, { kind: 'table', rows }] : captionBlocks;
};

/** Flattens `nodes` into their visible, non-empty paragraphs and tables, in source order. */
export const readBlocks = (
  nodes: SourceNode[],
  rootContext: Context = { style: {}, format: PLAIN_FORMAT },
): Block[] => {
  const blocks: Block[] = [];
  let pendingRuns: TextRun[] = [];
  let generatedMarker: string | undefined;
  let itemMarker: string | undefined;
  let isAfterBlankLine = false;

  const endParagraph = ({ format }: Context) => {
    rejectSpaceColumns(joinRuns(pendingRuns));
    let runs = normalizeRuns(pendingRuns);
    if (BARE_BULLET_PATTERN.test(joinRuns(runs))) {
      isAfterBlankLine = true;
    } else if (runs.length > 0) {
      if (itemMarker !== undefined) {
        runs = [{ text: `${itemMarker} `, style: {} }, ...runs];
        generatedMarker = itemMarker;
        itemMarker = undefined;
      }
      const text = joinRuns(runs);
      blocks.push({ kind: 'paragraph', runs, text, generatedMarker, isAfterBlankLine, ...format });
      isAfterBlankLine = false;
    }
    pendingRuns = [];
    generatedMarker = undefined;
  };

  const visitLineBreak = (context: Context) => {
    const lineStartIndex = pendingRuns.findLastIndex(run => run.text === '\n') + 1;
    if (joinRuns(pendingRuns.slice(lineStartIndex)).trim() === '') {
      endParagraph(context);
      isAfterBlankLine = true;
    } else {
      pendingRuns.push({ text: '\n', style: context.style });
    }
  };

  // Items of an HTML list take the form of Word's, so that one module nests both.
  const visitList = (list: SourceElement, context: Context) => {
    const listType = getAttribute(list, 'type') ?? '1';
    if (list.tagName === 'ol' && listType !== '1') {
      throw new LeafletRejection(`unsupported list numbering type="${listType}"`);
    }
    const indent = context.format.indent + LIST_INDENT_POINTS;
    const itemContext = { ...context, format: { ...PLAIN_FORMAT, indent } };
    let itemNumber = Number(getAttribute(list, 'start') ?? 1);
    for (const child of list.childNodes) {
      if (child.nodeName === 'li') {
        itemNumber = Number(getAttribute(child, 'value') ?? itemNumber);
        itemMarker = list.tagName === 'ol' ? `${itemNumber++}.` : '•';
      }
      visitNode(child, itemContext);
      itemMarker = undefined;
    }
  };

  const visitElement = (element: SourceElement, parentContext: Context) => {
    const declarations = parseDeclarations(element);
    if (isHidden(element, declarations)) {
      return;
    }
    const { tagName } = element;
    const context = enterElement(element, parentContext, declarations);
    const visitChildren = () => element.childNodes.forEach(child => visitNode(child, context));

    if (tagName === 'br') {
      visitLineBreak(context);
    } else if (tagName === 'img' && getAttribute(element, 'alt') === PICTURE_BULLET_ALT) {
      pendingRuns.push({ text: '•', style: {} });
    } else if (IMAGE_TAG_PATTERN.test(tagName)) {
      pendingRuns.push({ text: ` ${ILLUSTRATION_CHARACTER} `, style: {} });
      const boxText = TEXT_BOX_PATTERN.exec(getAttribute(element, 'alt') ?? '')?.[1];
      if (boxText) {
        pendingRuns.push({ text: `\n${decodeCharacters(boxText)}\n`, style: {} });
      }
    } else if (isMarkerTab(element, declarations)) {
      generatedMarker ??= joinRuns(pendingRuns).trim();
      pendingRuns.push({ text: ' ', style: context.style });
    } else if (tagName === 'table') {
      endParagraph(parentContext);
      blocks.push(...readTable(element, context));
    } else if (tagName === 'ul' || tagName === 'ol') {
      endParagraph(parentContext);
      visitList(element, context);
      endParagraph(context);
    } else if (BLOCK_TAG_PATTERN.test(tagName)) {
      endParagraph(parentContext);
      const blockCount = blocks.length;
      visitChildren();
      endParagraph(context);
      isAfterBlankLine ||= blocks.length === blockCount;
    } else {
      visitChildren();
    }
  };

  const visitNode = (node: SourceNode, context: Context) => {
    if (defaultTreeAdapter.isTextNode(node)) {
      const text = decodeCharacters(node.value, context.fontFamily);
      pendingRuns.push({ text, style: context.style });
    } else if (defaultTreeAdapter.isElementNode(node)) {
      visitElement(node, context);
    }
  };

  nodes.forEach(node => visitNode(node, rootContext));
  endParagraph(rootContext);
  return blocks;
};
