import { normalizeSearchText } from '../../../server/contract/normalizeSearchText';
import type { GlossaryTerm } from '../glossary/glossaryTerms';
import type { LeafletDocument } from './leafletDocument';

const MINIMUM_QUERY_LENGTH = 4;
const MAXIMUM_SUGGESTION_COUNT = 4;

/** Returns, for each term that the leaflet uses, the spelling of its first occurrence. */
const getSpellingsByTermId = (document: LeafletDocument) => {
  const spellings = new Map<string, string>();
  for (const block of document.sections.flatMap(section => section.textBlocks)) {
    for (const { start, end, target } of block.links) {
      if (target.kind === 'term' && !spellings.has(target.termId)) {
        spellings.set(target.termId, block.text.slice(start - block.start, end - block.start));
      }
    }
  }
  return spellings;
};

/**
 * Returns the leaflet's own words for a query in everyday French or in English: "céphalées" for
 * "mal de tête". The earlier the query occurs in a term's name or definition, the higher its rank.
 */
export const suggestTerms = (
  document: LeafletDocument,
  glossaryTerms: readonly GlossaryTerm[],
  query: string,
): string[] => {
  const pattern = normalizeSearchText(query);
  if (pattern.length < MINIMUM_QUERY_LENGTH) {
    return [];
  }
  const spellings = getSpellingsByTermId(document);
  return glossaryTerms
    .flatMap(({ id, name, definition }) => {
      const spelling = spellings.get(id);
      if (spelling === undefined) {
        return [];
      }
      const matchIndexes = [name.fr, name.en, definition.fr, definition.en]
        .map(text => ` ${normalizeSearchText(text)}`.indexOf(` ${pattern}`))
        .filter(index => index !== -1);
      return matchIndexes.length > 0 ? { spelling, rank: Math.min(...matchIndexes) } : [];
    })
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAXIMUM_SUGGESTION_COUNT)
    .map(({ spelling }) => spelling.toLowerCase());
};
