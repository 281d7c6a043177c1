import { hasValidCheckDigit } from '../../../server/contract/checkDigit';
import { readGtin } from './readGtin';

export type ParsedBarcode =
  | { kind: 'cip13'; cip13: string; hasValidCheckDigit: boolean }
  | { kind: 'otherProduct' }
  | { kind: 'unreadable' };

/** Packaging level 0 (the box itself), then the prefix of French medicines. */
const MEDICINE_GTIN_PREFIX = '03400';

export const parseBarcode = (rawValue: string): ParsedBarcode => {
  const gtin = readGtin(rawValue);
  if (gtin === null) {
    return { kind: 'unreadable' };
  }
  if (gtin.startsWith(MEDICINE_GTIN_PREFIX)) {
    return { kind: 'cip13', cip13: gtin.slice(1), hasValidCheckDigit: hasValidCheckDigit(gtin) };
  }
  return { kind: hasValidCheckDigit(gtin) ? 'otherProduct' : 'unreadable' };
};
