import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { copySampleSources, createTemporaryDirectory } from '../../test/sampleSources.ts';
import { type Fault, startSourceServer } from '../../test/startSourceServer.ts';
import type { SourceFormat } from '../import/sources/sourceFormats.ts';
import { type DownloadOptions, downloadSources } from './downloadSources.ts';

const MEDICATION_FILES = { bdpm: 'bdpm/CIS_bdpm.txt', 'open-data': 'open-data/specialite.csv' };
const LEAFLET = 'leaflets/90000001.html';

const sendStatus =
  (status: number): Fault =>
  response =>
    response.writeHead(status).end();
const sendText =
  (text: string): Fault =>
  response =>
    response.end(text);
const cutConnection: Fault = (response, body) => {
  response.writeHead(200, { 'content-length': body.length });
  response.write(body.subarray(0, -1), () => response.destroy());
};

const setUpDownload = async (format: SourceFormat = 'bdpm', leafletCount = 3) => {
  const remote = copySampleSources(format);
  rmSync(remote.resolvePath('leaflets'), { recursive: true, force: true });
  mkdirSync(remote.resolvePath('leaflets'));
  for (let cis = 90000001; cis <= 90000000 + leafletCount; cis++) {
    writeFileSync(remote.resolvePath(`leaflets/${cis}.html`), `<p>Notice ${cis}</p>`);
  }
  const server = await startSourceServer(remote.sourceDirectory);
  onTestFinished(server.stopServer);
  const outputDirectory = path.join(createTemporaryDirectory(), 'sources');
  const messages: string[] = [];
  const readOutput = (name: string) => readFileSync(path.join(outputDirectory, name));
  return {
    remote,
    server,
    outputDirectory,
    messages,
    readOutput,
    readRemote: (name: string) => readFileSync(remote.resolvePath(name)),
    readDate: (name: string) => JSON.parse(readOutput('manifest.json').toString())[name].updatedAt,
    countRequests: (prefix: string) =>
      server.requestedNames.filter(name => name.startsWith(prefix)).length,
    download: (options: Partial<DownloadOptions> = {}) =>
      downloadSources({
        outputDirectory,
        format,
        bdpmBaseUrl: server.baseUrl,
        dataGouvBaseUrl: server.baseUrl,
        requestsPerSecond: 1000,
        retryCount: 2,
        retryDelayMs: 1,
        timeoutMs: 10_000,
        onProgress: message => messages.push(message),
        ...options,
      }),
  };
};

describe.each(['bdpm', 'open-data'] as const)('source files in the %s format', format => {
  const fileName = MEDICATION_FILES[format];

  it('stores every file byte for byte', async () => {
    const { download, remote, readOutput, readRemote } = await setUpDownload(format);
    await download();
    for (const name of readdirSync(remote.resolvePath(format))) {
      expect(readOutput(`${format}/${name}`)).toEqual(readRemote(`${format}/${name}`));
    }
  });

  it("records the publisher's date", async () => {
    const { download, readDate } = await setUpDownload(format);
    await download();
    expect(readDate(fileName)).toBe('2026-09-29');
  });

  it.each<[string, Fault, string]>([
    ['empty', sendText(''), 'the file is empty'],
    ['an HTML page', sendText('<!DOCTYPE html><p>Maintenance</p>'), 'HTML page'],
    ['a JSON error', sendText('{"message": "Not found"}\n'), ':1: '],
    ['cut by the connection', cutConnection, 'was cut'],
    ['cut inside a row', (response, body) => response.end(body.subarray(0, -40)), 'truncated'],
    [
      'cut between rows',
      (response, body) => response.end(body.subarray(0, body.indexOf('90000030'))),
      'the response has 29 rows',
    ],
    ['a server error', sendStatus(500), 'HTTP status 500'],
  ])('keeps the previous file and date when the response is %s', async (_name, fault, cause) => {
    const { download, remote, server, readOutput, readRemote, readDate } =
      await setUpDownload(format);
    await download();
    remote.editFile('manifest.json', text => text.replaceAll('2026-09-29', '2026-11-02'));
    server.injectFault(fileName, fault);

    const { sourceFiles } = await download();

    expect(sourceFiles.failures).toEqual([expect.stringContaining(cause)]);
    expect(readOutput(fileName)).toEqual(readRemote(fileName));
    expect(readDate(fileName)).toBe('2026-09-29');
  });

  it('keeps the format of the directory by default', async () => {
    const { download } = await setUpDownload(format);
    const firstResult = await download();
    const { sourceFiles } = await download({ format: undefined });
    expect(sourceFiles.unchangedCount).toBe(firstResult.sourceFiles.updatedCount);
  });
});

describe('source files', () => {
  const fileName = MEDICATION_FILES.bdpm;

  it('accepts a shorter file when the row drop is allowed', async () => {
    const { download, remote, readOutput, readRemote } = await setUpDownload();
    await download();
    remote.editFile(fileName, text => text.slice(0, text.indexOf('90000030')));
    await download({ isRowDropAllowed: true });
    expect(readOutput(fileName)).toEqual(readRemote(fileName));
  });

  describe('the safety notices, which have no published date', () => {
    const noticeFileName = 'bdpm/CIS_InfoImportantes.txt';

    const downloadOn = (date: string, download: () => Promise<unknown>) => {
      vi.setSystemTime(`${date}T12:00:00Z`);
      onTestFinished(() => void vi.useRealTimers());
      return download();
    };

    it('keep their date while they are unchanged', async () => {
      const { download, readDate } = await setUpDownload();
      await downloadOn('2026-11-02', download);
      await downloadOn('2026-11-03', download);
      expect(readDate(noticeFileName)).toBe('2026-11-02');
    });

    it('get the day of the download when they change', async () => {
      const { download, remote, readDate } = await setUpDownload();
      await downloadOn('2026-11-02', download);
      remote.editFile(noticeFileName, text => text.replace('2019-04-18', '2019-04-19'));
      await downloadOn('2026-11-03', download);
      expect(readDate(noticeFileName)).toBe('2026-11-03');
    });
  });

  it('replaces a malformed local file', async () => {
    const { download, outputDirectory, readOutput, readRemote } = await setUpDownload();
    await download();
    writeFileSync(path.join(outputDirectory, fileName), '<html>');
    await download();
    expect(readOutput(fileName)).toEqual(readRemote(fileName));
  });

  it('downloads the other files when one fails', async () => {
    const { download, server } = await setUpDownload();
    server.injectFault(fileName, sendStatus(404));
    expect((await download()).sourceFiles.updatedCount).toBe(8);
  });

  it('stops when the download page has no date for a file', async () => {
    const { download, server } = await setUpDownload();
    server.injectFault('download page', sendText('<p>Ce site a fermé.</p>'));
    await expect(download()).rejects.toThrow('no link with an update date for /download/file/');
  });

  it('stops when the dataset no longer lists a resource', async () => {
    const { download, server } = await setUpDownload('open-data');
    server.injectFault('ansm-open-data', sendText('{"resources": []}'));
    await expect(download()).rejects.toThrow('(open-data/specialite.csv)');
  });

  it('refuses a directory that holds the other format', async () => {
    const { download } = await setUpDownload();
    await download();
    await expect(download({ format: 'open-data' })).rejects.toThrow('the directory holds bdpm/');
  });

  it('reports progress for each file', async () => {
    const { download, messages } = await setUpDownload();
    await download();
    expect(messages).toContain('Downloading bdpm/CIS_bdpm.txt (1 of 9)');
  });
});

describe('leaflets', () => {
  it('downloads leaflets and not professional summaries', async () => {
    const { download, readOutput } = await setUpDownload();
    const { leaflets } = await download();
    expect(leaflets).toEqual({ updatedCount: 3, unchangedCount: 0, failures: [] });
    expect(readOutput(LEAFLET).toString()).toBe('<p>Notice 90000001</p>');
  });

  it('requests only the leaflet whose hash changed', async () => {
    const { download, remote, countRequests, readOutput } = await setUpDownload();
    await download();
    remote.editFile(LEAFLET, () => '<p>Révisée</p>');
    await download();
    expect(countRequests('leaflets/')).toBe(4);
    expect(readOutput(LEAFLET).toString()).toBe('<p>Révisée</p>');
  });

  it('resumes with the leaflet that the previous run missed', async () => {
    const { download, server } = await setUpDownload();
    server.injectFault(LEAFLET, sendStatus(404), 1);
    await download();
    const { leaflets } = await download();
    expect(leaflets).toEqual({ updatedCount: 1, unchangedCount: 2, failures: [] });
  });

  it.each<[string, Fault]>([
    ['empty', sendText('')],
    ['another page', sendText('<p>Maintenance</p>')],
    ['cut', cutConnection],
  ])('keeps the previous leaflet when the response is %s', async (_name, fault) => {
    const { download, remote, server, readOutput } = await setUpDownload();
    await download();
    remote.editFile(LEAFLET, () => '<p>Révisée</p>');
    server.injectFault(LEAFLET, fault);
    const { leaflets } = await download();
    expect(leaflets?.failures).toEqual([expect.stringContaining(LEAFLET)]);
    expect(readOutput(LEAFLET).toString()).toBe('<p>Notice 90000001</p>');
  });

  it('stops requesting leaflets from a host that keeps failing', async () => {
    const { download, remote, server } = await setUpDownload('bdpm', 40);
    for (const name of readdirSync(remote.resolvePath('leaflets'))) {
      server.injectFault(`leaflets/${name}`, sendStatus(403));
    }
    const { leaflets } = await download();
    expect(leaflets?.failures.at(-1)).toContain('stopped after 20 consecutive failures');
  });

  it('refuses an index whose CIS is not 8 digits', async () => {
    const { download, server } = await setUpDownload();
    const row = `notice/1,notice,,${server.baseUrl}/${LEAFLET},${'0'.repeat(64)}`;
    server.injectFault('document index', sendText(`cis,type,date_modification,url,sha256\n${row}`));
    const { leaflets } = await download();
    expect(leaflets?.failures).toEqual([expect.stringContaining('invalid CIS "notice/1"')]);
  });

  it('requests neither the index nor a leaflet when leaflets are skipped', async () => {
    const { download, countRequests, outputDirectory } = await setUpDownload();
    await download({ shouldSkipLeaflets: true });
    expect(countRequests('document index')).toBe(0);
    expect(existsSync(path.join(outputDirectory, 'leaflets'))).toBe(false);
  });
});
