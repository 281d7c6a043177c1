import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const SAMPLE_DIRECTORY = path.join(__dirname, 'sample-data');
const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

export const assertServerInstalled = (): void => {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error('The server’s packages are not installed. Run: npm ci --prefix server');
  }
};

export const stopProcess = async (child: ChildProcess): Promise<void> => {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill();
    await once(child, 'exit');
  }
};

type ScriptOptions = { databaseUrl: string; isQuiet?: boolean; environment?: NodeJS.ProcessEnv };

/** Runs one of the server's npm scripts to its end. Its errors always reach the terminal. */
export const runServerScript = async (
  scriptArguments: [scriptName: string, ...options: string[]],
  { databaseUrl, isQuiet, environment }: ScriptOptions,
): Promise<void> => {
  const [scriptName, ...options] = scriptArguments;
  const child = spawn('npm', ['run', '--silent', scriptName, '--', ...options], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment, DATABASE_URL: databaseUrl },
    stdio: ['ignore', isQuiet ? 'ignore' : 'inherit', 'inherit'],
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`The server script "${scriptName}" exited with code ${exitCode}.`);
  }
};

/** Starts the API server on loopback. Port 0 selects a free port. */
export const startApiServer = async ({
  databaseUrl,
  port,
}: {
  databaseUrl: string;
  port: number;
}) => {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/commands/serve.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: String(port),
      LOG_LEVEL: 'info',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const logLines = createInterface({ input: child.stdout });
  // The server's first log record holds the port that it listens on.
  const listeningPort = await new Promise<number>((resolve, reject) => {
    logLines.once('line', line => resolve(JSON.parse(line).port));
    child.once('exit', code => reject(new Error(`The API server exited with code ${code}.`)));
  });
  return { url: `http://127.0.0.1:${listeningPort}`, process: child, logLines };
};
