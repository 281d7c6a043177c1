/** Stored in `PRAGMA user_version`. Increment it when an installed app could misread the file. */
export const CATALOG_FORMAT_VERSION = 1;

export const CATALOG_SCHEMA = `
  CREATE TABLE dataset (id TEXT PRIMARY KEY, publisher TEXT, updated_at TEXT, url TEXT, record_count INTEGER);
  CREATE TABLE medication (
    id INTEGER PRIMARY KEY, cis TEXT UNIQUE, name TEXT, title TEXT, form_description TEXT, form TEXT,
    routes TEXT, holder TEXT, authorisation_status TEXT, has_agency_alert INTEGER,
    is_marketed INTEGER, is_prescription_only INTEGER, is_generic INTEGER, best_grade TEXT,
    worst_grade TEXT, previous_grade TEXT, source_url TEXT
  );
  CREATE TABLE presentation (
    cip13 TEXT PRIMARY KEY, cip7 TEXT, cis TEXT, label TEXT, is_marketed INTEGER,
    price_cents INTEGER, reimbursement_rates TEXT
  );
  CREATE INDEX presentation_cis ON presentation (cis);
  CREATE TABLE evaluation (
    cis TEXT, has_code TEXT, reason TEXT, date TEXT, smr_value TEXT, grade TEXT, text TEXT,
    source_url TEXT, is_current INTEGER
  );
  CREATE INDEX evaluation_cis ON evaluation (cis);
  CREATE TABLE substance (
    cis TEXT, position INTEGER, component TEXT, name TEXT, strength TEXT, strength_reference TEXT,
    moiety_name TEXT, moiety_strength TEXT, PRIMARY KEY (cis, position)
  ) WITHOUT ROWID;
  CREATE TABLE ingredient (cis TEXT, name TEXT, PRIMARY KEY (cis, name)) WITHOUT ROWID;
  CREATE TABLE generic_reference (cis TEXT, reference_cis TEXT, PRIMARY KEY (cis, reference_cis)) WITHOUT ROWID;
  CREATE TABLE shortage (cis TEXT, cip13 TEXT, status TEXT, start_date TEXT, updated_at TEXT, source_url TEXT);
  CREATE INDEX shortage_cis ON shortage (cis);
  CREATE TABLE safety_notice (cis TEXT, title TEXT, start_date TEXT, end_date TEXT, source_url TEXT);
  CREATE INDEX safety_notice_cis ON safety_notice (cis);
  CREATE TABLE avoid_entry (
    cis TEXT PRIMARY KEY, reason_fr TEXT, reason_en TEXT, journal_year INTEGER, source_url TEXT, updated_at TEXT
  );
  CREATE TABLE leaflet (cis TEXT PRIMARY KEY, updated_at TEXT, source_url TEXT, uses_excerpt TEXT);
  CREATE TABLE glossary_term (
    id TEXT PRIMARY KEY, term_fr TEXT, term_en TEXT, variants TEXT, definition_fr TEXT,
    definition_en TEXT, see_also TEXT
  );
`;
