import { createGlossaryTerm, createLeaflet } from '../../../test/createTestLeaflet';
import { parseLeaflet } from './parseLeaflet';

const terms = [
  createGlossaryTerm('Céphalée', { variants: ['céphalées'] }),
  createGlossaryTerm('Insuffisance rénale'),
  createGlossaryTerm('Insuffisance'),
  createGlossaryTerm('Œdème'),
];

const getLinkTexts = htmlByKey =>
  parseLeaflet(createLeaflet(htmlByKey), terms)
    .sections.flatMap(section => section.textBlocks)
    .flatMap(({ text, start, links }) =>
      links.map(link => text.slice(link.start - start, link.end - start)),
    );

describe('sections', () => {
  it('orders the sections whatever their order in the response', () => {
    const leaflet = createLeaflet({ introduction: '<p>Lisez</p>' });
    leaflet.sections.reverse();
    expect(parseLeaflet(leaflet, []).sections.map(section => section.key)).toEqual([
      'introduction',
      'uses',
      'precautions',
      'dosage',
      'sideEffects',
      'storage',
      'composition',
    ]);
  });

  it('omits an empty opening box', () => {
    expect(parseLeaflet(createLeaflet(), []).sections[0].key).toBe('uses');
  });
});

describe('glossary links', () => {
  it('ignores accents, case and ligatures', () => {
    expect(getLinkTexts({ uses: '<p>CEPHALEE, oedeme</p>' })).toEqual(['CEPHALEE', 'oedeme']);
  });

  it('links whole words only', () => {
    expect(getLinkTexts({ uses: '<p>angioœdème, œdèmes</p>' })).toEqual([]);
  });

  it('links a word after an apostrophe', () => {
    expect(getLinkTexts({ uses: '<p>en cas d’œdème.</p>' })).toEqual(['œdème']);
  });

  it('prefers the longest term', () => {
    expect(getLinkTexts({ uses: '<p>insuffisance rénale</p>' })).toEqual(['insuffisance rénale']);
  });

  it('does not link a shorter term inside a repeated longer one', () => {
    const uses = '<p>insuffisance rénale</p><p>insuffisance rénale</p>';
    expect(getLinkTexts({ uses })).toHaveLength(1);
  });

  it('links only the first spelling of a term in a section', () => {
    expect(getLinkTexts({ uses: '<p>céphalées</p><p>céphalée</p>' })).toEqual(['céphalées']);
  });

  it('links a term again in another section', () => {
    expect(getLinkTexts({ uses: '<p>œdème</p>', dosage: '<p>œdème</p>' })).toHaveLength(2);
  });

  it('links a term across inline tags', () => {
    expect(getLinkTexts({ uses: '<p><u>Cé</u>phalée</p>' })).toEqual(['Céphalée']);
  });

  it('skips an occurrence inside a web link', () => {
    const uses = '<p><a href="https://example.org">un œdème</a> ou Œdème</p>';
    expect(getLinkTexts({ uses })).toEqual(['un œdème', 'Œdème']);
  });
});
