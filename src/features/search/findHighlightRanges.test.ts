import { findHighlightRanges } from './findHighlightRanges';

const listHighlights = (text: string, query: string, name?: string) =>
  findHighlightRanges(text, query, name).map(({ start, end }) => text.slice(start, end));

describe('findHighlightRanges', () => {
  it.each([
    ['a substring', 'CALMOREX 500 mg', 'lmor', ['LMOR']],
    ['a substring across words', 'CO-TENSEC 2,5 mg', 'co tensec 2.5mg', ['CO-TENSEC 2,5 mg']],
    ['accents and ligatures', 'gélule d’Œillet', 'ule d oe', ['ule d’Œ']],
    ['several words', 'AMOXICILLINE VAUCEL 500 mg', 'amox 500', ['AMOX', '500']],
    ['the whole number only', 'DUO VAUCEL 50 mg/5 mg', 'duo 5', ['DUO', '5']],
    ['digit groups', 'HEPAREX VAUCEL 10 000 UI', 'hep 10000', ['HEP', '10 000']],
    ['the strength of a substance match', 'CALMOREX 1000 mg', 'paracétamol 1000', ['1000']],
    ['nothing without a match', 'CALMOREX 500 mg', 'zinc', []],
    ['nothing for one character', 'CALMOREX 500 mg', 'c', []],
  ])('highlights %s', (_description, text, query, expected) => {
    expect(listHighlights(text, query)).toEqual(expected);
  });

  it('splits a match between the title and the form description', () => {
    const highlights = ['CALMOREX 500 mg', 'comprimé'].map(text =>
      listHighlights(text, 'rex 500 mg comp', 'CALMOREX 500 mg, comprimé'),
    );

    expect(highlights).toEqual([['REX 500 mg'], ['comp']]);
  });

  it('leaves the form description alone when the match is in the title', () => {
    expect(listHighlights('comprimé', 'co', 'CO-TENSEC, comprimé')).toEqual([]);
  });

  it('highlights nothing in a form description that is not part of the name', () => {
    expect(listHighlights('comprimé', 'co', 'CO-TENSEC')).toEqual([]);
  });
});
