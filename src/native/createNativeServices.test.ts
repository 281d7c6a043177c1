import { open } from '@op-engineering/op-sqlite';
import NetInfo from '@react-native-community/netinfo';
import { Appearance } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { VisionCamera } from 'react-native-vision-camera';

import { createNativeServices } from './createNativeServices';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  mkdir: jest.fn(),
}));
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'de', languageTag: 'de-CH' },
    { languageCode: 'fr', languageTag: 'fr-CH' },
  ],
}));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

const createServices = (apiBaseUrl = 'https://example.org') => createNativeServices({ apiBaseUrl });

beforeEach(() => jest.resetAllMocks());

it('removes a trailing slash from the API address', () => {
  expect(createServices('https://example.org/api/').apiBaseUrl).toBe('https://example.org/api');
});

it('lists the language codes in order of preference', () => {
  expect(createServices().getSystemLanguages()).toEqual(['de', 'fr']);
});

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('applies the %s theme as the %s colour scheme', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createServices().setSystemControlsTheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

it('keeps the key-value store in the directory that backups exclude', () => {
  createServices();

  expect(createMMKV.mock.calls[0][0].path).toBe('/Library/Noticlair/key-values');
});

describe('openDatabase', () => {
  it('opens a file of the file store read-only', async () => {
    open.mockReturnValue({ executeSync: jest.fn() });

    await createServices().openDatabase('catalog-3.sqlite');

    expect(open).toHaveBeenCalledWith({
      name: 'catalog-3.sqlite',
      location: '/Library/Noticlair/files',
      readOnly: true,
    });
  });

  it('rejects when the library throws', async () => {
    open.mockImplementation(() => {
      throw new Error('could not open database');
    });

    await expect(createServices().openDatabase('missing.sqlite')).rejects.toThrow('could not open');
  });

  it('returns the rows of a query with bound parameters', async () => {
    open.mockReturnValue({ executeSync: (_sql, [cis] = []) => ({ rows: [{ cis }] }) });

    const database = await createServices().openDatabase('catalog-3.sqlite');

    expect(database.selectRows('SELECT ? AS cis', ['90000001'])).toEqual([{ cis: '90000001' }]);
  });
});

describe('network', () => {
  it('turns the reachability probe off', () => {
    createServices();

    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reads isConnected %p as %p', async (isConnected, expected) => {
    NetInfo.refresh.mockResolvedValue({ isConnected, isInternetReachable: false });

    expect(await createServices().network.isConnected()).toBe(expected);
  });

  it('notifies a subscriber of a lost connection', () => {
    const listener = jest.fn();
    createServices().network.subscribe(listener);

    NetInfo.addEventListener.mock.calls[0][0]({ isConnected: false });

    expect(listener).toHaveBeenCalledWith(false);
  });

  it('does not notify a subscriber when only the details of a connection change', () => {
    const listener = jest.fn();
    createServices().network.subscribe(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({ isConnected: true, details: { strength: 80 } });
    emitState({ isConnected: true, details: { strength: 40 } });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('camera permission', () => {
  const createCameraAfterFirstAndroidRefusal = async () => {
    VisionCamera.cameraPermissionStatus = 'not-determined';
    VisionCamera.requestCameraPermission.mockResolvedValue(false);
    const { camera } = createServices();
    return { camera, requestResult: await camera.requestPermission() };
  };

  it.each([
    ['authorized', 'granted'],
    ['not-determined', 'undetermined'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('reads %s as %s', (status, expected) => {
    VisionCamera.cameraPermissionStatus = status;

    expect(createServices().camera.getPermission()).toBe(expected);
  });

  it('stays denied after a refusal that Android reports as not determined', async () => {
    const { camera, requestResult } = await createCameraAfterFirstAndroidRefusal();

    expect([requestResult, camera.getPermission()]).toEqual(['denied', 'denied']);
  });

  it('is granted once the user allows it in the system settings', async () => {
    const { camera } = await createCameraAfterFirstAndroidRefusal();

    VisionCamera.cameraPermissionStatus = 'authorized';

    expect(camera.getPermission()).toBe('granted');
  });
});
