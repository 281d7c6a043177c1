import {
  createPresentationRow,
  createTestCatalog,
  TEST_CIS,
} from '../../../test/createTestCatalog';
import { isCompleteTypedCode, resolveScan, resolveTypedCode } from './resolveScan';

const CIP13 = '3400990000016';
const FOUND = { kind: 'found', cis: TEST_CIS, cip13: CIP13 };

let database;

beforeAll(async () => {
  database = await createTestCatalog({
    presentation: [createPresentationRow({ cip13: CIP13, cip7: '9000001' })],
  });
});

describe('resolveScan', () => {
  it.each([
    ['a listed box', `010${CIP13}17270430`, FOUND],
    ['an unlisted box', '0103400930000007', { kind: 'notFound', code: '3400930000007' }],
    [
      'a wrong check digit',
      '(01)03400930000000',
      { kind: 'invalidCheckDigit', code: '3400930000000' },
    ],
    ['another product', '2000000000008', { kind: 'otherProduct' }],
    ['a URL', 'https://example.org/', { kind: 'unreadable' }],
    ['a 7-digit code, which only typing accepts', '9000001', { kind: 'unreadable' }],
  ])('resolves %s', (_description, rawValue, expected) => {
    expect(resolveScan(database, rawValue)).toEqual(expected);
  });
});

describe('resolveTypedCode', () => {
  it.each([
    ['13 digits with spaces', '34009 900 000 1 6', FOUND],
    ['a CIP7 with spaces', '900 000 1', FOUND],
    ['an unlisted CIP7', '9000002', { kind: 'notFound', code: '9000002' }],
    ['a mistyped digit', '3400990000116', { kind: 'invalidCheckDigit', code: '3400990000116' }],
    ['an incomplete code', '34009900', { kind: 'unreadable' }],
  ])('resolves %s', (_description, typedText, expected) => {
    expect(resolveTypedCode(database, typedText)).toEqual(expected);
  });
});

describe('isCompleteTypedCode', () => {
  it.each(['9000001', ' 34009 900\u00a0000 1 6 '])('accepts "%s"', typedText => {
    expect(isCompleteTypedCode(typedText)).toBe(true);
  });

  it.each(['', '900000', '340099000001', '34009900000166', '900000A'])(
    'refuses "%s"',
    typedText => {
      expect(isCompleteTypedCode(typedText)).toBe(false);
    },
  );
});
