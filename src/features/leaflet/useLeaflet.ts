import { useCallback, useEffect, useMemo, useState } from 'react';

import type { LeafletRow } from '../../../server/contract/catalogRows';
import { useServices } from '../../shared/services/ServicesContext';
import { useCatalogDatabase } from '../catalog/useCatalogDatabase';
import { useAppDispatch } from '../store/hooks';
import { loadLeaflet, type LeafletLoadState } from './loadLeaflet';

type LeafletListing = {
  title: string;
  originalUrl: string;
  /** Null when the medication has no leaflet. */
  updatedAt: LeafletRow['updated_at'] | null;
};

const LISTING_QUERY = `
  SELECT title, coalesce(leaflet.source_url, medication.source_url) AS originalUrl,
    leaflet.updated_at AS updatedAt
  FROM medication LEFT JOIN leaflet USING (cis) WHERE cis = ?`;

/** Loads a leaflet from the cache or the server. Remount the caller to change `cis`. */
export const useLeaflet = (cis: string) => {
  const dispatch = useAppDispatch();
  const { network } = useServices();
  const database = useCatalogDatabase();
  const listing = useMemo(
    () => database?.selectRows<LeafletListing>(LISTING_QUERY, [cis])[0],
    [database, cis],
  );
  const updatedAt = listing?.updatedAt ?? null;
  const [loadState, setLoadState] = useState<LeafletLoadState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isActive = true;
    if (updatedAt !== null) {
      const onStateChange = (state: LeafletLoadState) => isActive && setLoadState(state);
      dispatch(loadLeaflet({ cis, updatedAt, onStateChange }));
    }
    return () => {
      isActive = false;
    };
  }, [dispatch, cis, updatedAt, attemptCount]);

  const retryLoad = useCallback(() => {
    setLoadState(state => ('leaflet' in state ? state : { status: 'loading' }));
    setAttemptCount(count => count + 1);
  }, []);

  const isOffline = loadState.status === 'offline';
  useEffect(
    () => (isOffline ? network.subscribe(isConnected => isConnected && retryLoad()) : undefined),
    [isOffline, network, retryLoad],
  );

  const state: LeafletLoadState =
    database !== null && updatedAt === null ? { status: 'noLeaflet' } : loadState;
  return { listing, state, retryLoad };
};
