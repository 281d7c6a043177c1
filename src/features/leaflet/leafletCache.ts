import * as z from 'zod/mini';

import type { FileStore } from '../../shared/services/AppServices';
import { leafletSchema, type Leaflet } from '../api/leafletApi';
import type { AppThunk } from '../store/store';

const CACHE_FORMAT_VERSION = 1;
const FILE_NAME_PATTERN = /^leaflet-\d+\.json$/;

const cacheEntrySchema = z.object({
  formatVersion: z.literal(CACHE_FORMAT_VERSION),
  fetchedAt: z.iso.datetime(),
  /** The leaflet's revision in the catalog that was installed at `fetchedAt`. */
  revision: z.string(),
  leaflet: leafletSchema,
});

type CacheEntry = z.infer<typeof cacheEntrySchema>;

const getFileName = (cis: string) => `leaflet-${cis}.json`;

/** Returns null when the file is missing, damaged or in another format. */
export const readCachedLeaflet = async (
  fileStore: FileStore,
  cis: string,
): Promise<CacheEntry | null> => {
  try {
    const text = await fileStore.readTextFile(getFileName(cis));
    const entry = cacheEntrySchema.parse(JSON.parse(text));
    return entry.leaflet.cis === cis ? entry : null;
  } catch {
    return null;
  }
};

export const writeCachedLeaflet = (
  fileStore: FileStore,
  leaflet: Leaflet,
  revision: string,
): Promise<void> => {
  const entry: CacheEntry = {
    formatVersion: CACHE_FORMAT_VERSION,
    fetchedAt: new Date().toISOString(),
    revision,
    leaflet,
  };
  return fileStore.writeTextFile(getFileName(leaflet.cis), JSON.stringify(entry));
};

/** Attempts every deletion, and rejects if one fails. */
export const deleteCachedLeaflets =
  ({ keptCisList }: { keptCisList: readonly string[] }): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { services: { fileStore } }) => {
    const keptFileNames = new Set(keptCisList.map(getFileName));
    const fileNames = await fileStore.listFiles();
    await Promise.all(
      fileNames
        .filter(fileName => FILE_NAME_PATTERN.test(fileName) && !keptFileNames.has(fileName))
        .map(fileName => fileStore.deleteFile(fileName)),
    );
  };
