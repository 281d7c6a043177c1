import { z } from 'zod';

import { LEAFLET_SECTION_KEYS } from '../../contract/leafletFormat.ts';

export const catalogMetaSchema = z
  .object({
    version: z.int().positive().describe('Increases with each publication, a rollback included.'),
    publishedAt: z.iso.datetime(),
    sizeBytes: z.int().positive().describe('The size of the uncompressed file.'),
    checksum: z
      .string()
      .regex(/^[0-9a-f]{64}$/)
      .describe('The SHA-256 of the uncompressed file.'),
    formatVersion: z.int().positive().describe("The file's `PRAGMA user_version`."),
  })
  .meta({ id: 'CatalogMeta' });

export type CatalogMeta = z.infer<typeof catalogMetaSchema>;

const cisSchema = z.string().regex(/^\d{8}$/, 'must be 8 digits');

export const leafletSchema = z
  .object({
    cis: cisSchema,
    introductionHtml: z.string().describe('The opening box before section 1; may be empty.'),
    sections: z.array(z.object({ key: z.enum(LEAFLET_SECTION_KEYS), html: z.string() })),
    sourceUrl: z.url(),
    updatedAt: z.iso.date().describe("The date of the publisher's last revision."),
  })
  .meta({ id: 'Leaflet' });

export type Leaflet = z.infer<typeof leafletSchema>;

export const problemSchema = z
  .object({ type: z.string(), title: z.string(), status: z.int(), detail: z.string() })
  .meta({ id: 'Problem' });

export type Problem = z.infer<typeof problemSchema>;

export const healthSchema = z.object({ status: z.literal('ok') });

export const downloadQuerySchema = z.object({
  version: z.coerce
    .number('must be a positive integer')
    .pipe(z.int32('must be a positive integer').positive('must be a positive integer'))
    .optional()
    .describe('Defaults to the latest version.'),
});

export const leafletParametersSchema = z.object({ cis: cisSchema });
