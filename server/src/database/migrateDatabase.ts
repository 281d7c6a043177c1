import { Migrator } from 'kysely';

import { migrations } from '../../migrations/index.ts';
import { CommandError } from '../CommandError.ts';
import { type Session, withSession } from './withSession.ts';

const createMigrator = ({ database }: Session) =>
  new Migrator({ db: database, provider: { getMigrations: async () => migrations } });

/** Applies the pending migrations and returns their names. */
export const migrateDatabase = (databaseUrl: string): Promise<string[]> =>
  withSession(databaseUrl, async session => {
    const { error, results = [] } = await createMigrator(session).migrateToLatest();
    if (error !== undefined) {
      throw error;
    }
    return results.map(({ migrationName }) => migrationName);
  });

export const assertMigrated = async (session: Session): Promise<void> => {
  const knownMigrations = await createMigrator(session).getMigrations();
  if (knownMigrations.some(({ executedAt }) => executedAt === undefined)) {
    throw new CommandError(
      'The database has pending migrations. Run "npm --prefix server run migrate" first.',
    );
  }
};
