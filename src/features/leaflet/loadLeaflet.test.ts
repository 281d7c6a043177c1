import { TEST_CIS } from '../../../test/createTestCatalog';
import { createTestDevice, launchStore } from '../../../test/createTestDevice';
import { createLeaflet, TEST_REVISION } from '../../../test/createTestLeaflet';
import { deleteCachedLeaflets, writeCachedLeaflet } from './leafletCache';
import { loadLeaflet } from './loadLeaflet';

const FILE_NAME = `leaflet-${TEST_CIS}.json`;
const leaflet = createLeaflet({ uses: '<p>Douleur</p>' });
const oldLeaflet = createLeaflet({ uses: '<p>Fièvre</p>' }, { updatedAt: '2024-01-05' });

const createLoader = async () => {
  const { services, api } = await createTestDevice({ leaflets: [leaflet] });
  const { store } = await launchStore(services);
  const collectStates = async () => {
    const states = [];
    await store.dispatch(
      loadLeaflet({
        ...leaflet,
        revision: TEST_REVISION,
        onStateChange: state => states.push(state),
      }),
    );
    return states;
  };
  return { ...services, api, store, collectStates };
};

describe('loadLeaflet', () => {
  it('serves the second view from the cache', async () => {
    const { api, collectStates } = await createLoader();
    await collectStates();
    expect(await collectStates()).toEqual([{ status: 'current', leaflet }]);
    expect(api.requestedPaths.filter(path => path.startsWith('/leaflets'))).toHaveLength(1);
  });

  it('records when the leaflet was fetched', async () => {
    const { fileStore, collectStates } = await createLoader();
    const startTime = Date.now();
    await collectStates();
    const { fetchedAt } = JSON.parse(await fileStore.readTextFile(FILE_NAME));
    expect(Date.parse(fetchedAt)).toBeGreaterThanOrEqual(startTime);
  });

  it('reports the old copy, then the newer leaflet', async () => {
    const { fileStore, collectStates } = await createLoader();
    await writeCachedLeaflet(fileStore, oldLeaflet, TEST_REVISION);
    expect(await collectStates()).toEqual([
      { status: 'refreshing', leaflet: oldLeaflet },
      { status: 'current', leaflet },
    ]);
  });

  it.each([
    ['the same date', leaflet.updatedAt],
    ['a later date, after a rollback', '2026-09-01'],
  ])('replaces a copy of another revision that has %s', async (_description, updatedAt) => {
    const { fileStore, collectStates } = await createLoader();
    await writeCachedLeaflet(fileStore, { ...oldLeaflet, updatedAt }, 'ffffffff');
    expect((await collectStates()).at(-1)).toEqual({ status: 'current', leaflet });
  });

  it('keeps the old copy when the refetch fails', async () => {
    const { api, fileStore, collectStates } = await createLoader();
    await writeCachedLeaflet(fileStore, oldLeaflet, TEST_REVISION);
    api.mode = 'error';
    expect((await collectStates()).at(-1)).toEqual({ status: 'outdated', leaflet: oldLeaflet });
  });

  it('marks as outdated a response that is older than the catalog', async () => {
    const { api, collectStates } = await createLoader();
    api.leaflets = [oldLeaflet];
    expect(await collectStates()).toEqual([{ status: 'outdated', leaflet: oldLeaflet }]);
  });

  it.each([
    ['is half-written', text => text.slice(0, 40)],
    ['has another format', text => text.replace('"formatVersion":1', '"formatVersion":2')],
    ['holds another medication', text => text.replace(TEST_CIS, '90000002')],
  ])('fetches again when the file %s', async (_description, damageText) => {
    const { fileStore, collectStates } = await createLoader();
    await writeCachedLeaflet(fileStore, createLeaflet(), TEST_REVISION);
    await fileStore.writeTextFile(FILE_NAME, damageText(await fileStore.readTextFile(FILE_NAME)));
    expect(await collectStates()).toEqual([{ status: 'current', leaflet }]);
  });

  it('reports the leaflet when the cache write fails', async () => {
    const { fileStore, collectStates } = await createLoader();
    fileStore.isDiskFull = true;
    expect(await collectStates()).toEqual([{ status: 'current', leaflet }]);
  });

  it('reports no leaflet for status 404', async () => {
    const { api, collectStates } = await createLoader();
    api.leaflets = [];
    expect(await collectStates()).toEqual([{ status: 'noLeaflet' }]);
  });

  it('reports a server error for an invalid body', async () => {
    const { api, collectStates } = await createLoader();
    api.leaflets = [{ cis: TEST_CIS }];
    expect(await collectStates()).toEqual([{ status: 'serverError' }]);
  });
});

describe('deleteCachedLeaflets', () => {
  it('deletes only the leaflets that are not kept', async () => {
    const { fileStore, store } = await createLoader();
    await writeCachedLeaflet(fileStore, leaflet, TEST_REVISION);
    const expectedFileNames = await fileStore.listFiles();
    await writeCachedLeaflet(fileStore, createLeaflet({}, { cis: '90000002' }), TEST_REVISION);
    await store.dispatch(deleteCachedLeaflets({ keptCisList: [TEST_CIS] }));
    expect(await fileStore.listFiles()).toEqual(expectedFileNames);
  });
});
