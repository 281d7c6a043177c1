import { expect, it } from 'vitest';
import { convertEvaluationText, convertToPlainText } from './plainText.ts';

it.each([
  ['keeps an exponent', '2 x 10<sup>6</sup> UI', '2 x 10⁶ UI'],
  ['keeps a negative exponent', '10<SUP>-12</SUP>', '10⁻¹²'],
  ['keeps a decimal exponent', '10<sup>3,7</sup> DICC50', '10^(3,7) DICC50'],
  ['turns breaks into one line feed', 'dans : <br><br>• un<br />• deux', 'dans :\n• un\n• deux'],
  ['keeps comparison signs', 'âge <65 ans et poids > 40 kg', 'âge <65 ans et poids > 40 kg'],
  ['keeps a comparison with a letter', 'dose <a 5 mg ou >10 mg', 'dose <a 5 mg ou >10 mg'],
  ['drops a stray paragraph tag', '<p>5,45 mg', '5,45 mg'],
  ['decodes an upper-cased entity', 'POUR L&RSQUO;ENZYME', 'POUR L’ENZYME'],
  ['keeps a bare ampersand', 'DUVAL&COPY & FILS', 'DUVAL&COPY & FILS'],
  ['undoubles quotes', 'à la ""demande""', 'à la "demande"'],
  ['marks a lost character without guessing it', 'poids ¿ 40 kg', 'poids [?] 40 kg'],
  ['marks a control character', 'vaso\x02occlusives', 'vaso[?]occlusives'],
])('%s', (_name, field, expected) => {
  expect(convertToPlainText(field)).toBe(expected);
});

it('drops only the final semicolon of an evaluation', () => {
  expect(convertEvaluationText('un ; deux. ;')).toBe('un ; deux.');
});
