import { mapSearchText } from '../../../server/contract/normalizeSearchText';
import { bindUnits } from '../medication/bindUnits';
import type { TextBlock, TextFormat } from './leafletDocument';

/** One text node or line break, with the format and link that it inherits. */
export type TextFragment = { text: string; format: TextFormat; url?: string };

// A line must not start with a colon, or end inside "< 30" or "2 comprimés".
const NON_BREAKING_SPACE_PATTERN = /[«<>≤≥] | (?=[:;?!»]|°C)|\d (?=[a-zà-ÿ]{3,9}(?![a-zà-ÿ]))/g;

const trimFragments = (fragments: TextFragment[]): TextFragment[] => {
  const trimmedFragments: TextFragment[] = [];
  for (const fragment of fragments) {
    const previousText = trimmedFragments.at(-1)?.text;
    const text =
      previousText === undefined
        ? fragment.text.trimStart()
        : fragment.text.replace(/^ /, /[ \n]$/.test(previousText) ? '' : ' ');
    if (text !== '') {
      trimmedFragments.push({ ...fragment, text });
    }
  }
  return trimmedFragments;
};

/** Returns the block that starts at leaflet offset `start`, or null for blank `fragments`. */
export const createTextBlock = (
  fragments: TextFragment[],
  role: TextBlock['role'],
  start: number,
): TextBlock | null => {
  const trimmedFragments = trimFragments(fragments);
  const sourceText = trimmedFragments.map(fragment => fragment.text).join('');
  const text = bindUnits(sourceText.trimEnd()).replace(NON_BREAKING_SPACE_PATTERN, match =>
    match.replace(' ', '\u00a0'),
  );
  if (text === '') {
    return null;
  }

  const end = start + text.length;
  const runs: TextBlock['runs'] = [];
  const links: TextBlock['links'] = [];
  for (const { text: fragmentText, format, url } of trimmedFragments) {
    const runStart = runs.at(-1)?.end ?? start;
    const range = { start: runStart, end: Math.min(runStart + fragmentText.length, end) };
    if (range.start < range.end) {
      runs.push({ ...range, format });
      if (url !== undefined) {
        links.push({ ...range, target: { kind: 'url', url } });
      }
    }
  }
  return { kind: 'text', role, start, end, text, searchText: mapSearchText(text), runs, links };
};
