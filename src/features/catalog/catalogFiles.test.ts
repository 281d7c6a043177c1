import { installFakeClock } from '../../../test/installFakeClock';
import { downloadTemporaryFile } from './catalogFiles';

/** Starts a download whose progress and end the test controls. */
const startDownload = () => {
  installFakeClock('2027-01-04 09:00');
  const transfer = { onPercentChange: jest.fn() };
  const fileStore = {
    downloadFile: request =>
      new Promise(resolve =>
        Object.assign(transfer, request, { finish: () => resolve({ statusCode: 200 }) }),
      ),
  };
  transfer.result = downloadTemporaryFile(fileStore, {
    url: '/catalog/download',
    sizeBytes: 1000,
    onPercentChange: transfer.onPercentChange,
  });
  return transfer;
};

describe('downloadTemporaryFile', () => {
  it('lets a slow download run past 15 seconds while it progresses', () => {
    const { onProgress, signal } = startDownload();

    for (let byteCount = 1; byteCount <= 10; byteCount++) {
      jest.advanceTimersByTime(14_999);
      onProgress(byteCount);
    }

    expect(signal.aborted).toBe(false);
  });

  it('aborts 15 seconds after the last progress', () => {
    const { onProgress, signal } = startDownload();
    onProgress(500);

    jest.advanceTimersByTime(15_000);

    expect(signal.aborted).toBe(true);
  });

  it('aborts as soon as the file exceeds its announced size', () => {
    const { onProgress, signal } = startDownload();

    onProgress(1001);

    expect(signal.aborted).toBe(true);
  });

  it('ignores progress that arrives after the end', async () => {
    const { onProgress, onPercentChange, finish, result } = startDownload();
    finish();
    await result;

    onProgress(900);

    expect(onPercentChange).not.toHaveBeenCalled();
  });
});
