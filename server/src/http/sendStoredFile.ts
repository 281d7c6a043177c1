import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';

import type { Request, Response } from 'express';

import type { StoredFile } from './createCatalogStore.ts';

/** Sends a file that was gzipped at import, decompressed if the client does not accept gzip. */
export const sendStoredFile = async (
  request: Request,
  response: Response,
  file: StoredFile,
  { contentType, cacheControl }: { contentType: string; cacheControl: string },
): Promise<void> => {
  response.setHeader('Cache-Control', cacheControl);
  // Weak, because both encodings share it.
  response.setHeader('ETag', `W/"${file.hash}"`);
  response.setHeader('Vary', 'Accept-Encoding');
  if (request.fresh) {
    response.status(304).end();
    return;
  }
  response.setHeader('Content-Type', contentType);
  if (request.acceptsEncodings('gzip')) {
    response.setHeader('Content-Encoding', 'gzip');
    response.setHeader('Content-Length', file.gzipped_bytes.length);
    response.end(file.gzipped_bytes);
  } else {
    await pipeline([file.gzipped_bytes], createGunzip(), response);
  }
};
