import fc from 'fast-check';
import { expect, it } from 'vitest';

import { splitMedicationName } from './splitMedicationName.ts';

it.each([
  ['at the first comma', 'CALMOREX 500 mg', 'comprimé, édulcoré'],
  ['after a decimal strength', 'CALMOREX 2,5 mg/0,5 ml', 'sirop'],
  ['after a strength that follows a comma', 'CALMOREX D3, 600 mg/400 UI', 'comprimé'],
  ['after the last strength of a pack', 'CALMOREX 10 mg, gélule et CALMOREX 20 mg', 'gélule'],
  ['after a list of substances', 'RHUMAVIL PARACETAMOL, DOXYLAMINE', 'comprimé'],
  ['outside brackets', 'VACCIN ORSANE (inactivé, adsorbé)', 'suspension injectable'],
  ['before a bracketed detail', 'CALMOREX 5 mg/24 heures', 'dispositif (22,4 mg / 7 cm²)'],
  ['before a dilution range', 'ARNICA LÉZOU', 'degré de dilution compris entre 2CH et 30CH'],
])('splits %s', (_description, title, formDescription) => {
  expect(splitMedicationName(`${title}, ${formDescription}`, 'form')).toEqual({
    title,
    formDescription,
  });
});

it.each([
  ['has no comma', 'CALMOREX 10 mg comprimé'],
  ['ends with its strength', 'GRIPPEX, suspension injectable, 60 microgrammes'],
  ['has its only strength in brackets', 'CALMOREX, comprimé (500 mg)'],
])('keeps a name whole when it %s', (_description, name) => {
  expect(splitMedicationName(name, 'form')).toEqual({ title: name, formDescription: 'form' });
});

it('loses nothing but one separator', () => {
  const fragment = fc.constantFrom('CALMOREX', 'gélule', '2', '5', ' mg', ',', ', ', ' ', '(', ')');
  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      const name = fragments.join('');
      const { title, formDescription } = splitMedicationName(name, '');
      expect(title + name.slice(title.length).replace(/^ *, */, '')).toBe(title + formDescription);
      expect(name.startsWith(title)).toBe(true);
    }),
    { seed: 1 },
  );
});
