import { statSync } from 'node:fs';
import path from 'node:path';
import { BDPM_DIRECTORY } from './bdpm/bdpmFiles.ts';
import { OPEN_DATA_DIRECTORY } from './openData/openDataFiles.ts';

/** Each format is named after the subdirectory that holds its files. */
export const SOURCE_FORMATS = [BDPM_DIRECTORY, OPEN_DATA_DIRECTORY] as const;
export type SourceFormat = (typeof SOURCE_FORMATS)[number];

const isDirectory = (directoryPath: string): boolean =>
  statSync(directoryPath, { throwIfNoEntry: false })?.isDirectory() ?? false;

export const findSourceFormats = (sourceDirectory: string): SourceFormat[] =>
  isDirectory(sourceDirectory)
    ? SOURCE_FORMATS.filter(format => isDirectory(path.join(sourceDirectory, format)))
    : [];
