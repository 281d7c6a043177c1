import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { databaseUrl } from './databaseUrl';
import { readFreePort } from './ports';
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

const POLL_INTERVAL_MS = 200;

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

const waitUntilListening = async (url: string, signal: AbortSignal) => {
  while (!signal.aborted && !(await fetch(url, { method: 'HEAD', signal }).catch(() => null))) {
    await setTimeout(POLL_INTERVAL_MS);
  }
};

runScript(async () => {
  assertServerInstalled();
  const apiPort = await readFreePort('PORT', 3000);
  const metroPort = await readFreePort('METRO_PORT', 8081);
  const previewPort = await readFreePort('PREVIEW_PORT', 5173);
  await ensureDatabase();
  await runServerScript(['migrate'], { databaseUrl });

  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');
  const requestStop = () => stopController.abort();
  // The listeners stay, because a terminal and npm may both deliver the same signal.
  process.on('SIGINT', requestStop).on('SIGTERM', requestStop);

  const processes: ChildProcess[] = [];
  const superviseProcess = (name: string, child: ChildProcess) => {
    processes.push(child);
    child.once('exit', exitCode => {
      if (exitCode && !stopController.signal.aborted) {
        console.error(`${name} exited with code ${exitCode}.`);
        process.exitCode = 1;
      }
      requestStop();
    });
  };

  try {
    const api = await startApiServer({ databaseUrl, port: apiPort });
    superviseProcess('The API server', api.process);
    await importSampleIfEmpty(api.url);
    api.logLines.on('line', line => console.log(line));

    const metroUrl = `http://127.0.0.1:${metroPort}`;
    const previewUrl = `http://127.0.0.1:${previewPort}`;
    const metroArguments = ['start', '--host=127.0.0.1', `--port=${metroPort}`, '--no-interactive'];
    const viteArguments = ['dev/preview', `--port=${previewPort}`, '--strictPort'];
    superviseProcess(
      'Metro',
      startTool('react-native/cli.js', metroArguments, `http://localhost:${apiPort}`),
    );
    superviseProcess('Vite', startTool('vite/bin/vite.js', viteArguments, api.url));
    await waitUntilListening(`${metroUrl}/status`, stopController.signal);
    await waitUntilListening(previewUrl, stopController.signal);

    if (!stopController.signal.aborted) {
      console.log(`
  Preview  ${previewUrl}
  API      ${api.url}
  Metro    ${metroUrl}  (npm run android, npm run ios)

Press Ctrl+C to stop.`);
    }
    await stopRequest;
  } finally {
    requestStop();
    await Promise.all(processes.map(stopProcess));
  }
});
