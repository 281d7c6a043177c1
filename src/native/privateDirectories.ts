import { DocumentDirectoryPath, LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

// Not the caches directory: the system could purge it and leave the app offline without a catalog.
// On Android, DocumentDirectoryPath is the app's internal files directory.
const ROOT_DIRECTORY = `${Platform.OS === 'ios' ? LibraryDirectoryPath : DocumentDirectoryPath}/Noticlair`;

export const FILE_DIRECTORY = `${ROOT_DIRECTORY}/files`;
export const KEY_VALUE_DIRECTORY = `${ROOT_DIRECTORY}/key-values`;

/** The iOS backup flag covers the whole subtree. Android's exclusions are in the manifest. */
export const createPrivateDirectories = async (): Promise<void> => {
  await mkdir(ROOT_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  await mkdir(FILE_DIRECTORY);
};
