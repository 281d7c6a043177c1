import { normalizeSearchText } from '../../../contract/normalizeSearchText.ts';
import type { CompositionRecord, MedicationRecord } from '../sourceRecords.ts';
import { isHomeopathicDilution } from '../substances/homeopathy.ts';
import { getIngredient } from '../substances/ingredientName.ts';
import type { AvoidRule } from './avoidList.ts';

const getIngredientKey = (substanceName: string): string => getIngredient(substanceName).key;

/** Makes "1,00 mg", "1mg" and "1 MG" equal. */
const normalizeStrength = (strength: string): string =>
  normalizeSearchText(strength.replace(/(?<=\d)\s(?=\d{3})/g, '')).replace(/\d+\.\d+/g, decimal =>
    String(Number(decimal)),
  );

const isSameText = (left: string, right: string): boolean =>
  normalizeSearchText(left) === normalizeSearchText(right);

const containsWords = (text: string, words: string): boolean =>
  ` ${normalizeSearchText(text)} `.includes(` ${normalizeSearchText(words)} `);

/** An absent restriction accepts everything; a present one needs a value that matches. */
const meetsRestriction = (values: string[] | undefined, isMatch: (value: string) => boolean) =>
  values === undefined || values.some(isMatch);

const meetsRouteAndForm = (rule: AvoidRule, { cis, form, routes }: MedicationRecord): boolean => {
  const isInFallback = rule.fallbackCis?.includes(cis) ?? false;
  return (
    meetsRestriction(rule.routes, ruleRoute =>
      routes.length === 0 ? isInFallback : routes.some(route => isSameText(route, ruleRoute)),
    ) &&
    meetsRestriction(rule.forms, ruleForm =>
      form === '' ? isInFallback : containsWords(form, ruleForm),
    )
  );
};

/** Indexes the compositions once, and returns a function that lists a rule's medications. */
export const createRuleMatcher = (
  medications: MedicationRecord[],
  compositionRecords: CompositionRecord[],
): ((rule: AvoidRule) => MedicationRecord[]) => {
  const medicationsByCis = new Map(medications.map(medication => [medication.cis, medication]));
  const recordsByIngredient = new Map<string, CompositionRecord[]>();
  for (const record of compositionRecords) {
    if (isHomeopathicDilution(record)) continue;
    const key = getIngredientKey(record.substanceName);
    const records = recordsByIngredient.get(key) ?? [];
    records.push(record);
    recordsByIngredient.set(key, records);
  }

  const findRecords = (substanceName: string): CompositionRecord[] =>
    recordsByIngredient.get(getIngredientKey(substanceName)) ?? [];

  const meetsRestrictions = (rule: AvoidRule, medication: MedicationRecord): boolean =>
    meetsRouteAndForm(rule, medication) &&
    meetsRestriction(rule.cis, ruleCis => ruleCis === medication.cis) &&
    meetsRestriction(rule.combinedWith, substanceName =>
      findRecords(substanceName).some(record => record.cis === medication.cis),
    );

  return rule => {
    const records = [rule.substance, ...(rule.spellings ?? [])]
      .flatMap(findRecords)
      .filter(record =>
        meetsRestriction(
          rule.strengths,
          strength => normalizeStrength(strength) === normalizeStrength(record.strength),
        ),
      );
    return [...new Set(records.map(record => record.cis))]
      .flatMap(cis => medicationsByCis.get(cis) ?? [])
      .filter(medication => !medication.isHomeopathic && meetsRestrictions(rule, medication));
  };
};
