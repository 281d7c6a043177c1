import { bindUnits } from './bindUnits';

it.each([
  ['CALMOREX 500 mg', 'CALMOREX 500~mg'],
  ['FLUXA 10 000 UI (100 mg)/1 ml', 'FLUXA 10~000~UI (100~mg)/1~ml'],
  ['DERMAL 2,5 % gel', 'DERMAL 2,5~% gel'],
  ['THYRONEL 25 microgrammes', 'THYRONEL 25~microgrammes'],
  ['boîte de 8 gélules', 'boîte de 8 gélules'],
])('formats "%s" as "%s", where ~ is a no-break space', (text, expected) => {
  expect(bindUnits(text).replaceAll('\u00a0', '~')).toBe(expected);
});
