import type { CatalogRows } from './catalogRows.ts';
import { CATALOG_FORMAT_VERSION, CATALOG_SCHEMA, CIS_PLACEHOLDER } from './catalogSchema.ts';
import { sortMedications, writeSearchIndex } from './searchIndex.ts';
import { insertRows, type SqliteWriter, type SqlValue } from './sqliteWriter.ts';

type StoredRow = Record<string, SqlValue>;

/** Converts `rows` to the stored tables. A medication's id is its 1-based index in `rows`. */
const buildStoredTables = (rows: CatalogRows): Record<string, StoredRow[]> => {
  const textIds = new Map<string, number>();
  const internText = (text: string): number => {
    let id = textIds.get(text);
    if (id === undefined) {
      id = textIds.size;
      textIds.set(text, id);
    }
    return id;
  };
  const internSourceUrl = (row: { cis: string; source_url: string }) =>
    internText(row.source_url.replace(row.cis, CIS_PLACEHOLDER));

  const medicationIndexes = new Map(rows.medication.map(({ cis }, index) => [cis, index]));

  /** Returns one group for each row of `rows.medication`, in the same order. */
  const groupByMedication = <Row extends { cis: string }>(childRows: Row[]) => {
    const groups = rows.medication.map((): Row[] => []);
    for (const row of childRows) {
      const group = groups[medicationIndexes.get(row.cis) ?? -1];
      if (group === undefined) {
        throw new Error(`rows.medication has no row with cis ${row.cis}.`);
      }
      group.push(row);
    }
    return groups;
  };

  /** Converts in key order, which is fastest to insert and puts similar texts side by side. */
  const convertChildRows = <Row extends { cis: string }>(
    childRows: Row[],
    convertRow: (row: Row, medication_id: number, position: number) => StoredRow,
  ) => {
    const storedRows: StoredRow[] = [];
    groupByMedication(childRows).forEach((group, index) =>
      group.forEach((row, position) => storedRows.push(convertRow(row, index + 1, position))),
    );
    return storedRows;
  };

  const internLists = <Row extends { cis: string }>(childRows: Row[], columnName: keyof Row) =>
    groupByMedication(childRows).map(group =>
      internText(JSON.stringify(group.map(row => row[columnName]))),
    );
  const ingredientListIds = internLists(rows.ingredient, 'name');
  const referenceListIds = internLists(rows.generic_reference, 'reference_cis');

  return {
    stored_medication: rows.medication.map((row, index) => ({
      cis: row.cis,
      title: row.title,
      name_suffix_id: internText(row.name.slice(row.title.length)),
      form_description_id: internText(row.form_description),
      form_id: internText(row.form),
      routes_id: internText(row.routes),
      holder_id: internText(row.holder),
      authorisation_status_id: internText(row.authorisation_status),
      has_agency_alert: row.has_agency_alert,
      is_marketed: row.is_marketed,
      is_prescription_only: row.is_prescription_only,
      is_generic: row.is_generic,
      best_grade: row.best_grade,
      worst_grade: row.worst_grade,
      previous_grade: row.previous_grade,
      page_url_id: internSourceUrl(row),
      ingredient_list_id: ingredientListIds[index] ?? null,
      reference_list_id: referenceListIds[index] ?? null,
    })),
    stored_presentation: convertChildRows(rows.presentation, (row, medication_id) => ({
      medication_id,
      cip13: row.cip13,
      irregular_cip7: row.cip7 === row.cip13.slice(5, 12) ? null : row.cip7,
      label_id: internText(row.label),
      is_marketed: row.is_marketed,
      price_cents: row.price_cents,
      reimbursement_rates: row.reimbursement_rates,
    })),
    stored_evaluation: convertChildRows(rows.evaluation, (row, medication_id, position) => ({
      medication_id,
      position,
      has_code: row.has_code,
      reason_id: internText(row.reason),
      date: row.date,
      smr_value_id: internText(row.smr_value),
      grade: row.grade,
      text_id: internText(row.text),
      url_id: internSourceUrl(row),
      is_current: row.is_current,
    })),
    stored_substance: convertChildRows(rows.substance, (row, medication_id) => ({
      medication_id,
      position: row.position,
      component_id: internText(row.component),
      name_id: internText(row.name),
      strength_id: internText(row.strength),
      strength_reference_id: internText(row.strength_reference),
      moiety_name_id: internText(row.moiety_name),
      moiety_strength_id: internText(row.moiety_strength),
    })),
    stored_safety_notice: convertChildRows(rows.safety_notice, (row, medication_id, position) => ({
      medication_id,
      position,
      title_id: internText(row.title),
      start_date: row.start_date,
      end_date: row.end_date,
      url_id: internSourceUrl(row),
    })),
    shared_text: [...textIds].map(([value, id]) => ({ id, value })),
    dataset: rows.dataset,
    shortage: rows.shortage,
    avoid_entry: rows.avoid_entry,
    leaflet: rows.leaflet,
    glossary_term: rows.glossary_term,
  };
};

/** Fills an empty SQLite database. The import and the app's tests both build catalogs with it. */
export const writeCatalog = (database: SqliteWriter, rows: CatalogRows): void => {
  const sortedRows = { ...rows, medication: sortMedications(rows.medication) };
  database.run(`PRAGMA user_version = ${CATALOG_FORMAT_VERSION}; BEGIN; ${CATALOG_SCHEMA}`);
  for (const [tableName, tableRows] of Object.entries(buildStoredTables(sortedRows))) {
    insertRows(database, tableName, tableRows);
  }
  writeSearchIndex(database, sortedRows);
  // VACUUM rewrites the index pages without the stale bytes of page splits, which compress badly.
  database.run('COMMIT; VACUUM');
};
