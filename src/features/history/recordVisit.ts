import { nanoid } from '@reduxjs/toolkit';
import dayjs from 'dayjs';

import { findMedicationSummary } from '../medication/medicationSummary';
import type { AppThunk } from '../store/store';
import { addHistoryEntry, type HistoryEntry } from './historySlice';

/** Records nothing for a medication that the catalog does not list. */
export const recordVisit =
  ({ cis, via }: Pick<HistoryEntry, 'cis' | 'via'>): AppThunk =>
  (dispatch, _getState, { catalogConnection }) => {
    const database = catalogConnection.getDatabase();
    const summary = database && findMedicationSummary(database, cis);
    if (summary) {
      const { title: name, formDescription: form } = summary;
      dispatch(addHistoryEntry({ id: nanoid(), cis, name, form, via, at: dayjs().toISOString() }));
    }
  };
