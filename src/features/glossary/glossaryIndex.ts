import { normalizeSearchText } from '../../../server/contract/normalizeSearchText';
import type { Language } from '../settings/settingsSlice';
import type { GlossaryTerm } from './glossaryTerms';

type IndexEntry = {
  term: GlossaryTerm;
  sortKey: string;
  normalizedNames: string[];
  normalizedDefinition: string;
};

type GlossaryIndex = IndexEntry[];

type GlossaryGroup = {
  /** Null for the terms that match by their definition only. */
  letter: string | null;
  terms: GlossaryTerm[];
};

/** Sorts `terms` by their name in `language`, ignoring accents and case. */
export const createGlossaryIndex = (
  terms: readonly GlossaryTerm[],
  language: Language,
): GlossaryIndex =>
  terms
    .map(term => ({
      term,
      sortKey: normalizeSearchText(term.name[language]),
      normalizedNames: [term.name[language], term.name.fr, ...term.variants].map(
        normalizeSearchText,
      ),
      normalizedDefinition: normalizeSearchText(term.definition[language]),
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));

/** Groups the terms whose name matches by letter, and appends those whose definition matches. */
export const searchGlossary = (index: GlossaryIndex, query: string): GlossaryGroup[] => {
  const pattern = normalizeSearchText(query);
  const groups: GlossaryGroup[] = [];
  const definitionMatches: GlossaryTerm[] = [];
  for (const { term, sortKey, normalizedNames, normalizedDefinition } of index) {
    if (normalizedNames.some(name => name.includes(pattern))) {
      const letter = sortKey.charAt(0).toUpperCase();
      if (groups.at(-1)?.letter !== letter) {
        groups.push({ letter, terms: [] });
      }
      groups.at(-1)?.terms.push(term);
    } else if (` ${normalizedDefinition}`.includes(` ${pattern}`)) {
      definitionMatches.push(term);
    }
  }
  return definitionMatches.length > 0
    ? [...groups, { letter: null, terms: definitionMatches }]
    : groups;
};
