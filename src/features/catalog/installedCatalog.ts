import dayjs from 'dayjs';
import * as z from 'zod/mini';

import type { DocumentFormat } from '../storage/storedDocument';

const CHECK_INTERVAL_HOURS = 24;
const OUTDATED_AFTER_DAYS = 30;

const installedCatalogSchema = z.object({
  fileName: z.string(),
  version: z.int(),
  publishedAt: z.iso.datetime({ offset: true }),
  checksum: z.string(),
  /** When the server last confirmed that this is the published catalog. */
  checkedAt: z.iso.datetime(),
});

/** The stored pointer to the catalog file. */
export type InstalledCatalog = z.infer<typeof installedCatalogSchema>;

export const installedCatalogFormat: DocumentFormat<InstalledCatalog | null> = {
  name: 'catalog',
  migrations: [],
  schema: installedCatalogSchema,
  recoverValue: () => null,
};

/** A `checkedAt` in the future means that the clock was set backwards, so its age is unknown. */
export const isCheckDue = ({ checkedAt }: InstalledCatalog): boolean =>
  dayjs().isBefore(checkedAt) || dayjs().diff(checkedAt, 'hour') >= CHECK_INTERVAL_HOURS;

export const isOutdated = ({ checkedAt }: InstalledCatalog): boolean =>
  dayjs().diff(checkedAt, 'day') >= OUTDATED_AFTER_DAYS;
