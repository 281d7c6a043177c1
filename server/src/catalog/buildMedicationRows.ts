import type { EvaluationRow, MedicationRow, SqlBoolean } from '../../contract/catalogRows.ts';
import type { SourceRecords } from '../import/sourceRecords.ts';
import { groupBy } from './groupBy.ts';
import { getGrade, rateMedication } from './rateMedication.ts';
import { splitMedicationName } from './splitMedicationName.ts';

/**
 * The controlled-substance lists, and every condition that presupposes a prescription. Hospital
 * use is a class of restricted prescription; professional or military use alone is not.
 */
const PRESCRIPTION_CONDITION_PATTERN =
  /^liste I{1,2}\b|^stupéfiant|^(?:renouvellement de la )?prescription |^médicament soumis à prescription|ordonnance sécurisée|usage hospitalier/i;

const toSqlBoolean = (value: boolean): SqlBoolean => (value ? 1 : 0);

export const toNullableSqlBoolean = (value: boolean | null): SqlBoolean | null =>
  value === null ? null : toSqlBoolean(value);

/** Builds the medications with their ratings, and their evaluations. */
export const buildMedicationRows = (sources: SourceRecords) => {
  const evaluationsByCis = groupBy(sources.evaluations.records, ({ cis }) => cis);
  const prescriptionCisCodes = new Set(
    sources.prescriptionConditions.records
      .filter(({ condition }) => PRESCRIPTION_CONDITION_PATTERN.test(condition))
      .map(({ cis }) => cis),
  );
  const genericCisCodes = new Set(
    sources.generics.records.filter(({ role }) => role === 'generic').map(({ cis }) => cis),
  );

  const medicationRows: MedicationRow[] = [];
  const evaluationRows: EvaluationRow[] = [];
  for (const medication of sources.medications.records) {
    const { cis, name, form, isMarketed } = medication;
    const evaluations = evaluationsByCis.get(cis) ?? [];
    const rating = rateMedication(evaluations);
    const { title, formDescription } = splitMedicationName(name, form);
    medicationRows.push({
      cis,
      name,
      title,
      form_description: formDescription,
      form,
      routes: medication.routes.join(';'),
      holder: medication.holder,
      authorisation_status: medication.authorisationStatus,
      has_agency_alert: toSqlBoolean(medication.hasAgencyAlert),
      is_marketed: toNullableSqlBoolean(isMarketed),
      is_prescription_only: toSqlBoolean(prescriptionCisCodes.has(cis)),
      is_generic: toSqlBoolean(genericCisCodes.has(cis)),
      best_grade: rating.bestGrade,
      worst_grade: rating.worstGrade,
      previous_grade: rating.previousGrade,
      source_url: medication.sourceUrl,
    });
    for (const evaluation of evaluations) {
      evaluationRows.push({
        cis,
        has_code: evaluation.hasCode,
        reason: evaluation.reason,
        date: evaluation.date,
        smr_value: evaluation.smrValue,
        grade: getGrade(evaluation),
        text: evaluation.text,
        source_url: evaluation.sourceUrl ?? medication.sourceUrl,
        is_current: toSqlBoolean(evaluation.date >= rating.effectiveDate),
      });
    }
  }
  return { medicationRows, evaluationRows };
};
