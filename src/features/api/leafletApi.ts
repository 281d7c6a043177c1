import * as z from 'zod/mini';

import { LEAFLET_SECTION_KEYS } from '../../../server/contract/leafletFormat';
import type { ApiClient } from './apiClient';
import type { components } from './schema.generated';

export type Leaflet = components['schemas']['Leaflet'];

export const leafletSchema = z.object({
  cis: z.string(),
  introductionHtml: z.string(),
  sections: z.array(z.object({ key: z.enum(LEAFLET_SECTION_KEYS), html: z.string() })),
  sourceUrl: z.string(),
  updatedAt: z.iso.date(),
}) satisfies z.ZodMiniType<Leaflet>;

/** Rejects with an `AxiosError` when the request fails, and with an `Error` for an invalid body. */
export const fetchLeaflet = async (apiClient: ApiClient, cis: string): Promise<Leaflet> => {
  const leaflet = leafletSchema.parse((await apiClient.get(`/leaflets/${cis}`)).data);
  if (leaflet.cis !== cis) {
    throw new Error(`Requested the leaflet of CIS ${cis} and received CIS ${leaflet.cis}.`);
  }
  return leaflet;
};
