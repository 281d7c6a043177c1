import fc from 'fast-check';

import { computeCheckDigit } from '../../../server/contract/checkDigit';
import { parseBarcode } from './parseBarcode';

const GS = '\u001d';
const CIP13 = '3400990000016';
const OTHER_CIP13 = '3400990000023';
const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

const appendCheckDigit = (digits: string) => `${digits}${computeCheckDigit(digits)}`;

describe('parseBarcode', () => {
  it.each([
    ['an EAN-13', CIP13],
    ['a GTIN-14', `0${CIP13}`],
    ['a GTIN, an expiry and a batch', `010${CIP13}1727043010AB12`],
    ['a serial and a batch before the expiry', `010${CIP13}215550001234${GS}10LOT42${GS}17270430`],
    ['a leading group separator', `${GS}010${CIP13}1727043010AB12`],
    ['fields whose separators the decoder dropped', `010${CIP13}10AB1217270430`],
    ['a DataMatrix symbology identifier', `]d2010${CIP13}`],
    ['a GS1-128 symbology identifier', `]C1010${CIP13}`],
    ['a GTIN in last position', `10AB12${GS}17270430010${CIP13}`],
    ['a serial that contains another GTIN', `21010${OTHER_CIP13}${GS}010${CIP13}`],
    ['an expiry on day 00', `010${CIP13}17280200`],
    ['an unknown identifier after the GTIN', `010${CIP13}9912345`],
    ['the human-readable form', `(17)270430 (01) 0${CIP13} (10)AB12`],
    ['a GS1 Digital Link', `https://example.org/01/0${CIP13}?17=270430`],
    ['a GS1 Digital Link with qualifiers', `https://example.org/p/01/0${CIP13}/10/01/21/5`],
    ['a trailing line feed', `${CIP13}\r\n`],
  ])('reads the CIP13 of %s', (_description, rawValue) => {
    expect(parseBarcode(rawValue)).toEqual({
      kind: 'cip13',
      cip13: CIP13,
      hasValidCheckDigit: true,
    });
  });

  it('keeps the digits of a CIP13 whose check digit is wrong', () => {
    expect(parseBarcode('(01)03400930000000')).toEqual({
      kind: 'cip13',
      cip13: '3400930000000',
      hasValidCheckDigit: false,
    });
  });

  it.each([
    ['a UPC-A with a leading zero', appendCheckDigit('001234500000')],
    ['a UPC-A', appendCheckDigit('01234500000')],
    ['an EAN-8', appendCheckDigit('2000000')],
    ['a pharmacy product with prefix 3401', appendCheckDigit('340199000001')],
    ['another packaging level', `01${appendCheckDigit('1340099000001')}`],
  ])('reports %s as another product', (_description, rawValue) => {
    expect(parseBarcode(rawValue)).toEqual({ kind: 'otherProduct' });
  });

  it.each([
    ['an empty value', ''],
    ['a truncated GTIN', '01034009900'],
    ['a foreign GTIN with a wrong check digit', '2000000000001'],
    ['an unrelated URL', 'https://example.org/'],
    ['a URL with a GTIN in its query', `https://example.org/?next=/01/0${CIP13}`],
    ['a serial alone that contains a GTIN', `21010${CIP13}`],
    ['a batch that runs into the GTIN', `10AB12010${CIP13}`],
    ['a truncated field before the GTIN', `172704${GS}010${CIP13}`],
    ['text before the GTIN', `box${GS}010${CIP13}`],
    ['two different human-readable GTINs', `(21)(01)0${OTHER_CIP13}(01)0${CIP13}`],
  ])('reports %s as unreadable', (_description, rawValue) => {
    expect(parseBarcode(rawValue)).toEqual({ kind: 'unreadable' });
  });
});

describe('parseBarcode properties', () => {
  const cip13Arbitrary = fc.stringMatching(/^3400\d{8}$/).map(appendCheckDigit);
  const freeTextArbitrary = fc.oneof(
    fc.stringMatching(/^[A-Za-z0-9/.-]{1,20}$/),
    fc.stringMatching(/^[A-Z0-9]{0,4}0103400\d{9}$/),
  );
  const otherFieldsArbitrary = fc.tuple(
    fc.stringMatching(/^17\d{6}$/),
    fc.stringMatching(/^11\d{6}$/),
    freeTextArbitrary.map(batch => `10${batch}${GS}`),
    freeTextArbitrary.map(serial => `21${serial}${GS}`),
  );
  const boxArbitrary = fc
    .tuple(cip13Arbitrary, otherFieldsArbitrary, fc.constantFrom('', GS, ']d2', ']C1'))
    .chain(([cip13, otherFields, prefix]) =>
      fc
        .shuffledSubarray([`010${cip13}`, ...otherFields], { minLength: otherFields.length + 1 })
        .map(fields => ({ cip13, rawValue: prefix + fields.join('') })),
    );

  it('reads the GTIN in any field order', () => {
    fc.assert(
      fc.property(boxArbitrary, ({ cip13, rawValue }) => {
        expect(parseBarcode(rawValue)).toEqual({ kind: 'cip13', cip13, hasValidCheckDigit: true });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never returns another code when the value is cut or loses its separators', () => {
    fc.assert(
      fc.property(boxArbitrary, fc.nat(90), ({ cip13, rawValue }, length) => {
        const results = [rawValue.slice(0, length), rawValue.replaceAll(GS, '')].map(parseBarcode);

        expect(results.filter(result => result.kind === 'cip13' && result.cip13 !== cip13)).toEqual(
          [],
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns a result for any string', () => {
    const rawValueArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({
        unit: fc.constantFrom('01', '03400', '17', '9', '(', ')', GS, ']d2', 'https://', '/'),
      }),
    );

    fc.assert(
      fc.property(rawValueArbitrary, rawValue => {
        expect(['cip13', 'otherProduct', 'unreadable']).toContain(parseBarcode(rawValue).kind);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
