import { CommandError } from '../CommandError.ts';
import { type CatalogVersion, selectVersions } from '../database/selectVersions.ts';
import { publishSnapshot } from './publishSnapshot.ts';
import { type PublishOptions, withPublishLock } from './withPublishLock.ts';

type RollbackOptions = PublishOptions & {
  /** Defaults to the version that was served before the present content was imported. */
  targetVersion?: number;
};

const getImportedVersion = ({ version, restored_version }: CatalogVersion) =>
  restored_version ?? version;

const formatVersion = ({ version, published_at }: CatalogVersion) =>
  `  ${version}, published ${published_at.toISOString()}`;

/** Republishes an earlier version's catalog and leaflets under a higher number, which phones install. */
export const rollBackCatalog = ({ targetVersion, ...options }: RollbackOptions) =>
  withPublishLock(options, async session => {
    const versions = await selectVersions(session.database).execute();
    const [latest] = versions;
    if (latest === undefined) {
      throw new CommandError('No catalog is published.');
    }
    // A second rollback goes further back, instead of undoing the first.
    const target = versions.find(({ version, snapshot_id }) =>
      targetVersion === undefined
        ? version < getImportedVersion(latest) && snapshot_id !== latest.snapshot_id
        : version === targetVersion,
    );
    if (target === undefined) {
      const cause =
        targetVersion === undefined
          ? 'No version has older content.'
          : `Version ${targetVersion} does not exist or was pruned.`;
      throw new CommandError(
        [`${cause} Retained versions:`, ...versions.map(formatVersion)].join('\n'),
      );
    }
    if (target.snapshot_id === latest.snapshot_id) {
      throw new CommandError(
        `The content of version ${target.version} is already served, as version ${latest.version}.`,
      );
    }
    const version = await publishSnapshot(
      session,
      target.snapshot_id,
      latest,
      getImportedVersion(target),
    );
    return { targetVersion: target.version, version };
  });
