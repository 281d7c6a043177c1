import { describe, expect, it } from 'vitest';
import { getIngredient } from './ingredientName.ts';

describe('getIngredient', () => {
  it.each([
    ['CHLORHYDRATE DE METFORMINE', 'metformine'],
    ["AMILORIDE (CHLORHYDRATE D') DIHYDRATÉ", 'amiloride'],
    ['DICLOFÉNAC SODIQUE', 'diclofénac'],
    ['ÉPOLAMINE DE DICLOFÉNAC', 'diclofénac'],
    ['DEXAMÉTHASONE (PHOSPHATE SODIQUE DE)', 'dexaméthasone'],
    ['AMOXICILLINE TRIHYDRATÉE', 'amoxicilline'],
    ['OLMÉSARTAN MÉDOXOMIL', 'olmésartan'],
    ['FOLIQUE (ACIDE)', 'acide folique'],
    ['VALPROATE DE SODIUM', 'acide valproïque'],
    ['GINKGO (FEUILLE DE) (EXTRAIT SEC DE)', 'ginkgo'],
    ['SODIUM (CHLORURE DE)', 'chlorure de sodium'],
    ['SULFATE DE MAGNÉSIUM HEPTAHYDRATÉ', 'sulfate de magnésium'],
    ['ACÉTYLSALICYLATE DE DL-LYSINE', 'acide acétylsalicylique'],
    ['ACIDE N-ACÉTYL ASPARTYL GLUTAMIQUE (SEL DE SODIUM)', 'acide n-acétyl aspartyl glutamique'],
    ['BASE', 'base'],
  ])('reduces %s to %s', (substanceName, expectedName) => {
    expect(getIngredient(substanceName).name).toBe(expectedName);
  });

  it.each([
    ['PARACÉTAMOL', 'Paracetamol'],
    ['ALFA-AMYLASE', 'alpha amylase'],
    ['CHLORHYDRATE DE ROPINIROL', 'ROPINIROLE'],
    ['OXALATE D’ESCITALOPRAM', 'escitalopram'],
    ['FRACTION FLAVONOÏQUE PURIFIÉE MICRONISÉE', 'DIOSMINE'],
    ['ALCOOL DICHLORO-2,4 BENZYLIQUE', 'DICHLOROBENZYLIQUE (ALCOOL)'],
    ['DI(ACÉFYLLINE) DIPHÉNHYDRAMINE', 'CHLORHYDRATE DE DIPHÉNHYDRAMINE'],
    [
      'PALMIER DE FLORIDE (EXTRAIT LIPIDO-STÉROLIQUE DE)',
      'SERENOA REPENS (EXTRAIT LIPIDO-STÉROLIQUE DE)',
    ],
  ])('gives %s and %s the same key', (left, right) => {
    expect(getIngredient(left).key).toBe(getIngredient(right).key);
  });

  it.each([
    ['CHLORURE DE SODIUM', 'CHLORURE DE POTASSIUM'],
    ['CHLORURE DE SODIUM', 'BICARBONATE DE SODIUM'],
    ['PHOSPHATE DISODIQUE', 'PHOSPHATE DIPOTASSIQUE'],
    ['BROMHYDRATE DE CITALOPRAM', "OXALATE D'ESCITALOPRAM"],
    ['KÉTOPROFÈNE', 'DEXKÉTOPROFÈNE TROMÉTAMOL'],
    ["MONONITRATE D'ISOSORBIDE", "DINITRATE D'ISOSORBIDE"],
    ['BUTYLBROMURE DE SCOPOLAMINE', 'SCOPOLAMINE'],
    ['INSULINE GLARGINE', 'INSULINE LISPRO'],
  ])('gives %s and %s different keys', (left, right) => {
    expect(getIngredient(left).key).not.toBe(getIngredient(right).key);
  });
});
