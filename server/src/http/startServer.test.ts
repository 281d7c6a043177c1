import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { describe, expect, it, vi } from 'vitest';

import { createSourceDirectory } from '../../test/createSourceDirectory.ts';
import { lockTable } from '../../test/lockTable.ts';
import { startDatabaseProxy } from '../../test/startDatabaseProxy.ts';
import { startTestServer } from '../../test/startTestServer.ts';
import { useTestDatabase } from '../../test/useTestDatabase.ts';

const CIS = '90000001';

const database = useTestDatabase();

const publishCatalog = () => {
  const { sourceDirectory, writeLeaflet } = createSourceDirectory();
  writeLeaflet(CIS);
  return database.runImport({ sourceDirectory });
};

describe('headers', () => {
  it('sends security headers', async () => {
    const { api } = await startTestServer(database.databaseUrl);
    expect((await api.get('/health')).headers).toMatchObject({
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'strict-transport-security': expect.stringContaining('max-age'),
      'x-content-type-options': 'nosniff',
    });
  });

  it.each(['x-powered-by', 'access-control-allow-origin', 'set-cookie'])(
    'does not send %s',
    async name => {
      const { api } = await startTestServer(database.databaseUrl);
      const { headers } = await api.get('/health').set('Origin', 'https://example.org');
      expect(headers).not.toHaveProperty(name);
    },
  );
});

describe('rate limit', () => {
  const startLimitedServer = async (trustedProxyCount: number) => {
    await publishCatalog();
    const { api } = await startTestServer(database.databaseUrl, {
      environment: { RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: String(trustedProxyCount) },
    });
    await api.get('/catalog/meta').set('X-Forwarded-For', '203.0.113.1').expect(200);
    return api;
  };

  it('answers 429 with Retry-After above the limit', async () => {
    const api = await startLimitedServer(0);
    await api.get(`/leaflets/${CIS}`).expect(429).expect('Retry-After', '60');
  });

  it('counts the clients behind a trusted proxy separately', async () => {
    const api = await startLimitedServer(1);
    await api.get('/catalog/meta').set('X-Forwarded-For', '203.0.113.2').expect(200);
  });

  it.each([
    [0, '203.0.113.2'],
    [1, '203.0.113.2, 203.0.113.1'],
  ])('ignores an address that the client adds, behind %i proxies', async (proxyCount, header) => {
    const api = await startLimitedServer(proxyCount);
    await api.get('/catalog/meta').set('X-Forwarded-For', header).expect(429);
  });

  it('does not apply to the health check', async () => {
    await (await startLimitedServer(0)).get('/health').expect(200);
  });
});

describe('database outage', () => {
  it.each(['/health', '/catalog/meta', '/catalog/download', `/leaflets/${CIS}`])(
    'answers 503 for %s, then recovers without a restart',
    async path => {
      await publishCatalog();
      const proxy = await startDatabaseProxy(database.databaseUrl);
      const { api } = await startTestServer(proxy.databaseUrl);
      await api.get('/health').expect(200);
      await proxy.stopProxy();
      await api.get(path).expect(503).expect('Retry-After', '5');
      await proxy.restartProxy();
      await api.get(path).expect(200);
    },
  );

  it('replaces a connection that stops answering', async () => {
    const proxy = await startDatabaseProxy(database.databaseUrl);
    const { api } = await startTestServer(proxy.databaseUrl, { timeouts: { queryMs: 500 } });
    // On a busy machine, a working connection may also exceed the short timeout.
    const waitUntilHealthy = () =>
      vi.waitFor(() => api.get('/health').expect(200), { timeout: 20_000 });
    await waitUntilHealthy();
    proxy.freezeConnections();
    await api.get('/health').expect(503);
    await waitUntilHealthy();
  });
});

describe('log', () => {
  it('records the route pattern and the status', async () => {
    const { api, logLines, stopServer } = await startTestServer(database.databaseUrl);
    await api.get(`/leaflets/${CIS}`);
    await stopServer();
    expect(JSON.parse(logLines[0])).toEqual({
      level: 30,
      method: 'GET',
      route: '/leaflets/:cis',
      status: 404,
      durationMs: expect.any(Number),
    });
  });

  it('holds no address, user agent or CIS, on errors too', async () => {
    await publishCatalog();
    const proxy = await startDatabaseProxy(database.databaseUrl);
    const { api, logLines, stopServer } = await startTestServer(proxy.databaseUrl, {
      environment: { RATE_LIMIT_PER_MINUTE: '4', TRUSTED_PROXY_COUNT: '1' },
    });
    const sendRequest = (path: string) =>
      api.get(path).set('User-Agent', 'PrivatePhone').set('X-Forwarded-For', '203.0.113.1');

    await sendRequest(`/leaflets/${CIS}`).expect(200);
    await sendRequest(`/leaflets/${CIS}x`).expect(400);
    await sendRequest(`/leaflets/${CIS}%E0`).expect(400);
    await sendRequest('/leaflets/90000002').expect(404);
    await sendRequest(`/leaflets/${CIS}/extra`).expect(404);
    await proxy.stopProxy();
    await sendRequest('/leaflets/90000003').expect(503);
    await sendRequest(`/leaflets/${CIS}`).expect(429);
    await stopServer();

    expect(logLines).toHaveLength(8);
    expect(logLines.join('')).not.toMatch(/9000000|PrivatePhone|203\.0\.113|127\.0\.0\.1/);
  });
});

describe('connections', () => {
  it('answers 408 to a request that never completes', async () => {
    const { port } = await startTestServer(database.databaseUrl, { timeouts: { requestMs: 50 } });
    const socket = connect(port, '127.0.0.1');
    socket.write('GET /health HTTP/1.1\r\n');
    expect(await text(socket)).toMatch(/^HTTP\/1.1 408/);
  });

  it('finishes a request in progress at shutdown', async () => {
    await publishCatalog();
    const { api, stopServer } = await startTestServer(database.databaseUrl);
    const lock = await lockTable(database.databaseUrl, 'catalog_version');
    const status = api
      .get('/catalog/meta')
      .set('Connection', 'keep-alive')
      .then(response => response.status);
    await lock.waitUntilBlocked();
    const shutdown = stopServer();
    await lock.unlockTable();
    await shutdown;
    expect(await status).toBe(200);
  });

  it('closes a stalled connection at the shutdown deadline', async () => {
    const { port, stopServer } = await startTestServer(database.databaseUrl, {
      timeouts: { shutdownMs: 50 },
    });
    const socket = connect(port, '127.0.0.1');
    socket.write('GET /health HTTP/1.1\r\nHost: localhost\r\n\r\nGET /health HTTP/1.1\r\n');
    await once(socket, 'data');
    const [hadError] = await Promise.all([once(socket, 'close'), stopServer()]);
    expect(hadError).toEqual([false]);
  });

  it('names a port that is in use', async () => {
    const { port } = await startTestServer(database.databaseUrl);
    await expect(
      startTestServer(database.databaseUrl, { environment: { PORT: String(port) } }),
    ).rejects.toThrow(`PORT=${port}: EADDRINUSE`);
  });
});
