import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

import { onTestFinished } from 'vitest';

const TSX_URL = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** Runs a command in its own process, with only `environment` and without the developer's `.env`. */
export const spawnCommand = (
  name: string,
  commandArguments: string[],
  environment: NodeJS.ProcessEnv,
) => {
  const scriptPath = path.join(import.meta.dirname, `../src/commands/${name}.ts`);
  const child = spawn(process.execPath, ['--import', TSX_URL, scriptPath, ...commandArguments], {
    cwd: tmpdir(),
    env: environment,
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  return { child, result: once(child, 'close').then(([exitCode]) => ({ exitCode, output })) };
};
