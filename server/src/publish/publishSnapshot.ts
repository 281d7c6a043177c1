import type { CatalogVersion } from '../database/selectVersions.ts';
import { ENTITY_TABLE_NAMES } from '../database/tables.ts';
import type { Session } from '../database/withSession.ts';

export const RETAINED_VERSION_COUNT = 10;

const pruneSnapshots = async ({ database }: Session) => {
  const prunedSnapshots = await database
    .deleteFrom('snapshot')
    .where('id', 'not in', database.selectFrom('catalog_version').select('snapshot_id'))
    .returning('id')
    .execute();
  for (const { id } of prunedSnapshots) {
    for (const tableName of [...ENTITY_TABLE_NAMES, 'leaflet'] as const) {
      await database.deleteFrom(tableName).where('snapshot_id', '=', id).execute();
    }
  }
};

const pruneLeafletConversions = ({ database }: Session, snapshotId: number) =>
  database
    .deleteFrom('leaflet_conversion')
    .where(
      'cis',
      'not in',
      database.selectFrom('medication').select('cis').where('snapshot_id', '=', snapshotId),
    )
    .execute();

const pruneLeafletDocuments = ({ database }: Session) =>
  database
    .deleteFrom('leaflet_document')
    .where(({ and, exists, not, selectFrom }) =>
      and(
        (['leaflet', 'leaflet_conversion'] as const).map(tableName =>
          not(exists(selectFrom(tableName).whereRef('document_hash', '=', 'hash'))),
        ),
      ),
    )
    .execute();

/** Publishes a snapshot under the next version number, prunes old versions and returns the number. */
export const publishSnapshot = async (
  session: Session,
  snapshotId: number,
  latestVersion: CatalogVersion | undefined,
  restoredVersion: number | null = null,
): Promise<number> => {
  const { database } = session;
  const version = (latestVersion?.version ?? 0) + 1;
  await database
    .insertInto('catalog_version')
    .values({ version, snapshot_id: snapshotId, restored_version: restoredVersion })
    .execute();
  await database
    .deleteFrom('catalog_version')
    .where('version', '<=', version - RETAINED_VERSION_COUNT)
    .execute();
  await pruneSnapshots(session);
  await pruneLeafletConversions(session, snapshotId);
  await pruneLeafletDocuments(session);
  return version;
};
