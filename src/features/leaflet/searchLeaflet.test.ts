import fc from 'fast-check';

import { normalizeSearchText } from '../../../server/contract/normalizeSearchText';
import { createGlossaryTerm, createLeaflet } from '../../../test/createTestLeaflet';
import { doRangesOverlap } from './leafletDocument';
import { parseLeaflet } from './parseLeaflet';
import { searchLeaflet } from './searchLeaflet';
import { splitTextBlock, truncateTextBlock } from './splitTextBlock';

const parseUses = (uses: string) =>
  parseLeaflet(createLeaflet({ introduction: '<p>…</p>', uses }), [createGlossaryTerm('Œdème')]);

const getSegments = (html: string, query: string) => {
  const document = parseUses(html);
  const hits = searchLeaflet(document, query) ?? [];
  const segments = document.sections[1].textBlocks
    .flatMap(block =>
      splitTextBlock(
        block,
        hits.filter(hit => doRangesOverlap(block, hit)),
      ),
    )
    .flatMap(span => span.segments);
  return { hits, segments };
};

const joinTexts = segments => segments.map(segment => segment.text).join('');

const getHighlights = (html: string, query: string) => {
  const { hits, segments } = getSegments(html, query);
  return hits.map(hit => joinTexts(segments.filter(segment => segment.hit === hit)));
};

describe('searchLeaflet', () => {
  it.each([
    ['accents and case', '<p>Des CÉPHALÉES.</p>', 'cephalee', ['CÉPHALÉE']],
    ['a ligature', '<p>Un œdème</p>', 'oedeme', ['œdème']],
    ['inline tags', '<p><em>som</em>no<u>lence</u></p>', 'somnolence', ['somnolence']],
    ['a decimal comma', '<p>soit 2,5mg</p>', '2.5 mg', ['2,5mg']],
    ['a subscript', '<p>vitamine B<sub>12</sub></p>', 'b12', ['B₁₂']],
    ['digit groups', '<p>1 000 mg</p>', '1000', ['1\u00a0000']],
  ])('matches across %s', (_description, html, query, expectedHighlights) => {
    expect(getHighlights(html, query)).toEqual(expectedHighlights);
  });

  it('does not match 106 in ten to the sixth', () => {
    expect(getHighlights('<p>10<sup>6</sup> UI</p>', '106')).toEqual([]);
  });

  it('does not match across table cells', () => {
    expect(getHighlights('<table><tr><td>2</td><td>mg</td></tr></table>', '2 mg')).toEqual([]);
  });

  it('treats pattern syntax as text', () => {
    expect(getHighlights('<p>dose du soir</p>', 'do.*ir')).toEqual([]);
  });

  it('does not search for one character', () => {
    expect(searchLeaflet(parseUses('<p>a</p>'), ' a ')).toBeNull();
  });
});

describe('highlight offsets', () => {
  const parameters = { seed: 3, numRuns: 300 };
  const word = fc.constantFrom('Œdème', 'ÉTÉ', 'e\u0301té', 'l’eau', 'cœur', '2,5mg', 'µg', '😀');
  const inlineHtml = fc
    .tuple(word, fc.constantFrom('strong', 'em', 'span'), fc.constantFrom(' ', ', ', '<br>', '-'))
    .map(([text, tag, separator]) => `<${tag}>${text}</${tag}>${separator}`);
  const blockHtml = fc
    .tuple(fc.array(inlineHtml, { minLength: 1 }), fc.nat(2))
    .map(([parts, layoutIndex]) =>
      ['<p>#</p>', '<ul><li>#</li></ul>', '<table><tr><td>#</td></tr></table>'][
        layoutIndex
      ].replace('#', parts.join('')),
    );
  const sectionHtml = fc.array(blockHtml, { maxLength: 4 }).map(blocks => blocks.join(''));

  it('never changes the displayed text', () => {
    fc.assert(
      fc.property(sectionHtml, word, (html, query) => {
        const expectedText = joinTexts(parseUses(html).sections[1].textBlocks);
        expect(joinTexts(getSegments(html, query).segments)).toBe(expectedText);
      }),
      parameters,
    );
  });

  it('highlights exactly the text that matches', () => {
    fc.assert(
      fc.property(sectionHtml, word, (html, query) => {
        const highlights = getHighlights(`${html}<p>${query}</p>`, query);
        expect(new Set(highlights.map(normalizeSearchText))).toEqual(
          new Set([normalizeSearchText(query)]),
        );
      }),
      parameters,
    );
  });
});

describe('splitTextBlock', () => {
  it('keeps a partly highlighted term as one link', () => {
    const document = parseUses('<p>Un œdème</p>');
    const spans = splitTextBlock(
      document.sections[1].textBlocks[0],
      searchLeaflet(document, 'deme'),
    );
    expect(spans[1]).toMatchObject({
      target: { termId: 'Œdème' },
      segments: [{ text: 'œ' }, { text: 'dème' }],
    });
  });
});

describe('truncateTextBlock', () => {
  it('ends after the whole word that holds the offset', () => {
    const document = parseUses('<p>Une <em>somnolence est</em> possible</p>');
    const [hit] = searchLeaflet(document, 'somno');
    const block = truncateTextBlock(document.sections[1].textBlocks[0], hit.end);
    expect(joinTexts(splitTextBlock(block, []).flatMap(span => span.segments))).toBe(
      'Une somnolence',
    );
  });
});
