import { describe, expect, it } from 'vitest';

import { sortMedications } from './searchIndex.ts';

const sortNames = (names: string[]) =>
  sortMedications(names.map(name => ({ name, cis: '90000001' }))).map(({ name }) => name);

describe('sortMedications', () => {
  it.each([
    ['ignores case and accents', ['Ébrex', 'ECOVAL', 'fenol']],
    ['puts a word before its extensions', ['CALM', 'CALM 5 mg', 'CALM FORT', 'CALMEX']],
    ['orders integers by value', ['CALM 25 mg', 'CALM 100 mg', 'CALM 1000 mg', 'CALM 10 000 UI']],
    ['orders decimals by value', ['CALM 0,125 mg', 'CALM 0,25 mg', 'CALM 2 mg', 'CALM 2,5 mg']],
  ])('%s', (_description, expected) => {
    expect(sortNames(expected.toReversed())).toEqual(expected);
  });

  it('orders equal names by CIS', () => {
    const rows = ['90000002', '90000001'].map(cis => ({ cis, name: 'CALM' }));

    expect(sortMedications(rows).map(({ cis }) => cis)).toEqual(['90000001', '90000002']);
  });
});
