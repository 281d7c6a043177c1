import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import dayjs from 'dayjs';
import * as z from 'zod/mini';

import { createListFormat } from '../storage/storedDocument';

const MAXIMUM_ENTRY_COUNT = 500;
const RECENT_ENTRY_COUNT = 5;
const REPEAT_WINDOW_MINUTES = 10;

const historyEntrySchema = z.object({
  id: z.string(),
  cis: z.string(),
  name: z.string(),
  form: z.string(),
  via: z.enum(['scan', 'search']),
  at: z.iso.datetime(),
});

export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** New entries go to the front, so the count of older entries is a stable position. */
export type RemovedHistoryEntry = { entry: HistoryEntry; olderEntryCount: number };

export const historyFormat = createListFormat('history', historyEntrySchema);

// The absolute difference keeps a clock set backwards from merging visits that are hours apart.
const isRepeatVisit = (entry: HistoryEntry, visit: HistoryEntry): boolean =>
  Math.abs(dayjs(visit.at).diff(entry.at, 'minute', true)) <= REPEAT_WINDOW_MINUTES;

/** Entries are in order of use, latest first, even when the clock has been set backwards. */
export const historySlice = createSlice({
  name: 'history',
  initialState: [] as HistoryEntry[],
  reducers: {
    addHistoryEntry(entries, { payload: visit }: PayloadAction<HistoryEntry>) {
      const latestEntry = entries.find(entry => entry.cis === visit.cis);
      const id = latestEntry && isRepeatVisit(latestEntry, visit) ? latestEntry.id : visit.id;
      const otherEntries = entries.filter(entry => entry.id !== id);
      return [{ ...visit, id }, ...otherEntries].slice(0, MAXIMUM_ENTRY_COUNT);
    },
    deleteHistoryEntry: (entries, action: PayloadAction<string>) =>
      entries.filter(entry => entry.id !== action.payload),
    restoreHistoryEntry(entries, { payload }: PayloadAction<RemovedHistoryEntry>) {
      if (!entries.some(entry => entry.id === payload.entry.id)) {
        entries.splice(Math.max(0, entries.length - payload.olderEntryCount), 0, payload.entry);
        entries.splice(MAXIMUM_ENTRY_COUNT);
      }
    },
    deleteAllHistoryEntries: () => [],
  },
  selectors: { selectHistory: entries => entries },
});

export const { addHistoryEntry, deleteHistoryEntry, restoreHistoryEntry, deleteAllHistoryEntries } =
  historySlice.actions;
export const { selectHistory } = historySlice.selectors;

/** Returns the latest entry of each of the five latest medications. */
export const selectRecentEntries = createSelector(selectHistory, entries => {
  const entriesByCis = new Map<string, HistoryEntry>();
  for (const entry of entries) {
    if (entriesByCis.size < RECENT_ENTRY_COUNT && !entriesByCis.has(entry.cis)) {
      entriesByCis.set(entry.cis, entry);
    }
  }
  return [...entriesByCis.values()];
});
