import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Logger } from 'pino';

import { CommandError } from '../CommandError.ts';
import { createPool } from '../database/createPool.ts';
import { assertMigrated } from '../database/migrateDatabase.ts';
import { withSession } from '../database/withSession.ts';
import type { ServerSettings } from '../settings.ts';
import { createApp } from './createApp.ts';
import { createCatalogStore } from './createCatalogStore.ts';

const DEFAULT_TIMEOUTS = {
  queryMs: 5000,
  /** To receive a whole request. */
  requestMs: 10_000,
  /** Without any traffic on a socket, such as a download that the client stopped reading. */
  inactivityMs: 30_000,
  /** Longer than a load balancer's usual 60 s, so that the balancer closes the connection first. */
  keepAliveMs: 65_000,
  /** For responses in progress to finish at shutdown. */
  shutdownMs: 10_000,
};

const CONNECTION_CHECK_INTERVAL_MS = 250;

export type Timeouts = typeof DEFAULT_TIMEOUTS;

export const startServer = async (
  settings: ServerSettings,
  logger: Logger,
  timeoutOverrides: Partial<Timeouts> = {},
) => {
  const { DATABASE_URL, HOST, PORT } = settings;
  const timeouts = { ...DEFAULT_TIMEOUTS, ...timeoutOverrides };
  await withSession(DATABASE_URL, assertMigrated);

  const pool = createPool({ connectionString: DATABASE_URL, query_timeout: timeouts.queryMs });
  const server = createServer(
    {
      requestTimeout: timeouts.requestMs,
      keepAliveTimeout: timeouts.keepAliveMs,
      connectionsCheckingInterval: CONNECTION_CHECK_INTERVAL_MS,
    },
    createApp(createCatalogStore(pool), logger, settings),
  ).setTimeout(timeouts.inactivityMs);
  await once(server.listen(PORT, HOST), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new CommandError(`Cannot listen on HOST=${HOST} PORT=${PORT}: ${code}.`);
  });

  const stopServer = async () => {
    // `close` leaves a keep-alive connection open once its response in progress has finished.
    const idleTimer = setInterval(
      () => server.closeIdleConnections(),
      CONNECTION_CHECK_INTERVAL_MS,
    );
    const deadlineTimer = setTimeout(() => server.closeAllConnections(), timeouts.shutdownMs);
    await once(server.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
    await pool.end();
  };

  return { port: (server.address() as AddressInfo).port, stopServer };
};
