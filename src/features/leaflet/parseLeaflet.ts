import {
  LEAFLET_SECTION_KEYS,
  type LeafletSectionKey,
} from '../../../server/contract/leafletFormat';
import { createTermMatcher, type TermMatcher } from '../glossary/createTermMatcher';
import type { GlossaryTerm } from '../glossary/glossaryTerms';
import {
  collectTextBlocks,
  doRangesOverlap,
  getSourceRange,
  type DocumentSection,
  type DocumentSectionKey,
  type LeafletDocument,
  type TextBlock,
} from './leafletDocument';
import { parseBlocks } from './parseBlocks';

type LeafletHtml = {
  introductionHtml: string;
  sections: { key: LeafletSectionKey; html: string }[];
};

/** Adds a link to the first occurrence of each term in `textBlocks`, outside existing links. */
const addTermLinks = (textBlocks: TextBlock[], findTerms: TermMatcher) => {
  const linkedTermIds = new Set<string>();
  for (const block of textBlocks) {
    for (const match of findTerms(block.searchText.text)) {
      const { termId } = match;
      const range = getSourceRange(block, match);
      if (!linkedTermIds.has(termId) && !block.links.some(link => doRangesOverlap(link, range))) {
        linkedTermIds.add(termId);
        block.links.push({ ...range, target: { kind: 'term', termId } });
      }
    }
    block.links.sort((first, second) => first.start - second.start);
  }
};

/** Does all the work that does not depend on the search query. Call it once per leaflet. */
export const parseLeaflet = (
  leaflet: LeafletHtml,
  glossaryTerms: readonly GlossaryTerm[],
): LeafletDocument => {
  const findTerms = createTermMatcher(glossaryTerms);
  const sections: DocumentSection[] = [];

  const addSection = (key: DocumentSectionKey, html: string) => {
    const start = sections.at(-1)?.end ?? 0;
    const blocks = parseBlocks(html, start);
    const textBlocks = collectTextBlocks(blocks);
    addTermLinks(textBlocks, findTerms);
    if (key !== 'introduction' || blocks.length > 0) {
      sections.push({ key, start, end: blocks.at(-1)?.end ?? start, blocks, textBlocks });
    }
  };

  addSection('introduction', leaflet.introductionHtml);
  for (const key of LEAFLET_SECTION_KEYS) {
    addSection(key, leaflet.sections.find(section => section.key === key)?.html ?? '');
  }
  return { sections };
};
