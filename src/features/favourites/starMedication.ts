import dayjs from 'dayjs';

import { listAlertIds } from '../cabinet/favouriteAlerts';
import { findMedicationLabel } from '../catalog/findMedicationLabel';
import type { AppThunk } from '../store/store';
import { addFavourite } from './favouritesSlice';

/** The detail shows the current alerts beside the star, so they count as known. */
export const starMedication =
  (cis: string): AppThunk =>
  (dispatch, _getState, { catalogConnection }) => {
    const database = catalogConnection.getDatabase();
    const label = database && findMedicationLabel(database, cis);
    if (label) {
      const knownAlertIds = listAlertIds(database, cis);
      dispatch(addFavourite({ cis, ...label, addedAt: dayjs().toISOString(), knownAlertIds }));
    }
  };
