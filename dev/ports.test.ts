import { once } from 'node:events';
import { createServer } from 'node:net';

import { readFreePort } from './ports';

const startServer = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { port: server.address().port, stopServer: () => once(server.close(), 'close') };
};

afterEach(() => delete process.env.TEST_PORT);

it('returns the default port when it is free', async () => {
  const { port, stopServer } = await startServer();
  await stopServer();

  expect(await readFreePort('TEST_PORT', port)).toBe(port);
});

it('names the setting to change when the port is in use', async () => {
  const { port, stopServer } = await startServer();

  await expect(readFreePort('TEST_PORT', port).finally(stopServer)).rejects.toThrow(
    `Cannot listen on port ${port} (EADDRINUSE). Stop the process that uses it, or set TEST_PORT`,
  );
});

it('refuses a setting that is not a port', async () => {
  process.env.TEST_PORT = 'http';

  await expect(readFreePort('TEST_PORT', 1)).rejects.toThrow('TEST_PORT must be an integer');
});
