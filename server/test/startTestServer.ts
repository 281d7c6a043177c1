import { pino } from 'pino';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';

import { startServer, type Timeouts } from '../src/http/startServer.ts';
import { parseSettings, serverSettingsSchema } from '../src/settings.ts';

/** Only a test that sets a timeout should reach one, however busy the machine is. */
const LONG_TIMEOUTS = { queryMs: 50_000, shutdownMs: 50_000 };

/** Starts the server on a free port until the current test ends, and captures its log. */
export const startTestServer = async (
  databaseUrl: string,
  { environment, timeouts }: { environment?: NodeJS.ProcessEnv; timeouts?: Partial<Timeouts> } = {},
) => {
  const logLines: string[] = [];
  const logger = pino({ base: null, timestamp: false }, { write: line => logLines.push(line) });
  const settings = parseSettings(serverSettingsSchema, {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    ...environment,
  });
  const server = await startServer(settings, logger, { ...LONG_TIMEOUTS, ...timeouts });
  let stopPromise: Promise<void> | undefined;
  const stopServer = () => (stopPromise ??= server.stopServer());
  onTestFinished(stopServer);
  return {
    api: supertest(`http://127.0.0.1:${server.port}`),
    port: server.port,
    logLines,
    stopServer,
  };
};
