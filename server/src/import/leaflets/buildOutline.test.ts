import { describe, expect, it } from 'vitest';
import {
  buildBullet,
  buildFontSpan,
  buildParagraph,
  convertSection,
  MARKER_TAB,
} from '../../../test/leafletFixtures.ts';

const convertBlocks = (...blocks) => convertSection(blocks.join('\n'));
const wrapRows = rows => `<table><tbody>${rows}</tbody></table>`;

describe('lists', () => {
  it('nests items by list style', () => {
    expect(
      convertBlocks(buildBullet('a'), buildBullet('b', 2), buildBullet('c', 3), buildBullet('d')),
    ).toBe('<ul><li>a<ul><li>b<ul><li>c</li></ul></li></ul></li><li>d</li></ul>');
  });

  it('nests items by indentation', () => {
    expect(
      convertBlocks(buildBullet('a'), `<p style="margin-left:2.0cm">-${MARKER_TAB}b</p>`),
    ).toBe('<ul><li>a<ul><li>b</li></ul></li></ul>');
  });

  it.each([
    buildFontSpan('"Courier New"', `o${MARKER_TAB}`),
    buildFontSpan('Wingdings', `§${MARKER_TAB}`),
    buildFontSpan('Symbol', `·${MARKER_TAB}`) + '- ',
    `<img src="a.png" alt="*">${MARKER_TAB}`,
    '&#xF0B7; ',
    '- ',
    '• ',
  ])('reads %s as a bullet', marker => {
    expect(convertBlocks(buildParagraph(`${marker}nausées`))).toBe('<ul><li>nausées</li></ul>');
  });

  it.each([
    ['25', 'mg/mL'],
    ['1-', '2 comprimés'],
  ])('keeps the number of "%s %s" that Word turned into a marker', (marker, text) => {
    expect(convertBlocks(buildParagraph(marker + MARKER_TAB + text))).toBe(
      `<p>${marker} ${text}</p>`,
    );
  });

  it.each(['- 20 °C au plus', '1 - 2 comprimés', '2.5 mg', '* chez l’adulte', 'a) le matin'])(
    'keeps the start of "%s" as text',
    text => {
      expect(convertBlocks(buildParagraph(text))).toBe(`<p>${text}</p>`);
    },
  );

  it('keeps the numbers of steps across an interruption and a gap', () => {
    const blocks = [`1)${MARKER_TAB}a`, '2. b', 'Puis :', '3. c', '5. d'].map(text =>
      buildParagraph(text),
    );
    expect(convertBlocks(...blocks)).toBe(
      '<ol><li>a</li><li>b</li></ol><p>Puis :</p><ol start="3"><li>c</li></ol><ol start="5"><li>d</li></ol>',
    );
  });

  it('continues an item with a paragraph that is aligned under it', () => {
    expect(
      convertBlocks(buildBullet('a'), '<p style="margin-left:17.85pt">b</p>', buildBullet('c')),
    ).toBe('<ul><li><p>a</p><p>b</p></li><li>c</li></ul>');
  });

  it('keeps the structure of an HTML list', () => {
    const html = '<ol start="2"><li>a<ul><li>b</li></ul></li><li>c</li></ol>';
    expect(convertBlocks(html)).toBe(html);
  });

  it('drops empty paragraphs and items', () => {
    expect(convertBlocks('<p>&nbsp;</p>', buildBullet(''), '<p><b> </b><br></p>', '<p>a</p>')).toBe(
      '<p>a</p>',
    );
  });
});

describe('subheadings', () => {
  it.each([
    [
      'Si vous oubliez de prendre FICTIVOL',
      'AmmCorpsTexteGras',
      '<h3>Si vous oubliez de prendre FICTIVOL</h3>',
    ],
    ['Fabricant', 'AmmAnnexeTitre2', '<h3>Fabricant</h3>'],
    ['<u>Sujet âgé</u>', 'AmmCorpsTexte', '<h4>Sujet âgé</h4>'],
    [
      'Un surdosage est grave.',
      'AmmCorpsTexteGras',
      '<p><strong>Un surdosage est grave.</strong></p>',
    ],
  ])('converts "%s" in %s to %s', (text, className, expectedHtml) => {
    expect(convertBlocks(buildParagraph(text, className), '<p>a</p>')).toBe(
      `${expectedHtml}<p>a</p>`,
    );
  });
});

describe('tables', () => {
  it('keeps merged and empty cells', () => {
    const html = wrapRows(
      '<tr><td rowspan="2">a</td><td colspan="2">b</td></tr><tr><td></td><td>c</td></tr>',
    );
    expect(convertBlocks(html)).toBe(html);
  });

  it('keeps an empty row that a merged cell spans', () => {
    const html = wrapRows(
      '<tr><td rowspan="2">a</td><td>b</td></tr><tr><td></td></tr><tr><td>c</td><td>d</td></tr>',
    );
    expect(convertBlocks(html)).toBe(html);
  });

  it('marks a shaded first row as the header', () => {
    expect(
      convertBlocks(
        '<table><tr><td style="background:#D9D9D9">a<td bgcolor=silver>b<tr><td>c<td>d</table>',
      ),
    ).toBe(wrapRows('<tr><th>a</th><th>b</th></tr><tr><td>c</td><td>d</td></tr>'));
  });

  it('finds no header in a table whose rows are all in thead', () => {
    expect(convertBlocks('<table><thead><tr><td>a<td>b<tr><td>c<td>d</table>')).not.toContain(
      '<th',
    );
  });

  it('builds a list inside a cell', () => {
    expect(
      convertBlocks(`<table><tr><td><p>a</p><td>${buildBullet('b')}${buildBullet('c')}</table>`),
    ).toBe(wrapRows('<tr><td>a</td><td><ul><li>b</li><li>c</li></ul></td></tr>'));
  });

  it('reduces nested layout tables to one frame', () => {
    expect(convertBlocks('<table><tr><td><td><table><tr><td>a</table></table>')).toBe(
      wrapRows('<tr><td>a</td></tr>'),
    );
  });

  it('keeps a caption', () => {
    expect(convertBlocks('<table><caption>a</caption><tr><td>b</table>')).toBe(
      `<p>a</p>${wrapRows('<tr><td>b</td></tr>')}`,
    );
  });
});
