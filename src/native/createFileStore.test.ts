import * as fileSystem from '@dr.pogodin/react-native-fs';

import { createFileStore } from './createFileStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  hash: jest.fn(),
  mkdir: jest.fn(),
  stopDownload: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const JOB_ID = 7;
const flushPromises = () => new Promise(resolve => setImmediate(resolve));

beforeEach(() => jest.resetAllMocks());

describe('the directory', () => {
  it('is excluded from backups before any file is used', () => {
    createFileStore();

    expect(fileSystem.mkdir).toHaveBeenCalledWith('/Library/Noticlair', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('receives no file while the backup exclusion has failed', async () => {
    fileSystem.mkdir.mockRejectedValue(new Error('EPERM'));

    await expect(createFileStore().writeTextFile('leaflet.json', '{}')).rejects.toThrow('EPERM');
    expect(fileSystem.writeFile).not.toHaveBeenCalled();
  });
});

it('hashes a file with SHA-256', async () => {
  await createFileStore().hashFile('catalog.tmp');

  expect(fileSystem.hash).toHaveBeenCalledWith('/Library/Noticlair/files/catalog.tmp', 'sha256');
});

describe('deleteFile', () => {
  it('resolves when the file does not exist', async () => {
    fileSystem.unlink.mockRejectedValue(new Error('File does not exist'));
    fileSystem.exists.mockResolvedValue(false);

    await expect(createFileStore().deleteFile('leaflet.json')).resolves.toBeUndefined();
  });

  it('rejects when the file remains', async () => {
    fileSystem.unlink.mockRejectedValue(new Error('EPERM'));
    fileSystem.exists.mockResolvedValue(true);

    await expect(createFileStore().deleteFile('leaflet.json')).rejects.toThrow('EPERM');
  });
});

describe('downloadFile', () => {
  const startDownload = async ({ controller = new AbortController() } = {}) => {
    const transfer = {};
    fileSystem.downloadFile.mockImplementation(options => ({
      jobId: JOB_ID,
      promise: new Promise((resolve, reject) =>
        Object.assign(transfer, { options, resolve, reject }),
      ),
    }));
    const onProgress = jest.fn();
    const outcome = createFileStore()
      .downloadFile({
        url: 'https://example.org/catalog/download',
        fileName: 'catalog.tmp',
        onProgress,
        signal: controller.signal,
      })
      .catch(error => error.message);
    await flushPromises();
    return { transfer, controller, onProgress, outcome };
  };

  it('resolves with the status code of an HTTP error', async () => {
    const { transfer, outcome } = await startDownload();

    transfer.resolve({ jobId: JOB_ID, statusCode: 500 });

    expect(await outcome).toEqual({ statusCode: 500 });
  });

  it('rejects on a transport error', async () => {
    const { transfer, outcome } = await startDownload();

    transfer.reject(new Error('Connection reset'));

    expect(await outcome).toBe('Connection reset');
  });

  it('reports progress when the content length is unknown', async () => {
    const { transfer, onProgress } = await startDownload();

    transfer.options.progress({ contentLength: -1, bytesWritten: 8192 });

    expect(transfer.options.progressInterval).toBeGreaterThan(0);
    expect(onProgress).toHaveBeenCalledWith(8192);
  });

  it('rejects when iOS leaves an interrupted transfer pending', async () => {
    const { transfer, outcome } = await startDownload();

    transfer.options.resumable({ jobId: JOB_ID });

    expect(await outcome).toMatch('was interrupted');
  });

  it('rejects on abort although the transfer never settles', async () => {
    const { controller, outcome } = await startDownload();

    controller.abort();

    expect(await outcome).toMatch('was aborted');
  });

  it('stops the transfer on abort', async () => {
    const { controller } = await startDownload();

    controller.abort();

    expect(fileSystem.stopDownload).toHaveBeenCalledWith(JOB_ID);
  });

  it('reports no progress after abort', async () => {
    const { transfer, controller, onProgress } = await startDownload();

    controller.abort();
    transfer.options.progress({ bytesWritten: 8192 });

    expect(onProgress).not.toHaveBeenCalled();
  });

  it('starts no transfer when the signal is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    const { outcome } = await startDownload({ controller });

    expect(await outcome).toMatch('was aborted');
    expect(fileSystem.downloadFile).not.toHaveBeenCalled();
  });

  it('replaces the headers that describe the device', async () => {
    const { transfer } = await startDownload();

    expect(transfer.options.headers).toEqual({ 'User-Agent': 'Noticlair', 'Accept-Language': '*' });
  });
});
