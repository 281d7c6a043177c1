import { randomBytes } from 'node:crypto';

import { Client, escapeIdentifier } from 'pg';

import { databaseUrl, DEFAULT_DATABASE_URL } from './databaseUrl';

const UNKNOWN_DATABASE_CODE = '3D000';

// The message omits the value, which can hold a password.
const parseDatabaseUrl = (): URL => {
  if (!URL.canParse(databaseUrl)) {
    throw new Error(
      'DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE, with reserved characters percent-encoded.',
    );
  }
  return new URL(databaseUrl);
};

const replaceDatabaseName = (databaseName: string): string => {
  const url = parseDatabaseUrl();
  url.pathname = `/${databaseName}`;
  return url.href;
};

const describeConnectionFailure = (error: Error & { code?: string }): string => {
  const { username, password } = new URL(DEFAULT_DATABASE_URL);
  return [
    `Cannot use PostgreSQL at ${parseDatabaseUrl().host}: ${error.message || error.code}`,
    'Start PostgreSQL, then either set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE',
    '(USER must be allowed to create databases), or create the development login as a superuser:',
    `  psql postgres -c "CREATE ROLE ${username} LOGIN CREATEDB PASSWORD '${password}'"`,
  ].join('\n');
};

const runStatement = async (connectionString: string, sql: string): Promise<void> => {
  const client = new Client({ connectionString, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await client.query(sql);
  } catch (error) {
    throw new Error(describeConnectionFailure(error as Error), { cause: error });
  } finally {
    await client.end();
  }
};

const runMaintenanceStatement = (sql: string) => runStatement(replaceDatabaseName('postgres'), sql);

/** Creates the database that `databaseUrl` names, unless it exists. */
export const ensureDatabase = async (): Promise<void> => {
  const databaseName = decodeURIComponent(parseDatabaseUrl().pathname.slice(1));
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if ((error as { cause?: { code?: string } }).cause?.code !== UNKNOWN_DATABASE_CODE) {
      throw error;
    }
    await runMaintenanceStatement(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  }
};

/** Close every connection to the database before dropping it. */
export const createTemporaryDatabase = async () => {
  const databaseName = `noticlair_temporary_${randomBytes(6).toString('hex')}`;
  await runMaintenanceStatement(`CREATE DATABASE ${databaseName}`);
  return {
    url: replaceDatabaseName(databaseName),
    dropDatabase: () => runMaintenanceStatement(`DROP DATABASE ${databaseName}`),
  };
};
