import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { CommandError } from '../CommandError.ts';
import { readSourceBytes } from '../import/sources/sourceText.ts';

export const readOutputFile = async (filePath: string): Promise<Buffer | undefined> =>
  existsSync(filePath) ? readSourceBytes(filePath) : undefined;

/** A kill at any point leaves either the previous file or the new one. */
export const writeOutputFile = async (filePath: string, data: Buffer | string): Promise<void> => {
  try {
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFileAtomic(filePath, data);
  } catch (error) {
    throw new CommandError(`Cannot write ${filePath}: ${(error as NodeJS.ErrnoException).code}.`);
  }
};
