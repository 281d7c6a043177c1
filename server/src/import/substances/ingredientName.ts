import { normalizeSearchText } from '../../../contract/normalizeSearchText.ts';
import {
  COUNTER_ION_PATTERN,
  INSEPARABLE_BASE_PATTERN,
  MINERAL_ANION_PATTERN,
  PLANT_PREPARATION_PATTERN,
  SALT_PATTERN,
  STATE_PATTERN,
  SYNONYMS,
} from './substanceVocabulary.ts';

/** Equal keys mean the same substance. */
export type Ingredient = { key: string; name: string };

// "metformine (chlorhydrate de)", "arnica, teinture d'" and "folique (acide)".
const INVERTED_NAME_PATTERN = /^(.+?) ?(?:\(([^()]* d[e']|acide)\)|, ([^(),]* d[e'])(?=$|,))(.*)$/;
const PREFIX_PATTERN = /^(.+?) (?:de |d')(.+)$/;

const isWordOf = (pattern: RegExp, word: string): boolean =>
  pattern.test(normalizeSearchText(word));

const splitWords = (text: string): string[] => normalizeSearchText(text).split(' ');

const restoreWordOrder = (name: string): string => {
  const [, head, parenthesised, appended, tail] = INVERTED_NAME_PATTERN.exec(name) ?? [];
  return head === undefined
    ? name
    : restoreWordOrder(`${parenthesised ?? appended} ${head}${tail}`.replace("' ", "'"));
};

const removeStateWords = (name: string): string =>
  name
    .split(' ')
    .filter(word => !isWordOf(STATE_PATTERN, word))
    .join(' ');

const isSaltPrefix = (prefix: string): boolean => {
  const [acid = '', ...qualifiers] = splitWords(prefix);
  return (
    SALT_PATTERN.test(acid) &&
    qualifiers.every(word => word === 'acide' || COUNTER_ION_PATTERN.test(word))
  );
};

const removePrefixes = (name: string): string => {
  const [, prefix, rest] = PREFIX_PATTERN.exec(name) ?? [];
  if (prefix === undefined || rest === undefined) return name;
  const isRemovable =
    splitWords(prefix).every(word => PLANT_PREPARATION_PATTERN.test(word)) ||
    (isSaltPrefix(prefix) && !splitWords(rest).some(word => INSEPARABLE_BASE_PATTERN.test(word)));
  return isRemovable ? removePrefixes(rest) : name;
};

const removeSuffixes = (name: string): string => {
  const [, head, suffix] = /^(.+?) (?:de |d')?(\S+)$/.exec(name) ?? [];
  if (head === undefined || suffix === undefined) return name;
  const headWords = splitWords(head);
  const isMineralSalt = headWords.some(word =>
    [SALT_PATTERN, MINERAL_ANION_PATTERN, INSEPARABLE_BASE_PATTERN].some(pattern =>
      pattern.test(word),
    ),
  );
  const isCounterIon = splitWords(suffix).every(
    word => COUNTER_ION_PATTERN.test(word) || SALT_PATTERN.test(word),
  );
  return isCounterIon && !isMineralSalt ? removeSuffixes(head) : name;
};

// The sources write "alfa" and "alpha", and "ropinirol" and "ropinirole", for one substance.
const buildKey = (name: string): string =>
  normalizeSearchText(name)
    .replace(/\balfa\b/g, 'alpha')
    .replace(/(?<=[a-z]{4})e\b/g, '');

const displayNamesBySynonym = new Map(
  Object.entries(SYNONYMS).flatMap(([displayName, synonyms]) =>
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
  const name = removeSuffixes(removePrefixes(removeStateWords(restoreWordOrder(lowerCaseName))));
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
