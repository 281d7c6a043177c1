import type { Database } from '../../shared/services/AppServices';

/** What a history entry or a favourite keeps, in case the medication leaves the catalog. */
export type MedicationLabel = { name: string; form: string };

export const findMedicationLabel = (database: Database, cis: string): MedicationLabel | undefined =>
  database.selectRows<MedicationLabel>(
    'SELECT title AS name, form_description AS form FROM medication WHERE cis = ?',
    [cis],
  )[0];
