import type { Favourite } from '../src/features/favourites/favouritesSlice';
import type { HistoryEntry } from '../src/features/history/historySlice';
import { TEST_CIS } from './createTestCatalog';

const medication = { cis: TEST_CIS, name: 'CALMOREX 500 mg', form: 'comprimé' };

export const createHistoryEntry = (overrides: Partial<HistoryEntry> = {}): HistoryEntry => ({
  ...medication,
  id: `entry-${overrides.cis ?? TEST_CIS}`,
  via: 'search',
  at: new Date().toISOString(),
  ...overrides,
});

export const createFavourite = (overrides: Partial<Favourite> = {}): Favourite => ({
  ...medication,
  addedAt: '2026-10-01T12:00:00.000Z',
  knownAlertIds: [],
  ...overrides,
});
