import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { databaseUrl } from './databaseUrl';
import { ensureDatabase } from './postgres';
import { runScript } from './runScript';
import {
  assertServerInstalled,
  PROJECT_DIRECTORY,
  runServerScript,
  SAMPLE_DIRECTORY,
  startApiServer,
  stopProcess,
} from './serverCommands';

const { PORT = '3000', METRO_PORT = '8081', PREVIEW_PORT = '5173' } = process.env;

const startTool = (scriptPath: string, toolArguments: string[], apiBaseUrl: string) =>
  spawn(process.execPath, [path.join('node_modules', scriptPath), ...toolArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, API_BASE_URL: apiBaseUrl },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const importSampleIfEmpty = async (apiUrl: string) => {
  const { status } = await fetch(`${apiUrl}/catalog/meta`);
  if (status === 404) {
    console.log('Nothing is published yet: importing the sample medications.');
    await runServerScript(['import', '--source-directory', SAMPLE_DIRECTORY], { databaseUrl });
  }
};

runScript(async () => {
  assertServerInstalled();
  await ensureDatabase();
  await runServerScript(['migrate'], { databaseUrl });

  const api = await startApiServer({ databaseUrl, port: Number(PORT) });
  const processes: ChildProcess[] = [api.process];
  try {
    await importSampleIfEmpty(api.url);
    api.logLines.on('line', line => console.log(line));
    processes.push(
      startTool(
        'react-native/cli.js',
        ['start', '--host', '127.0.0.1', '--port', METRO_PORT, '--no-interactive'],
        `http://localhost:${PORT}`,
      ),
      startTool(
        'vite/bin/vite.js',
        ['dev/preview', '--port', PREVIEW_PORT, '--strictPort'],
        api.url,
      ),
    );
    console.log(`
  Preview  http://127.0.0.1:${PREVIEW_PORT}
  API      ${api.url}
  Metro    http://127.0.0.1:${METRO_PORT}  (npm run android, npm run ios)

Press Ctrl+C to stop.`);

    const [exitCode] = await Promise.race([
      once(process, 'SIGINT'),
      once(process, 'SIGTERM'),
      ...processes.map(child => once(child, 'exit')),
    ]);
    if (typeof exitCode === 'number' && exitCode !== 0) {
      throw new Error(
        `A development process exited with code ${exitCode}. If its port is in use, set PORT, METRO_PORT or PREVIEW_PORT.`,
      );
    }
  } finally {
    await Promise.all(processes.map(stopProcess));
  }
});
