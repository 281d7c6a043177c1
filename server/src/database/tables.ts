import type { Generated } from 'kysely';

import type { CatalogRows, LeafletRow } from '../../contract/catalogRows.ts';

/** The catalog tables that PostgreSQL also holds as rows, once for each snapshot. */
export const ENTITY_TABLE_NAMES = [
  'dataset',
  'medication',
  'presentation',
  'evaluation',
  'shortage',
  'safety_notice',
  'avoid_entry',
  'glossary_term',
] as const;

type EntityTables = {
  [TableName in (typeof ENTITY_TABLE_NAMES)[number]]: CatalogRows[TableName][number] & {
    snapshot_id: number;
  };
};

export type Tables = EntityTables & {
  snapshot: {
    id: Generated<number>;
    /** Covers the catalog file and every leaflet document. */
    content_hash: string;
    checksum: string;
    size_bytes: number;
    format_version: number;
  };
  catalog_file: { snapshot_id: number; gzipped_bytes: Buffer };
  catalog_version: {
    version: number;
    snapshot_id: number;
    published_at: Generated<Date>;
    /** For a rollback: the imported version whose content it republished. */
    restored_version: number | null;
  };
  /** A response of `GET /leaflets/{cis}`, shared by the snapshots in which it is unchanged. */
  leaflet_document: Omit<LeafletRow, 'cis' | 'revision'> & { hash: string; gzipped_bytes: Buffer };
  leaflet: { snapshot_id: number; cis: string; document_hash: string };
  /** The last conversion of each leaflet file. A page without a leaflet has neither result. */
  leaflet_conversion: {
    cis: string;
    input_hash: string;
    document_hash: string | null;
    rejection_cause: string | null;
  };
};
