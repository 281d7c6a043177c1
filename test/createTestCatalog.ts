import initSqlJs from 'sql.js';

import { wrapSqlJsDatabase } from '../dev/wrapSqlJsDatabase';
import type {
  AvoidEntryRow,
  CatalogRows,
  DatasetRow,
  EvaluationRow,
  MedicationRow,
  PresentationRow,
} from '../server/contract/catalogRows';
import { writeCatalog } from '../server/contract/writeCatalog';

export const TEST_CIS = '90000001';

export const createMedicationRow = (overrides: Partial<MedicationRow> = {}): MedicationRow => {
  const name = overrides.name ?? 'CALMOREX 500 mg, comprimé';
  const [title = name, formDescription = 'comprimé'] = name.split(/, (.*)/);
  return {
    cis: TEST_CIS,
    name,
    title,
    form_description: formDescription,
    form: 'comprimé',
    routes: 'orale',
    holder: 'LABORATOIRE VAUCEL',
    authorisation_status: 'active',
    has_agency_alert: 0,
    is_marketed: 1,
    is_prescription_only: 0,
    is_generic: 0,
    best_grade: null,
    worst_grade: null,
    previous_grade: null,
    source_url: 'https://example.org/medication',
    ...overrides,
  };
};

export const createPresentationRow = (
  overrides: Partial<PresentationRow> = {},
): PresentationRow => ({
  cip13: '3400990000016',
  cip7: '9000001',
  cis: TEST_CIS,
  label: 'plaquette de 8 comprimés',
  is_marketed: 1,
  price_cents: null,
  reimbursement_rates: '',
  ...overrides,
});

export const createEvaluationRow = (overrides: Partial<EvaluationRow> = {}): EvaluationRow => ({
  cis: TEST_CIS,
  has_code: 'CT-1',
  reason: 'Inscription (CT)',
  date: '2024-04-06',
  smr_value: 'Important',
  grade: 'A',
  text: 'Le service médical rendu est important.',
  source_url: 'https://example.org/evaluation',
  is_current: 1,
  ...overrides,
});

export const createAvoidEntryRow = (overrides: Partial<AvoidEntryRow> = {}): AvoidEntryRow => ({
  cis: TEST_CIS,
  reason_fr: 'Peut provoquer une forte somnolence.',
  reason_en: 'Can cause heavy drowsiness.',
  journal_year: 2026,
  source_url: 'https://example.org/avoid',
  updated_at: '2025-12-01',
  ...overrides,
});

const createDatasetRow = (id: DatasetRow['id'], publisher: DatasetRow['publisher']) => ({
  id,
  publisher,
  updated_at: '2026-09-29',
  url: `https://example.org/${id}`,
  record_count: 1,
});

const defaultRows: CatalogRows = {
  dataset: [
    createDatasetRow('medications', 'bdpm'),
    createDatasetRow('presentations', 'bdpm'),
    createDatasetRow('composition', 'bdpm'),
    createDatasetRow('evaluations', 'has'),
    createDatasetRow('generics', 'bdpm'),
    createDatasetRow('prescriptionConditions', 'bdpm'),
    createDatasetRow('shortages', 'ansm'),
    createDatasetRow('safetyNotices', 'ansm'),
    createDatasetRow('leaflets', 'ansm'),
    createDatasetRow('avoidList', 'prescrire'),
  ],
  medication: [createMedicationRow()],
  presentation: [],
  evaluation: [],
  substance: [],
  ingredient: [],
  generic_reference: [],
  shortage: [],
  safety_notice: [],
  avoid_entry: [],
  leaflet: [],
  glossary_term: [],
};

/** Returns the bytes of a catalog file, written by the same code as the server's import. */
export const createTestCatalogFile = async (rows: Partial<CatalogRows> = {}) => {
  const database = new (await initSqlJs()).Database();
  writeCatalog(database, { ...defaultRows, ...rows });
  const bytes = database.export();
  database.close();
  return bytes;
};

export const openSqliteBytes = async (bytes: Uint8Array) =>
  wrapSqlJsDatabase(new (await initSqlJs()).Database(bytes));

export const createTestCatalog = async (rows: Partial<CatalogRows> = {}) =>
  openSqliteBytes(await createTestCatalogFile(rows));
