import { once } from 'node:events';
import { createServer } from 'node:net';

/** Returns the port in the environment variable `settingName`, after checking that it is free. */
export const readFreePort = async (settingName: string, defaultPort: number): Promise<number> => {
  const text = process.env[settingName] ?? String(defaultPort);
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${settingName} must be an integer from 1 to 65535, but is "${text}".`);
  }
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot listen on port ${port} (${code}). Stop the process that uses it, or set ${settingName} to another port.`,
    );
  });
  await once(server.close(), 'close');
  return port;
};
