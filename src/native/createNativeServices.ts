import { Appearance } from 'react-native';
import { getLocales } from 'react-native-localize';

import type { AppServices } from '../shared/services/AppServices';
import { createCameraService } from './camera/createCameraService';
import { createFileStore } from './createFileStore';
import { createKeyValueStore } from './createKeyValueStore';
import { createNetworkService } from './createNetworkService';
import { openDatabase } from './openDatabase';

export const createNativeServices = ({ apiBaseUrl }: { apiBaseUrl: string }): AppServices => ({
  apiBaseUrl: apiBaseUrl.replace(/\/+$/, ''),
  fileStore: createFileStore(),
  keyValueStore: createKeyValueStore(),
  openDatabase,
  camera: createCameraService(),
  network: createNetworkService(),
  getSystemLanguages: () => getLocales().map(locale => locale.languageCode),
  setSystemControlsTheme: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
});
