import { type RequestHandler, Router } from 'express';
import type { z } from 'zod';

import { type CatalogMeta, downloadQuerySchema, leafletParametersSchema } from './apiSchemas.ts';
import type { CatalogStore } from './createCatalogStore.ts';
import { HttpError } from './HttpError.ts';
import { sendStoredFile } from './sendStoredFile.ts';

const REVALIDATED_CACHE_CONTROL = 'public, no-cache';
const IMMUTABLE_CACHE_CONTROL = 'public, max-age=86400, immutable';

const NO_CATALOG_DETAIL = 'No catalog is published.';

const parseInput = <Output>(schema: z.ZodType<Output>, input: unknown): Output => {
  const result = schema.safeParse(input);
  if (!result.success) {
    const details = result.error.issues.map(issue => `${issue.path.join()} ${issue.message}.`);
    throw new HttpError(400, details.join(' '));
  }
  return result.data;
};

export const createRouter = (store: CatalogStore, limitRate: RequestHandler): Router => {
  const router = Router();

  // `fetch` adds `Cache-Control: no-cache` to a conditional request. The header addresses caches,
  // but Express would take it as a reason to ignore `If-None-Match`.
  router.use((request, _response, next) => {
    delete request.headers['cache-control'];
    next();
  });

  router.get('/leaflets/:cis', limitRate, async (request, response) => {
    const { cis } = parseInput(leafletParametersSchema, request.params);
    const leaflet = await store.getLeaflet(cis);
    if (leaflet === undefined) {
      throw new HttpError(404, 'No leaflet is published for this medication.');
    }
    await sendStoredFile(request, response, leaflet, {
      contentType: 'application/json; charset=utf-8',
      cacheControl: REVALIDATED_CACHE_CONTROL,
    });
  });

  router.get('/catalog/meta', limitRate, async (_request, response) => {
    const latestVersion = await store.getLatestVersion();
    if (latestVersion === undefined) {
      throw new HttpError(404, NO_CATALOG_DETAIL);
    }
    const meta: CatalogMeta = {
      version: latestVersion.version,
      publishedAt: latestVersion.published_at.toISOString(),
      sizeBytes: latestVersion.size_bytes,
      checksum: latestVersion.checksum,
      formatVersion: latestVersion.format_version,
    };
    response.set('Cache-Control', REVALIDATED_CACHE_CONTROL).json(meta);
  });

  router.get('/catalog/download', limitRate, async (request, response) => {
    const { version } = parseInput(downloadQuerySchema, request.query);
    const isPinned = version !== undefined;
    const catalogVersion = await (isPinned ? store.getVersion(version) : store.getLatestVersion());
    const file = catalogVersion && (await store.getCatalogFile(catalogVersion));
    if (file === undefined) {
      throw new HttpError(
        404,
        isPinned ? `Version ${version} is not retained.` : NO_CATALOG_DETAIL,
      );
    }
    await sendStoredFile(request, response, file, {
      contentType: 'application/vnd.sqlite3',
      cacheControl: isPinned ? IMMUTABLE_CACHE_CONTROL : REVALIDATED_CACHE_CONTROL,
    });
  });

  // Not rate-limited, so that heavy traffic cannot make a load balancer remove the instance.
  router.get('/health', async (_request, response) => {
    await store.checkConnection();
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  });

  return router;
};
