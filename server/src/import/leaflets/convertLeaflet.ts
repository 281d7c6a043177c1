import type { LeafletSectionKey } from '../../../contract/leafletFormat.ts';
import { buildOutline } from './buildOutline.ts';
import { buildUsesExcerpt } from './buildUsesExcerpt.ts';
import { extractDocument } from './extractDocument.ts';
import { LeafletRejection } from './LeafletRejection.ts';
import { parseMarkup } from './parseMarkup.ts';
import { readBlocks } from './readBlocks.ts';
import { renderHtml } from './renderHtml.ts';
import { splitSections } from './splitSections.ts';

/** Increment when the same bytes convert differently, so that the import converts them again. */
export const LEAFLET_CONVERTER_VERSION = 5;

export const MAX_LEAFLET_BYTES = 5 * 1024 * 1024;

export type ConvertedLeaflet = {
  kind: 'converted';
  introductionHtml: string;
  sections: { key: LeafletSectionKey; html: string }[];
  /** The leaflet's own date, as YYYY-MM-DD. */
  updatedAt: string;
  /** Plain text, one paragraph or list item a line. Empty if nothing can be quoted faithfully. */
  usesExcerpt: string;
};

export type LeafletConversion =
  ConvertedLeaflet | { kind: 'absent' } | { kind: 'rejected'; cause: string };

const convertDocument = (markup: string, sourceUrl: string): ConvertedLeaflet => {
  const { updatedAt, introduction, sections } = splitSections(readBlocks(parseMarkup(markup)));
  const outlines = sections.map(({ key, blocks }) => ({
    key,
    nodes: buildOutline(blocks, { hasHeadings: true }),
  }));
  return {
    kind: 'converted',
    introductionHtml: renderHtml(buildOutline(introduction, { hasHeadings: false }), sourceUrl),
    sections: outlines.map(({ key, nodes }) => ({ key, html: renderHtml(nodes, sourceUrl) })),
    updatedAt,
    usesExcerpt: buildUsesExcerpt(outlines.find(({ key }) => key === 'uses')?.nodes ?? []),
  };
};

/**
 * Converts an ANSM leaflet export or a BDPM medication page. Bad input gives a `rejected` result.
 * `sourceUrl` is the original leaflet, which each illustration links to.
 */
export const convertLeaflet = (
  bytes: Buffer,
  { sourceUrl }: { sourceUrl: string },
): LeafletConversion => {
  if (bytes.length > MAX_LEAFLET_BYTES) {
    const cause = `${bytes.length} bytes exceed the limit of ${MAX_LEAFLET_BYTES}`;
    return { kind: 'rejected', cause };
  }
  try {
    const markup = extractDocument(bytes);
    return markup === undefined ? { kind: 'absent' } : convertDocument(markup, sourceUrl);
  } catch (error) {
    // One file must not stop an import of thousands, whatever the error.
    const cause = error instanceof LeafletRejection ? error.message : `conversion failed: ${error}`;
    return { kind: 'rejected', cause };
  }
};
