import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { GlossaryTermRow } from '../../../contract/catalogRows.ts';
import { type AvoidList, readAvoidList } from './avoidList.ts';
import { readGlossary } from './glossary.ts';

// package.json maps `#content/` to content/, whose relative path differs between src/ and dist/.
const resolveContentFile = (sourceDirectory: string, fileName: string): string => {
  const overridePath = path.join(sourceDirectory, 'content', fileName);
  return existsSync(overridePath)
    ? overridePath
    : createRequire(import.meta.url).resolve(`#content/${fileName}`);
};

/** Reads each file from `<sourceDirectory>/content/` if it is there, else from the server's. */
export const loadContent = async ({
  sourceDirectory,
}: {
  sourceDirectory: string;
}): Promise<{ glossaryRows: GlossaryTermRow[]; avoidList: AvoidList }> => ({
  glossaryRows: await readGlossary(resolveContentFile(sourceDirectory, 'glossary.yaml')),
  avoidList: await readAvoidList(resolveContentFile(sourceDirectory, 'avoid-list.yaml')),
});
