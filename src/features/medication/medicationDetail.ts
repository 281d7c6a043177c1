import type {
  AvoidEntryRow,
  EvaluationRow,
  IngredientRow,
  LeafletRow,
  MedicationRow,
  PresentationRow,
  SafetyNoticeRow,
  ShortageRow,
  SubstanceRow,
} from '../../../server/contract/catalogRows';
import type { Database } from '../../shared/services/AppServices';
import { type Datasets, findDatasets } from './datasets';
import {
  findMedicationSummary,
  type MedicationSummary,
  selectMedicationSummaries,
} from './medicationSummary';

type MedicationFacts = Pick<
  MedicationRow,
  | 'routes'
  | 'authorisation_status'
  | 'is_marketed'
  | 'is_prescription_only'
  | 'is_generic'
  | 'source_url'
>;

export type MedicationDetail = {
  summary: MedicationSummary;
  facts: MedicationFacts;
  ingredientNames: string[];
  substances: SubstanceRow[];
  presentations: PresentationRow[];
  /** Newest first; on one date, from A to D, then the values without a grade. */
  evaluations: EvaluationRow[];
  referenceMedications: MedicationSummary[];
  shortages: ShortageRow[];
  /** Newest first, expired ones included. */
  safetyNotices: SafetyNoticeRow[];
  avoidEntry: AvoidEntryRow | undefined;
  leaflet: LeafletRow | undefined;
  datasets: Datasets;
};

export const findMedicationDetail = (database: Database, cis: string): MedicationDetail | null => {
  const selectByCis = <Row>(sql: string) => database.selectRows<Row>(sql, [cis]);
  const summary = findMedicationSummary(database, cis);
  const [facts] = selectByCis<MedicationFacts>(
    `SELECT routes, authorisation_status, is_marketed, is_prescription_only, is_generic, source_url
     FROM medication WHERE cis = ?`,
  );
  if (!summary || !facts) {
    return null;
  }
  return {
    summary,
    facts,
    ingredientNames: selectByCis<Pick<IngredientRow, 'name'>>(
      'SELECT name FROM ingredient WHERE cis = ?',
    ).map(ingredient => ingredient.name),
    substances: selectByCis('SELECT * FROM substance WHERE cis = ? ORDER BY position'),
    presentations: selectByCis(
      'SELECT * FROM presentation WHERE cis = ? ORDER BY is_marketed DESC, cip13',
    ),
    evaluations: selectByCis(
      'SELECT * FROM evaluation WHERE cis = ? ORDER BY date DESC, grade NULLS LAST',
    ),
    referenceMedications: selectMedicationSummaries(
      database,
      'cis IN (SELECT reference_cis FROM generic_reference WHERE generic_reference.cis = ?)',
      [cis],
    ),
    shortages: selectByCis('SELECT * FROM shortage WHERE cis = ? ORDER BY updated_at DESC'),
    safetyNotices: selectByCis(
      'SELECT * FROM safety_notice WHERE cis = ? ORDER BY start_date DESC',
    ),
    avoidEntry: selectByCis<AvoidEntryRow>('SELECT * FROM avoid_entry WHERE cis = ?')[0],
    leaflet: selectByCis<LeafletRow>('SELECT * FROM leaflet WHERE cis = ?')[0],
    datasets: findDatasets(database),
  };
};
