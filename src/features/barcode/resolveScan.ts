import { computeCheckDigit } from '../../../server/contract/checkDigit';
import type { Database } from '../../shared/services/AppServices';
import { parseBarcode } from './parseBarcode';

export type ScanResult =
  | { kind: 'found'; cis: string; cip13: string }
  | { kind: 'notFound'; code: string }
  | { kind: 'invalidCheckDigit'; code: string }
  | { kind: 'otherProduct' }
  | { kind: 'unreadable' };

/** A CIP13 is this prefix, the CIP7 and a check digit. */
const CIP7_PREFIX = '34009';
const CIP7_LENGTH = 7;
const TYPED_CODE_PATTERN = /^(\d{7}|\d{13})$/;

const removeSpaces = (text: string) => text.replace(/\s/g, '');

export const resolveScan = (database: Database, rawValue: string): ScanResult => {
  const barcode = parseBarcode(rawValue);
  if (barcode.kind !== 'cip13') {
    return barcode;
  }
  const { cip13, hasValidCheckDigit } = barcode;
  const [presentation] = database.selectRows<{ cis: string }>(
    'SELECT cis FROM presentation WHERE cip13 = ?',
    [cip13],
  );
  if (presentation !== undefined) {
    return { kind: 'found', cis: presentation.cis, cip13 };
  }
  return { kind: hasValidCheckDigit ? 'notFound' : 'invalidCheckDigit', code: cip13 };
};

/** Whether `typedText` is 13 digits or a 7-digit CIP7, with or without spaces. */
export const isCompleteTypedCode = (typedText: string): boolean =>
  TYPED_CODE_PATTERN.test(removeSpaces(typedText));

export const resolveTypedCode = (database: Database, typedText: string): ScanResult => {
  if (!isCompleteTypedCode(typedText)) {
    return { kind: 'unreadable' };
  }
  const code = removeSpaces(typedText);
  if (code.length !== CIP7_LENGTH) {
    return resolveScan(database, code);
  }
  const digits = CIP7_PREFIX + code;
  const result = resolveScan(database, `${digits}${computeCheckDigit(digits)}`);
  return result.kind === 'found' ? result : { kind: 'notFound', code };
};
