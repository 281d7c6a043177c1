import axios from 'axios';

import { computeChecksum } from '../dev/fake-api/startFakeApi';
import type { FileStore } from '../src/shared/services/AppServices';

/** Returns an in-memory file store. Its downloads use real HTTP. */
export const createTestFileStore = () => {
  const files = new Map<string, Uint8Array>();

  const readFile = (fileName: string) => {
    const bytes = files.get(fileName);
    if (bytes === undefined) {
      throw new Error(`ENOENT: ${fileName} does not exist.`);
    }
    return bytes;
  };

  const writeFile = (fileName: string, bytes: Uint8Array) => {
    if (fileStore.isDiskFull) {
      files.set(fileName, bytes.subarray(0, 1));
      throw new Error(`ENOSPC: no space left to write ${fileName}.`);
    }
    files.set(fileName, bytes);
  };

  const operations: FileStore = {
    async downloadFile({ url, fileName, onProgress, signal }) {
      const response = await axios.get(url, {
        responseType: 'stream',
        signal,
        validateStatus: null,
      });
      let bytes = Buffer.alloc(0);
      for await (const chunk of response.data) {
        bytes = Buffer.concat([bytes, chunk]);
        writeFile(fileName, bytes);
        onProgress(bytes.length);
      }
      return { statusCode: response.status };
    },
    hashFile: async fileName => computeChecksum(readFile(fileName)),
    async moveFile(sourceName, targetName) {
      if (files.has(targetName)) {
        throw new Error(`EEXIST: ${targetName} already exists.`);
      }
      files.set(targetName, readFile(sourceName));
      files.delete(sourceName);
    },
    deleteFile: async fileName => {
      files.delete(fileName);
    },
    listFiles: async () => [...files.keys()],
    readTextFile: async fileName => Buffer.from(readFile(fileName)).toString(),
    writeTextFile: async (fileName, text) => writeFile(fileName, Buffer.from(text)),
  };

  const fileStore = { ...operations, files, readFile, isDiskFull: false };
  return fileStore;
};
