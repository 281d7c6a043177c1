import type { CompositionRecord } from '../sourceRecords.ts';

// The official names also misspell it "HOMÉPATHIQUES".
const HOMEOPATHIC_SUFFIX_PATTERN = /\s*pour pr[ée]parations? hom[ée]o?pathiques?/i;
const DILUTION_PATTERN = /\d ?(?:CH|DH)\b/;

/** Also true for the dilutions in a medication that is not registered as homeopathic. */
export const isHomeopathicDilution = ({ substanceName, strength }: CompositionRecord): boolean =>
  HOMEOPATHIC_SUFFIX_PATTERN.test(substanceName) || DILUTION_PATTERN.test(strength);

export const formatDilutionName = (substanceName: string): string =>
  `${substanceName.replace(HOMEOPATHIC_SUFFIX_PATTERN, '').toLowerCase()} (homéopathie)`;
