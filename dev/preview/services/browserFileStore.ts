import type { FileStore } from '../../../src/shared/services/AppServices';

export const CACHE_NAME = 'noticlair-files';

const openDirectory = () => caches.open(CACHE_NAME);

export const readFile = async (fileName: string): Promise<Response> => {
  const file = await (await openDirectory()).match(`/${fileName}`);
  if (!file) {
    throw new Error(`File "${fileName}" does not exist.`);
  }
  return file;
};

const writeFile = async (fileName: string, body: BodyInit) =>
  (await openDirectory()).put(`/${fileName}`, new Response(await new Response(body).blob()));

const deleteFile = async (fileName: string) => {
  await (await openDirectory()).delete(`/${fileName}`);
};

export const browserFileStore: FileStore = {
  async downloadFile({ url, fileName, onProgress, signal }) {
    const response = await fetch(url, { signal, cache: 'no-store' });
    let byteCount = 0;
    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        byteCount += chunk.length;
        onProgress(byteCount);
        controller.enqueue(chunk);
      },
    });
    await writeFile(fileName, response.body?.pipeThrough(progressStream) ?? '');
    return { statusCode: response.status };
  },
  async hashFile(fileName) {
    const digest = await crypto.subtle.digest(
      'SHA-256',
      await (await readFile(fileName)).arrayBuffer(),
    );
    return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
  },
  async moveFile(sourceName, targetName) {
    await writeFile(targetName, await (await readFile(sourceName)).blob());
    await deleteFile(sourceName);
  },
  deleteFile,
  async listFiles() {
    const requests = await (await openDirectory()).keys();
    return requests.map(request => new URL(request.url).pathname.slice(1));
  },
  readTextFile: async fileName => (await readFile(fileName)).text(),
  writeTextFile: writeFile,
};
