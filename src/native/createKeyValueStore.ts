import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../shared/services/AppServices';
import { KEY_VALUE_DIRECTORY } from './privateDirectories';

export const createKeyValueStore = (): KeyValueStore => {
  const storage = createMMKV({
    id: 'user-data',
    // The default path is under Documents, which iCloud backs up. MMKV creates the directory.
    path: KEY_VALUE_DIRECTORY,
    // The default discards every key after one checksum error.
    recoveryStrategy: 'recover-on-error',
  });
  return {
    getString: key => storage.getString(key),
    setString: (key, value) => storage.set(key, value),
    removeKey: key => {
      storage.remove(key);
    },
    listKeys: () => storage.getAllKeys(),
  };
};
