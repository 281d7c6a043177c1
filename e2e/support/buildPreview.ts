import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { assertServerInstalled, PROJECT_DIRECTORY } from '../../dev/serverCommands';

export const PREVIEW_ROOT = path.join(PROJECT_DIRECTORY, 'dev/preview');

/** Playwright's global set-up: builds the preview once for every worker. */
export default async function buildPreview() {
  assertServerInstalled();
  const outDir = await mkdtemp(path.join(tmpdir(), 'noticlair-preview-'));
  process.env.PREVIEW_BUILD_DIRECTORY = outDir;
  const { build } = await import('vite');
  await build({ root: PREVIEW_ROOT, logLevel: 'warn', build: { outDir, emptyOutDir: true } });
  return () => rm(outDir, { recursive: true });
}
