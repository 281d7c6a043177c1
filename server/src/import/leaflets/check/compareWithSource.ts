import type { ConvertedLeaflet } from '../convertLeaflet.ts';
import { ANY_SYMBOL, extractHtmlLines, extractSourceText } from './extractSourceText.ts';

const CONTEXT_TOKEN_COUNT = 6;
const BULLETS_PATTERN = /^(?:[•·] ?|[o▪➢](?: |$)|[-–−](?: |$|(?=\p{L})))+/u;

/** Splits lines into words, numbers and single symbols, without layout that the converter changes. */
const tokenize = (lines: string[]): string[] =>
  lines.flatMap(
    line =>
      line
        .normalize('NFC')
        .replace(/[\u00AD\u200B]/g, '')
        .replace(BULLETS_PATTERN, '')
        .replace(/^(\d+) ?[.)] /, '$1. ')
        .replace(/[.…]{5,}(?: [.…]{2,})*/g, '…')
        .match(/[\p{L}\p{N}]+|\S/gu) ?? [],
  );

const isSameToken = (expected: string | undefined, actual: string | undefined): boolean =>
  expected === actual || (expected === ANY_SYMBOL && /^[^\x20-\xFF]$/u.test(actual ?? ''));

const findDifference = (sourceLines: string[], htmlLines: string[]): string | undefined => {
  const expectedTokens = tokenize(sourceLines);
  const actualTokens = tokenize(htmlLines);
  for (let index = 0; index < Math.max(expectedTokens.length, actualTokens.length); index++) {
    if (!isSameToken(expectedTokens[index], actualTokens[index])) {
      const formatContext = (tokens: string[]) =>
        tokens
          .slice(Math.max(index - CONTEXT_TOKEN_COUNT, 0), index + CONTEXT_TOKEN_COUNT)
          .join(' ');
      return `expected "${formatContext(expectedTokens)}", found "${formatContext(actualTokens)}"`;
    }
  }
  return undefined;
};

/** Returns the first difference in each part of `leaflet` from the source file's `bytes`. */
export const compareWithSource = (bytes: Buffer, leaflet: ConvertedLeaflet): string[] => {
  const source = extractSourceText(bytes);
  const parts = [
    {
      key: 'introduction',
      html: leaflet.introductionHtml,
      heading: '',
      lines: source.introduction,
    },
    ...leaflet.sections.map((section, index) => ({
      ...section,
      ...(source.sections[index] ?? { heading: '', lines: [] }),
    })),
  ];
  return parts.flatMap(({ key, html, heading, lines }) => {
    const htmlLines = extractHtmlLines(html);
    const hasKeptHeading = htmlLines[0] === heading;
    const difference = findDifference(hasKeptHeading ? [heading, ...lines] : lines, htmlLines);
    return difference === undefined ? [] : [`${key}: ${difference}`];
  });
};
