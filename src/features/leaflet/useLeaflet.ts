import { useCallback, useEffect, useMemo, useState } from 'react';

import { useServices } from '../../shared/services/ServicesContext';
import { useCatalogDatabase } from '../catalog/useCatalogDatabase';
import { findMedicationDetail } from '../medication/medicationDetail';
import { useAppDispatch } from '../store/hooks';
import { loadLeaflet, type LeafletLoadState } from './loadLeaflet';

/** Loads a leaflet from the cache or the server. Remount the caller to change `cis`. */
export const useLeaflet = (cis: string) => {
  const dispatch = useAppDispatch();
  const { network } = useServices();
  const database = useCatalogDatabase();
  const detail = useMemo(() => database && findMedicationDetail(database, cis), [database, cis]);
  const updatedAt = detail?.leaflet?.updated_at;
  const revision = detail?.leaflet?.revision ?? '';
  const [loadState, setLoadState] = useState<LeafletLoadState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isActive = true;
    if (updatedAt !== undefined) {
      const onStateChange = (state: LeafletLoadState) => isActive && setLoadState(state);
      dispatch(loadLeaflet({ cis, updatedAt, revision, onStateChange }));
    }
    return () => {
      isActive = false;
    };
  }, [dispatch, cis, updatedAt, revision, attemptCount]);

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
    database !== null && updatedAt === undefined ? { status: 'noLeaflet' } : loadState;
  const listing = detail
    ? {
        title: detail.summary.title,
        originalUrl: detail.leaflet?.source_url ?? detail.facts.source_url,
      }
    : undefined;
  return { listing, state, retryLoad };
};
