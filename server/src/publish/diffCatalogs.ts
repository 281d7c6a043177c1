import type { CatalogRows, MedicationRow } from '../../contract/catalogRows.ts';

type ComparedRows = Pick<CatalogRows, 'medication' | 'avoid_entry' | 'shortage' | 'safety_notice'>;

export type Change = { cis: string; name: string; detail?: string };

export type CatalogDiff = Record<
  'added' | 'removed' | 'gradeChanges' | 'newAlerts' | 'removedAlerts',
  Change[]
>;

const formatRating = ({ best_grade: best, worst_grade: worst }: MedicationRow) =>
  best === worst ? (best ?? 'not rated') : `${best}–${worst}`;

const indexMedications = (rows: ComparedRows) =>
  new Map(rows.medication.map(row => [row.cis, row]));

const listMedications = (rows: ComparedRows): Change[] =>
  rows.medication.map(({ cis, name }) => ({ cis, name }));

const listAlerts = (rows: ComparedRows): Change[] => {
  const medications = indexMedications(rows);
  const createAlert = (cis: string, detail: string) => ({
    cis,
    name: medications.get(cis)?.name ?? '',
    detail,
  });
  return [
    ...rows.medication
      .filter(row => ['withdrawn', 'suspended'].includes(row.authorisation_status))
      .map(row => createAlert(row.cis, `authorisation ${row.authorisation_status}`)),
    ...rows.medication
      .filter(row => row.has_agency_alert === 1)
      .map(row => createAlert(row.cis, 'safety agency alert')),
    ...rows.avoid_entry.map(row => createAlert(row.cis, 'on the avoid list')),
    ...rows.shortage.map(row =>
      createAlert(row.cis, `shortage: ${row.status}${row.cip13 ? ` (${row.cip13})` : ''}`),
    ),
    ...rows.safety_notice.map(row => createAlert(row.cis, `safety notice: ${row.title}`)),
  ];
};

const subtractChanges = (changes: Change[], excludedChanges: Change[]) => {
  const getKey = ({ cis, detail = '' }: Change) => cis + detail;
  const excludedKeys = new Set(excludedChanges.map(getKey));
  return changes.filter(change => !excludedKeys.has(getKey(change)));
};

const listGradeChanges = (published: ComparedRows, imported: ComparedRows): Change[] => {
  const publishedMedications = indexMedications(published);
  return imported.medication.flatMap(row => {
    const publishedRating = formatRating(publishedMedications.get(row.cis) ?? row);
    const importedRating = formatRating(row);
    return publishedRating === importedRating
      ? []
      : { cis: row.cis, name: row.name, detail: `${publishedRating} → ${importedRating}` };
  });
};

export const diffCatalogs = (published: ComparedRows, imported: ComparedRows): CatalogDiff => {
  const publishedAlerts = listAlerts(published);
  const importedAlerts = listAlerts(imported);
  return {
    added: subtractChanges(listMedications(imported), listMedications(published)),
    removed: subtractChanges(listMedications(published), listMedications(imported)),
    gradeChanges: listGradeChanges(published, imported),
    newAlerts: subtractChanges(importedAlerts, publishedAlerts),
    removedAlerts: subtractChanges(publishedAlerts, importedAlerts),
  };
};
