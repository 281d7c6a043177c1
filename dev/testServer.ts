import { databaseUrl } from './databaseUrl';
import { ensureDatabase } from './postgres';
import { runScript } from './runScript';
import { assertServerInstalled, runServerScript } from './serverCommands';

// The server has no default database address, so its tests receive the development one here.
runScript(async () => {
  assertServerInstalled();
  await ensureDatabase();
  await runServerScript(['test', ...process.argv.slice(2)], { databaseUrl });
});
