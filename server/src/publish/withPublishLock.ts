import { sql } from 'kysely';

import { assertMigrated } from '../database/migrateDatabase.ts';
import { type Session, withSession } from '../database/withSession.ts';

/** An arbitrary key. Advisory locks are scoped to one database. */
const PUBLISH_LOCK_KEY = 7_340_091;

/** Frees the lock of a process that is suspended, or whose machine left the network. */
const IDLE_TIMEOUT = '15min';

export type PublishOptions = {
  databaseUrl: string;
  /** Rolls the transaction back. */
  isDryRun?: boolean;
  onProgress?: (message: string) => void;
};

/**
 * Runs `publish` in one transaction, after any other import or rollback has ended. PostgreSQL
 * releases the lock and discards the changes if the process is killed.
 */
export const withPublishLock = <Result>(
  { databaseUrl, isDryRun, onProgress }: PublishOptions,
  publish: (session: Session) => Promise<Result>,
): Promise<Result> =>
  withSession(databaseUrl, async session => {
    const { database, client } = session;
    await assertMigrated(session);
    await client.query('BEGIN ISOLATION LEVEL READ COMMITTED');
    await client.query(`SET LOCAL idle_in_transaction_session_timeout = '${IDLE_TIMEOUT}'`);
    const { rows } = await sql<{ is_locked: boolean }>`
      SELECT pg_try_advisory_xact_lock(${PUBLISH_LOCK_KEY}) AS is_locked
    `.execute(database);
    if (!rows[0]?.is_locked) {
      onProgress?.('Waiting for another import or rollback to end');
      await sql`SELECT pg_advisory_xact_lock(${PUBLISH_LOCK_KEY})`.execute(database);
    }
    const result = await publish(session);
    await client.query(isDryRun ? 'ROLLBACK' : 'COMMIT');
    return result;
  });
