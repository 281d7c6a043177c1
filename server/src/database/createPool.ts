import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

// By default, pg converts a date to a `Date` at local midnight.
pg.types.setTypeParser(pg.types.builtins.DATE, date => date);

// A lost connection rejects its current or next query, which reports the failure. Without a
// listener, the event that accompanies it would end the process.
const ignoreError = () => {};

export const createPool = (config: pg.PoolConfig): pg.Pool =>
  new pg.Pool({ connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, keepAlive: true, ...config })
    .on('error', ignoreError)
    .on('connect', client => client.on('error', ignoreError));
