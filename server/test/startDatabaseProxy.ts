import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

/** Forwards TCP connections to PostgreSQL, so that a test can cause an outage of its own. */
export const startDatabaseProxy = async (databaseUrl: string) => {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  const server = createServer(client => {
    const upstream = connect(target);
    client.pipe(upstream).pipe(client);
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('error', () => socket.destroy());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  url.host = `127.0.0.1:${port}`;

  const stopProxy = async () => {
    sockets.forEach(socket => socket.destroy());
    await new Promise(resolve => server.close(resolve));
  };
  onTestFinished(stopProxy);

  return {
    databaseUrl: url.href,
    stopProxy,
    restartProxy: () => once(server.listen(port, '127.0.0.1'), 'listening'),
    /** Existing connections stay open and never answer again. New ones work. */
    freezeConnections: () => sockets.forEach(socket => socket.unpipe().resume()),
  };
};
