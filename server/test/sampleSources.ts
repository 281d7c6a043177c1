import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import iconv from 'iconv-lite';
import { onTestFinished } from 'vitest';
import { BDPM_FILES } from '../src/import/sources/bdpm/bdpmFiles.ts';
import { OPEN_DATA_FILES } from '../src/import/sources/openData/openDataFiles.ts';
import type { SourceFormat } from '../src/import/sources/sourceFormats.ts';

const DEV_DIRECTORY = fileURLToPath(new URL('../../dev', import.meta.url));
const SOURCE_FILES = [...Object.values(BDPM_FILES), ...Object.values(OPEN_DATA_FILES)];

/** Creates a directory that is deleted when the running test ends. */
export const createTemporaryDirectory = (): string => {
  const directory = mkdtempSync(path.join(tmpdir(), 'noticlair-sources-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
};

/** Copies the sample medications in `format`, with their leaflets and avoid list. */
export const copySampleSources = (format: SourceFormat) => {
  const sourceDirectory = createTemporaryDirectory();
  const resolvePath = (relativePath: string) => path.join(sourceDirectory, relativePath);
  cpSync(path.join(DEV_DIRECTORY, 'sample-data'), sourceDirectory, { recursive: true });
  if (format === 'open-data') {
    rmSync(resolvePath('bdpm'), { recursive: true });
    cpSync(path.join(DEV_DIRECTORY, 'sample-data-open-data'), sourceDirectory, { recursive: true });
  }

  /** Rewrites a source file in its own encoding, and throws if `edit` changes nothing. */
  const editFile = (relativePath: string, edit: (text: string) => string) => {
    const file = SOURCE_FILES.find(candidate => candidate.relativePath === relativePath);
    const encoding = file?.encoding ?? 'utf-8';
    const text = iconv.decode(readFileSync(resolvePath(relativePath)), encoding);
    if (edit(text) === text) {
      throw new Error(`The edit does not change ${relativePath}.`);
    }
    writeFileSync(resolvePath(relativePath), iconv.encode(edit(text), encoding));
  };

  return { sourceDirectory, resolvePath, editFile };
};
