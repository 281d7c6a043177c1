import dayjs from 'dayjs';

import { createFavourite, createHistoryEntry } from '../../../test/createStoredItems';
import { createMedicationRow, TEST_CIS } from '../../../test/createTestCatalog';
import { createTestDevice, launchStore } from '../../../test/createTestDevice';
import { installFakeClock, setClock } from '../../../test/installFakeClock';
import { groupByDay } from './groupByDay';
import { clearHistory } from './historyRemoval';
import { selectRecentEntries } from './historySlice';
import { recordVisit } from './recordVisit';

const OTHER_CIS = '90000002';

const launchHistory = async options => {
  installFakeClock('2027-01-04 09:00');
  const medication = [
    createMedicationRow(),
    createMedicationRow({ cis: OTHER_CIS, name: 'TUSSIVAL, sirop' }),
  ];
  const { services } = await createTestDevice({ catalogRows: { medication }, ...options });
  const { store } = await launchStore(services);
  const visitAt = (localTime, cis = TEST_CIS) => {
    setClock(localTime);
    store.dispatch(recordVisit({ cis, via: 'scan' }));
  };
  const getEntries = () => store.getState().history;
  const listTimes = () => getEntries().map(({ at }) => dayjs(at).format('HH:mm'));
  return { services, store, visitAt, getEntries, listTimes };
};

describe('recordVisit', () => {
  it('stores the name, the form and how the medication was found', async () => {
    const { visitAt, getEntries } = await launchHistory();

    visitAt('2027-01-04 09:00');

    expect(getEntries()).toMatchObject([
      { cis: TEST_CIS, name: 'CALMOREX 500 mg', form: 'comprimé', via: 'scan' },
    ]);
  });

  it('records nothing for a medication that is not listed', async () => {
    const { visitAt, getEntries } = await launchHistory();

    visitAt('2027-01-04 09:00', '90000099');

    expect(getEntries()).toEqual([]);
  });

  it.each([
    ['updates the time of a repeat at 10 minutes', '2027-01-04 09:10', ['09:10']],
    ['adds an entry after 10 minutes', '2027-01-04 09:10:01', ['09:10', '09:00']],
    ['updates the time when the clock goes back a little', '2027-01-04 08:58', ['08:58']],
    ['adds an entry when the clock goes back by hours', '2027-01-04 06:00', ['06:00', '09:00']],
  ])('%s', async (_description, secondTime, expectedTimes) => {
    const { visitAt, listTimes } = await launchHistory();
    visitAt('2027-01-04 09:00');

    visitAt(secondTime);

    expect(listTimes()).toEqual(expectedTimes);
  });

  it('moves a repeat above the medications opened in between', async () => {
    const { visitAt, getEntries } = await launchHistory();
    visitAt('2027-01-04 09:00');
    visitAt('2027-01-04 09:01', OTHER_CIS);

    visitAt('2027-01-04 09:02');

    expect(getEntries().map(({ cis }) => cis)).toEqual([TEST_CIS, OTHER_CIS]);
  });

  it('moves a repeat across midnight to the new day', async () => {
    const { visitAt, getEntries } = await launchHistory();
    visitAt('2027-01-04 23:58');

    visitAt('2027-01-05 00:03');

    expect(groupByDay(getEntries()).map(({ date }) => date)).toEqual(['2027-01-05']);
  });

  it('drops the oldest of 500 entries, even when the clock was set backwards', async () => {
    const history = Array.from({ length: 500 }, (_, index) =>
      createHistoryEntry({ id: `${index}`, cis: OTHER_CIS, at: '2027-01-03T12:00:00.000Z' }),
    );
    const { visitAt, getEntries } = await launchHistory({ history });

    visitAt('2020-01-01 09:00');

    expect(getEntries()[0].cis).toBe(TEST_CIS);
    expect(getEntries().slice(1)).toEqual(history.slice(0, 499));
  });
});

describe('groupByDay', () => {
  it('splits the entries at local midnight', () => {
    const entries = ['2027-01-05 00:00', '2027-01-04 23:59:59', '2027-01-04 00:00'].map(time =>
      createHistoryEntry({ at: dayjs(time).toISOString() }),
    );

    expect(groupByDay(entries)).toEqual([
      { date: '2027-01-05', entries: entries.slice(0, 1) },
      { date: '2027-01-04', entries: entries.slice(1) },
    ]);
  });
});

describe('selectRecentEntries', () => {
  it('returns the five latest medications, each once', () => {
    const history = [...'aabacdefg'].map(cis => createHistoryEntry({ cis }));

    expect(selectRecentEntries({ history }).map(({ cis }) => cis)).toEqual([...'abcde']);
  });
});

describe('clearHistory', () => {
  it('deletes the cached leaflets of medications that are not favourites', async () => {
    const { services, store } = await launchHistory({ favourites: [createFavourite()] });
    await services.fileStore.writeTextFile(`leaflet-${TEST_CIS}.json`, '{}');
    await services.fileStore.writeTextFile(`leaflet-${OTHER_CIS}.json`, '{}');

    await store.dispatch(clearHistory());

    expect(await services.fileStore.listFiles()).toEqual([
      expect.stringMatching(/^catalog-/),
      `leaflet-${TEST_CIS}.json`,
    ]);
  });

  it('leaves no visit in storage, damaged copies included', async () => {
    const history = [createHistoryEntry(), createHistoryEntry({ at: 'not a date' })];
    const { services, store } = await launchHistory({ history });

    await store.dispatch(clearHistory());

    expect([...services.keyValueStore.values.values()].join()).not.toContain(TEST_CIS);
  });

  it('rejects when the empty history cannot be stored', async () => {
    const { services, store } = await launchHistory({ history: [createHistoryEntry()] });
    services.keyValueStore.isDiskFull = true;

    await expect(store.dispatch(clearHistory())).rejects.toThrow('could not be written');
  });
});
