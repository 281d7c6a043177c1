import { load } from 'cheerio';
import { describe, expect, it } from 'vitest';
import { buildBullet, convertSection } from '../../../test/leafletFixtures.ts';

/** Each `|` starts a paragraph, so `||` holds a blank one. */
const buildCell = (lines: string, attributes = '') =>
  `<td ${attributes}><p>${lines.replaceAll('|', ' </p><p>')}</p></td>`;

const buildRow = (...cells: string[]) => `<tr>${cells.map(cell => buildCell(cell)).join('')}</tr>`;

const convertRows = (rows: string) => {
  const $ = load(convertSection(`<table>${rows}</table>`));
  $('p').append(' ');
  return [...$('tr')].map(row =>
    [...$(row).children()].map(cell => {
      const text = $(cell).text().trim();
      return cell.attribs.rowspan ? `${text} ×${cell.attribs.rowspan}` : text;
    }),
  );
};

describe('labels and doses stacked in one row', () => {
  it.each([
    ['blank paragraphs', 'Enfant|||Adulte', 'Prenez 5 mg||Prenez 10 mg'],
    ['line breaks', 'Enfant<br>Adulte', 'Prenez 5 mg<br><br>Prenez 10 mg'],
    ['blank paragraphs above both', '|Enfant|Adulte', '|Prenez 5 mg|Prenez 10 mg'],
  ])('gives a row to each pair aligned by %s', (_description, labels, doses) => {
    expect(convertRows(buildRow(labels, doses))).toEqual([
      ['Enfant', 'Prenez 5 mg'],
      ['Adulte', 'Prenez 10 mg'],
    ]);
  });

  it('pairs bare values without a blank line', () => {
    expect(convertRows(buildRow('Enfant|Adulte', '-|1 à 2 mg'))).toEqual([
      ['Enfant', '-'],
      ['Adulte', '1 à 2 mg'],
    ]);
  });

  it.each(['<b>Entretien</b>', 'Entretien :'])('leaves no dose beside the caption %s', caption => {
    const doses = convertRows(buildRow(`${caption}||Enfant|Adulte`, '||0,5|||1')).map(
      row => row[1],
    );
    expect(doses).toEqual(['', '0,5', '1']);
  });

  it('reads a bullet without text as a blank line', () => {
    const labels = `<td><p>Enfant</p>${buildBullet('')}<p>Adulte</p></td>`;
    expect(convertRows(`<tr>${labels}${buildCell('5|10')}</tr>`)).toHaveLength(2);
  });

  it('keeps a remark with its dose', () => {
    expect(convertRows(buildRow('Enfant|Adulte', '5 mg|(le soir)|10 mg'))[0]).toEqual([
      'Enfant',
      '5 mg (le soir)',
    ]);
  });

  it('spans a single value over the new rows', () => {
    expect(convertRows(buildRow('Enfant|Adulte', 'Le soir', '5|10'))).toEqual([
      ['Enfant', 'Le soir ×2', '5'],
      ['Adulte', '10'],
    ]);
  });

  it('extends a merged cell of an earlier row over the new rows', () => {
    const firstRow = `<tr>${buildCell('Oral', 'rowspan=2')}${buildCell('Bébé')}${buildCell('1')}</tr>`;
    expect(convertRows(firstRow + buildRow('Enfant|Adulte', '5|10'))[0][0]).toBe('Oral ×3');
  });

  it.each([
    ['one dose in several units', 'Adulte|(50 kg)', '1000 mg|soit|1 g|(1 comprimé)'],
    ['independent lists', 'Acné|Nausées|Vertiges', 'Urticaire|Fatigue'],
    ['doses with their own labels', 'Gale|Teigne', 'Enfant : 5 mg|Adulte : 10 mg'],
    ['numbered pictures', '1|<img src=a>|2|<img src=b>', 'Agitez.||Versez.||Buvez.'],
  ])('leaves %s in one row', (_description, ...cells) => {
    expect(convertRows(buildRow(...cells))).toHaveLength(1);
  });

  it.each([
    ['fewer doses than labels', buildRow('Bébé|Enfant|Adulte', '5 mg||10 mg')],
    ['a blank beside a label that is no caption', buildRow('Bébé|Enfant|Adulte', '|5 mg|10 mg')],
    ['one dose lowered to a label', buildRow('Bébé|Enfant|Adulte', '||10 mg')],
    ['a line that may be a label or wrapped text', buildRow('Cure|courte', '2|1', '3|4')],
    ['alternative doses', buildRow('1 g|ou|0,4 g', 'Un jour|Cinq jours')],
    [
      'doses that may not be pairs',
      buildRow('Gale|Teigne', '5 mg chez l’enfant|10 mg chez l’adulte'),
    ],
    [
      'doses in a cell that spans their labels’ rows',
      `<tr>${buildCell('Enfant')}${buildCell('5 mg|10 mg', 'rowspan=2')}</tr>${buildRow('Adulte')}`,
    ],
  ])('rejects %s', (_description, rows) => {
    expect(() => convertRows(rows)).toThrow('uncertain pairing of the lines in the table row');
  });
});

describe('columns outside a table', () => {
  const gap = '&nbsp;'.repeat(6);

  it.each([gap, '\t'])('rejects doses set side by side with %j', separator => {
    const markup = `<p>Enfant${separator}Adulte</p><p>5 mg${separator}10 mg</p>`;
    expect(() => convertSection(markup)).toThrow('columns aligned with spaces at "5 mg"');
  });

  it('joins a label and its value', () => {
    expect(convertSection(`<p>Enfant${gap}5 mg</p>`)).toBe('<p>Enfant 5 mg</p>');
  });

  it('reads a gap after a list number as indentation', () => {
    expect(convertSection(`<p>1.${gap}Prenez 5 mg</p>`)).toBe('<ol><li>Prenez 5 mg</li></ol>');
  });
});
