import { pino } from 'pino';

import { startServer } from '../http/startServer.ts';
import { parseSettings, serverSettingsSchema } from '../settings.ts';
import { runCommand } from './runCommand.ts';

// The listeners stay, because a terminal and npm may both deliver the same signal.
const waitForStopSignal = () =>
  new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));

await runCommand(async () => {
  const settings = parseSettings(serverSettingsSchema, process.env);
  const logger = pino({ level: settings.LOG_LEVEL, base: null });
  const { port, stopServer } = await startServer(settings, logger);
  const stopSignal = waitForStopSignal();
  logger.info({ port }, 'Listening');
  await stopSignal;
  await stopServer();
  logger.info('Stopped');
});
