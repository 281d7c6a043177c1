import dayjs from 'dayjs';

import type {
  PresentationRow,
  SafetyNoticeRow,
  ShortageRow,
} from '../../../server/contract/catalogRows';

/** A notice is current through its end date. The device decides, since a catalog can be old. */
export const filterCurrentNotices = (notices: SafetyNoticeRow[]): SafetyNoticeRow[] => {
  const today = dayjs().format('YYYY-MM-DD');
  return notices.filter(notice => notice.end_date === null || notice.end_date >= today);
};

export type ShortageGroup = {
  shortage: ShortageRow;
  /** The boxes concerned; empty when the shortage concerns the whole medication. */
  boxLabels: string[];
};

/** Merges the rows that one announcement has for several boxes. */
export const groupShortages = (
  shortages: ShortageRow[],
  presentations: PresentationRow[],
): ShortageGroup[] => {
  const groups = new Map<string, ShortageGroup>();
  for (const shortage of shortages) {
    const { status, source_url, cip13 } = shortage;
    const key = [status, source_url, cip13 === null].join();
    const group = groups.get(key) ?? { shortage, boxLabels: [] };
    groups.set(key, group);
    if (cip13 !== null) {
      group.boxLabels.push(presentations.find(box => box.cip13 === cip13)?.label ?? cip13);
    }
  }
  return [...groups.values()];
};
