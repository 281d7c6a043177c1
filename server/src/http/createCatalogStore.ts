import { type Compilable, Kysely, PostgresDialect, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type pg from 'pg';

import { type CatalogVersion, selectVersions } from '../database/selectVersions.ts';
import type { Tables } from '../database/tables.ts';
import { HttpError } from './HttpError.ts';

/** How long leaflet requests share one lookup of the latest version. */
const LATEST_VERSION_TTL_MS = 100;

/** Holds every leaflet of the real catalog, and a few catalog files. */
const MAX_CACHE_BYTES = 160 * 1024 * 1024;

export type StoredFile = { hash: string; gzipped_bytes: Buffer };

export type CatalogStore = ReturnType<typeof createCatalogStore>;

export const createCatalogStore = (pool: pg.Pool) => {
  const database = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  // `pool.query` discards a connection whose query timed out; Kysely would put it back in the pool.
  const selectRow = async <Row extends pg.QueryResultRow>(query: Compilable<Row>) => {
    const compiledQuery = query.compile();
    try {
      const { rows } = await pool.query<Row>(compiledQuery.sql, [...compiledQuery.parameters]);
      return rows[0];
    } catch (cause) {
      throw new HttpError(503, 'The database is unavailable.', { cause });
    }
  };

  const getLatestVersion = () => selectRow(selectVersions(database).limit(1));

  const latestVersionCache = new LRUCache<'latest', CatalogVersion>({
    max: 1,
    ttl: LATEST_VERSION_TTL_MS,
    fetchMethod: getLatestVersion,
  });

  // Each key holds the hash of an immutable snapshot, so no entry is ever stale.
  const fileCache = new LRUCache<string, StoredFile, () => Compilable<StoredFile>>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: file => file.gzipped_bytes.length,
    // An eviction must not fail the requests that wait for the entry.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleFile, { context: buildQuery }) => selectRow(buildQuery()),
  });

  return {
    getLatestVersion,

    getVersion: (version: number) =>
      selectRow(selectVersions(database).where('version', '=', version)),

    getCatalogFile: ({ snapshot_id, content_hash }: CatalogVersion) =>
      fileCache.fetch(content_hash, {
        context: () =>
          database
            .selectFrom('catalog_file')
            .innerJoin('snapshot', 'snapshot.id', 'snapshot_id')
            .select(['checksum as hash', 'gzipped_bytes'])
            .where('snapshot_id', '=', snapshot_id),
      }),

    getLeaflet: async (cis: string) => {
      const latestVersion = await latestVersionCache.fetch('latest');
      return (
        latestVersion &&
        fileCache.fetch(`${latestVersion.content_hash}/${cis}`, {
          context: () =>
            database
              .selectFrom('leaflet')
              .innerJoin('leaflet_document', 'hash', 'document_hash')
              .select(['hash', 'gzipped_bytes'])
              .where('snapshot_id', '=', latestVersion.snapshot_id)
              .where('cis', '=', cis),
        })
      );
    },

    checkConnection: () => selectRow(database.selectNoFrom(sql.lit(1).as('one'))),
  };
};
