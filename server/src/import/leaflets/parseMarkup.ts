import { defaultTreeAdapter, parse, type DefaultTreeAdapterTypes, html as htmlNames } from 'parse5';
import { LeafletRejection } from './LeafletRejection.ts';

export type SourceElement = DefaultTreeAdapterTypes.Element;
export type SourceNode = DefaultTreeAdapterTypes.ChildNode;

const MAX_ELEMENT_DEPTH = 200;

const TAG_NAMES = new Set<string>([
  ...Object.values(htmlNames.TAG_NAMES),
  ...['abbr', 'acronym', 'audio', 'canvas', 'cite', 'del', 'ins', 'map', 'mark', 'q', 'video'],
]);
const VALUED_ATTRIBUTE = String.raw`[a-z][\w:.-]*\s*=\s*(?:"[^"]*"|'[^']*'|[^\s"'<>][^\s<>]*(?![^\s<>]))`;
const BOOLEAN_ATTRIBUTE = String.raw`(?:nowrap|noshade|hidden|async|defer|autofocus|autoplay|controls|open)(?![\w:.-])`;
const TAG_OR_BRACKET_PATTERN = new RegExp(
  String.raw`<(?![!?](?:--|\[|doctype|xml))` +
    String.raw`(?:/?([a-z][\w:-]*)(?![\w:-])((?:[\s/]*(?:${VALUED_ATTRIBUTE}|${BOOLEAN_ATTRIBUTE})){0,50})[\s/]*>)?`,
  'gi',
);

/** An HTML parser reads "<LSN) ou >3" as a tag and drops the words, so such a `<` is escaped. */
const escapeTextBrackets = (markup: string): string =>
  markup.replace(TAG_OR_BRACKET_PATTERN, (match, tagName?: string, attributes?: string) => {
    const isTag =
      tagName !== undefined &&
      (TAG_NAMES.has(tagName.toLowerCase()) || tagName.includes(':') || attributes !== '');
    return isTag ? match : `&lt;${match.slice(1)}`;
  });

export const parseMarkup = (markup: string): SourceNode[] => {
  let depth = 0;
  const treeAdapter = {
    ...defaultTreeAdapter,
    onItemPush: () => {
      depth += 1;
      if (depth > MAX_ELEMENT_DEPTH) {
        throw new LeafletRejection(`elements are nested more than ${MAX_ELEMENT_DEPTH} deep`);
      }
    },
    onItemPop: () => {
      depth -= 1;
    },
  };
  return parse(escapeTextBrackets(markup), { treeAdapter }).childNodes;
};

export const getAttribute = (element: SourceElement, name: string): string | undefined =>
  element.attrs.find(attribute => attribute.name === name)?.value;

export const getChildElements = (element: SourceElement): SourceElement[] =>
  element.childNodes.filter(defaultTreeAdapter.isElementNode);

export const getTextContent = (node: SourceNode): string => {
  if (defaultTreeAdapter.isTextNode(node)) {
    return node.value;
  }
  return defaultTreeAdapter.isElementNode(node) ? node.childNodes.map(getTextContent).join('') : '';
};
