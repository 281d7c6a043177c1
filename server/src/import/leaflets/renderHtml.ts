import type { LeafletTag } from '../../../contract/leafletFormat.ts';
import type { CellNode, OutlineNode } from './buildOutline.ts';
import { ILLUSTRATION_CHARACTER, type TextRun, type TextStyle } from './sourceBlocks.ts';
import { normalizeRuns } from './textRuns.ts';

const escapeText = (text: string): string =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

const renderHref = (url: string): string => ` href="${escapeText(url).replaceAll('"', '&quot;')}"`;

const renderElement = (tag: LeafletTag, content: string, attributes = ''): string =>
  `<${tag}${attributes}>${content}</${tag}>`;

type InlineElement = { tag: LeafletTag; attributes?: string };

/** Outermost first, so that a bold phrase with a superscript is one `strong` element. */
const getInlineElements = (style: TextStyle): InlineElement[] => {
  const elements: (InlineElement | false | undefined)[] = [
    style.href !== undefined && { tag: 'a', attributes: renderHref(style.href) },
    style.isBold && { tag: 'strong' },
    style.isItalic && { tag: 'em' },
    style.isUnderlined && style.href === undefined && { tag: 'u' },
    style.isStruck && { tag: 's' },
    style.script && { tag: style.script },
  ];
  return elements.filter(element => !!element);
};

const renderRuns = (runs: TextRun[], sourceUrl: string): string => {
  let html = '';
  let openElements: InlineElement[] = [];
  const switchElements = (elements: InlineElement[]) => {
    const differenceIndex = openElements.findIndex(
      ({ tag, attributes }, index) =>
        tag !== elements[index]?.tag || attributes !== elements[index].attributes,
    );
    const sharedCount = differenceIndex === -1 ? openElements.length : differenceIndex;
    for (const { tag } of openElements.slice(sharedCount).reverse()) {
      html += `</${tag}>`;
    }
    for (const { tag, attributes = '' } of elements.slice(sharedCount)) {
      html += `<${tag}${attributes}>`;
    }
    openElements = elements;
  };

  const illustration = renderElement('a', '', ` data-illustration${renderHref(sourceUrl)}`);
  for (const { text, style } of runs) {
    switchElements(getInlineElements(style));
    html += escapeText(text)
      .replaceAll('\n', '<br>')
      .replaceAll(ILLUSTRATION_CHARACTER, () => illustration);
  }
  switchElements([]);
  return html;
};

/** A heading has its own typography, so only the styles that carry a meaning stay. */
const removeEmphasis = (runs: TextRun[]): TextRun[] =>
  normalizeRuns(
    runs.map(({ text, style: { isStruck, script, href } }) => ({
      text,
      style: { isStruck, script, href },
    })),
  );

/** Builds the HTML from text and fixed tags, so no source tag or attribute can reach it. */
export const renderHtml = (nodes: OutlineNode[], sourceUrl: string): string => {
  // A list item or cell with a single paragraph holds its text directly.
  const renderChildren = (children: OutlineNode[]): string => {
    const [first, ...rest] = children;
    return first?.tag === 'p' && rest.every(node => node.tag !== 'p')
      ? renderRuns(first.runs, sourceUrl) + renderHtml(rest, sourceUrl)
      : renderHtml(children, sourceUrl);
  };

  const renderCell = ({ children, isHeader, colspan, rowspan }: CellNode): string =>
    renderElement(
      isHeader ? 'th' : 'td',
      renderChildren(children),
      (colspan > 1 ? ` colspan="${colspan}"` : '') + (rowspan > 1 ? ` rowspan="${rowspan}"` : ''),
    );

  const renderNode = (node: OutlineNode): string => {
    switch (node.tag) {
      case 'p':
        return renderElement('p', renderRuns(node.runs, sourceUrl));
      case 'h3':
      case 'h4':
        return renderElement(node.tag, renderRuns(removeEmphasis(node.runs), sourceUrl));
      case 'ul':
      case 'ol': {
        const items = node.items.map(item => renderElement('li', renderChildren(item)));
        const attributes = node.start === 1 ? '' : ` start="${node.start}"`;
        return renderElement(node.tag, items.join(''), attributes);
      }
      case 'table': {
        const rows = node.rows.map(row => renderElement('tr', row.map(renderCell).join('')));
        return renderElement('table', renderElement('tbody', rows.join('')));
      }
    }
  };

  return nodes.map(renderNode).join('');
};
