import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { copySampleSources } from '../../test/sampleSources.ts';
import { startSourceServer } from '../../test/startSourceServer.ts';
import { createFetcher, type FetcherOptions } from './createFetcher.ts';

const setUpFetcher = (baseUrl: string, options: Partial<FetcherOptions> = {}) => {
  const fetchUrl = createFetcher({
    requestsPerSecond: 1000,
    retryCount: 2,
    retryDelayMs: 1,
    timeoutMs: 10_000,
    onProgress: () => {},
    ...options,
  });
  return (maxBytes = 10_000) =>
    fetchUrl({ url: `${baseUrl}/telechargement`, maxBytes, parseBody: String });
};

describe('against a server', () => {
  const startServer = async () => {
    const server = await startSourceServer(copySampleSources('bdpm').sourceDirectory);
    onTestFinished(server.stopServer);
    return server;
  };

  it.each([503, 429])('succeeds after two responses with status %d', async status => {
    const server = await startServer();
    server.injectFault('download page', response => response.writeHead(status).end(), 2);
    await expect(setUpFetcher(server.baseUrl)()).resolves.toContain('Date de mise à jour');
  });

  it('does not retry a missing resource', async () => {
    const server = await startServer();
    server.injectFault('download page', response => response.writeHead(404).end(), 1);
    await expect(setUpFetcher(server.baseUrl)()).rejects.toThrow('HTTP status 404');
  });

  it('times out on a response that never ends', async () => {
    const server = await startServer();
    server.injectFault('download page', response => response.write('<'));
    const fetchPage = setUpFetcher(server.baseUrl, { timeoutMs: 50 });
    await expect(fetchPage()).rejects.toThrow('timeout after 50 ms');
  });

  it('refuses a response over the size limit', async () => {
    const server = await startServer();
    await expect(setUpFetcher(server.baseUrl)(100)).rejects.toThrow('the limit of 100 bytes');
  });
});

describe('on a fake clock', () => {
  const recordRequestTimes = (responseInit: ResponseInit) => {
    vi.useFakeTimers({ now: 1_000_000 });
    const requestTimes: number[] = [];
    vi.stubGlobal('fetch', async () => {
      requestTimes.push(Date.now() - 1_000_000);
      return new Response('', responseInit);
    });
    onTestFinished(() => {
      vi.useRealTimers();
      vi.unstubAllGlobals();
    });
    return requestTimes;
  };

  const settleRequests = (...requests: Promise<string>[]) =>
    Promise.all([Promise.allSettled(requests), vi.advanceTimersByTimeAsync(60_000)]);

  it('spaces requests by the rate limit', async () => {
    const requestTimes = recordRequestTimes({ status: 200 });
    const fetchPage = setUpFetcher('http://source.invalid', { requestsPerSecond: 4 });
    await settleRequests(fetchPage(), fetchPage(), fetchPage());
    expect(requestTimes).toEqual([0, 250, 500]);
  });

  it('doubles the delay between retries', async () => {
    const requestTimes = recordRequestTimes({ status: 503 });
    await settleRequests(setUpFetcher('http://source.invalid', { retryDelayMs: 1000 })());
    expect(requestTimes).toEqual([0, 1000, 3000]);
  });

  it('adds the delay that Retry-After asks for', async () => {
    const requestTimes = recordRequestTimes({ status: 429, headers: { 'retry-after': '7' } });
    await settleRequests(setUpFetcher('http://source.invalid', { retryDelayMs: 1000 })());
    expect(requestTimes).toEqual([0, 8000, 17_000]);
  });
});
