import { CommandError } from '../CommandError.ts';
import { selectVersions } from '../database/selectVersions.ts';
import { publishSnapshot } from './publishSnapshot.ts';
import { type PublishOptions, withPublishLock } from './withPublishLock.ts';

type RollbackOptions = PublishOptions & {
  /** Defaults to the version before the latest. */
  targetVersion?: number;
};

/** Republishes an earlier version's catalog and leaflets under a higher number, which phones install. */
export const rollBackCatalog = (options: RollbackOptions) =>
  withPublishLock(options, async session => {
    const versions = await selectVersions(session.database).execute();
    const [latest] = versions;
    if (latest === undefined || versions.length === 1) {
      throw new CommandError('There is no earlier version to roll back to.');
    }
    const targetVersion = options.targetVersion ?? latest.version - 1;
    const target = versions.find(({ version }) => version === targetVersion);
    if (target === undefined) {
      const retainedVersions = versions.map(
        ({ version, published_at }) => `  ${version}, published ${published_at.toISOString()}`,
      );
      throw new CommandError(
        [`Version ${targetVersion} is not retained. These are:`, ...retainedVersions].join('\n'),
      );
    }
    if (target.snapshot_id === latest.snapshot_id) {
      throw new CommandError(
        `The content of version ${targetVersion} is already served, as version ${latest.version}.`,
      );
    }
    return { targetVersion, version: await publishSnapshot(session, target.snapshot_id, latest) };
  });
