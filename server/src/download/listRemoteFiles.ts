import path from 'node:path';
import { load } from 'cheerio';
import { z } from 'zod';
import { InputError } from '../import/InputError.ts';
import { BDPM_FILES, splitBdpmRows } from '../import/sources/bdpm/bdpmFiles.ts';
import {
  DATASET_SLUGS,
  OPEN_DATA_FILES,
  type OpenDataFile,
} from '../import/sources/openData/openDataFiles.ts';
import { parseCsvRows } from '../import/sources/openData/parseCsvRows.ts';
import { decodeSourceText } from '../import/sources/sourceText.ts';
import type { Fetcher } from './createFetcher.ts';

const MAX_LISTING_BYTES = 8 * 1024 * 1024;

export type RemoteFile = {
  relativePath: string;
  url: string;
  /** Absent for a file that the publisher generates on request. */
  updatedAt?: string;
  /** Throws an `InputError` at `location` unless `bytes` is a well-formed file of this kind. */
  countRows: (bytes: Buffer, location: string) => number;
};

const dateSchema = z.iso.date();

/** The files have no Last-Modified header: their dates are in the links of the download page. */
export const listBdpmFiles = (fetchUrl: Fetcher, baseUrl: string): Promise<RemoteFile[]> => {
  const pageUrl = `${baseUrl}/telechargement`;

  const parsePage = (pageBytes: Buffer): RemoteFile[] => {
    const $ = load(pageBytes.toString());
    const findUpdateDate = (urlPath: string): string => {
      const linkText = $(`a[href$="${urlPath}"]`).text();
      const date = /\d\d\/\d\d\/\d{4}/.exec(linkText)?.[0].split('/').reverse().join('-');
      const result = dateSchema.safeParse(date);
      if (!result.success) {
        throw new InputError({ filePath: pageUrl }, `no link with an update date for ${urlPath}`);
      }
      return result.data;
    };

    return Object.values(BDPM_FILES).map(file => {
      const isGeneratedOnRequest = file === BDPM_FILES.safetyNotices;
      const fileName = path.basename(file.relativePath);
      const urlPath = isGeneratedOnRequest ? `/download/${fileName}` : `/download/file/${fileName}`;
      return {
        relativePath: file.relativePath,
        url: baseUrl + urlPath,
        updatedAt: isGeneratedOnRequest ? undefined : findUpdateDate(urlPath),
        countRows: (bytes, location) => {
          const text = decodeSourceText(bytes, location, file.encoding);
          return [...splitBdpmRows(text, location, file.columnCount)].length;
        },
      };
    });
  };

  return fetchUrl({ url: pageUrl, maxBytes: MAX_LISTING_BYTES, parseBody: parsePage });
};

const datasetSchema = z.object({
  resources: z.array(z.object({ id: z.string(), last_modified: z.string().nullish() })),
});

const parseDataset = (bytes: Buffer, url: string): z.infer<typeof datasetSchema> => {
  try {
    return datasetSchema.parse(JSON.parse(bytes.toString()));
  } catch {
    throw new InputError({ filePath: url }, 'expected JSON with a "resources" list');
  }
};

export const getResourceUrl = (baseUrl: string, { resourceId }: OpenDataFile): string =>
  `${baseUrl}/api/1/datasets/r/${resourceId}`;

/** Takes each resource's date from the data.gouv.fr description of its dataset. */
export const listOpenDataFiles = async (
  fetchUrl: Fetcher,
  baseUrl: string,
): Promise<RemoteFile[]> => {
  const remoteFiles: RemoteFile[] = [];
  for (const [publisher, slug] of Object.entries(DATASET_SLUGS)) {
    const url = `${baseUrl}/api/1/datasets/${slug}/`;
    const { resources } = await fetchUrl({
      url,
      maxBytes: MAX_LISTING_BYTES,
      parseBody: bytes => parseDataset(bytes, url),
    });
    const files: OpenDataFile[] = Object.values(OPEN_DATA_FILES);
    for (const file of files.filter(candidate => candidate.publisher === publisher)) {
      const resource = resources.find(({ id }) => id === file.resourceId);
      const date = dateSchema.safeParse(resource?.last_modified?.slice(0, 10));
      if (!date.success) {
        throw new InputError(
          { filePath: url },
          `no last_modified date for resource ${file.resourceId} (${file.relativePath})`,
        );
      }
      remoteFiles.push({
        relativePath: file.relativePath,
        url: getResourceUrl(baseUrl, file),
        updatedAt: date.data,
        countRows: (bytes, location) =>
          parseCsvRows(decodeSourceText(bytes, location, file.encoding), location, file).length,
      });
    }
  }
  return remoteFiles;
};
