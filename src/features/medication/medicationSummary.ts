import type { Grade, MedicationRow, SqlBoolean } from '../../../server/contract/catalogRows';
import type { Database, SqlParameter } from '../../shared/services/AppServices';
import type { GradeRange } from '../../shared/ui/GradeBadge';

export type AuthorisationAlert = 'withdrawn' | 'suspended' | 'agencyAlert';

export type MedicationAlert = AuthorisationAlert | 'avoid';

/** What a list row shows. */
export type MedicationSummary = {
  cis: string;
  name: string;
  title: string;
  formDescription: string;
  holder: string;
  gradeRange: GradeRange | null;
  previousGrade: Grade | null;
  /** In display order. */
  alerts: MedicationAlert[];
};

type SummaryRow = Pick<
  MedicationRow,
  | 'cis'
  | 'name'
  | 'title'
  | 'form_description'
  | 'holder'
  | 'authorisation_status'
  | 'has_agency_alert'
  | 'best_grade'
  | 'worst_grade'
  | 'previous_grade'
> & { is_avoided: SqlBoolean };

const SELECT_SUMMARIES = `
  SELECT cis, name, title, form_description, holder, authorisation_status, has_agency_alert,
    best_grade, worst_grade, previous_grade,
    EXISTS (SELECT 1 FROM avoid_entry WHERE avoid_entry.cis = medication.cis) AS is_avoided
  FROM medication`;

const listAlerts = (row: SummaryRow): MedicationAlert[] => {
  const alerts: MedicationAlert[] = [];
  if (row.authorisation_status === 'withdrawn' || row.authorisation_status === 'suspended') {
    alerts.push(row.authorisation_status);
  } else if (row.has_agency_alert) {
    alerts.push('agencyAlert');
  }
  if (row.is_avoided) {
    alerts.push('avoid');
  }
  return alerts;
};

const mapSummaryRow = (row: SummaryRow): MedicationSummary => ({
  cis: row.cis,
  name: row.name,
  title: row.title,
  formDescription: row.form_description,
  holder: row.holder,
  gradeRange:
    row.best_grade && row.worst_grade ? { best: row.best_grade, worst: row.worst_grade } : null,
  previousGrade: row.previous_grade,
  alerts: listAlerts(row),
});

/** `whereClause` is constant SQL; values go in `parameters`. Rows are in alphabetical order. */
export const selectMedicationSummaries = (
  database: Database,
  whereClause: string,
  parameters: readonly SqlParameter[],
): MedicationSummary[] =>
  database
    .selectRows<SummaryRow>(`${SELECT_SUMMARIES} WHERE ${whereClause} ORDER BY id`, parameters)
    .map(mapSummaryRow);

/** Returns the summaries by CIS. A CIS that the catalog does not list has no entry. */
export const findMedicationSummaries = (
  database: Database,
  cisList: readonly string[],
): Map<string, MedicationSummary> => {
  const summaries = selectMedicationSummaries(database, 'cis IN (SELECT value FROM json_each(?))', [
    JSON.stringify(cisList),
  ]);
  return new Map(summaries.map(summary => [summary.cis, summary]));
};

export const findMedicationSummary = (
  database: Database,
  cis: string,
): MedicationSummary | undefined => selectMedicationSummaries(database, 'cis = ?', [cis])[0];
