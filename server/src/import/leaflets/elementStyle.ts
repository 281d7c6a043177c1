import { getAttribute, getTextContent, type SourceElement } from './parseMarkup.ts';
import type { TextStyle } from './sourceBlocks.ts';

/** An element's inline CSS, in lower case, by property. */
export type Declarations = Record<string, string | undefined>;

const POINTS_PER_UNIT: Record<string, number> = { pt: 1, px: 0.75, cm: 28.35, mm: 2.835, in: 72 };

/** Word also shifts whole phrases by a point or less to align them, which is no superscript. */
const MIN_SCRIPT_OFFSET_POINTS = 2;
const MAX_SHIFTED_SCRIPT_LENGTH = 8;

const TAG_STYLES = new Map<string, TextStyle>([
  ['b', { isBold: true }],
  ['strong', { isBold: true }],
  ['i', { isItalic: true }],
  ['em', { isItalic: true }],
  ['u', { isUnderlined: true }],
  ['s', { isStruck: true }],
  ['strike', { isStruck: true }],
  ['del', { isStruck: true }],
  ['sup', { script: 'sup' }],
  ['sub', { script: 'sub' }],
]);

/** The agency's style sheet is not in the files, so its classes are restated here. */
const CLASS_STYLES: [RegExp, TextStyle][] = [
  [/gras|denomination|titre[12]/, { isBold: true }],
  [/titre3|souligne/, { isUnderlined: true }],
  [/titre4|italique/, { isItalic: true }],
  [/exposant/, { script: 'sup' }],
  [/indice/, { script: 'sub' }],
];

export const getClassName = (element: SourceElement): string =>
  getAttribute(element, 'class')?.toLowerCase() ?? '';

export const parseDeclarations = (element: SourceElement): Declarations => {
  const declarations: Declarations = {};
  for (const declaration of getAttribute(element, 'style')?.toLowerCase().split(';') ?? []) {
    const [property = '', value = ''] = declaration.split(':');
    declarations[property.trim()] = value.replace('!important', '').replace(/\s+/g, ' ').trim();
  }
  return declarations;
};

export const parsePoints = (length = ''): number | undefined => {
  const [, amount, unit = ''] = /^(-?\d*\.?\d+)([a-z]*)$/.exec(length) ?? [];
  return amount === undefined ? undefined : Number(amount) * (POINTS_PER_UNIT[unit] ?? 0);
};

export const getFontFamily = (
  element: SourceElement,
  declarations: Declarations,
): string | undefined => {
  const families =
    declarations['font-family'] ??
    declarations.font?.replace(/^.*\d(pt|px|em|%)(\/\S+)? /, '') ??
    getAttribute(element, 'face')?.toLowerCase();
  return families?.split(',')[0]?.replace(/["']/g, '').trim();
};

const getScript = (element: SourceElement, declarations: Declarations): TextStyle['script'] => {
  const alignment = declarations['vertical-align'];
  if (alignment === 'super' || alignment === 'sub') {
    return alignment === 'super' ? 'sup' : 'sub';
  }
  const offset = declarations.position === 'relative' ? (parsePoints(declarations.top) ?? 0) : 0;
  if (
    Math.abs(offset) >= MIN_SCRIPT_OFFSET_POINTS &&
    getTextContent(element).trim().length <= MAX_SHIFTED_SCRIPT_LENGTH
  ) {
    return offset < 0 ? 'sup' : 'sub';
  }
  return undefined;
};

/** Returns an address that a reader can open, or undefined. */
const resolveLink = (href: string): string | undefined => {
  const url = URL.canParse(href) ? new URL(href) : undefined;
  // Hosts named "…-prd" are the agency's intranet.
  if (!url || !/^https?:$/.test(url.protocol) || url.hostname.includes('-prd.')) {
    return undefined;
  }
  // Outlook's wrapper reports each visit, and its query names the author of an email.
  return url.hostname.endsWith('.safelinks.protection.outlook.com')
    ? resolveLink(url.searchParams.get('url') ?? '')
    : url.href;
};

export const getTextStyle = (
  element: SourceElement,
  declarations: Declarations,
  inheritedStyle: TextStyle,
): TextStyle => {
  const style = { ...inheritedStyle, ...TAG_STYLES.get(element.tagName) };
  const className = getClassName(element);
  for (const [pattern, classStyle] of CLASS_STYLES) {
    if (pattern.test(className)) {
      Object.assign(style, classStyle);
    }
  }
  const { 'font-weight': weight, 'font-style': slant } = declarations;
  const decoration = declarations['text-decoration'] ?? declarations['text-decoration-line'];
  if (weight) {
    style.isBold = /bold|[6-9]00/.test(weight);
  }
  if (slant) {
    style.isItalic = slant !== 'normal';
  }
  if (decoration) {
    style.isUnderlined = decoration.includes('underline');
    style.isStruck ||= decoration.includes('line-through');
  }
  style.script = getScript(element, declarations) ?? style.script;
  if (element.tagName === 'a') {
    style.href = resolveLink(getAttribute(element, 'href') ?? '');
  }
  return style;
};
