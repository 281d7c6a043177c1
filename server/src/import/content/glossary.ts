import { z } from 'zod';
import { type GlossaryTermRow, MEDICAL_BENEFIT_TERM_ID } from '../../../contract/catalogRows.ts';
import { normalizeSearchText } from '../../../contract/normalizeSearchText.ts';
import { textSchema } from './fieldSchemas.ts';
import { readYamlFile } from './readYamlFile.ts';

const termSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected lower-case words joined by hyphens'),
  termFr: textSchema,
  termEn: textSchema,
  variants: z.array(textSchema).default([]),
  definitionFr: textSchema,
  definitionEn: textSchema,
  seeAlso: z.array(textSchema).default([]),
});

type Term = z.output<typeof termSchema>;

const checkTerms = (terms: Term[], context: z.RefinementCtx): void => {
  const addIssue = (path: PropertyKey[], message: string) =>
    context.addIssue({ code: 'custom', path, message });
  const ids = terms.map(term => term.id);
  const idsBySpelling = new Map<string, string>();

  terms.forEach(({ id, termFr, variants, seeAlso }, termIndex) => {
    if (ids.indexOf(id) < termIndex) addIssue([termIndex, 'id'], `duplicate id "${id}"`);

    [termFr, ...variants].forEach((spelling, spellingIndex) => {
      const key = normalizeSearchText(spelling);
      const ownerId = idsBySpelling.get(key);
      if (ownerId !== undefined) {
        addIssue(
          spellingIndex === 0 ? [termIndex, 'termFr'] : [termIndex, 'variants', spellingIndex - 1],
          `duplicate spelling "${spelling}", already in entry "${ownerId}"`,
        );
      }
      idsBySpelling.set(key, id);
    });

    seeAlso.forEach((targetId, linkIndex) => {
      const path = [termIndex, 'seeAlso', linkIndex];
      if (!ids.includes(targetId)) addIssue(path, `no entry has the id "${targetId}"`);
      if (targetId === id) addIssue(path, 'an entry cannot link to itself');
      if (seeAlso.indexOf(targetId) < linkIndex) addIssue(path, `duplicate link "${targetId}"`);
    });
  });

  if (!ids.includes(MEDICAL_BENEFIT_TERM_ID)) {
    addIssue([], `the rating card requires an entry with the id "${MEDICAL_BENEFIT_TERM_ID}"`);
  }
};

const glossarySchema = z.strictObject({ terms: z.array(termSchema).superRefine(checkTerms) });

export const readGlossary = async (filePath: string): Promise<GlossaryTermRow[]> => {
  const { terms } = await readYamlFile(filePath, glossarySchema, 'id');
  return terms.map(term => ({
    id: term.id,
    term_fr: term.termFr,
    term_en: term.termEn,
    variants: JSON.stringify(term.variants),
    definition_fr: term.definitionFr,
    definition_en: term.definitionEn,
    see_also: JSON.stringify(term.seeAlso),
  }));
};
