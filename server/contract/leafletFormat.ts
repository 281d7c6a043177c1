/** The leaflet sections, in display order. */
export const LEAFLET_SECTION_KEYS = [
  'uses',
  'precautions',
  'dosage',
  'sideEffects',
  'storage',
  'composition',
] as const;

export type LeafletSectionKey = (typeof LEAFLET_SECTION_KEYS)[number];

/**
 * Every tag of published leaflet HTML, with the attributes that it may carry.
 *
 * - Inline content is always inside `h3`, `h4`, `p`, `li`, `th` or `td`. The last three may
 *   also hold blocks.
 * - `href` is an absolute http(s) URL.
 * - `s` is text that the original strikes through. It is kept, because it can hold a dose.
 * - A table with one cell is a framed notice.
 * - An image becomes an empty `<a data-illustration href="…">` to the original leaflet. The app
 *   supplies its label in the interface language.
 */
export const LEAFLET_TAG_ATTRIBUTES = {
  h3: [],
  h4: [],
  p: [],
  ul: [],
  ol: ['start'],
  li: [],
  table: [],
  tbody: [],
  tr: [],
  th: ['colspan', 'rowspan'],
  td: ['colspan', 'rowspan'],
  strong: [],
  em: [],
  u: [],
  s: [],
  sup: [],
  sub: [],
  br: [],
  a: ['href', 'data-illustration'],
} as const satisfies Record<string, readonly string[]>;

export type LeafletTag = keyof typeof LEAFLET_TAG_ATTRIBUTES;
