import { expect, it } from 'vitest';
import {
  buildBullet,
  buildLeafletPage,
  buildParagraph,
  convertFixture,
} from '../../../test/leafletFixtures.ts';

const PURPOSE = 'FICTIVOL est indiqué dans la toux sèche.';
const LONG_PARAGRAPH = 'Il agit en quelques heures. '.repeat(30).trim();

const buildExcerpt = (...blocks) => {
  const markup = blocks.map(block => (/^<(p|table)/.test(block) ? block : buildParagraph(block)));
  return convertFixture(buildLeafletPage({ sections: { 1: markup.join('') } })).usesExcerpt;
};

it.each([
  [['Classe pharmacothérapeutique : médicaments utilisés dans la toux - code ATC : R05DA09']],
  [['ANTITUSSIF - code ATC : R05DA09']],
  [['Classe pharmacothérapeutique', 'ANTITUSSIF', '(R : système respiratoire)']],
  [['Classe pharmacothérapeutique', 'Sans objet.', '<b>Indications thérapeutiques</b>']],
  [['<b>Dans quels cas est-il utilisé ?</b>']],
])('skips the opening labels %j', labels => {
  expect(buildExcerpt(...labels, PURPOSE)).toBe(PURPOSE);
});

it('keeps a sentence that shares a paragraph with the class line', () => {
  expect(buildExcerpt(`Classe pharmacothérapeutique : antitussif<br>${PURPOSE}`)).toBe(PURPOSE);
});

it('quotes a short opening before the purpose', () => {
  expect(buildExcerpt('FICTIVOL est un sirop.', PURPOSE)).toBe(
    `FICTIVOL est un sirop.\n${PURPOSE}`,
  );
});

it('starts at the purpose when the opening is long', () => {
  expect(buildExcerpt(LONG_PARAGRAPH, PURPOSE)).toBe(PURPOSE);
});

it('reads what the medicine acts against as its purpose', () => {
  const purpose = 'FICTIVOL agit contre le virus de la grippe.';
  expect(buildExcerpt(purpose, LONG_PARAGRAPH, `${LONG_PARAGRAPH} ${PURPOSE}`)).toBe(purpose);
});

it('keeps an ordinal suffix on the baseline', () => {
  expect(buildExcerpt('Brûlures du 2<sup>nd</sup> degré.')).toBe('Brûlures du 2nd degré.');
});

it('stops before a paragraph that does not fit', () => {
  expect(buildExcerpt(PURPOSE, LONG_PARAGRAPH)).toBe(PURPOSE);
});

it('stops before the standard referral to a doctor', () => {
  expect(buildExcerpt(PURPOSE, 'Vous devez vous adresser à votre médecin.')).toBe(PURPOSE);
});

it('quotes a list whole, whatever the target length', () => {
  expect(
    buildExcerpt('Il est indiqué dans :', buildBullet(LONG_PARAGRAPH), buildBullet('la toux.')),
  ).toBe(`Il est indiqué dans :\n• ${LONG_PARAGRAPH}\n• la toux.`);
});

it('never ends on a colon', () => {
  expect(buildExcerpt(PURPOSE, 'Les doses sont :', '<table><tr><td>a<td>b</table>')).toBe(PURPOSE);
});

it('writes scripts as Unicode', () => {
  expect(buildExcerpt('10<sup>6</sup> UI de B<sub>12</sub>')).toBe('10⁶ UI de B₁₂');
});

it.each(['10<sup>N</sup>', '<s>4</s>'])('is empty when plain text would change %s', dose => {
  expect(buildExcerpt(`Il est indiqué à ${dose} UI.`)).toBe('');
});
