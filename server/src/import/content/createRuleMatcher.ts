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

  const meetsRestrictions = (rule: AvoidRule, { cis, form, routes }: MedicationRecord): boolean =>
    meetsRestriction(rule.cis, ruleCis => ruleCis === cis) &&
    meetsRestriction(rule.forms, ruleForm => containsWords(form, ruleForm)) &&
    meetsRestriction(rule.routes, ruleRoute =>
      routes.some(route => isSameText(route, ruleRoute)),
    ) &&
    meetsRestriction(rule.combinedWith, substanceName =>
      findRecords(substanceName).some(record => record.cis === cis),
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
