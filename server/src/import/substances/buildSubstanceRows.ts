import type { IngredientRow, SubstanceRow } from '../../../contract/catalogRows.ts';
import type { CompositionRecord } from '../sourceRecords.ts';
import { formatDilutionName, isHomeopathicDilution } from './homeopathy.ts';
import { getIngredient, type Ingredient } from './ingredientName.ts';

/** The records that share a medication, a component and a link number. */
type LinkGroup = {
  cis: string;
  component: string;
  substances: CompositionRecord[];
  moieties: CompositionRecord[];
};

type Quantity = { name: string; strength: string; reference: string };

const EMPTY_QUANTITY: Quantity = { name: '', strength: '', reference: '' };

const groupByLink = (records: CompositionRecord[]): LinkGroup[] => {
  const groups = new Map<string, LinkGroup>();
  for (const record of records) {
    const { cis, component, linkNumber, nature } = record;
    const key = `${cis}\t${component}\t${linkNumber}`;
    const group = groups.get(key) ?? { cis, component, substances: [], moieties: [] };
    group[nature === 'substance' ? 'substances' : 'moieties'].push(record);
    groups.set(key, group);
  }
  return [...groups.values()];
};

const joinQuantities = (records: CompositionRecord[]): Quantity => ({
  name: records.map(record => record.substanceName).join(' + '),
  strength: records
    .map(record => record.strength)
    .filter(Boolean)
    .join(' + '),
  reference: records[0]?.strengthReference ?? '',
});

/** Whether the nth name of "A + B" would have the nth strength of "1 mg + 2 mg". */
const isJoinable = ([first, ...others]: CompositionRecord[]): boolean =>
  first !== undefined &&
  others.every(
    record =>
      record.strengthReference === first.strengthReference &&
      Boolean(record.strength) === Boolean(first.strength),
  );

const pairQuantities = ({ substances, moieties }: LinkGroup): [Quantity, Quantity][] =>
  isJoinable(substances) && isJoinable(moieties)
    ? [[joinQuantities(substances), joinQuantities(moieties)]]
    : [...substances, ...moieties].map(record => [joinQuantities([record]), EMPTY_QUANTITY]);

const buildSubstances = (groups: LinkGroup[]): SubstanceRow[] => {
  const rowCounts = new Map<string, number>();
  return groups.flatMap(group =>
    pairQuantities(group).map(([substance, moiety]) => {
      const position = rowCounts.get(group.cis) ?? 0;
      rowCounts.set(group.cis, position + 1);
      const reference = substance.strength
        ? substance.reference
        : moiety.reference || substance.reference;
      const hasOwnReference = moiety.strength && moiety.reference && moiety.reference !== reference;
      return {
        cis: group.cis,
        position,
        component: group.component,
        name: substance.name,
        strength: substance.strength,
        strength_reference: reference,
        moiety_name: moiety.name,
        moiety_strength: hasOwnReference
          ? `${moiety.strength} pour ${moiety.reference}`
          : moiety.strength,
      };
    }),
  );
};

// A single moiety is often an element ("iode" for every contrast agent), so the substance names
// the ingredient. Several moieties are the active substances of a complex.
const listIngredients = ({ substances, moieties }: LinkGroup): Ingredient[] =>
  (moieties.length > substances.length ? moieties : substances).map(record =>
    getIngredient(
      isHomeopathicDilution(record)
        ? formatDilutionName(record.substanceName)
        : record.substanceName,
    ),
  );

// Decomposition makes an accent a character, so the longest spelling is the most complete one.
const compareSpellings = (left: string, right: string): number =>
  right.normalize('NFD').length - left.normalize('NFD').length || (left < right ? -1 : 1);

const buildIngredients = (groups: LinkGroup[]): IngredientRow[] => {
  const displayNames = new Map<string, string>();
  const occurrences = new Map<string, { cis: string; key: string }>();
  for (const group of groups) {
    for (const { key, name } of listIngredients(group)) {
      const displayName = displayNames.get(key);
      if (!displayName || (name !== displayName && compareSpellings(name, displayName) < 0)) {
        displayNames.set(key, name);
      }
      occurrences.set(`${group.cis}\t${key}`, { cis: group.cis, key });
    }
  }
  return [...occurrences.values()].map(({ cis, key }) => ({
    cis,
    name: displayNames.get(key) ?? key,
  }));
};

export const buildSubstanceRows = (
  compositionRecords: CompositionRecord[],
): { substances: SubstanceRow[]; ingredients: IngredientRow[] } => {
  const groups = groupByLink(compositionRecords);
  return { substances: buildSubstances(groups), ingredients: buildIngredients(groups) };
};
