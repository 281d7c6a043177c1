import { isAxiosError } from 'axios';

import { fetchLeaflet, type Leaflet } from '../api/leafletApi';
import type { AppThunk } from '../store/store';
import { readCachedLeaflet, writeCachedLeaflet } from './leafletCache';

export type LeafletFailure = 'offline' | 'serverError' | 'noLeaflet';

export type LeafletLoadState =
  | { status: 'loading' | LeafletFailure }
  | { status: 'current' | 'refreshing' | 'outdated'; leaflet: Leaflet };

type LoadRequest = {
  cis: string;
  /** The leaflet's date and revision in the catalog. */
  updatedAt: string;
  revision: string;
  onStateChange(state: LeafletLoadState): void;
};

/** Reports the cached copy first, so that a slow refetch never delays reading. Never rejects. */
export const loadLeaflet =
  ({ cis, updatedAt, revision, onStateChange }: LoadRequest): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { services: { fileStore, network }, apiClient }) => {
    const cacheEntry = await readCachedLeaflet(fileStore, cis);
    if (cacheEntry !== null) {
      const isCurrent =
        cacheEntry.revision === revision && cacheEntry.leaflet.updatedAt >= updatedAt;
      onStateChange({ status: isCurrent ? 'current' : 'refreshing', leaflet: cacheEntry.leaflet });
      if (isCurrent) {
        return;
      }
    }

    try {
      const leaflet = await fetchLeaflet(apiClient, cis);
      onStateChange({ status: leaflet.updatedAt >= updatedAt ? 'current' : 'outdated', leaflet });
      // After a failed write, the next view fetches the leaflet again.
      await writeCachedLeaflet(fileStore, leaflet, revision).catch(() => undefined);
    } catch (error) {
      if (cacheEntry !== null) {
        onStateChange({ status: 'outdated', leaflet: cacheEntry.leaflet });
      } else if (isAxiosError(error) && error.response?.status === 404) {
        onStateChange({ status: 'noLeaflet' });
      } else {
        onStateChange({ status: (await network.isConnected()) ? 'serverError' : 'offline' });
      }
    }
  };
