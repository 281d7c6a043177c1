import { collectTextBlocks } from './leafletDocument';
import { parseBlocks } from './parseBlocks';

const getTexts = blocks => collectTextBlocks(blocks).map(block => block.text);
const parseTexts = (html: string) => getTexts(parseBlocks(html, 0));
const parseGrid = (rowsHtml: string) =>
  parseBlocks(`<table><tbody>${rowsHtml}</tbody></table>`, 0)[0].rows.map(cells =>
    cells.map(cell => `${getTexts(cell.blocks)}@${cell.columnIndex}+${cell.columnSpan}`),
  );

describe('text', () => {
  it('gives headings and paragraphs their roles', () => {
    const blocks = parseBlocks('<h3>Un</h3><h4>Deux</h4><p>Trois</p>', 0);
    expect(blocks.map(block => block.role)).toEqual(['heading', 'subheading', 'paragraph']);
  });

  it('decodes entities', () => {
    expect(parseTexts('<p>&lt;100 &amp; &gt;5</p>')).toEqual(['<100 & >5']);
  });

  it('keeps one space between inline tags', () => {
    expect(parseTexts('<p> <em>un </em> <u>deux</u> </p>')).toEqual(['un deux']);
  });

  it('keeps a line break', () => {
    expect(parseTexts('<p>matin<br> soir</p>')).toEqual(['matin\nsoir']);
  });

  it('combines nested formats', () => {
    const [{ runs }] = parseBlocks('<p><strong><em>jamais</em></strong></p>', 0);
    expect(runs[0].format).toMatchObject({ isBold: true, isItalic: true });
  });

  it('keeps the line through a struck dose', () => {
    const [{ runs }] = parseBlocks('<p><s>2</s> 1 comprimé</p>', 0);
    expect(runs.map(run => run.format.isStruck)).toEqual([true, false]);
  });

  it('keeps the text of an unknown tag', () => {
    expect(parseTexts('<p>un <mark>mot</mark></p>')).toEqual(['un mot']);
  });

  it('keeps a threshold on one line', () => {
    expect(parseTexts('<p>dose ≥ 1 000 mg</p>')).toEqual(['dose ≥\u00a01\u00a0000\u00a0mg']);
  });

  it('keeps a count on the line of its noun', () => {
    expect(parseTexts('<p>soit 2 comprimés</p>')).toEqual(['soit 2\u00a0comprimés']);
  });

  it('keeps the text around an illustration in order', () => {
    const html = '<p>Avant <a data-illustration href="https://example.org"></a> après</p>';
    expect(parseBlocks(html, 0)).toMatchObject([
      { text: 'Avant' },
      { kind: 'illustration', url: 'https://example.org' },
      { text: 'après' },
    ]);
  });
});

describe('superscripts and subscripts', () => {
  it.each([
    ['10<sup>6</sup>', '10⁶'],
    ['10<sup>-3</sup>', '10⁻³'],
    ['10<sup><strong>1</strong>2</sup>', '10¹²'],
    ['B<sub>12</sub>', 'B₁₂'],
    ['C<sub>max</sub>', 'Cₘₐₓ'],
    ['dose<sup>(a)</sup>', 'dose⁽ᵃ⁾'],
    ['2<sup>ème</sup>', '2ème'],
    ['CALMOREX<sup>®</sup>', 'CALMOREX®'],
    ['10<sup>N </sup>fois', '10^(N) fois'],
    ['DL<sub>50%</sub>', 'DL_(50%)'],
  ])('displays %s as %s', (html, expectedText) => {
    expect(parseTexts(`<p>${html}</p>`)).toEqual([expectedText]);
  });
});

describe('lists', () => {
  it('nests a list under the text of its item', () => {
    const [list] = parseBlocks('<ul><li>Si<ul><li>fièvre</li></ul></li></ul>', 0);
    expect(list.items).toMatchObject([
      [{ text: 'Si' }, { depth: 1, items: [[{ text: 'fièvre' }]] }],
    ]);
  });

  it('numbers a list from its start attribute', () => {
    expect(parseBlocks('<ol start="4"><li>Rincez</li></ol>', 0)[0].firstNumber).toBe(4);
  });
});

describe('tables', () => {
  it('keeps a column span', () => {
    expect(parseGrid('<tr><th colspan="2">A</th></tr><tr><td>B</td><td>C</td></tr>')).toEqual([
      ['A@0+2'],
      ['B@0+1', 'C@1+1'],
    ]);
  });

  it('moves a cell past a row span', () => {
    expect(parseGrid('<tr><td rowspan="2">A</td><td>B</td></tr><tr><td>C</td></tr>')).toEqual([
      ['A@0+1', 'B@1+1'],
      ['A@0+1', 'C@1+1'],
    ]);
  });

  it('fills a short row with empty cells', () => {
    expect(parseGrid('<tr><td>A</td><td>B</td></tr><tr><td>C</td></tr>')[1]).toEqual([
      'C@0+1',
      '@1+1',
    ]);
  });

  it('stops a column span at a row span', () => {
    const html = '<tr><td>A</td><td rowspan="2">B</td></tr><tr><td colspan="2">C</td></tr>';
    expect(parseGrid(html)[1]).toEqual(['C@0+1', 'B@1+1']);
  });

  it('holds the text of a cell that spans rows once', () => {
    const html = '<table><tr><td rowspan="9">A</td><td>B</td></tr><tr><td>C</td></tr></table>';
    expect(parseTexts(html)).toEqual(['A', 'B', 'C']);
  });
});
