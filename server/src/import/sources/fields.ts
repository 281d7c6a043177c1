import { decodeHTMLStrict } from 'entities';
import { z } from 'zod';
import { hasValidCheckDigit } from '../../../contract/checkDigit.ts';

/** An invalid value in a row. `collectRecords` adds the file and line. */
export class FieldError extends Error {
  constructor(column: string, value: string, expected: string) {
    super(`invalid ${column} ${JSON.stringify(value.slice(0, 80))}: expected ${expected}`);
  }
}

const createCodeParser = (column: string, digitCount: number) => {
  const pattern = new RegExp(`^\\d{${digitCount}}$`);
  return (value: string): string => {
    if (!pattern.test(value)) {
      throw new FieldError(column, value, `${digitCount} digits`);
    }
    return value;
  };
};

export const parseCis = createCodeParser('CIS', 8);
export const parseCip7 = createCodeParser('CIP7', 7);
export const parseCip13 = createCodeParser('CIP13', 13);

/** Returns why the scanner could never find `cip13`, or undefined when it could. */
export const findCip13SkipReason = (cip13: string): string | undefined => {
  if (!cip13.startsWith('3400')) {
    return 'CIP13 without the 3400 prefix';
  }
  return hasValidCheckDigit(cip13) ? undefined : 'invalid CIP13 check digit';
};

export const parseRequiredText = (column: string, value: string): string => {
  if (value === '') {
    throw new FieldError(column, value, 'a value');
  }
  return value;
};

export const parseInteger = (column: string, value: string): number => {
  if (!/^\d{1,9}$/.test(value)) {
    throw new FieldError(column, value, 'an integer');
  }
  return Number(value);
};

export const parseEnum = <Value>(
  column: string,
  value: string,
  valueSet: Readonly<Record<string, Value>>,
): Value => {
  if (!Object.hasOwn(valueSet, value)) {
    throw new FieldError(column, value, `one of ${JSON.stringify(Object.keys(valueSet))}`);
  }
  return valueSet[value] as Value;
};

// PostgreSQL has no year 0000.
const DATE_PATTERNS = {
  YYYYMMDD: /^(?<year>[12]\d{3})(?<month>\d\d)(?<day>\d\d)$/,
  'DD/MM/YYYY': /^(?<day>\d\d)\/(?<month>\d\d)\/(?<year>[12]\d{3})$/,
  'YYYY-MM-DD': /^(?<year>[12]\d{3})-(?<month>\d\d)-(?<day>\d\d)(?:[T ][\d:.+Z-]+)?$/,
};
type DateFormat = keyof typeof DATE_PATTERNS;

/** Returns the date as YYYY-MM-DD, without any time of day. */
export const parseDate = (column: string, value: string, ...formats: DateFormat[]): string => {
  for (const format of formats) {
    const parts = DATE_PATTERNS[format].exec(value)?.groups;
    const date = parts && `${parts.year}-${parts.month}-${parts.day}`;
    if (date && z.regexes.date.test(date)) {
      return date;
    }
  }
  throw new FieldError(column, value, `a date as ${formats.join(' or ')}`);
};

export const parseOptionalDate: (...args: Parameters<typeof parseDate>) => string | null = (
  column,
  value,
  ...formats
) => (value === '' ? null : parseDate(column, value, ...formats));

/** Returns null for any other scheme, because the app hands these links to the operating system. */
export const parseHttpUrl = (value: string): string | null =>
  /^https?:\/\/[^\s/]\S*$/.test(value) ? value : null;

/** Returns the target of the first link in `html`, if that is an HTTP(S) URL. */
export const findLinkUrl = (html: string): string | null =>
  parseHttpUrl(decodeHTMLStrict(/\shref=(['"])(.*?)\1[\s>]/.exec(html)?.[2]?.trim() ?? ''));
