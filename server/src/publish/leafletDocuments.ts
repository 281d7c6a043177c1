import { gunzipSync, gzipSync } from 'node:zlib';

import { computeHash } from '../computeHash.ts';
import type { Session } from '../database/withSession.ts';
import type { Leaflet } from '../http/apiSchemas.ts';

/** Stores the response of `GET /leaflets/{cis}` and returns its hash. */
export const storeLeafletDocument = async (
  { database }: Session,
  leaflet: Leaflet,
  usesExcerpt: string,
): Promise<string> => {
  const json = JSON.stringify(leaflet);
  const hash = computeHash(json, usesExcerpt);
  await database
    .insertInto('leaflet_document')
    .values({
      hash,
      updated_at: leaflet.updatedAt,
      source_url: leaflet.sourceUrl,
      uses_excerpt: usesExcerpt,
      gzipped_bytes: gzipSync(json),
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return hash;
};

/** Stores a copy of a document that links to `sourceUrl`, from its illustrations too. */
export const relinkLeafletDocument = async (
  session: Session,
  hash: string,
  sourceUrl: string,
): Promise<string> => {
  const { gzipped_bytes, source_url, uses_excerpt } = await session.database
    .selectFrom('leaflet_document')
    .selectAll()
    .where('hash', '=', hash)
    .executeTakeFirstOrThrow();
  const json = gunzipSync(gzipped_bytes).toString().replaceAll(source_url, sourceUrl);
  return storeLeafletDocument(session, JSON.parse(json), uses_excerpt);
};
