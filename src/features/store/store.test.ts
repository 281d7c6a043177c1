import { createFavourite, createHistoryEntry } from '../../../test/createStoredItems';
import { createTestKeyValueStore, createTestServices } from '../../../test/createTestServices';
import { addFavourite } from '../favourites/favouritesSlice';
import { addHistoryEntry } from '../history/historySlice';
import { acceptDisclaimer, setLanguage, setTheme } from '../settings/settingsSlice';
import { createAppStore, saveUserData } from './store';

const createServicesWith = values =>
  createTestServices({ keyValueStore: createTestKeyValueStore(values) });

describe('createAppStore', () => {
  it('starts with the system theme and language, and the disclaimer not accepted', () => {
    expect(createAppStore(createTestServices()).getState().settings).toEqual({
      theme: 'system',
      language: null,
      disclaimerAccepted: false,
      leafletTextScale: 1,
    });
  });

  it('keeps settings, history and favourites across a restart', () => {
    const services = createTestServices();
    const store = createAppStore(services);
    store.dispatch(setTheme('dark'));
    store.dispatch(setLanguage('fr'));
    store.dispatch(acceptDisclaimer());
    store.dispatch(addHistoryEntry(createHistoryEntry()));
    store.dispatch(addFavourite(createFavourite()));

    expect(createAppStore(services).getState()).toEqual(store.getState());
  });

  it('writes only the document that changed', () => {
    const services = createTestServices();

    createAppStore(services).dispatch(setTheme('dark'));

    expect(services.keyValueStore.listKeys()).toEqual(['settings.v1']);
  });

  it('keeps the valid settings when one is damaged', () => {
    const services = createServicesWith({
      'settings.v1': '{"theme":"pink","language":"fr","disclaimerAccepted":true}',
    });

    expect(createAppStore(services).getState().settings).toMatchObject({
      theme: 'system',
      language: 'fr',
      disclaimerAccepted: true,
    });
  });

  it('keeps the favourites when the history is unreadable', () => {
    const favourites = [createFavourite()];
    const services = createServicesWith({
      'history.v1': '[{"id',
      'favourites.v1': JSON.stringify(favourites),
    });

    expect(createAppStore(services).getState().favourites).toEqual(favourites);
  });

  it('reports damaged data at one launch only', () => {
    const services = createServicesWith({ 'favourites.v1': '[{"cis":1}]' });
    const firstStore = createAppStore(services);
    firstStore.dispatch(saveUserData());

    expect(firstStore.getState().storage.hasDamagedData).toBe(true);
    expect(createAppStore(services).getState().storage.hasDamagedData).toBe(false);
  });

  it('reports a failed write and keeps the change in memory', () => {
    const services = createTestServices();
    const store = createAppStore(services);
    services.keyValueStore.isDiskFull = true;

    store.dispatch(addFavourite(createFavourite()));

    expect(store.getState()).toMatchObject({
      favourites: [createFavourite()],
      storage: { hasUnsavedChanges: true },
    });
  });

  it('repeats a failed write after the next action', () => {
    const services = createTestServices();
    const store = createAppStore(services);
    services.keyValueStore.isDiskFull = true;
    store.dispatch(addFavourite(createFavourite()));
    services.keyValueStore.isDiskFull = false;

    store.dispatch(setTheme('dark'));

    expect(store.getState().storage.hasUnsavedChanges).toBe(false);
    expect(createAppStore(services).getState().favourites).toHaveLength(1);
  });
});
