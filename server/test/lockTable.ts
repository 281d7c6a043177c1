import pg from 'pg';
import { expect, onTestFinished, vi } from 'vitest';

/** Blocks every statement on `tableName`, which pauses other connections at a known point. */
export const lockTable = async (databaseUrl: string, tableName: string) => {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`BEGIN; LOCK TABLE ${tableName}`);
  return {
    waitUntilBlocked: () =>
      vi.waitFor(
        async () => {
          const { rowCount } = await client.query(
            'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
          );
          expect(rowCount).toBeGreaterThan(0);
        },
        { timeout: 50_000 },
      ),
    unlockTable: () => client.query('ROLLBACK'),
  };
};
