import { normalizeSearchText } from '../../../contract/normalizeSearchText.ts';
import { SUBSTANCE_SYNONYMS } from './substanceSynonyms.ts';
import {
  COUNTER_ION_PATTERN,
  INSEPARABLE_BASE_PATTERN,
  MINERAL_ANION_PATTERN,
  PREPARATION_PATTERN,
  SALT_PATTERN,
  SALT_QUALIFIER_PATTERN,
  STATE_PATTERN,
} from './substanceVocabulary.ts';

/** Equal keys mean the same substance. */
export type Ingredient = { key: string; name: string };

// "metformine (chlorhydrate de)", "arnica, teinture d'" and "folique (acide)".
const INVERTED_NAME_PATTERN =
  /^(.+?) ?(?:\(([^()]* d[e']|acide|alcool)\)|, ([^(),]* d[e'])(?=$|,))(.*)$/;
const PREFIX_PATTERN = /^(.+?) (?:de |des |d'|de l')(.+)$/;
const SUFFIX_PATTERN = /^(.+?) (?:de |d')?(\S+)$/;
// "l-lysine" and "acide l-aspartique" are the forms that the plain names designate.
const AMINO_ACID_PREFIX_PATTERN = /(?<=^|^acide )l-/;

const splitWords = (text: string): string[] => normalizeSearchText(text).split(' ');

const hasOnlyWords = (text: string, patterns: RegExp[]): boolean =>
  splitWords(text).every(word => patterns.some(pattern => pattern.test(word)));

const hasAnyWord = (text: string, patterns: RegExp[]): boolean =>
  splitWords(text).some(word => patterns.some(pattern => pattern.test(word)));

const restoreWordOrder = (name: string): string => {
  const [, head, parenthesised, appended, tail] = INVERTED_NAME_PATTERN.exec(name) ?? [];
  return head === undefined
    ? name
    : restoreWordOrder(`${parenthesised ?? appended} ${head}${tail}`.replace("' ", "'"));
};

const removeQualifiers = (name: string): string =>
  name
    .replace(/, forme .*$| \(sel de sodium\)| pour (?:solution|préparation)s? injectables?$/, '')
    .replace(/ ?\([^()]*\)/g, group => (hasOnlyWords(group, [PREPARATION_PATTERN]) ? '' : group))
    .split(' ')
    .filter(word => !STATE_PATTERN.test(normalizeSearchText(word)))
    .join(' ');

const removePrefixes = (name: string): string => {
  const [, prefix, rest] = PREFIX_PATTERN.exec(name) ?? [];
  if (prefix === undefined || rest === undefined) return name;
  const isSeparableSalt =
    hasOnlyWords(prefix, [SALT_PATTERN, COUNTER_ION_PATTERN, SALT_QUALIFIER_PATTERN]) &&
    !hasAnyWord(rest, [INSEPARABLE_BASE_PATTERN]);
  return isSeparableSalt || hasOnlyWords(prefix, [PREPARATION_PATTERN])
    ? removePrefixes(rest)
    : name;
};

const removeSuffixes = (name: string): string => {
  const [, head, suffix] = SUFFIX_PATTERN.exec(name) ?? [];
  if (head === undefined || suffix === undefined) return name;
  const isSeparableSalt =
    hasOnlyWords(suffix, [SALT_PATTERN, COUNTER_ION_PATTERN]) &&
    !hasAnyWord(head, [SALT_PATTERN, MINERAL_ANION_PATTERN, INSEPARABLE_BASE_PATTERN]);
  return isSeparableSalt ? removeSuffixes(head) : name;
};

// The sources write "alfa" and "alpha", and "ropinirol" and "ropinirole", for one substance.
const buildKey = (name: string): string =>
  normalizeSearchText(name)
    .replace(/\balfa\b/g, 'alpha')
    .replace(/(?<=[a-z]{4})e\b/g, '');

const displayNamesBySynonym = new Map(
  Object.entries(SUBSTANCE_SYNONYMS).flatMap(([displayName, synonyms]) =>
    [displayName, ...synonyms].map(synonym => [buildKey(synonym), displayName] as const),
  ),
);

const reduceName = (substanceName: string): string => {
  const lowerCaseName = substanceName
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/\s+/g, ' ')
    .trim();
  const name = removeSuffixes(
    removePrefixes(removeQualifiers(restoreWordOrder(lowerCaseName))),
  ).replace(AMINO_ACID_PREFIX_PATTERN, '');
  return displayNamesBySynonym.get(buildKey(name)) ?? (name || lowerCaseName);
};

const ingredientsBySubstanceName = new Map<string, Ingredient>();

/** Reduces an official substance name to the substance without its salt, ester or hydrate. */
export const getIngredient = (substanceName: string): Ingredient => {
  let ingredient = ingredientsBySubstanceName.get(substanceName);
  if (ingredient === undefined) {
    const name = reduceName(substanceName);
    ingredient = { key: buildKey(name), name };
    ingredientsBySubstanceName.set(substanceName, ingredient);
  }
  return ingredient;
};
