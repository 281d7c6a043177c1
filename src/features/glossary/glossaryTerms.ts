import type { GlossaryTermRow } from '../../../server/contract/catalogRows';
import type { Database } from '../../shared/services/AppServices';

type LocalisedText = { fr: string; en: string };

export type GlossaryTerm = {
  id: string;
  name: LocalisedText;
  definition: LocalisedText;
  /** Other French spellings, such as the plural. */
  variants: string[];
  seeAlsoIds: string[];
};

const convertRow = (row: GlossaryTermRow): GlossaryTerm => ({
  id: row.id,
  name: { fr: row.term_fr, en: row.term_en },
  definition: { fr: row.definition_fr, en: row.definition_en },
  variants: JSON.parse(row.variants),
  seeAlsoIds: JSON.parse(row.see_also),
});

export const listGlossaryTerms = (database: Database): GlossaryTerm[] =>
  database.selectRows<GlossaryTermRow>('SELECT * FROM glossary_term').map(convertRow);

export const findGlossaryTerms = (database: Database, termIds: readonly string[]): GlossaryTerm[] =>
  termIds
    .flatMap(id =>
      database.selectRows<GlossaryTermRow>('SELECT * FROM glossary_term WHERE id = ?', [id]),
    )
    .map(convertRow);
