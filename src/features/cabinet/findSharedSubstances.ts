import type { Database } from '../../shared/services/AppServices';

type Medication = { cis: string };

type SharedSubstances<Item> = { substanceNames: string[]; medications: Item[] };

/**
 * Returns the active substances, without their salts, that several of `medications` contain.
 * Substances that the same medications share form one group.
 */
export const findSharedSubstances = <Item extends Medication>(
  database: Database,
  medications: readonly Item[],
): SharedSubstances<Item>[] => {
  const medicationsBySubstance = new Map<string, Item[]>();
  for (const medication of medications) {
    const ingredients = database.selectRows<{ name: string }>(
      'SELECT name FROM ingredient WHERE cis = ? ORDER BY name',
      [medication.cis],
    );
    for (const { name } of ingredients) {
      medicationsBySubstance.set(name, [...(medicationsBySubstance.get(name) ?? []), medication]);
    }
  }

  const groups = new Map<string, SharedSubstances<Item>>();
  for (const [substanceName, members] of medicationsBySubstance) {
    if (members.length > 1) {
      const groupKey = members.map(({ cis }) => cis).join();
      const substanceNames = [...(groups.get(groupKey)?.substanceNames ?? []), substanceName];
      groups.set(groupKey, { substanceNames, medications: members });
    }
  }
  return [...groups.values()];
};
