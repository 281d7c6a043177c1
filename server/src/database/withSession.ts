import { Kysely, PostgresDialect } from 'kysely';
import type pg from 'pg';

import { CommandError } from '../CommandError.ts';
import { createPool } from './createPool.ts';
import type { Tables } from './tables.ts';

/** One connection, as a query builder and as the driver's client that COPY needs. */
export type Session = { database: Kysely<Tables>; client: pg.PoolClient };

const throwConnectionError = (error: NodeJS.ErrnoException): never => {
  throw new CommandError(
    [
      `Cannot use PostgreSQL: ${error.message || error.code}.`,
      'Check that the server is running and that DATABASE_URL names an existing database:',
      '  DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/DATABASE',
    ].join('\n'),
  );
};

/** Runs `useSession` on a new connection. Closing it rolls back an uncommitted transaction. */
export const withSession = async <Result>(
  databaseUrl: string,
  useSession: (session: Session) => Promise<Result>,
): Promise<Result> => {
  const pool = createPool({ connectionString: databaseUrl });
  const client = await pool.connect().catch(throwConnectionError);
  const sharedClient = { query: client.query.bind(client), release: () => {} };
  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: { connect: async () => sharedClient, end: async () => {} },
    }),
  });
  try {
    return await useSession({ database, client });
  } catch (error) {
    // Reports a lost connection as such, whichever query failed on it.
    await client.query('ROLLBACK').catch(throwConnectionError);
    throw error;
  } finally {
    client.release();
    await pool.end();
  }
};
