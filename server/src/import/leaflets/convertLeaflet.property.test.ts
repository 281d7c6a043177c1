import { load } from 'cheerio';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LEAFLET_TAG_ATTRIBUTES } from '../../../contract/leafletFormat.ts';
import { compareWithSource } from './check/compareWithSource.ts';
import { convertLeaflet } from './convertLeaflet.ts';
import {
  buildBullet,
  buildFontSpan,
  buildLeafletPage,
  buildParagraph,
  convertFixture,
  MARKER_TAB,
  SOURCE_URL,
} from '../../../test/leafletFixtures.ts';

const PARAMETERS = { seed: 20260418, numRuns: 100 };

const joinAll = (arbitrary, separator = '') =>
  fc.array(arbitrary, { minLength: 1, maxLength: 4 }).map(parts => parts.join(separator));

const word = fc.constantFrom(
  'Dose',
  'œdème',
  '2,5',
  'mg/kg',
  '(< 100)',
  '&amp;',
  'l’eau',
  '10<sup>3</sup>',
  buildFontSpan('Symbol', '³'),
);
const run = fc
  .tuple(
    joinAll(word, ' '),
    fc.constantFrom('span', 'b', 'i', 'u', 's', 'a'),
    fc.constantFrom('', ' ', '&nbsp;', '<br>'),
  )
  .map(([text, tag, gap]) => `<${tag}>${text}</${tag}>${gap}`);
const paragraph = fc.oneof(
  fc
    .tuple(joinAll(run), fc.constantFrom('AmmCorpsTexte', 'AmmCorpsTexteGras', 'AmmAnnexeTitre3'))
    .map(([content, className]) => buildParagraph(content, className)),
  fc
    .tuple(joinAll(run), fc.integer({ min: 1, max: 3 }))
    .map(([content, level]) => buildBullet(content, level)),
  fc
    .tuple(joinAll(word, ' '), fc.integer({ min: 1, max: 3 }))
    .map(([content, number]) => buildParagraph(`${number})${MARKER_TAB}${content}`)),
);
const table = joinAll(
  joinAll(paragraph.map(content => `<td>${content}</td>`)).map(cells => `<tr>${cells}</tr>`),
).map(rows => `<table>${rows}</table>`);

const markupFragment = fc.constantFrom(
  ...[
    '<p onclick="alert(1)">',
    '</p>',
    '<b style="color:red">',
    '</b>',
    '<ul>',
    '<ol start=x>',
    '<li>',
    '</ul>',
  ],
  ...[
    '<table background=a>',
    '<tr>',
    '<td colspan=2 onmouseover=a>',
    '</table>',
    '<h1 id=a>',
    '<br>',
  ],
  ...['<a href="javascript:alert(1)">', `<a href='https://example.org/"onfocus="a'>`, '</a>'],
  ...[
    '<script>alert(1)</script>',
    '<style>a{}</style>',
    '<img src=a onerror=alert(1)>',
    '<svg onload=a></svg>',
  ],
  ...['<iframe src=a></iframe>', '<form action=a>', '<', '>', '&lt;i&gt;', 'texte ', '1. '],
);

it('keeps every word and symbol, in order', () => {
  fc.assert(
    fc.property(joinAll(fc.oneof({ arbitrary: paragraph, weight: 5 }, table)), markup => {
      const bytes = buildLeafletPage({ sections: { 3: markup } });
      expect(compareWithSource(bytes, convertFixture(bytes))).toEqual([]);
    }),
    { ...PARAMETERS, numRuns: 30 },
  );
});

it('emits only the allowed tags, attributes and link schemes', () => {
  fc.assert(
    fc.property(fc.array(markupFragment, { maxLength: 25, size: 'max' }), fragments => {
      const bytes = buildLeafletPage({ sections: { 6: `<p>a</p>${fragments.join('')}` } });
      const $ = load(convertFixture(bytes).sections[5].html, null, false);
      for (const { tagName, attribs } of $('*')) {
        expect(LEAFLET_TAG_ATTRIBUTES[tagName]).toEqual(
          expect.arrayContaining(Object.keys(attribs)),
        );
        expect(attribs.href ?? SOURCE_URL).toMatch(/^https?:\/\//);
      }
    }),
    PARAMETERS,
  );
});

it('rejects arbitrary bytes without throwing', () => {
  fc.assert(
    fc.property(fc.uint8Array(), bytes => {
      expect(convertLeaflet(Buffer.from(bytes), { sourceUrl: SOURCE_URL }).kind).toBe('rejected');
    }),
    PARAMETERS,
  );
});
