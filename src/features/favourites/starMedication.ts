import dayjs from 'dayjs';

import { listAlertIds } from '../cabinet/favouriteAlerts';
import { findMedicationSummary } from '../medication/medicationSummary';
import { selectStorageStatus } from '../storage/storageSlice';
import type { AppThunk } from '../store/store';
import { addFavourite } from './favouritesSlice';

/** Returns whether the change is stored. The detail shows current alerts, so they count as known. */
export const starMedication =
  (cis: string): AppThunk<boolean> =>
  (dispatch, getState, { catalogConnection }) => {
    const database = catalogConnection.getDatabase();
    const summary = database && findMedicationSummary(database, cis);
    if (summary) {
      const { title: name, formDescription: form } = summary;
      const knownAlertIds = listAlertIds(database, cis);
      dispatch(addFavourite({ cis, name, form, addedAt: dayjs().toISOString(), knownAlertIds }));
    }
    return !selectStorageStatus(getState()).hasUnsavedChanges;
  };
