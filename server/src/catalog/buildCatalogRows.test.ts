import { describe, expect, it } from 'vitest';

import { buildCatalogRows } from './buildCatalogRows.ts';
import { dropUnlistedRecords } from './dropUnlistedRecords.ts';

const CIS = '90000001';
const OTHER_CIS = '90000002';
const UNLISTED_CIS = '99999999';

const createMedication = cis => ({
  cis,
  name: 'CALMOREX 500 mg, comprimé',
  form: 'comprimé',
  routes: ['orale'],
  holder: 'VAUCEL',
  authorisationStatus: 'active',
  hasAgencyAlert: false,
  isMarketed: true,
  sourceUrl: `https://example.org/${cis}`,
});

const createEvaluation = (overrides = {}) => ({
  cis: CIS,
  reason: 'Inscription (CT)',
  date: '2020-01-15',
  smrValue: 'Important',
  sourceUrl: 'https://example.org/has',
  ...overrides,
});

const createSources = recordsById =>
  dropUnlistedRecords(
    Object.fromEntries(
      Object.entries({
        medications: [CIS, OTHER_CIS].map(createMedication),
        presentations: [],
        composition: [],
        evaluations: [],
        generics: [],
        prescriptionConditions: [],
        shortages: [],
        safetyNotices: [],
        ...recordsById,
      }).map(([id, records]) => [id, { updatedAt: '2026-09-29', records, skippedCounts: {} }]),
    ),
  );

const buildRows = (recordsById, leafletRows = []) =>
  buildCatalogRows({
    sources: createSources(recordsById),
    leafletRows,
    glossaryRows: [],
    avoidList: { entries: [], dataset: { id: 'avoidList' } },
  });

describe('evaluations', () => {
  it('marks those that decide the rating as current', () => {
    const evaluations = [
      createEvaluation({ date: '2010-01-15' }),
      createEvaluation({ date: '2015-01-15' }),
      createEvaluation({ reason: "Extension d'indication", smrValue: 'Insuffisant' }),
    ];
    expect(buildRows({ evaluations }).evaluation.map(row => row.is_current)).toEqual([0, 1, 1]);
  });

  it("links to the medication's page when HAS has none", () => {
    const rows = buildRows({ evaluations: [createEvaluation({ sourceUrl: null })] });
    expect(rows.evaluation[0].source_url).toBe(`https://example.org/${CIS}`);
  });

  it('drops and counts those of an unlisted CIS', () => {
    const sources = createSources({ evaluations: [createEvaluation({ cis: UNLISTED_CIS })] });
    expect(sources.evaluations).toMatchObject({
      records: [],
      skippedCounts: { 'CIS not listed': 1 },
    });
  });
});

it.each([
  ['liste I', 1],
  ['liste II', 1],
  ['stupéfiants', 1],
  ['prescription hospitalière', 1],
  ['médicament soumis à prescription médicale', 1],
  ["réservé à l'usage HOSPITALIER", 1],
  ["réservé à l'usage professionnel OPHTALMIQUE", 0],
  ['médicament non soumis à prescription médicale', 0],
])('maps the condition "%s" to is_prescription_only = %i', (condition, expectedValue) => {
  const rows = buildRows({ prescriptionConditions: [{ cis: CIS, condition }] });
  expect(rows.medication[0].is_prescription_only).toBe(expectedValue);
});

describe('generics', () => {
  const createGroup = (groupId, referenceCis = OTHER_CIS) => [
    { cis: CIS, groupId, role: 'generic' },
    { cis: referenceCis, groupId, role: 'reference' },
  ];

  it('links a generic once to a reference that shares several groups with it', () => {
    const rows = buildRows({ generics: [...createGroup('1'), ...createGroup('2')] });
    expect(rows.generic_reference).toEqual([{ cis: CIS, reference_cis: OTHER_CIS }]);
  });

  it('marks a generic whose reference is not listed, without a link', () => {
    expect(buildRows({ generics: createGroup('1', UNLISTED_CIS) })).toMatchObject({
      medication: [{ is_generic: 1 }, { is_generic: 0 }],
      generic_reference: [],
    });
  });

  it("does not give a generic its reference's grade", () => {
    const evaluations = [createEvaluation({ cis: OTHER_CIS })];
    const rows = buildRows({ generics: createGroup('1'), evaluations });
    expect(rows.medication.map(row => row.best_grade)).toEqual([null, 'A']);
  });
});

it('omits the shortage of a medication that is back in stock', () => {
  const shortages = [
    { cis: CIS, status: 'backInStock' },
    { cis: OTHER_CIS, status: 'outOfStock' },
  ];
  expect(buildRows({ shortages }).shortage).toMatchObject([{ cis: OTHER_CIS }]);
});

describe('datasets', () => {
  it('has no row for leaflets when none is published', () => {
    expect(buildRows({}).dataset.map(row => row.id)).not.toContain('leaflets');
  });

  it('dates the leaflets by the most recent one', () => {
    const rows = buildRows({}, [{ updated_at: '2025-02-01' }, { updated_at: '2021-06-01' }]);
    expect(rows.dataset.find(row => row.id === 'leaflets').updated_at).toBe('2025-02-01');
  });
});
