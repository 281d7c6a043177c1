import { describe, expect, it } from 'vitest';
import {
  buildBody,
  buildExport,
  buildFontSpan,
  buildParagraph,
  convertFixture,
  convertSection,
  SOURCE_URL,
} from '../../../test/leafletFixtures.ts';

const convertText = content =>
  convertSection(buildParagraph(content)).slice('<p>'.length, -'</p>'.length);

describe('symbol fonts', () => {
  it.each([
    ['Symbol', '³', '≥'],
    ['Symbol', '£', '≤'],
    ['Symbol', '´', '×'],
    ['Symbol', 'b', 'β'],
    ['Symbol', 'm', 'μ'],
    ['Symbol', '&#xF0B1;', '±'],
    ['Symbol', '≥ 12', '≥ 12'],
    ['Wingdings', 'è', '→'],
    ['Wingdings', '‚', '➁'],
    ['Wingdings', '&#xF0FC;', '✓'],
    ['"Wingdings 2"', '*', '□'],
    ['"Segoe UI Symbol",sans-serif', '³', '³'],
  ])('shows %s "%s" as "%s"', (fontFamily, stored, shown) => {
    expect(convertText(`a ${buildFontSpan(fontFamily, stored)} b`)).toBe(`a ${shown} b`);
  });

  it('applies a font to its descendants until another font replaces it', () => {
    const content = `<font face="Symbol"><span>³</span>${buildFontSpan('Arial', ' 5 mg')}</font>`;
    expect(convertText(content)).toBe('≥ 5 mg');
  });

  it('reads a byte that Windows-1252 leaves undefined', () => {
    const bytes = buildExport(
      buildBody({ sections: { 3: `<p>${buildFontSpan('Wingdings', '~')} Agitez.</p>` } }),
    );
    bytes[bytes.indexOf('~')] = 0x81;
    expect(convertFixture(bytes).sections[2].html).toBe('<p>➀ Agitez.</p>');
  });

  it.each([
    ['unknown character U+0061 in font "mt extra"', buildFontSpan('"MT Extra"', 'a')],
    ['unknown character U+00FF in font "symbol"', buildFontSpan('Symbol', 'ÿ')],
    ['ambiguous text "dos" in font "symbol"', buildFontSpan('Symbol', 'dose')],
    ['private-use character U+F0B3', '&#xF0B3; 5 mg'],
    ['undecodable character', '\uFFFD 5 mg'],
  ])('rejects the leaflet with "%s"', (cause, content) => {
    expect(() => convertText(content)).toThrow(cause);
  });
});

describe('text', () => {
  it('reads an export that declares ISO-8859-1 as Windows-1252', () => {
    const bytes = buildExport(buildBody({ sections: { 3: '<p>l’œil…</p>' } }));
    expect(convertFixture(bytes).sections[2].html).toBe('<p>l’œil…</p>');
  });

  it('restores punctuation that a page holds as C1 controls', () => {
    expect(convertText('un \u0093clic\u0094, etc\u0085')).toBe('un “clic”, etc…');
  });

  it('removes invisible control characters', () => {
    expect(convertText('com\u0002pri\u200Bmé')).toBe('comprimé');
  });

  it.each([
    '(< 100 mmHg)',
    '(<100 mmHg) ou >3',
    'si <LSN ou >2 fois',
    'dose <a 5 mg ou >10',
    'le <mois AAAA>',
  ])('keeps the unescaped brackets of "%s"', text => {
    expect(convertText(text)).toBe(text.replaceAll('<', '&lt;').replaceAll('>', '&gt;'));
  });

  it('does not change the case of a unit under text-transform', () => {
    expect(convertText('<span style="text-transform:uppercase">5 µg</span>')).toBe('5 µg');
  });

  it('shortens a dot leader', () => {
    expect(convertText('Fictivol......<span>……....</span>0,10 g')).toBe('Fictivol … 0,10 g');
  });

  it('keeps a no-break space inside a number', () => {
    expect(convertText('1&nbsp;000 mg')).toBe('1\u00A0000 mg');
  });
});

describe('inline styles', () => {
  it.each([
    ['10<sup>3</sup> UI', '10<sup>3</sup> UI'],
    ['10<span style="vertical-align:super">3</span> UI', '10<sup>3</sup> UI'],
    ['10<span style="position:relative;top:-3.5pt">3</span> UI', '10<sup>3</sup> UI'],
    ['B<span style="vertical-align: sub">12</span>', 'B<sub>12</sub>'],
  ])('keeps the script in %s', (content, expectedHtml) => {
    expect(convertText(content)).toBe(expectedHtml);
  });

  it('does not take a baseline adjustment for a subscript', () => {
    expect(convertText('<span style="position:relative;top:.5pt">5 mg</span>')).toBe('5 mg');
  });

  it.each(['<s>4</s>', '<span style="text-decoration:line-through">4</span>'])(
    'keeps %s visible and struck',
    content => {
      expect(convertText(`${content} comprimés`)).toBe('<s>4</s> comprimés');
    },
  );

  it.each(['style="display: none"', 'style="visibility:hidden"', 'hidden'])(
    'drops text with %s',
    attribute => {
      expect(convertText(`2 <span ${attribute}>ou 3 </span>comprimés`)).toBe('2 comprimés');
    },
  );

  it('merges adjacent runs of one style', () => {
    expect(convertText('<b>Ne</b> <b><span lang=FR>dé</span></b><b>passez pas </b>3 g.')).toBe(
      '<strong>Ne dépassez pas</strong> 3 g.',
    );
  });

  it('lets font-weight cancel a bold paragraph style', () => {
    const markup = buildParagraph(
      'Attention : <span style="font-weight:normal">à jeun.</span>',
      'AmmCorpsTexteGras',
    );
    expect(convertSection(markup)).toBe('<p><strong>Attention :</strong> à jeun.</p>');
  });
});

describe('links and images', () => {
  const illustration = `<a data-illustration href="${SOURCE_URL}"></a>`;

  it('keeps an http(s) link', () => {
    expect(convertText('<a href="https://example.org/?a=1&amp;b=2" target=_blank>site</a>')).toBe(
      '<a href="https://example.org/?a=1&amp;b=2">site</a>',
    );
  });

  it('unwraps an Outlook tracking link', () => {
    const href = 'https://eur03.safelinks.protection.outlook.com/?url=https%3A%2F%2Fexample.org%2F';
    expect(convertText(`<a href="${href}">site</a>`)).toBe(
      '<a href="https://example.org/">site</a>',
    );
  });

  it.each([
    'javascript:alert(1)',
    ' JaVa&#9;Script:alert(1)',
    'data:text/html,a',
    'file:///a',
    '#top',
    'http://',
  ])('keeps only the text of a link to "%s"', href => {
    expect(convertText(`<a href="${href}">site</a>`)).toBe('site');
  });

  it('replaces an image with a link to the original leaflet', () => {
    expect(convertText('<img src="a.png" alt="image001" onerror=alert(1)>')).toBe(illustration);
  });

  it('keeps the words of a text box that Word exported as an image', () => {
    expect(convertText('<img src="a.png" alt="Zone de Texte: Restez assis.">')).toBe(
      `${illustration}<br>Restez assis.`,
    );
  });

  it('drops scripts, style sheets and event attributes', () => {
    const markup =
      '<script>alert(1)</script><style>p{color:red}</style><p onclick="alert(1)" style="color:red">Texte.</p>';
    expect(convertSection(markup)).toBe('<p>Texte.</p>');
  });

  it('keeps escaped markup as text', () => {
    expect(convertText('&lt;script&gt;a &amp; b')).toBe('&lt;script&gt;a &amp; b');
  });
});
