import { z } from 'zod';
import { getIngredient } from '../substances/ingredientName.ts';
import { textSchema } from './fieldSchemas.ts';
import { readYamlFile } from './readYamlFile.ts';

const dateSchema = z.string().pipe(z.iso.date('expected a date as YYYY-MM-DD'));
const urlSchema = z
  .string()
  .pipe(z.url({ protocol: /^https?$/, error: 'expected an http or https URL' }));

// The unit is required because YAML reads [2,5 mg] as the two values "2" and "5 mg".
const strengthSchema = z
  .string()
  .regex(
    /^\d[\d\s]*([.,]\d+)?\s*[\p{L}%]/u,
    'expected a number and a unit; quote a value with a decimal comma, as in "2,5 mg"',
  );

// An empty list is refused: it could mean "no restriction" or "no medication".
const createListSchema = (itemSchema: z.ZodString) =>
  z.array(itemSchema).min(1, 'must not be an empty list').optional();

const cisListSchema = createListSchema(z.string().regex(/^\d{8}$/, 'expected a CIS of 8 digits'));

const ruleSchema = z.strictObject({
  substance: textSchema,
  spellings: createListSchema(textSchema),
  routes: createListSchema(textSchema),
  forms: createListSchema(textSchema),
  strengths: createListSchema(strengthSchema),
  combinedWith: createListSchema(textSchema),
  cis: cisListSchema,
  /** Medications known to meet `routes` and `forms`, for a source that omits those facts. */
  fallbackCis: cisListSchema,
  reasonFr: textSchema,
  reasonEn: textSchema,
  year: z
    .string()
    .regex(/^20\d\d$/, 'expected a year of 4 digits')
    .transform(Number),
  url: urlSchema,
  updatedAt: dateSchema,
  evidence: z.strictObject({ listing: urlSchema, harm: urlSchema }),
});

export type AvoidRule = z.output<typeof ruleSchema>;

const RESTRICTION_KEYS = ['routes', 'forms', 'strengths', 'combinedWith', 'cis'] as const;

/** Returns, for example, " (routes: orale; strengths: 1 mg)", or '' without restrictions. */
export const formatRestrictions = (rule: AvoidRule): string => {
  const restrictions = RESTRICTION_KEYS.flatMap(key =>
    rule[key] ? [`${key}: ${rule[key].join(', ')}`] : [],
  );
  return restrictions.length > 0 ? ` (${restrictions.join('; ')})` : '';
};

const checkDuplicateRules = (rules: AvoidRule[], context: z.RefinementCtx): void => {
  const scopes = rules.map(rule => getIngredient(rule.substance).key + formatRestrictions(rule));
  scopes.forEach((scope, ruleIndex) => {
    if (scopes.indexOf(scope) < ruleIndex) {
      context.addIssue({
        code: 'custom',
        path: [ruleIndex, 'substance'],
        message: 'duplicate rule: an earlier one has the same substance and restrictions',
      });
    }
  });
};

// Mistaken for `cis`, a lone `fallbackCis` would leave the rule without any restriction.
const checkFallbackCis = (rule: AvoidRule, context: z.RefinementCtx): void => {
  if (rule.fallbackCis && !rule.routes && !rule.forms) {
    context.addIssue({
      code: 'custom',
      path: ['fallbackCis'],
      message: 'requires routes or forms; use cis to restrict a rule to some medications',
    });
  }
};

const avoidListSchema = z.strictObject({
  url: urlSchema,
  updatedAt: dateSchema,
  rules: z.array(ruleSchema.superRefine(checkFallbackCis)).superRefine(checkDuplicateRules),
});

export type AvoidList = z.output<typeof avoidListSchema>;

export const readAvoidList = (filePath: string): Promise<AvoidList> =>
  readYamlFile(filePath, avoidListSchema, 'substance');
