import { FieldError, parseHttpUrl, parseRequiredText } from './fields.ts';

type HasLink = { hasCode: string; url: string };

/** An evaluation without a usable link gets the medication's page instead. */
export const parseHasLinkRow = ([hasCode = '', url = '']: string[]): HasLink | string => {
  if (url !== '' && !URL.canParse(url)) {
    throw new FieldError('link', url, 'a URL');
  }
  return parseHttpUrl(url) === null
    ? 'not an HTTP(S) URL'
    : { hasCode: parseRequiredText('HAS code', hasCode), url };
};

/** Keeps the first URL of a HAS code that has several. */
export const indexHasLinks = (links: HasLink[]): Map<string, string> =>
  new Map(links.toReversed().map(({ hasCode, url }) => [hasCode, url]));
