import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { SAMPLE_DIRECTORY } from '../../dev/serverCommands';
import { type AppDriver, createAppDriver } from './createAppDriver';
import { type Backend, startBackend } from './startBackend';

const BACKEND_TIMEOUT_MS = 300_000;

type TestFixtures = {
  backend: Backend;
  app: AppDriver;
  /** A directory that is deleted after the test. */
  temporaryDirectory: string;
};
type WorkerFixtures = { sourceDirectory: string; sharedBackend: Backend };

/** Tests that only read share one server, which has the sample data. */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  sourceDirectory: [SAMPLE_DIRECTORY, { scope: 'worker', option: true }],
  sharedBackend: [
    async ({ sourceDirectory }, use) => {
      const backend = await startBackend();
      await backend.importSources(sourceDirectory);
      await use(backend);
      await backend.stopBackend();
    },
    { scope: 'worker', timeout: BACKEND_TIMEOUT_MS },
  ],
  backend: ({ sharedBackend }, use) => use(sharedBackend),
  app: async ({ page, backend, locale }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await use(createAppDriver(page, backend, locale.startsWith('fr') ? 'fr' : 'en'));
    expect(uncaughtErrors).toEqual([]);
  },
  temporaryDirectory: async ({}, use) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'noticlair-test-'));
    await use(directory);
    await rm(directory, { recursive: true });
  },
});

/** For tests that publish: each has its own server, with nothing published yet. */
export const publishingTest = test.extend({
  backend: [
    async ({}, use) => {
      const backend = await startBackend();
      await use(backend);
      await backend.stopBackend();
    },
    { scope: 'test', timeout: BACKEND_TIMEOUT_MS },
  ],
});

/** Copies source files, and returns a function that edits one without changing its encoding. */
export const copySources = async (sourceDirectory: string, targetDirectory: string) => {
  await cp(sourceDirectory, targetDirectory, { recursive: true });
  return async (relativePath: string, pattern: RegExp, replacement: string) => {
    const filePath = path.join(targetDirectory, relativePath);
    const text = await readFile(filePath, 'latin1');
    expect(text).toMatch(pattern);
    await writeFile(filePath, text.replace(pattern, replacement), 'latin1');
  };
};
