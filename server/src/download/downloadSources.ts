import { InputError } from '../import/InputError.ts';
import { DOCUMENT_INDEX_FILE } from '../import/sources/openData/openDataFiles.ts';
import { findSourceFormats, type SourceFormat } from '../import/sources/sourceFormats.ts';
import { createFetcher, type FetcherOptions } from './createFetcher.ts';
import { downloadLeaflets } from './downloadLeaflets.ts';
import type { DownloadReport } from './downloadReport.ts';
import { downloadSourceFiles, type SourceFileOptions } from './downloadSourceFiles.ts';
import { getResourceUrl, listBdpmFiles, listOpenDataFiles } from './listRemoteFiles.ts';

export type DownloadOptions = FetcherOptions &
  SourceFileOptions & {
    /** Defaults to the format that `outputDirectory` holds, or else to `bdpm`. */
    format?: SourceFormat;
    /** Both base URLs have no trailing slash. */
    bdpmBaseUrl: string;
    dataGouvBaseUrl: string;
    shouldSkipLeaflets?: boolean;
  };

type DownloadResult = { sourceFiles: DownloadReport; leaflets?: DownloadReport };

/** Brings `outputDirectory` up to date, in the layout that the import reads. */
export const downloadSources = async (options: DownloadOptions): Promise<DownloadResult> => {
  const { outputDirectory, bdpmBaseUrl, dataGouvBaseUrl, onProgress } = options;
  const localFormats = findSourceFormats(outputDirectory);
  const format = options.format ?? localFormats[0] ?? 'bdpm';
  const otherFormat = localFormats.find(localFormat => localFormat !== format);
  if (otherFormat) {
    throw new InputError(
      { filePath: outputDirectory },
      `the directory holds ${otherFormat}/; remove it or download ${format} to another directory`,
    );
  }

  const fetchUrl = createFetcher(options);
  const files = await (format === 'bdpm'
    ? listBdpmFiles(fetchUrl, bdpmBaseUrl)
    : listOpenDataFiles(fetchUrl, dataGouvBaseUrl));
  const sourceFiles = await downloadSourceFiles(fetchUrl, files, options);
  if (options.shouldSkipLeaflets) {
    return { sourceFiles };
  }

  // Only the ANSM open data has an index of leaflets, so it serves both formats.
  const indexUrl = getResourceUrl(dataGouvBaseUrl, DOCUMENT_INDEX_FILE);
  return {
    sourceFiles,
    leaflets: await downloadLeaflets(fetchUrl, { indexUrl, outputDirectory, onProgress }),
  };
};
