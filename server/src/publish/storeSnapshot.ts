import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { CatalogRows, DatasetRow } from '../../contract/catalogRows.ts';
import { CATALOG_FORMAT_VERSION } from '../../contract/catalogSchema.ts';
import { createCatalogFile } from '../catalog/createCatalogFile.ts';
import { computeHash } from '../computeHash.ts';
import { copyRows } from '../database/copyRows.ts';
import { ENTITY_TABLE_NAMES } from '../database/tables.ts';
import type { Session } from '../database/withSession.ts';
import type { LeafletLink } from './importLeaflets.ts';

type SnapshotContent = {
  rows: CatalogRows;
  /** Not in the catalog file. The next import compares its row counts and dates with them. */
  lookupDatasetRows: DatasetRow<string>[];
  leafletLinks: LeafletLink[];
};

/** An output buffer that holds the whole result, so that zlib never waits for the busy main thread. */
const compressFile = (file: Uint8Array) => promisify(gzip)(file, { chunkSize: file.length });

/** Stores the content, unless a retained snapshot already holds it, and returns the snapshot's id. */
export const storeSnapshot = async (
  { database, client }: Session,
  { rows, lookupDatasetRows, leafletLinks }: SnapshotContent,
): Promise<number> => {
  const file = await createCatalogFile(rows);
  const checksum = computeHash(file);
  const documentHashes = leafletLinks.map(link => link.document_hash).sort();
  const contentHash = computeHash(checksum, documentHashes.join());
  const existingSnapshot = await database
    .selectFrom('snapshot')
    .select('id')
    .where('content_hash', '=', contentHash)
    .executeTakeFirst();
  if (existingSnapshot !== undefined) {
    return existingSnapshot.id;
  }

  const { id } = await database
    .insertInto('snapshot')
    .values({
      content_hash: contentHash,
      checksum,
      size_bytes: file.length,
      format_version: CATALOG_FORMAT_VERSION,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const copyEntities = async () => {
    for (const tableName of ENTITY_TABLE_NAMES) {
      await copyRows(client, tableName, id, rows[tableName]);
    }
    await copyRows(client, 'dataset', id, lookupDatasetRows);
    await copyRows(client, 'leaflet', id, leafletLinks);
  };
  const [gzippedBytes] = await Promise.all([compressFile(file), copyEntities()]);
  await database
    .insertInto('catalog_file')
    .values({ snapshot_id: id, gzipped_bytes: gzippedBytes })
    .execute();
  return id;
};
