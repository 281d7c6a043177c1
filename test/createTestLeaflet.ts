import type { GlossaryTermRow, LeafletRow } from '../server/contract/catalogRows';
import { LEAFLET_SECTION_KEYS } from '../server/contract/leafletFormat';
import type { Leaflet } from '../src/features/api/leafletApi';
import type { GlossaryTerm } from '../src/features/glossary/glossaryTerms';
import type { DocumentSectionKey } from '../src/features/leaflet/leafletDocument';
import { TEST_CIS } from './createTestCatalog';

export const TEST_REVISION = '0a1b2c3d';

export const createLeaflet = (
  htmlByKey: Partial<Record<DocumentSectionKey, string>> = {},
  overrides: Partial<Leaflet> = {},
): Leaflet => ({
  cis: TEST_CIS,
  introductionHtml: htmlByKey.introduction ?? '',
  sections: LEAFLET_SECTION_KEYS.map(key => ({ key, html: htmlByKey[key] ?? '' })),
  sourceUrl: 'https://example.org/leaflet',
  updatedAt: '2026-03-12',
  ...overrides,
});

export const createLeafletRow = ({ cis, updatedAt, sourceUrl }: Leaflet): LeafletRow => ({
  cis,
  revision: TEST_REVISION,
  updated_at: updatedAt,
  source_url: sourceUrl,
  uses_excerpt: '',
});

/** The id of the term is its French name. */
export const createGlossaryTerm = (
  frenchName: string,
  overrides: Partial<GlossaryTerm> = {},
): GlossaryTerm => ({
  id: frenchName,
  name: { fr: frenchName, en: frenchName },
  definition: { fr: 'Une définition.', en: 'A definition.' },
  variants: [],
  seeAlsoIds: [],
  ...overrides,
});

export const createGlossaryTermRow = (term: GlossaryTerm): GlossaryTermRow => ({
  id: term.id,
  term_fr: term.name.fr,
  term_en: term.name.en,
  variants: JSON.stringify(term.variants),
  definition_fr: term.definition.fr,
  definition_en: term.definition.en,
  see_also: JSON.stringify(term.seeAlsoIds),
});
