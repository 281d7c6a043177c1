import dayjs from 'dayjs';

import type { HistoryEntry } from './historySlice';

type HistoryDay = {
  /** The local date, as YYYY-MM-DD. */
  date: string;
  entries: HistoryEntry[];
};

/** Groups entries by local day, newest first. */
export const groupByDay = (entries: readonly HistoryEntry[]): HistoryDay[] => {
  const days: HistoryDay[] = [];
  for (const entry of [...entries].sort((a, b) => Date.parse(b.at) - Date.parse(a.at))) {
    const date = dayjs(entry.at).format('YYYY-MM-DD');
    const lastDay = days.at(-1);
    if (lastDay?.date === date) {
      lastDay.entries.push(entry);
    } else {
      days.push({ date, entries: [entry] });
    }
  }
  return days;
};
