import { createGlossaryTerm, createLeaflet } from '../../../test/createTestLeaflet';
import { parseLeaflet } from './parseLeaflet';
import { suggestTerms } from './suggestTerms';

const terms = [
  createGlossaryTerm('Migraine', {
    definition: { fr: 'Un fort mal de tête.', en: 'A strong pain.' },
  }),
  createGlossaryTerm('Céphalée', {
    variants: ['céphalées'],
    definition: { fr: 'Mal de tête.', en: 'A headache.' },
  }),
];

const getSuggestions = (uses: string, query: string) =>
  suggestTerms(parseLeaflet(createLeaflet({ uses }), terms), terms, query);

it('suggests the spelling of the leaflet for an English word', () => {
  expect(getSuggestions('<p>Céphalées</p>', 'headache')).toEqual(['céphalées']);
});

it('ranks first the definition that starts with the query', () => {
  expect(getSuggestions('<p>migraine, céphalée</p>', 'mal de tete')).toEqual([
    'céphalée',
    'migraine',
  ]);
});

it('does not suggest a term that the leaflet lacks', () => {
  expect(getSuggestions('<p>fatigue</p>', 'headache')).toEqual([]);
});
