// Codes that both source formats use.
import type { ShortageRecord } from '../sourceRecords.ts';

export const SHORTAGE_STATUSES: Record<string, ShortageRecord['status']> = {
  1: 'outOfStock',
  2: 'supplyTension',
  3: 'discontinued',
  4: 'backInStock',
};
