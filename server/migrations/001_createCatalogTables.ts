import { type Kysely, sql } from 'kysely';

// A snapshot is immutable content; a catalog version publishes one snapshot, so a rollback copies
// nothing. The entity tables have no foreign key to it, because the check would run for each row
// of a COPY.
export const up = async (database: Kysely<unknown>): Promise<void> => {
  await sql`
    CREATE TABLE snapshot (
      id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      content_hash text NOT NULL UNIQUE,
      checksum text NOT NULL,
      size_bytes integer NOT NULL,
      format_version integer NOT NULL
    );
    CREATE TABLE catalog_file (
      snapshot_id integer PRIMARY KEY REFERENCES snapshot ON DELETE CASCADE,
      gzipped_bytes bytea NOT NULL
    );
    CREATE TABLE catalog_version (
      version integer PRIMARY KEY,
      snapshot_id integer NOT NULL REFERENCES snapshot,
      published_at timestamptz NOT NULL DEFAULT clock_timestamp()
    );

    CREATE TABLE dataset (
      snapshot_id integer NOT NULL,
      id text NOT NULL,
      publisher text NOT NULL,
      updated_at date NOT NULL,
      url text NOT NULL,
      record_count integer NOT NULL,
      PRIMARY KEY (snapshot_id, id)
    );
    CREATE TABLE medication (
      snapshot_id integer NOT NULL,
      cis text COLLATE "C" NOT NULL,
      name text NOT NULL,
      title text NOT NULL,
      form_description text NOT NULL,
      form text NOT NULL,
      routes text NOT NULL,
      holder text NOT NULL,
      authorisation_status text NOT NULL,
      has_agency_alert smallint NOT NULL,
      is_marketed smallint,
      is_prescription_only smallint NOT NULL,
      is_generic smallint NOT NULL,
      best_grade text,
      worst_grade text,
      previous_grade text,
      source_url text NOT NULL,
      PRIMARY KEY (snapshot_id, cis)
    );
    CREATE TABLE presentation (
      snapshot_id integer NOT NULL,
      cip13 text COLLATE "C" NOT NULL,
      cip7 text NOT NULL,
      cis text NOT NULL,
      label text NOT NULL,
      is_marketed smallint,
      price_cents integer,
      reimbursement_rates text NOT NULL,
      PRIMARY KEY (snapshot_id, cip13)
    );
    CREATE TABLE evaluation (
      snapshot_id integer NOT NULL,
      cis text NOT NULL,
      has_code text NOT NULL,
      reason text NOT NULL,
      date date NOT NULL,
      smr_value text NOT NULL,
      grade text,
      text text NOT NULL,
      source_url text NOT NULL,
      is_current smallint NOT NULL
    );
    CREATE TABLE shortage (
      snapshot_id integer NOT NULL,
      cis text NOT NULL,
      cip13 text,
      status text NOT NULL,
      start_date date,
      updated_at date NOT NULL,
      source_url text NOT NULL
    );
    CREATE TABLE safety_notice (
      snapshot_id integer NOT NULL,
      cis text NOT NULL,
      title text NOT NULL,
      start_date date NOT NULL,
      end_date date,
      source_url text NOT NULL
    );
    CREATE TABLE avoid_entry (
      snapshot_id integer NOT NULL,
      cis text NOT NULL,
      reason_fr text NOT NULL,
      reason_en text NOT NULL,
      journal_year integer NOT NULL,
      source_url text NOT NULL,
      updated_at date NOT NULL,
      PRIMARY KEY (snapshot_id, cis)
    );
    CREATE TABLE glossary_term (
      snapshot_id integer NOT NULL,
      id text NOT NULL,
      term_fr text NOT NULL,
      term_en text NOT NULL,
      variants jsonb NOT NULL,
      definition_fr text NOT NULL,
      definition_en text NOT NULL,
      see_also jsonb NOT NULL,
      PRIMARY KEY (snapshot_id, id)
    );

    CREATE TABLE leaflet_document (
      hash text PRIMARY KEY,
      -- Text, so that one leaflet dated in the year 0000 cannot abort the import.
      updated_at text NOT NULL,
      source_url text NOT NULL,
      uses_excerpt text NOT NULL,
      gzipped_bytes bytea NOT NULL
    );
    CREATE TABLE leaflet (
      snapshot_id integer NOT NULL,
      cis text NOT NULL,
      document_hash text NOT NULL REFERENCES leaflet_document,
      PRIMARY KEY (snapshot_id, cis)
    );
    CREATE INDEX leaflet_document_hash ON leaflet (document_hash);
    CREATE TABLE leaflet_conversion (
      cis text PRIMARY KEY,
      input_hash text NOT NULL,
      document_hash text UNIQUE REFERENCES leaflet_document,
      rejection_cause text
    );

    -- These bytes are already compressed.
    ALTER TABLE catalog_file ALTER gzipped_bytes SET STORAGE EXTERNAL;
    ALTER TABLE leaflet_document ALTER gzipped_bytes SET STORAGE EXTERNAL;
  `.execute(database);
};
