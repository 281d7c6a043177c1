import path from 'node:path';
import { InputError } from '../InputError.ts';
import { getManifestPath, readManifest } from './manifest.ts';
import { decodeSourceText, readSourceBytes, type SourceEncoding } from './sourceText.ts';

export type SourceOptions = {
  sourceDirectory: string;
  /** The update date, as YYYY-MM-DD, of each file that manifest.json does not list. */
  sourceDate?: string;
  onProgress?: (message: string) => void;
};

export type SourceFile = {
  /** The path inside the source directory, which is also the file's key in manifest.json. */
  relativePath: string;
  encoding: SourceEncoding;
  /** The update date that the file's name states. */
  fileNameDate?: string;
};

export type SourceDirectory = {
  directoryPath: string;
  readFile: (file: SourceFile) => Promise<{ filePath: string; text: string; updatedAt: string }>;
};

export const openSourceDirectory = async ({
  sourceDirectory,
  sourceDate,
  onProgress,
}: SourceOptions): Promise<SourceDirectory> => {
  const manifest = await readManifest(sourceDirectory);
  return {
    directoryPath: sourceDirectory,
    readFile: async ({ relativePath, encoding, fileNameDate }) => {
      onProgress?.(`Reading ${relativePath}`);
      const filePath = path.join(sourceDirectory, relativePath);
      const text = decodeSourceText(await readSourceBytes(filePath), filePath, encoding);
      const updatedAt = manifest[relativePath]?.updatedAt ?? fileNameDate ?? sourceDate;
      if (updatedAt === undefined) {
        throw new InputError(
          { filePath: getManifestPath(sourceDirectory) },
          `no updatedAt for "${relativePath}"; add it, or pass --source-date YYYY-MM-DD`,
        );
      }
      return { filePath, text, updatedAt };
    },
  };
};
