import { randomUUID } from 'node:crypto';

import { migrateDatabase } from '../src/database/migrateDatabase.ts';
import { withSession } from '../src/database/withSession.ts';
import { databaseSettingsSchema, parseSettings } from '../src/settings.ts';

/** Creates a throw-away database on the PostgreSQL server that DATABASE_URL names. */
export const createTestDatabase = async ({ isMigrated = true } = {}) => {
  const { DATABASE_URL } = parseSettings(databaseSettingsSchema, process.env);
  const runStatement = (statement: string) =>
    withSession(DATABASE_URL, ({ client }) => client.query(statement));

  const databaseName = `noticlair_test_${randomUUID().replaceAll('-', '')}`;
  await runStatement(`CREATE DATABASE ${databaseName}`);
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  if (isMigrated) {
    await migrateDatabase(url.href);
  }
  return {
    databaseUrl: url.href,
    dropDatabase: async () => {
      // WITH (FORCE) would fail on an autovacuum worker, which only a superuser may terminate.
      await runStatement(`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = '${databaseName}' AND usename = current_user AND backend_type = 'client backend'
      `);
      await runStatement(`DROP DATABASE ${databaseName}`);
    },
  };
};
