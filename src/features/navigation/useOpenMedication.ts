import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { recordVisit } from '../history/recordVisit';
import { useAppDispatch } from '../store/hooks';
import { useOpenRoute } from './useOpenRoute';

type OpenOptions = { via?: 'scan' | 'search'; scannedCip13?: string };

/** Returns a function that opens a medication's detail and records the visit in History. */
export const useOpenMedication = () => {
  const openRoute = useOpenRoute();
  const dispatch = useAppDispatch();

  return useCallback(
    (cis: string, { via = 'search', scannedCip13 }: OpenOptions = {}) => {
      Keyboard.dismiss();
      dispatch(recordVisit({ cis, via }));
      openRoute({ name: 'Medication', params: { cis, scannedCip13 } });
    },
    [dispatch, openRoute],
  );
};
