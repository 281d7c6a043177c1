import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../shared/services/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { startCatalog, updateCatalogIfDue } from './catalogThunks';

/** Opens the catalog, and runs a due check at launch, in the foreground and on reconnection. */
export const useCatalogLifecycle = (): void => {
  const dispatch = useAppDispatch();
  const { network } = useServices();

  useEffect(() => {
    dispatch(startCatalog());
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(updateCatalogIfDue());
      }
    });
    const unsubscribeFromNetwork = network.subscribe(isConnected => {
      if (isConnected) {
        dispatch(updateCatalogIfDue());
      }
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, [dispatch, network]);
};
