import { describe, expect, it } from 'vitest';

import { computeCheckDigit, hasValidCheckDigit } from './checkDigit.ts';

describe('computeCheckDigit', () => {
  it.each([
    ['340093000000', 7],
    ['0340093000000', 7],
    ['03600029145', 2],
    ['000000000000', 0],
  ])('completes %s with %i', (digits, expected) => {
    expect(computeCheckDigit(digits)).toBe(expected);
  });
});

describe('hasValidCheckDigit', () => {
  it('accepts exactly one last digit', () => {
    const codes = [...'0123456789'].map(digit => `340093000000${digit}`);

    expect(codes.filter(hasValidCheckDigit)).toEqual(['3400930000007']);
  });
});
