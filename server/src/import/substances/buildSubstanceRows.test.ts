import { describe, expect, it } from 'vitest';
import { createCompositionRecord } from '../../../test/createCompositionRecord.ts';
import { buildSubstanceRows } from './buildSubstanceRows.ts';

const createSubstance = (substanceName, strength, fields = {}) =>
  createCompositionRecord({ substanceName, strength, ...fields });

const createMoiety = (substanceName, strength, fields = {}) =>
  createSubstance(substanceName, strength, { nature: 'moiety', ...fields });

const listIngredientNames = records =>
  buildSubstanceRows(records).ingredients.map(({ name }) => name);

describe('substances', () => {
  it('pairs each salt with the moiety of the same link number', () => {
    const { substances } = buildSubstanceRows([
      createMoiety('AMLODIPINE', '5 mg', { linkNumber: 2 }),
      createSubstance('PÉRINDOPRIL ARGININE', '10 mg'),
      createSubstance("BÉSILATE D'AMLODIPINE", '6,9 mg', { linkNumber: 2 }),
    ]);

    expect(substances).toMatchObject([
      { position: 0, name: "BÉSILATE D'AMLODIPINE", strength: '6,9 mg', moiety_strength: '5 mg' },
      { position: 1, name: 'PÉRINDOPRIL ARGININE', strength: '10 mg', moiety_name: '' },
    ]);
  });

  it('does not pair records of different components', () => {
    const { substances } = buildSubstanceRows([
      createSubstance('PARACÉTAMOL', '500 mg', { component: 'comprimé jour' }),
      createMoiety('DOXYLAMINE', '7,5 mg', { component: 'comprimé nuit' }),
    ]);

    expect(substances).toMatchObject([
      { name: 'PARACÉTAMOL', strength: '500 mg', moiety_name: '' },
      { name: 'DOXYLAMINE', strength: '7,5 mg', moiety_name: '' },
    ]);
  });

  it("uses the moiety's reference when the salt has no strength", () => {
    const { substances } = buildSubstanceRows([
      createSubstance('ATORVASTATINE CALCIQUE', '', { strengthReference: '' }),
      createMoiety('ATORVASTATINE', '40 mg'),
    ]);

    expect(substances).toMatchObject([
      { strength: '', moiety_strength: '40 mg', strength_reference: 'un comprimé' },
    ]);
  });

  it("keeps the moiety's reference when it differs from the salt's", () => {
    const { substances } = buildSubstanceRows([
      createSubstance('CHLORHYDRATE DE LYSINE', '3 g', { strengthReference: '300 ml' }),
      createMoiety('LYSINE', '2 g', { strengthReference: '900 ml' }),
    ]);

    expect(substances).toMatchObject([
      { strength: '3 g', strength_reference: '300 ml', moiety_strength: '2 g pour 900 ml' },
    ]);
  });

  it('lists several moieties and their strengths in the same order', () => {
    const { substances } = buildSubstanceRows([
      createSubstance('FLAVONOÏDES', '500 mg'),
      createMoiety('DIOSMINE', '450 mg'),
      createMoiety('HESPÉRIDINE', '50 mg'),
    ]);

    expect(substances).toMatchObject([
      { moiety_name: 'DIOSMINE + HESPÉRIDINE', moiety_strength: '450 mg + 50 mg' },
    ]);
  });

  it('gives each moiety its own row when only one has a strength', () => {
    const { substances } = buildSubstanceRows([
      createSubstance('FLAVONOÏDES', '500 mg'),
      createMoiety('DIOSMINE', ''),
      createMoiety('HESPÉRIDINE', '50 mg'),
    ]);

    expect(substances.map(({ name, strength }) => [name, strength])).toEqual([
      ['FLAVONOÏDES', '500 mg'],
      ['DIOSMINE', ''],
      ['HESPÉRIDINE', '50 mg'],
    ]);
  });
});

describe('ingredients', () => {
  it('gives every salt and spelling of a substance the accented name', () => {
    expect(
      listIngredientNames([
        createSubstance('PERINDOPRIL ERBUMINE', '4 mg'),
        createSubstance('TOSILATE DE PÉRINDOPRIL', '5 mg', { cis: '90000002' }),
      ]),
    ).toEqual(['périndopril', 'périndopril']);
  });

  it('lists a substance once when several components contain it', () => {
    expect(
      listIngredientNames([
        createSubstance('PARACÉTAMOL', '500 mg', { component: 'comprimé jour' }),
        createSubstance('PARACÉTAMOL', '500 mg', { component: 'comprimé nuit' }),
      ]),
    ).toEqual(['paracétamol']);
  });

  it('names the substance rather than the element that it supplies', () => {
    expect(
      listIngredientNames([createSubstance('IOHEXOL', '647 mg'), createMoiety('IODE', '300 mg')]),
    ).toEqual(['iohexol']);
  });

  it('names each moiety of a complex', () => {
    expect(
      listIngredientNames([
        createSubstance('COMPLEXE SODIQUE SACUBITRIL VALSARTAN', ''),
        createMoiety('SACUBITRIL', '24 mg'),
        createMoiety('VALSARTAN', '26 mg'),
      ]),
    ).toEqual(['sacubitril', 'valsartan']);
  });

  it('distinguishes a homeopathic dilution from the substance', () => {
    expect(
      listIngredientNames([
        createSubstance('BORAX', '10 mg'),
        createSubstance('BORAX', '1 mg (5 CH)', { cis: '90000002' }),
        createSubstance('BORAX POUR PRÉPARATIONS HOMÉOPATHIQUES', '', { cis: '90000003' }),
      ]),
    ).toEqual(['borax', 'borax (homéopathie)', 'borax (homéopathie)']);
  });
});
