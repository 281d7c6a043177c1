import { describe, expect, it } from 'vitest';
import { createCompositionRecord } from '../../../test/createCompositionRecord.ts';
import { expandAvoidList } from './expandAvoidList.ts';

const LIST_URL = 'https://example.org/list';

const createRule = (substance, fields = {}) => ({
  substance,
  reasonFr: `Raison ${substance}.`,
  reasonEn: `Reason ${substance}.`,
  year: 2026,
  url: 'https://example.org/page',
  updatedAt: '2025-12-01',
  evidence: { listing: LIST_URL, harm: LIST_URL },
  ...fields,
});

const expandRules = (rules, ...medications) => {
  const records = medications.map((fields, index) => ({
    cis: `9000000${index + 1}`,
    name: `EXEMPLE ${index + 1}`,
    form: 'comprimé',
    routes: ['orale'],
    isHomeopathic: false,
    strength: '50 mg',
    ...fields,
  }));
  const compositionRecords = records.flatMap(({ cis, substances, strength }) =>
    substances.map(substanceName => createCompositionRecord({ cis, substanceName, strength })),
  );
  return expandAvoidList(
    { url: LIST_URL, updatedAt: '2025-12-01', rules },
    { medications: { records }, composition: { records: compositionRecords } },
  );
};

const isFlagged = (rule, substanceName, fields = {}) =>
  expandRules([rule], { substances: [substanceName], ...fields }).entries.length === 1;

describe('substance matching', () => {
  it.each(['DICLOFÉNAC', 'DICLOFÉNAC SODIQUE', 'ÉPOLAMINE DE DICLOFÉNAC'])(
    'matches the salt %s',
    substanceName => {
      expect(isFlagged(createRule('diclofénac'), substanceName)).toBe(true);
    },
  );

  it("ignores the letter case and accents of the rule's substance", () => {
    expect(isFlagged(createRule('DICLOFENAC'), 'Diclofénac')).toBe(true);
  });

  it('does not match escitalopram with the citalopram rule', () => {
    expect(isFlagged(createRule('citalopram'), "OXALATE D'ESCITALOPRAM")).toBe(false);
  });

  it('matches the spelling "alfa" with "alpha"', () => {
    expect(isFlagged(createRule('alpha-amylase'), 'ALFA AMYLASE')).toBe(true);
  });

  it("matches the rule's other spellings", () => {
    const rule = createRule('diosmectite', { spellings: ['smectite dioctaédrique'] });

    expect(isFlagged(rule, 'SMECTITE DIOCTAÉDRIQUE')).toBe(true);
  });

  it.each([
    ['a homeopathic medication', { isHomeopathic: true }],
    ['a dilution in another medication', { strength: '1 mg (5 CH)' }],
  ])('does not match %s', (_description, fields) => {
    expect(isFlagged(createRule('ginkgo'), 'GINKGO', fields)).toBe(false);
  });
});

describe('restrictions', () => {
  it.each([
    [{ routes: ['Orale'] }, { routes: ['rectale', 'orale'] }, true],
    [{ routes: ['orale'] }, { routes: ['cutanée'] }, false],
    [{ routes: ['cutanée'] }, { routes: ['sous-cutanée'] }, false],
    [{ forms: ['gel'] }, { form: 'gel pour application' }, true],
    [{ forms: ['gel'] }, { form: 'gélule' }, false],
    [{ strengths: ['1 mg'] }, { strength: '1,00 mg' }, true],
    [{ strengths: ['1000mg'] }, { strength: '1 000 mg' }, true],
    [{ strengths: ['1 mg'] }, { strength: '5 mg' }, false],
    [{ strengths: ['1 mg'] }, { strength: '0,1 mg' }, false],
    [{ strengths: ['1 mg'] }, { strength: '1 g' }, false],
    [{ cis: ['90000001'] }, {}, true],
    [{ cis: ['90000002'] }, {}, false],
    [{ combinedWith: ['caféine'] }, { substances: ['FINASTÉRIDE', 'CITRATE DE CAFÉINE'] }, true],
    [{ combinedWith: ['caféine'] }, {}, false],
    [{ routes: ['orale'], strengths: ['1 mg'] }, { strength: '5 mg' }, false],
  ])('applies %j to %j: %s', (restrictions, fields, expected) => {
    expect(isFlagged(createRule('finastéride', restrictions), 'FINASTÉRIDE', fields)).toBe(
      expected,
    );
  });

  it.each([
    [{ routes: ['orale'] }, { routes: [] }],
    [{ forms: ['comprimé'] }, { form: '' }],
    [{ strengths: ['50 mg'] }, { strength: '' }],
  ])('does not widen %j when the source has %j', (restrictions, fields) => {
    expect(isFlagged(createRule('finastéride', restrictions), 'FINASTÉRIDE', fields)).toBe(false);
  });
});

describe('fallbackCis', () => {
  const restrictions = { routes: ['cutanée'], forms: ['gel'], fallbackCis: ['90000001'] };
  const rule = createRule('kétoprofène', restrictions);
  const missingFacts = { routes: [], form: '' };

  it('flags only the listed medication when the source has no route or form', () => {
    const medication = { substances: ['KÉTOPROFÈNE'], ...missingFacts };

    const { entries } = expandRules([rule], medication, medication);

    expect(entries.map(entry => entry.cis)).toEqual(['90000001']);
  });

  it.each([{ routes: ['orale'] }, { form: 'comprimé' }])(
    "does not override the source's %j",
    fields => {
      expect(isFlagged(rule, 'KÉTOPROFÈNE', { ...missingFacts, ...fields })).toBe(false);
    },
  );

  it("does not restrict a rule that the source's route and form meet", () => {
    const otherRule = { ...rule, fallbackCis: ['90000002'] };

    expect(isFlagged(otherRule, 'KÉTOPROFÈNE', { routes: ['cutanée'], form: 'gel' })).toBe(true);
  });

  it('does not flag a listed medication that lacks the substance', () => {
    expect(isFlagged(rule, 'IBUPROFÈNE', missingFacts)).toBe(false);
  });

  it('does not flag a listed medication of another strength', () => {
    expect(isFlagged({ ...rule, strengths: ['1 mg'] }, 'KÉTOPROFÈNE', missingFacts)).toBe(false);
  });
});

describe('entries', () => {
  const combination = { substances: ['GLUCOSAMINE', 'CHONDROÏTINE'] };
  const earlierRule = createRule('glucosamine', { year: 2024, url: 'https://example.org/other' });

  it("copies the rule's reasons, year, link and date", () => {
    expect(expandRules([createRule('glucosamine')], combination).entries).toEqual([
      {
        cis: '90000001',
        reason_fr: 'Raison glucosamine.',
        reason_en: 'Reason glucosamine.',
        journal_year: 2026,
        source_url: 'https://example.org/page',
        updated_at: '2025-12-01',
      },
    ]);
  });

  it("keeps every rule's reason, with the year of one from an earlier edition", () => {
    expect(
      expandRules([earlierRule, createRule('chondroïtine')], combination).entries,
    ).toMatchObject([
      {
        reason_fr: 'Raison glucosamine. (Bilan 2024)\nRaison chondroïtine.',
        reason_en: 'Reason glucosamine. (2024 edition)\nReason chondroïtine.',
        journal_year: 2026,
      },
    ]);
  });

  it("links to the list's page when the matching rules have different pages", () => {
    const { entries } = expandRules([earlierRule, createRule('chondroïtine')], combination);

    expect(entries[0].source_url).toBe(LIST_URL);
  });
});

describe('reports', () => {
  const rules = [
    createRule('diclofénac', { routes: ['orale'] }),
    createRule('diclofénac sodique', { routes: ['rectale'] }),
    createRule('kaolin'),
  ];

  it("lists each rule's medications, and none for a rule that matches nothing", () => {
    expect(expandRules(rules, { substances: ['DICLOFÉNAC'] }).ruleReports).toEqual([
      { label: 'diclofénac (routes: orale)', medicationNames: ['EXEMPLE 1'] },
      { label: 'diclofénac sodique (routes: rectale)', medicationNames: [] },
      { label: 'kaolin', medicationNames: [] },
    ]);
  });

  it('counts substances rather than rules', () => {
    expect(expandRules(rules).dataset.record_count).toBe(2);
  });
});
