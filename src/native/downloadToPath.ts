import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';

import type { DownloadRequest } from '../shared/services/AppServices';

// The platform defaults name the device model, the system version and the user's languages.
const ANONYMOUS_HEADERS = { 'User-Agent': 'Noticlair', 'Accept-Language': '*' };

// The library's alternative, progressDivider, needs a Content-Length, which a decoded gzip lacks.
const PROGRESS_INTERVAL_MS = 100;

// The library's 5 s default would end a slow connection before the caller's stall timeout.
const CONNECTION_TIMEOUT_MS = 15_000;

/**
 * The library's promise cannot be relied on to settle: Android checks for a stop only when data
 * arrives, and iOS leaves a stopped or interrupted download pending so that it can be resumed.
 */
export const downloadToPath = (
  { url, onProgress, signal }: DownloadRequest,
  targetPath: string,
): Promise<{ statusCode: number }> =>
  new Promise((resolve, reject) => {
    const createAbortError = () => new Error(`The download of ${url} was aborted.`);
    if (signal.aborted) {
      reject(createAbortError());
      return;
    }

    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: targetPath,
      headers: ANONYMOUS_HEADERS,
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten }) => {
        if (!signal.aborted) {
          onProgress(bytesWritten);
        }
      },
      resumable: () => reject(new Error(`The download of ${url} was interrupted.`)),
    });

    signal.addEventListener('abort', () => {
      reject(createAbortError());
      stopDownload(jobId);
    });
    promise.then(({ statusCode }) => resolve({ statusCode }), reject);
  });
