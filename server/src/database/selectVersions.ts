import type { InferResult, Kysely } from 'kysely';

import type { Tables } from './tables.ts';

/** Selects the retained catalog versions with their snapshots, latest first. */
export const selectVersions = (database: Kysely<Tables>) =>
  database
    .selectFrom('catalog_version')
    .innerJoin('snapshot', 'snapshot.id', 'catalog_version.snapshot_id')
    .selectAll('catalog_version')
    .select(['content_hash', 'checksum', 'size_bytes', 'format_version'])
    .orderBy('version', 'desc');

export type CatalogVersion = InferResult<ReturnType<typeof selectVersions>>[number];
