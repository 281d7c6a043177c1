import {
  exists,
  hash,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import type { FileStore } from '../shared/services/AppServices';
import { downloadToPath } from './downloadToPath';
import { createPrivateDirectories, FILE_DIRECTORY } from './privateDirectories';

export const createFileStore = (): FileStore => {
  const directoryCreation = createPrivateDirectories();

  const resolvePath = async (fileName: string) => {
    await directoryCreation;
    return `${FILE_DIRECTORY}/${fileName}`;
  };

  return {
    downloadFile: async request => downloadToPath(request, await resolvePath(request.fileName)),
    hashFile: async fileName => hash(await resolvePath(fileName), 'sha256'),
    moveFile: async (sourceName, targetName) =>
      moveFile(await resolvePath(sourceName), await resolvePath(targetName)),
    deleteFile: async fileName => {
      const filePath = await resolvePath(fileName);
      try {
        await unlink(filePath);
      } catch (error) {
        // The platforms report a missing file with different error codes.
        if (await exists(filePath)) {
          throw error;
        }
      }
    },
    listFiles: async () => {
      await directoryCreation;
      return readdir(FILE_DIRECTORY);
    },
    readTextFile: async fileName => readFile(await resolvePath(fileName), 'utf8'),
    writeTextFile: async (fileName, text) => writeFile(await resolvePath(fileName), text, 'utf8'),
  };
};
