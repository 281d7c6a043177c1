import { parseHttpUrl } from './fields.ts';

type HasLink = { hasCode: string; url: string };

export const parseHasLinkRow = ([hasCode = '', url = '']: string[]): HasLink | string =>
  parseHttpUrl(url) === null ? 'not an HTTP(S) URL' : { hasCode, url };

/** A few opinions have several pages, and the first that is listed wins. */
export const indexHasLinks = (links: HasLink[]): Map<string, string> =>
  new Map(links.toReversed().map(({ hasCode, url }) => [hasCode, url]));
