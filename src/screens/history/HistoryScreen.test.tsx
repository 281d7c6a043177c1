import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { createHistoryEntry } from '../../../test/createStoredItems';
import { createMedicationRow } from '../../../test/createTestCatalog';
import { installFakeClock } from '../../../test/installFakeClock';
import { removeRow } from '../../../test/removeRow';
import { renderApp } from '../../../test/renderApp';

const SYRUP_CIS = '90000002';
const catalogRows = {
  medication: [
    createMedicationRow(),
    createMedicationRow({ cis: SYRUP_CIS, name: 'TUSSIVAL, sirop' }),
  ],
};

const createEntryAt = (localTime, overrides) =>
  createHistoryEntry({ id: localTime, at: dayjs(localTime).toISOString(), ...overrides });

const twoEntries = [
  createEntryAt('2027-01-04 08:15', { via: 'scan' }),
  createEntryAt('2027-01-03 21:02', { cis: SYRUP_CIS }),
];

const openHistory = async options => {
  installFakeClock('2027-01-04 23:59');
  const app = await renderApp({ catalogRows, history: twoEntries, ...options });
  await app.user.press(screen.getByRole('tab', { name: /^Histor/ }));
  return app;
};

describe('HistoryScreen', () => {
  it('says what will appear when it is empty', async () => {
    await openHistory({ history: [] });

    expect(screen.getByText('Medications you scan or search appear here')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Clear all' })).toBeNull();
  });

  it('lists how and when each medication was found, newest first', async () => {
    await openHistory();

    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /(scanned|searched) at/ });
    expect(firstRow).toHaveAccessibleName(/^CALMOREX.*scanned at.08:15/);
    expect(secondRow).toHaveAccessibleName(/^TUSSIVAL.*searched at.21:02/);
  });

  it('names each day in the interface language', async () => {
    const history = [...twoEntries, createEntryAt('2027-01-02 10:00'), createEntryAt('2026-12-24')];
    await openHistory({ history, settings: { language: 'fr' } });

    for (const name of ['Aujourd’hui', 'Hier', 'Samedi 2 janvier', '24 décembre 2026']) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  it('renames today to yesterday at midnight', async () => {
    await openHistory({ history: twoEntries.slice(0, 1) });

    await act(() => jest.advanceTimersByTime(120_000));

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  it('removes one entry', async () => {
    await openHistory();

    removeRow(/CALMOREX/);

    expect(screen.queryByRole('button', { name: /CALMOREX/ })).toBeNull();
    expect(screen.getByRole('button', { name: /TUSSIVAL/ })).toBeOnTheScreen();
  });

  it('restores a removed entry on Undo', async () => {
    const { user } = await openHistory();
    removeRow(/CALMOREX/);

    await user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(screen.getByRole('button', { name: /CALMOREX.*08:15/ })).toBeOnTheScreen();
  });

  it('clears every entry after a confirmation', async () => {
    const { user } = await openHistory();

    await user.press(screen.getByRole('button', { name: 'Clear all' }));
    await user.press(screen.getByRole('button', { name: 'Clear history' }));

    expect(screen.getByText('Medications you scan or search appear here')).toBeOnTheScreen();
  });

  it('keeps every entry when the confirmation is cancelled', async () => {
    const { user } = await openHistory();

    await user.press(screen.getByRole('button', { name: 'Clear all' }));
    await user.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(screen.getAllByRole('button', { name: /CALMOREX|TUSSIVAL/ })).toHaveLength(2);
  });

  it('mounts only the first rows of 500 entries', async () => {
    const history = Array.from({ length: 500 }, (_, index) =>
      createHistoryEntry({ id: `${index}` }),
    );
    await openHistory({ history });

    expect(screen.getAllByRole('button', { name: /CALMOREX/ }).length).toBeLessThan(50);
  });
});
