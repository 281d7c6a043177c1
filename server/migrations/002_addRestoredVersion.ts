import { type Kysely, sql } from 'kysely';

export const up = async (database: Kysely<unknown>): Promise<void> => {
  await sql`ALTER TABLE catalog_version ADD restored_version integer`.execute(database);
};
