import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { mapSearchText, normalizeSearchText } from './normalizeSearchText.ts';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

const sourceArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom(..."aEéÏœÆßµİΣﬁ⁶₂%_-’'.,/ \u00a0\u0301\u00ad00015") }),
  fc.string({ unit: 'binary' }),
);

const getSourceText = (source: string, normalizedPart: string) => {
  const { text, sourceStarts, sourceEnds } = mapSearchText(source);
  const start = text.indexOf(normalizedPart);
  return source.slice(sourceStarts[start], sourceEnds[start + normalizedPart.length - 1]);
};

describe('normalizeSearchText', () => {
  it.each([
    ['case and accents', 'GÉLULE à Croquer', 'gelule a croquer'],
    ['combining accents', 'ge\u0301lule', 'gelule'],
    ['ligatures', 'Œstrogène, cæcum, ﬁbre', 'oestrogene caecum fibre'],
    ['hyphens and apostrophes', "co-calmex l’enfant d'eau", 'co calmex l enfant d eau'],
    ['soft hyphens', 'somno\u00adlence', 'somnolence'],
    ['repeated separators', '  a \t/ (b) + c\u0000', 'a b c'],
    ['the micro sign and the Greek mu', 'µg μg', 'μg μg'],
    ['a number next to its unit', '500mg/5ml', '500 mg 5 ml'],
    ['both decimal separators', '2,5 2.5', '2.5 2.5'],
    ['redundant decimal zeros', '0,50 mg 1,0 mg', '0.5 mg 1 mg'],
    ['thousands with spaces', '10 000 UI 1\u202f500\u00a0000 UI', '10000 ui 1500000 ui'],
    ['thousands with dots', '750.000 UI 1.000.000', '750000 ui 1000000'],
    ['subscripts', 'B₁₂', 'b 12'],
    ['SQL wildcards as text', '5% a_b', '5 % a _ b'],
  ])('normalises %s', (_description, source, expected) => {
    expect(normalizeSearchText(source)).toBe(expected);
  });

  it.each([
    ['an exponent', '2 x 10⁶ UI', '2 x 10 6 ui'],
    ['a vitamin number', 'D3 500 mg', 'd 3 500 mg'],
    ['a brand number before 100', 'INSULEX 30 100 UI/ml', 'insulex 30 100 ui ml'],
    ['two strengths', '5/160', '5 160'],
    ['a number before a longer one', '2 1000', '2 1000'],
    ['three decimals', '0.125 2.500', '0.125 2.5'],
    ['zeros that count', '0,05 10 100,0', '0.05 10 100'],
    ['an English thousand', '100,000', '100.000'],
  ])('does not turn %s into another dose', (_description, source, expected) => {
    expect(normalizeSearchText(source)).toBe(expected);
  });

  it('returns non-empty words separated by single spaces', () => {
    fc.assert(
      fc.property(sourceArbitrary, source => {
        expect(normalizeSearchText(source)).toMatch(/^(\S+( \S+)*)?$/);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives French text the same result in upper case and decomposed', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'abéèçïôœæ -,') }), source => {
        expect(normalizeSearchText(source.toUpperCase().normalize('NFD'))).toBe(
          normalizeSearchText(source),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('mapSearchText', () => {
  it.each([
    ['un Œdème', 'oed', 'Œd'],
    ['cafe\u0301 noir', 'cafe', 'cafe\u0301'],
    ['(dose : 500mg)', '500 mg', '500mg'],
    ['HEPAREX 10 000 UI', '10000', '10 000'],
    ['de 0,50 mg', '0.5', '0,50'],
  ])('maps a match in "%s" back to its source', (source, normalizedPart, expected) => {
    expect(getSourceText(source, normalizedPart)).toBe(expected);
  });

  it('returns the text of normalizeSearchText, with a range for each code unit', () => {
    fc.assert(
      fc.property(sourceArbitrary, source => {
        const { text, sourceStarts, sourceEnds } = mapSearchText(source);

        expect(text).toBe(normalizeSearchText(source));
        expect([sourceStarts.length, sourceEnds.length]).toEqual([text.length, text.length]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('maps each word to source text that normalises to that word', () => {
    fc.assert(
      fc.property(sourceArbitrary, source => {
        const { text, sourceStarts, sourceEnds } = mapSearchText(source);

        for (const { 0: word, index } of text.matchAll(/\S+/g)) {
          const sourceWord = source.slice(sourceStarts[index], sourceEnds[index + word.length - 1]);
          expect(normalizeSearchText(sourceWord)).toBe(word);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the offsets in source order', () => {
    fc.assert(
      fc.property(sourceArbitrary, source => {
        const { sourceStarts, sourceEnds } = mapSearchText(source);

        expect(sourceStarts).toEqual(sourceStarts.toSorted((left, right) => left - right));
        expect(sourceEnds).toEqual(sourceEnds.toSorted((left, right) => left - right));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
