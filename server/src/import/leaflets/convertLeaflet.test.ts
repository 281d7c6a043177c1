import { describe, expect, it } from 'vitest';
import { LEAFLET_SECTION_KEYS } from '../../../contract/leafletFormat.ts';
import { convertLeaflet, MAX_LEAFLET_BYTES } from './convertLeaflet.ts';
import {
  buildBody,
  buildExport,
  buildHeading,
  buildLeafletPage,
  buildPage,
  buildParagraph,
  convertFixture,
  HEADING_TEXTS,
  SOURCE_URL,
} from '../../../test/leafletFixtures.ts';

const EXPECTED_SECTIONS = LEAFLET_SECTION_KEYS.map((key, index) => ({
  key,
  html: `<p>Texte ${index + 1}.</p>`,
}));

const convertBytes = bytes => convertLeaflet(bytes, { sourceUrl: SOURCE_URL });
const convertSections = options => convertFixture(buildLeafletPage(options)).sections;

describe('layouts', () => {
  it('converts an export into its introduction, six sections and date', () => {
    expect(convertBytes(buildExport(buildBody()))).toEqual({
      kind: 'converted',
      introductionHtml: '<p>FICTIVOL 10 mg</p><p>Gardez cette notice.</p>',
      sections: EXPECTED_SECTIONS,
      updatedAt: '2023-04-18',
      usesExcerpt: 'Texte 1.',
    });
  });

  it('converts a page like the export that it nests', () => {
    expect(convertBytes(buildLeafletPage())).toEqual(convertBytes(buildExport(buildBody())));
  });

  it('drops the tooltip of a page heading', () => {
    const tooltip = '<span class="fr-tooltip fr-placement">Redirection vers le haut de page</span>';
    expect(convertSections({ headings: { 4: buildHeading(HEADING_TEXTS[3] + tooltip) } })).toEqual(
      EXPECTED_SECTIONS,
    );
  });

  it('excludes the page footer when the nested document omits </body>', () => {
    const page = buildPage(`<HTML><BODY>${buildBody()}</HTML>`);
    expect(convertFixture(page).sections).toEqual(EXPECTED_SECTIONS);
  });

  it('keeps the text after a stray </div> in a page', () => {
    expect(convertSections({ sections: { 2: '</div></div><p>Texte 2.</p>' } })).toEqual(
      EXPECTED_SECTIONS,
    );
  });

  it.each([
    ['no leaflet panel', buildPage()],
    ['a panel that only links to a PDF', buildPage('<a href="https://example.org/a.pdf">PDF</a>')],
  ])('reports a page with %s as absent', (_description, page) => {
    expect(convertBytes(page)).toEqual({ kind: 'absent' });
  });
});

describe('section headings', () => {
  it.each([
    ['in another class', { 2: buildParagraph(HEADING_TEXTS[1], 'AmmAnnexeTitre2') }],
    [
      'all in body style',
      Object.fromEntries(HEADING_TEXTS.map((text, index) => [index + 1, buildParagraph(text)])),
    ],
    ['numbered twice', { 1: buildHeading(`1. ${HEADING_TEXTS[0]}`) }],
    ['without a number', { 5: buildHeading('COMMENT CONSERVER FICTIVOL ?') }],
    ['of the old template', { 6: buildHeading('6. INFORMATIONS SUPPLEMENTAIRES') }],
    [
      'with markup inside an attribute',
      { 3: buildHeading(`<a name="Ann3b<span id='X'>X</span>">${HEADING_TEXTS[2]}</a>`) },
    ],
  ])('splits at headings %s', (_description, headings) => {
    expect(convertSections({ headings })).toEqual(EXPECTED_SECTIONS);
  });

  it('ignores an anchor repeated in the wrong section', () => {
    const sections = { 2: buildParagraph('<a name="Ann3bCommentPrendre">Texte 2.</a>') };
    expect(convertSections({ sections })).toEqual(EXPECTED_SECTIONS);
  });

  it('keeps a cross-reference that quotes a heading as text', () => {
    const sections = { 2: buildParagraph('Voir :') + buildParagraph(HEADING_TEXTS[3]) };
    expect(convertSections({ sections })[1].html).toContain('EFFETS INDESIRABLES');
  });

  it('keeps a subheading in the section style inside its section', () => {
    const sections = { 6: buildHeading('Comment ouvrir le flacon') + buildParagraph('Tournez.') };
    expect(convertSections({ sections })[5].html).toBe(
      '<h3>Comment ouvrir le flacon</h3><p>Tournez.</p>',
    );
  });

  it('keeps a heading that says more than the template', () => {
    const headings = { 3: buildHeading(`${HEADING_TEXTS[2]} Réservé à l’adulte`) };
    expect(convertSections({ headings })[2].html).toContain('Réservé à l’adulte');
  });

  it('keeps a notice that follows the table of contents', () => {
    const headings = {
      1: buildParagraph('Lisez aussi la carte patient.') + buildHeading(HEADING_TEXTS[0]),
    };
    expect(convertFixture(buildLeafletPage({ headings })).introductionHtml).toContain(
      'carte patient',
    );
  });
});

describe('rejections', () => {
  const utf8Export = Buffer.from(`<meta charset="iso-8859-1"><body>${buildBody()}</body>`);
  const swappedHeadings = { 4: buildHeading(HEADING_TEXTS[4]), 5: buildHeading(HEADING_TEXTS[3]) };

  it.each([
    ['no heading for section 1 (uses)', buildLeafletPage({ headings: { 1: '' } })],
    ['no heading for section 4 (sideEffects)', buildLeafletPage({ headings: { 4: '' } })],
    [
      '2 headings for section 3 (dosage)',
      buildLeafletPage({ sections: { 4: buildHeading(HEADING_TEXTS[2]) } }),
    ],
    ['section 5 (storage) is out of order', buildLeafletPage({ headings: swappedHeadings })],
    ['2 headings for section 1 (uses)', buildExport(buildBody() + buildBody())],
    ['section 5 (storage) is empty', buildLeafletPage({ sections: { 5: '<p>&nbsp;</p>' } })],
    ['no valid DD/MM/YYYY update date', buildLeafletPage({ date: '31/02/2023' })],
    ['truncated document', buildExport(buildBody()).subarray(0, -30)],
    ['not an HTML document', Buffer.alloc(0)],
    ['UTF-8 text in a document that does not declare', utf8Export],
    ['nested more than 200 deep', buildLeafletPage({ sections: { 2: '<div>'.repeat(100_000) } })],
    [
      'colspan=5000 exceeds',
      buildLeafletPage({ sections: { 2: '<table><td colspan=5000>a</table>' } }),
    ],
    ['exceed the limit', Buffer.alloc(MAX_LEAFLET_BYTES + 1)],
  ])('reports "%s"', (cause, bytes) => {
    expect(convertBytes(bytes)).toEqual({
      kind: 'rejected',
      cause: expect.stringContaining(cause),
    });
  });

  it('rejects a page that is truncated before its leaflet panel', () => {
    const page = buildLeafletPage();
    expect(convertBytes(page.subarray(0, page.indexOf('<div id="tabpanel-notice'))).kind).toBe(
      'rejected',
    );
  });
});
