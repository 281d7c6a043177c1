import {
  createAvoidEntryRow,
  createMedicationRow,
  TEST_CIS,
} from '../../../test/createTestCatalog';
import { createTestDevice, launchStore } from '../../../test/createTestDevice';
import { installFakeClock, setClock } from '../../../test/installFakeClock';
import { updateCatalog } from '../catalog/catalogThunks';
import { starMedication } from '../favourites/starMedication';
import { acknowledgeAlerts, findNewAlerts } from './favouriteAlerts';

const source = { cis: TEST_CIS, source_url: 'https://example.org/alert' };
const avoidRows = { avoid_entry: [createAvoidEntryRow()] };
const shortage = {
  ...source,
  cip13: null,
  status: 'outOfStock',
  start_date: null,
  updated_at: '2027-01-02',
};
const notice = { ...source, title: 'Rappel', start_date: '2027-01-02', end_date: '2027-01-04' };

const launchWithFavourite = async catalogRows => {
  installFakeClock('2027-01-04 09:00');
  const { services, publishCatalog } = await createTestDevice({ catalogRows });
  const { store, catalogConnection } = await launchStore(services);
  store.dispatch(starMedication(TEST_CIS));
  return {
    async installCatalog(rows) {
      await publishCatalog(rows);
      await store.dispatch(updateCatalog());
    },
    acknowledge: () => store.dispatch(acknowledgeAlerts(catalogConnection.getDatabase(), TEST_CIS)),
    listNewKinds: () =>
      findNewAlerts(catalogConnection.getDatabase(), store.getState().favourites).flatMap(
        ({ kinds }) => kinds,
      ),
  };
};

describe('new alerts on a favourite', () => {
  it.each([
    ['withdrawn', { medication: [createMedicationRow({ authorisation_status: 'withdrawn' })] }],
    ['agencyAlert', { medication: [createMedicationRow({ has_agency_alert: 1 })] }],
    ['avoid', avoidRows],
    ['outOfStock', { shortage: [shortage] }],
    ['safetyNotice', { safety_notice: [notice] }],
  ])('include an added %s alert', async (kind, rows) => {
    const { installCatalog, listNewKinds } = await launchWithFavourite();

    await installCatalog(rows);

    expect(listNewKinds()).toEqual([kind]);
  });

  it('start with the most serious', async () => {
    const { installCatalog, listNewKinds } = await launchWithFavourite();

    await installCatalog({ safety_notice: [notice], shortage: [shortage], ...avoidRows });

    expect(listNewKinds()).toEqual(['avoid', 'outOfStock', 'safetyNotice']);
  });

  it('exclude an alert that existed when it was starred, even reworded', async () => {
    const { installCatalog, listNewKinds } = await launchWithFavourite(avoidRows);

    await installCatalog({ avoid_entry: [createAvoidEntryRow({ reason_en: 'Reworded.' })] });

    expect(listNewKinds()).toEqual([]);
  });

  it('exclude an acknowledged alert after later updates', async () => {
    const { installCatalog, acknowledge, listNewKinds } = await launchWithFavourite();
    await installCatalog(avoidRows);
    acknowledge();

    await installCatalog({ ...avoidRows, dataset: [] });

    expect(listNewKinds()).toEqual([]);
  });

  it('include an alert that was lifted and has returned', async () => {
    const { installCatalog, listNewKinds } = await launchWithFavourite({ shortage: [shortage] });
    await installCatalog({});

    await installCatalog({ shortage: [shortage] });

    expect(listNewKinds()).toEqual(['outOfStock']);
  });

  it('exclude a safety notice from the day after its end date', async () => {
    const { installCatalog, listNewKinds } = await launchWithFavourite();
    await installCatalog({ safety_notice: [notice] });

    setClock('2027-01-05 00:00');

    expect(listNewKinds()).toEqual([]);
  });
});
