import * as z from 'zod/mini';

import type { ApiClient } from './apiClient';
import type { components } from './schema.generated';

export type CatalogMeta = components['schemas']['CatalogMeta'];

const catalogMetaSchema = z.object({
  version: z.int(),
  publishedAt: z.iso.datetime({ offset: true }),
  sizeBytes: z.int().check(z.positive()),
  checksum: z.hash('sha256'),
  formatVersion: z.int(),
}) satisfies z.ZodMiniType<CatalogMeta>;

export const fetchCatalogMeta = async (apiClient: ApiClient): Promise<CatalogMeta> =>
  catalogMetaSchema.parse((await apiClient.get('/catalog/meta')).data);

/**
 * `version` pins the file, so that a publication after `meta` was fetched cannot fail the checksum.
 * `checksum` only keys HTTP caches, because a restored server can reuse a version number.
 */
export const getCatalogDownloadUrl = (apiClient: ApiClient, { version, checksum }: CatalogMeta) =>
  apiClient.getUri({ url: '/catalog/download', params: { version, checksum } });
