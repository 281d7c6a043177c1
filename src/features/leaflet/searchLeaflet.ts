import { normalizeSearchText } from '../../../server/contract/normalizeSearchText';
import { getSourceRange, type LeafletDocument, type TextRange } from './leafletDocument';

const MINIMUM_QUERY_LENGTH = 2;

/** Returns the disjoint matches of `query` in reading order, or null if `query` is too short. */
export const searchLeaflet = (document: LeafletDocument, query: string): TextRange[] | null => {
  const pattern = normalizeSearchText(query);
  if (pattern.length < MINIMUM_QUERY_LENGTH) {
    return null;
  }
  const hits: TextRange[] = [];
  for (const section of document.sections) {
    for (const block of section.textBlocks) {
      const { text } = block.searchText;
      let start = text.indexOf(pattern);
      while (start !== -1) {
        const end = start + pattern.length;
        hits.push(getSourceRange(block, { start, end }));
        start = text.indexOf(pattern, end);
      }
    }
  }
  return hits;
};
