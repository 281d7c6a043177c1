import { formatCip13 } from './formatCip13';

describe('formatCip13', () => {
  it('groups the digits as boxes print them', () => {
    expect(formatCip13('3400930000007')).toBe('34009 300 000 0 7');
  });

  it('leaves a CIP7 unchanged', () => {
    expect(formatCip13('9000001')).toBe('9000001');
  });
});
