import { setImmediate } from 'node:timers/promises';

import { createMedicationRow } from '../../../test/createTestCatalog';
import { createTestDevice, launchStore } from '../../../test/createTestDevice';
import { createTestKeyValueStore, createTestServices } from '../../../test/createTestServices';
import { installFakeClock } from '../../../test/installFakeClock';
import { updateCatalog } from './catalogThunks';

const OLD_NAME = 'CALMOREX 500 mg, comprimé';
const NEW_NAME = 'NOVAREX 1 g, gélule';
const USER_VERSION_OFFSET = 60;

const readName = database => database.selectRows('SELECT name FROM medication')[0].name;

const waitUntil = async condition => {
  while (!condition()) {
    await setImmediate();
  }
};

/** Launches with an installed catalog while the server has a newer one. */
const launchBeforeUpdate = async () => {
  const device = await createTestDevice();
  const { store, catalogConnection } = await launchStore(device.services);
  await device.publishCatalog({ medication: [createMedicationRow({ name: NEW_NAME })] });
  const listFiles = () => [...device.services.fileStore.files.keys()];
  const oldFileNames = listFiles();
  const oldPointer = device.services.keyValueStore.getString('catalog.v1');
  const getUpdate = () => store.getState().catalog.update;
  const runUpdate = () => store.dispatch(updateCatalog());

  const expectOldCatalog = failure => {
    expect(getUpdate()).toEqual({ status: 'failed', failure });
    expect(readName(catalogConnection.getDatabase())).toBe(OLD_NAME);
    expect(listFiles()).toEqual(oldFileNames);
    expect(device.services.keyValueStore.getString('catalog.v1')).toBe(oldPointer);
  };
  return { ...device, store, catalogConnection, listFiles, getUpdate, runUpdate, expectOldCatalog };
};

describe('updateCatalog', () => {
  it('installs the published catalog', async () => {
    const { catalogConnection, getUpdate, runUpdate } = await launchBeforeUpdate();

    await runUpdate();

    expect(getUpdate()).toEqual({ status: 'updated' });
    expect(readName(catalogConnection.getDatabase())).toBe(NEW_NAME);
  });

  it('deletes the old catalog', async () => {
    const { listFiles, runUpdate } = await launchBeforeUpdate();

    await runUpdate();

    expect(listFiles()).toEqual([expect.stringMatching(/^catalog-2-/)]);
  });

  it('keeps the cached leaflets', async () => {
    const { services, listFiles, runUpdate } = await launchBeforeUpdate();
    await services.fileStore.writeTextFile('leaflet-90000001.json', '{}');

    await runUpdate();

    expect(listFiles()).toContain('leaflet-90000001.json');
  });

  it('reports progress up to 100%', async () => {
    const { store, getUpdate, runUpdate } = await launchBeforeUpdate();
    const percents = [];
    store.subscribe(() => getUpdate().percent !== undefined && percents.push(getUpdate().percent));

    await runUpdate();

    expect([percents[0], percents.at(-1)]).toEqual([0, 100]);
    expect(percents).toEqual([...percents].sort((a, b) => a - b));
  });

  it('answers a query on the previous handle from the new catalog', async () => {
    const { catalogConnection, runUpdate } = await launchBeforeUpdate();
    const staleHandle = catalogConnection.getDatabase();

    await runUpdate();

    expect(catalogConnection.getDatabase()).not.toBe(staleHandle);
    expect(readName(staleHandle)).toBe(NEW_NAME);
  });

  it.each([0, 1])('installs other content that is served as version %i', async version => {
    const { api, catalogConnection, runUpdate } = await launchBeforeUpdate();
    api.version = version;

    await runUpdate();

    expect(readName(catalogConnection.getDatabase())).toBe(NEW_NAME);
  });

  it('adopts a new version number without a download when the content is the same', async () => {
    const { api, services } = await createTestDevice();
    const { store } = await launchStore(services);
    api.version = 7;

    await store.dispatch(updateCatalog());

    expect(api.requestedPaths).toEqual(['/catalog/meta']);
    expect(store.getState().catalog).toMatchObject({
      installed: { version: 7 },
      update: { status: 'upToDate' },
    });
  });

  it('downloads once when it is called twice', async () => {
    const { api, runUpdate } = await launchBeforeUpdate();

    await Promise.all([runUpdate(), runUpdate()]);

    expect(api.requestedPaths).toEqual(['/catalog/meta', '/catalog/download']);
  });

  it('succeeds after a failed attempt', async () => {
    const { api, getUpdate, runUpdate } = await launchBeforeUpdate();
    api.mode = 'download-cut';
    await runUpdate();
    api.mode = 'normal';

    await runUpdate();

    expect(getUpdate()).toEqual({ status: 'updated' });
  });

  it('succeeds although an aborted download truncates its file during the retry', async () => {
    const { services, getUpdate, runUpdate } = await launchBeforeUpdate();
    const { downloadFile, files } = services.fileStore;
    const downloadSpy = jest.spyOn(services.fileStore, 'downloadFile');
    downloadSpy.mockRejectedValueOnce(new Error('The download was aborted.'));
    await runUpdate();
    const [abortedRequest] = downloadSpy.mock.lastCall;
    downloadSpy.mockImplementationOnce(request =>
      downloadFile(request).finally(() => files.set(abortedRequest.fileName, new Uint8Array())),
    );

    await runUpdate();

    expect(getUpdate()).toEqual({ status: 'updated' });
  });
});

describe('a failed update keeps the installed catalog and leaves no file', () => {
  it.each([
    ['error', 'server'],
    ['download-error', 'server'],
    ['download-cut', 'download'],
    ['wrong-checksum', 'invalidFile'],
    ['not-sqlite', 'invalidFile'],
    ['newer-format', 'newerFormat'],
  ])('when the fake API is in mode %s', async (mode, failure) => {
    const { api, runUpdate, expectOldCatalog } = await launchBeforeUpdate();
    api.mode = mode;

    await runUpdate();

    expectOldCatalog(failure);
  });

  it('when the device is offline', async () => {
    const { services, runUpdate, expectOldCatalog } = await launchBeforeUpdate();
    services.network.setConnected(false);

    await runUpdate();

    expectOldCatalog('offline');
  });

  it('when the server does not answer for 15 seconds', async () => {
    const { api, runUpdate, expectOldCatalog } = await launchBeforeUpdate();
    installFakeClock('2027-01-04 09:00');
    api.mode = 'hang';

    const update = runUpdate();
    await waitUntil(() => api.requestedPaths.length > 0);
    jest.advanceTimersByTime(15_000);
    await update;

    expectOldCatalog('server');
  });

  it('when the download stalls for 15 seconds', async () => {
    const { api, getUpdate, runUpdate, expectOldCatalog } = await launchBeforeUpdate();
    installFakeClock('2027-01-04 09:00');
    api.mode = 'download-stall';

    const update = runUpdate();
    await waitUntil(() => getUpdate().percent > 0);
    await waitUntil(() => {
      jest.advanceTimersByTime(15_000);
      return getUpdate().status === 'failed';
    });
    await update;

    expectOldCatalog('download');
  });

  it('when the disk is full', async () => {
    const { services, runUpdate, expectOldCatalog } = await launchBeforeUpdate();
    services.fileStore.isDiskFull = true;

    await runUpdate();

    expectOldCatalog('download');
  });

  it('when the pointer cannot be written', async () => {
    const { services, runUpdate, expectOldCatalog } = await launchBeforeUpdate();
    services.keyValueStore.isDiskFull = true;

    await runUpdate();

    expectOldCatalog('storage');
  });

  it('when the file has a newer format than its meta says', async () => {
    const { api, runUpdate, expectOldCatalog } = await launchBeforeUpdate();
    new DataView(api.catalogFile.buffer).setUint32(USER_VERSION_OFFSET, 99);

    await runUpdate();

    expectOldCatalog('newerFormat');
  });

  it('when the catalog has no medication', async () => {
    const { publishCatalog, runUpdate, expectOldCatalog } = await launchBeforeUpdate();
    await publishCatalog({ medication: [] });

    await runUpdate();

    expectOldCatalog('invalidFile');
  });
});

describe('a kill during an update', () => {
  it('leaves one working catalog and no other file, at any step', async () => {
    const { services, runUpdate } = await launchBeforeUpdate();
    const { files } = services.fileStore;
    const { values } = services.keyValueStore;
    const snapshots = [];
    const takeSnapshot = () => snapshots.push([new Map(files), Object.fromEntries(values)]);
    for (const map of [files, values]) {
      for (const method of ['set', 'delete']) {
        map[method] = (...args) => {
          takeSnapshot();
          return Map.prototype[method].apply(map, args);
        };
      }
    }
    await runUpdate();
    takeSnapshot();

    const names = new Set();
    for (const [snapshotFiles, snapshotValues] of snapshots) {
      const restarted = createTestServices({
        keyValueStore: createTestKeyValueStore(snapshotValues),
      });
      snapshotFiles.forEach((bytes, fileName) => restarted.fileStore.files.set(fileName, bytes));
      const { catalogConnection } = await launchStore(restarted);
      names.add(readName(catalogConnection.getDatabase()));
      expect(restarted.fileStore.files.size).toBe(1);
    }
    expect([...names]).toEqual([OLD_NAME, NEW_NAME]);
  });
});
