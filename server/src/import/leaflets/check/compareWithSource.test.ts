import { expect, it } from 'vitest';
import {
  buildFontSpan,
  buildLeafletPage,
  convertFixture,
} from '../../../../test/leafletFixtures.ts';
import { compareWithSource } from './compareWithSource.ts';

const dosage = `<p>Ne pas dépasser 10<sup>3</sup> UI si ${buildFontSpan('Symbol', '£')} 2,5 kg.</p>`;
const bytes = buildLeafletPage({ sections: { 3: dosage } });

it('reports a dose that moved to another column', () => {
  const table = '<table><tr><td>Enfant<td>5 mg<td><tr><td>Adulte<td>10 mg<td>20 mg</table>';
  const tableBytes = buildLeafletPage({ sections: { 3: table } });
  const leaflet = convertFixture(tableBytes);
  leaflet.sections[2].html = table.replace('<td>5 mg<td>', '<td><td>5 mg');
  expect(compareWithSource(tableBytes, leaflet)).toEqual([expect.stringMatching(/^dosage/)]);
});

it.each([
  ['a lost word', 'pas ', ''],
  ['swapped words', 'Ne pas', 'pas Ne'],
  ['a flattened superscript', '<sup>3</sup>', '3'],
  ['a wrong symbol', '≤', '≥'],
  ['a lost decimal comma', '2,5', '25'],
  ['added text', 'kg.', 'kg. Haut de page'],
])('reports %s', (_description, original, replacement) => {
  const leaflet = convertFixture(bytes);
  leaflet.sections[2].html = leaflet.sections[2].html.replace(original, replacement);
  expect(compareWithSource(bytes, leaflet)).toEqual([expect.stringMatching(/^dosage: expected/)]);
});
