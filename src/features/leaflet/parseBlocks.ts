import { isTag, isText, type ChildNode, type Element } from 'domhandler';
import { parseDocument } from 'htmlparser2';

import { formatScript, type ScriptTag } from '../../../server/contract/formatScript';
import { createTableGrid, type SourceCell } from './createTableGrid';
import { createTextBlock, type TextFragment } from './createTextBlock';
import type { LeafletBlock, ListBlock, TableBlock, TextBlock, TextFormat } from './leafletDocument';

/** What a node inherits from its ancestors. */
type Context = {
  /** The next unassigned leaflet offset, shared by every level of the recursion. */
  cursor: { offset: number };
  role: TextBlock['role'];
  format: TextFormat;
  listDepth: number;
  script?: ScriptTag;
  url?: string;
};

const TEXT_ROLES = new Map<string, TextBlock['role']>([
  ['h3', 'heading'],
  ['h4', 'subheading'],
  ['p', 'paragraph'],
]);

const getInlineContext = ({ name, attribs }: Element, context: Context): Context => {
  switch (name) {
    case 'strong':
    case 'th':
      return { ...context, format: { ...context.format, isBold: true } };
    case 'em':
      return { ...context, format: { ...context.format, isItalic: true } };
    case 'u':
      return { ...context, format: { ...context.format, isUnderlined: true } };
    case 's':
      return { ...context, format: { ...context.format, isStruck: true } };
    case 'sup':
    case 'sub':
      return { ...context, script: name };
    case 'a':
      return { ...context, url: attribs.href };
    default:
      return context;
  }
};

/** Nested `Text` has no vertical alignment on a phone: a smaller font would display 10⁶ as 106. */
const formatScriptText = (text: string, tag: ScriptTag) =>
  formatScript(text, tag) ?? text.replace(/\S(.*\S)?/, tag === 'sup' ? '^($&)' : '_($&)');

const getChildElements = (element: Element) => element.children.filter(isTag);

const parseSpan = (value: string | undefined) => Math.max(1, Number(value) || 1);

const parseList = (element: Element, context: Context): ListBlock => {
  const start = context.cursor.offset;
  const itemContext = { ...context, listDepth: context.listDepth + 1 };
  const items = getChildElements(element).map(item => parseNodes(item.children, itemContext));
  return {
    kind: 'list',
    start,
    end: context.cursor.offset,
    firstNumber: element.name === 'ol' ? Number(element.attribs.start ?? 1) : null,
    depth: context.listDepth,
    items,
  };
};

const parseTable = (element: Element, context: Context): TableBlock => {
  const start = context.cursor.offset;
  const parseCell = (cell: Element): SourceCell => ({
    rowSpan: parseSpan(cell.attribs.rowspan),
    columnSpan: parseSpan(cell.attribs.colspan),
    isHeader: cell.name === 'th',
    blocks: parseNodes(cell.children, getInlineContext(cell, context)),
  });
  const sourceRows = getChildElements(element)
    .flatMap(child => (child.name === 'tr' ? child : getChildElements(child)))
    .map(row => getChildElements(row).map(parseCell));
  return { kind: 'table', start, end: context.cursor.offset, ...createTableGrid(sourceRows) };
};

const parseNodes = (nodes: ChildNode[], blockContext: Context): LeafletBlock[] => {
  const { cursor } = blockContext;
  const blocks: LeafletBlock[] = [];
  let fragments: TextFragment[] = [];

  const flushFragments = () => {
    const block = createTextBlock(fragments, blockContext.role, cursor.offset);
    fragments = [];
    if (block !== null) {
      blocks.push(block);
      cursor.offset = block.end;
    }
  };

  const visitElement = (element: Element, context: Context) => {
    const { name, attribs, children } = element;
    const role = TEXT_ROLES.get(name);
    if (role !== undefined) {
      flushFragments();
      blocks.push(...parseNodes(children, { ...context, role }));
    } else if (name === 'ul' || name === 'ol') {
      flushFragments();
      blocks.push(parseList(element, context));
    } else if (name === 'table') {
      flushFragments();
      blocks.push(parseTable(element, context));
    } else if ('data-illustration' in attribs && attribs.href !== undefined) {
      flushFragments();
      const { offset } = cursor;
      blocks.push({ kind: 'illustration', start: offset, end: offset, url: attribs.href });
    } else if (name === 'br') {
      fragments.push({ text: '\n', format: context.format });
    } else {
      // A tag that a later server adds keeps its text.
      visitNodes(children, getInlineContext(element, context));
    }
  };

  const visitNodes = (childNodes: ChildNode[], context: Context) => {
    const { format, script, url } = context;
    for (const node of childNodes) {
      if (isText(node)) {
        const text = node.data.replace(/[ \t\r\n]+/g, ' ');
        fragments.push({ text: script ? formatScriptText(text, script) : text, format, url });
      } else if (isTag(node)) {
        visitElement(node, context);
      }
    }
  };

  visitNodes(nodes, blockContext);
  flushFragments();
  return blocks;
};

/** Parses published leaflet HTML into blocks whose offsets begin at `start`. */
export const parseBlocks = (html: string, start: number): LeafletBlock[] =>
  parseNodes(parseDocument(html).children, {
    cursor: { offset: start },
    role: 'paragraph',
    format: { isBold: false, isItalic: false, isUnderlined: false, isStruck: false },
    listDepth: 0,
  });
