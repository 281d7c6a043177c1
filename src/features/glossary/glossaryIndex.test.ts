import { createGlossaryTerm } from '../../../test/createTestLeaflet';
import { createGlossaryIndex, searchGlossary } from './glossaryIndex';

const terms = [
  createGlossaryTerm('Prurit', {
    name: { fr: 'Prurit', en: 'Itching' },
    definition: { fr: 'Envie de se gratter.', en: 'An urge to scratch.' },
  }),
  createGlossaryTerm('Excipient', { variants: ['excipients'] }),
  createGlossaryTerm('Œdème'),
  createGlossaryTerm('Érythème'),
];

const searchIds = (query: string, language = 'fr') =>
  searchGlossary(createGlossaryIndex(terms, language), query).map(group => [
    group.letter,
    ...group.terms.map(term => term.id),
  ]);

it('groups accented initials and ligatures under their base letter', () => {
  expect(searchIds('')).toEqual([
    ['E', 'Érythème', 'Excipient'],
    ['O', 'Œdème'],
    ['P', 'Prurit'],
  ]);
});

it('finds a term by its French name in English', () => {
  expect(searchIds('prurit', 'en')).toEqual([['I', 'Prurit']]);
});

it('finds a term by a variant', () => {
  expect(searchIds('excipients')).toEqual([['E', 'Excipient']]);
});

it('lists a match in a definition in its own group', () => {
  expect(searchIds('gratter')).toEqual([[null, 'Prurit']]);
});
