import { createTestDevice, launchStore } from '../../../test/createTestDevice';
import { installFakeClock, setClock } from '../../../test/installFakeClock';
import { startCatalog, updateCatalogIfDue } from './catalogThunks';
import { isOutdated } from './installedCatalog';

const FULL_UPDATE = ['/catalog/meta', '/catalog/download'];

describe('startCatalog', () => {
  it('downloads the catalog at the first launch', async () => {
    const { services } = await createTestDevice({ isCatalogInstalled: false });

    const { catalogConnection } = await launchStore(services);

    expect(catalogConnection.getDatabase().selectRows('SELECT cis FROM medication')).toHaveLength(
      1,
    );
  });

  it('opens a downloaded catalog offline at the next launch', async () => {
    const { services } = await createTestDevice({ isCatalogInstalled: false });
    await launchStore(services);
    services.network.setConnected(false);

    const { catalogConnection } = await launchStore(services);

    expect(catalogConnection.getDatabase()).not.toBeNull();
  });

  it('opens the catalog once when it is dispatched again', async () => {
    const { services } = await createTestDevice();
    const { store, catalogConnection } = await launchStore(services);
    const database = catalogConnection.getDatabase();

    await store.dispatch(startCatalog());

    expect(catalogConnection.getDatabase()).toBe(database);
  });

  it.each([
    ['the file is missing', ({ fileStore }) => fileStore.files.clear()],
    [
      'the file is truncated',
      ({ fileStore: { files } }) =>
        files.forEach((bytes, fileName) => files.set(fileName, bytes.slice(0, 4096))),
    ],
    [
      'one value in the file has changed',
      ({ fileStore: { files } }) =>
        files.forEach((bytes, fileName) =>
          files.set(fileName, bytes.with(Buffer.from(bytes).indexOf('500 mg'), '9'.charCodeAt(0))),
        ),
    ],
    [
      'the pointer is unreadable',
      ({ keyValueStore }) => keyValueStore.setString('catalog.v1', '{'),
    ],
  ])('downloads the catalog again when %s', async (_description, damageDevice) => {
    const { api, services } = await createTestDevice();
    damageDevice(services);

    await launchStore(services);

    expect(api.requestedPaths).toEqual(FULL_UPDATE);
    expect(
      [...services.fileStore.files.values()].map(bytes => Buffer.compare(bytes, api.catalogFile)),
    ).toEqual([0]);
  });

  it('keeps a file that failed to open while no replacement can be downloaded', async () => {
    const { services } = await createTestDevice({ isConnected: false });
    jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await launchStore(services);

    const { catalogConnection } = await launchStore(services);

    expect(catalogConnection.getDatabase()).not.toBeNull();
  });
});

describe('the 24-hour check', () => {
  beforeEach(() => installFakeClock('2027-01-04 23:00'));

  it.each([
    ['just after midnight', '2027-01-05 00:01', 0],
    ['one second before 24 hours', '2027-01-05 22:59:59', 0],
    ['after 24 hours', '2027-01-05 23:00', 1],
    ['after the clock was set backwards', '2026-12-01 10:00', 1],
  ])('at a launch %s (%s) makes %i request', async (_description, launchTime, requestCount) => {
    const { api, services } = await createTestDevice();
    setClock(launchTime);

    await launchStore(services);

    expect(api.requestedPaths).toHaveLength(requestCount);
  });

  it('is not repeated at the launch that follows a successful check', async () => {
    const { api, services } = await createTestDevice();
    setClock('2027-01-06 08:00');
    await launchStore(services);

    await launchStore(services);

    expect(api.requestedPaths).toEqual(['/catalog/meta']);
  });

  it('runs when the app is mounted again in the same process', async () => {
    const { api, services } = await createTestDevice();
    const { store } = await launchStore(services);
    setClock('2027-01-06 08:00');

    await store.dispatch(startCatalog());

    expect(api.requestedPaths).toEqual(['/catalog/meta']);
  });

  it('does not count a check whose download failed', async () => {
    const { api, services, publishCatalog } = await createTestDevice();
    await publishCatalog({ dataset: [] });
    api.mode = 'wrong-checksum';
    setClock('2027-01-06 08:00');
    const { store } = await launchStore(services);

    await store.dispatch(updateCatalogIfDue());

    expect(api.requestedPaths).toEqual([...FULL_UPDATE, ...FULL_UPDATE]);
  });
});

describe('isOutdated', () => {
  it.each([
    ['2027-02-03 08:59', false],
    ['2027-02-03 09:00', true],
    ['2026-11-01 09:00', false],
  ])('at %s, for a check on 2027-01-04 09:00, is %s', (now, expected) => {
    installFakeClock('2027-01-04 09:00');
    const checkedAt = new Date().toISOString();
    setClock(now);

    expect(isOutdated({ checkedAt })).toBe(expected);
  });
});
