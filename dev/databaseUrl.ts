/** A development login for a PostgreSQL server on this computer. Production never uses it. */
export const DEFAULT_DATABASE_URL = 'postgres://noticlair:noticlair@127.0.0.1:5432/noticlair';

export const databaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
