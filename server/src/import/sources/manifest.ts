import { existsSync } from 'node:fs';
import path from 'node:path';
import iconv from 'iconv-lite';
import { z } from 'zod';
import { InputError } from '../InputError.ts';
import { readSourceBytes } from './sourceText.ts';

const manifestSchema = z.record(
  z.string(),
  z.object({ updatedAt: z.iso.date('expected a date as YYYY-MM-DD') }),
);

/** The publisher's update date of each file, keyed by its path inside the source directory. */
type Manifest = z.infer<typeof manifestSchema>;

export const getManifestPath = (sourceDirectory: string): string =>
  path.join(sourceDirectory, 'manifest.json');

/** Returns an empty manifest when the directory has none. */
export const readManifest = async (sourceDirectory: string): Promise<Manifest> => {
  const filePath = getManifestPath(sourceDirectory);
  if (!existsSync(filePath)) {
    return {};
  }
  const text = iconv.decode(await readSourceBytes(filePath), 'utf-8');
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new InputError({ filePath }, `invalid UTF-8 JSON: ${(error as SyntaxError).message}`);
  }
  const result = manifestSchema.safeParse(json);
  if (!result.success) {
    throw new InputError({ filePath }, z.prettifyError(result.error));
  }
  return result.data;
};
