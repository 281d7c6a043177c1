/** Stored in `PRAGMA user_version`. Increment it when an installed app could misread the file. */
export const CATALOG_FORMAT_VERSION = 1;

/** Stands for the row's CIS in a stored URL, so that medications share one copy of the URL. */
export const CIS_PLACEHOLDER = '{cis}';

const selectText = (idColumn: string) => `(SELECT value FROM shared_text WHERE id = ${idColumn})`;

const selectTexts = (...columnNames: string[]) =>
  columnNames.map(name => `${selectText(`${name}_id`)} AS ${name}`).join(', ');

const selectSourceUrl = (idColumn: string) =>
  `replace(${selectText(idColumn)}, '${CIS_PLACEHOLDER}', cis) AS source_url`;

/**
 * Readers use the names of catalogRows.ts. Most are views over a `stored_` table, which holds each
 * repeated text as an id in `shared_text` and keeps a medication's rows together, under its id.
 * A `_list_id` refers to a JSON array of strings.
 */
export const CATALOG_SCHEMA = `
  CREATE TABLE shared_text (id INTEGER PRIMARY KEY, value TEXT);

  CREATE TABLE stored_medication (
    id INTEGER PRIMARY KEY, cis TEXT UNIQUE, title TEXT, name_suffix_id INTEGER,
    form_description_id INTEGER, form_id INTEGER, routes_id INTEGER, holder_id INTEGER,
    authorisation_status_id INTEGER, has_agency_alert INTEGER, is_marketed INTEGER,
    is_prescription_only INTEGER, is_generic INTEGER, best_grade TEXT, worst_grade TEXT,
    previous_grade TEXT, page_url_id INTEGER, ingredient_list_id INTEGER, reference_list_id INTEGER
  );
  CREATE VIEW medication AS
    SELECT id, cis, title || ${selectText('name_suffix_id')} AS name, title,
      ${selectTexts('form_description', 'form', 'routes', 'holder', 'authorisation_status')},
      has_agency_alert, is_marketed, is_prescription_only, is_generic, best_grade, worst_grade,
      previous_grade, ${selectSourceUrl('page_url_id')}
    FROM stored_medication;
  CREATE VIEW ingredient AS
    SELECT cis, item.value AS name
    FROM stored_medication, json_each(${selectText('ingredient_list_id')}) AS item;
  CREATE VIEW generic_reference AS
    SELECT cis, item.value AS reference_cis
    FROM stored_medication, json_each(${selectText('reference_list_id')}) AS item;

  CREATE TABLE stored_presentation (
    medication_id INTEGER, cip13 TEXT UNIQUE, irregular_cip7 TEXT, label_id INTEGER,
    is_marketed INTEGER, price_cents INTEGER, reimbursement_rates TEXT,
    PRIMARY KEY (medication_id, cip13)
  ) WITHOUT ROWID;
  CREATE VIEW presentation AS
    SELECT cip13, coalesce(irregular_cip7, substr(cip13, 6, 7)) AS cip7, cis,
      ${selectTexts('label')}, stored_presentation.is_marketed, price_cents, reimbursement_rates
    FROM stored_presentation JOIN stored_medication ON id = medication_id;

  CREATE TABLE stored_evaluation (
    medication_id INTEGER, position INTEGER, has_code TEXT, reason_id INTEGER, date TEXT,
    smr_value_id INTEGER, grade TEXT, text_id INTEGER, url_id INTEGER, is_current INTEGER,
    PRIMARY KEY (medication_id, position)
  ) WITHOUT ROWID;
  CREATE VIEW evaluation AS
    SELECT cis, has_code, ${selectTexts('reason')}, date, ${selectTexts('smr_value')}, grade,
      ${selectTexts('text')}, ${selectSourceUrl('url_id')}, is_current
    FROM stored_evaluation JOIN stored_medication ON id = medication_id;

  CREATE TABLE stored_substance (
    medication_id INTEGER, position INTEGER, component_id INTEGER, name_id INTEGER,
    strength_id INTEGER, strength_reference_id INTEGER, moiety_name_id INTEGER,
    moiety_strength_id INTEGER, PRIMARY KEY (medication_id, position)
  ) WITHOUT ROWID;
  CREATE VIEW substance AS
    SELECT cis, position, ${selectTexts('component', 'name', 'strength', 'strength_reference')},
      ${selectTexts('moiety_name', 'moiety_strength')}
    FROM stored_substance JOIN stored_medication ON id = medication_id;

  CREATE TABLE stored_safety_notice (
    medication_id INTEGER, position INTEGER, title_id INTEGER, start_date TEXT, end_date TEXT,
    url_id INTEGER, PRIMARY KEY (medication_id, position)
  ) WITHOUT ROWID;
  CREATE VIEW safety_notice AS
    SELECT cis, ${selectTexts('title')}, start_date, end_date, ${selectSourceUrl('url_id')}
    FROM stored_safety_notice JOIN stored_medication ON id = medication_id;

  CREATE TABLE dataset (
    id TEXT PRIMARY KEY, publisher TEXT, updated_at TEXT, url TEXT, record_count INTEGER
  );
  CREATE TABLE shortage (
    cis TEXT, cip13 TEXT, status TEXT, start_date TEXT, updated_at TEXT, source_url TEXT
  );
  CREATE INDEX shortage_cis ON shortage (cis);
  CREATE TABLE avoid_entry (
    cis TEXT PRIMARY KEY, reason_fr TEXT, reason_en TEXT, journal_year INTEGER, source_url TEXT,
    updated_at TEXT
  );
  CREATE TABLE leaflet (
    cis TEXT PRIMARY KEY, revision TEXT, updated_at TEXT, source_url TEXT, uses_excerpt TEXT
  );
  CREATE TABLE glossary_term (
    id TEXT PRIMARY KEY, term_fr TEXT, term_en TEXT, variants TEXT, definition_fr TEXT,
    definition_en TEXT, see_also TEXT
  );
`;
