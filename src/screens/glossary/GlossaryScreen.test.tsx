import { fireEvent, screen } from '@testing-library/react-native';

import { createGlossaryTerm, createGlossaryTermRow } from '../../../test/createTestLeaflet';
import { renderApp } from '../../../test/renderApp';

const terms = [
  createGlossaryTerm('Céphalée', {
    name: { fr: 'Céphalée', en: 'Headache' },
    definition: { fr: 'Mal de tête.', en: 'A pain in the head.' },
    seeAlsoIds: ['Antalgique'],
  }),
  createGlossaryTerm('Antalgique', { name: { fr: 'Antalgique', en: 'Painkiller' } }),
];

const openGlossary = async (options = {}) => {
  const { user } = await renderApp({
    catalogRows: { glossary_term: terms.map(createGlossaryTermRow) },
    ...options,
  });
  const pressButton = async (name: string) =>
    user.press((await screen.findAllByRole('button', { name })).at(-1));
  await pressButton('Settings');
  await pressButton('Glossary');
  return { pressButton };
};

it('filters the list by the query', async () => {
  await openGlossary();
  fireEvent.changeText(screen.getByLabelText('Search for a term'), 'cephal');
  expect(screen.getByRole('button', { name: 'Headache' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Painkiller' })).toBeNull();
});

it('says when no term matches', async () => {
  await openGlossary();
  fireEvent.changeText(screen.getByLabelText('Search for a term'), 'zzz');
  expect(screen.getByText('No term matches')).toBeOnTheScreen();
});

it('says that the glossary needs the catalog', async () => {
  await openGlossary({ isCatalogInstalled: false, isConnected: false });
  expect(screen.getByText('The glossary is not here yet')).toBeOnTheScreen();
});

it('gives the French word of an English term', async () => {
  const { pressButton } = await openGlossary();
  await pressButton('Headache');
  expect(screen.getByText('In French leaflets: Céphalée')).toBeOnTheScreen();
});

it('follows a see-also link in the same sheet', async () => {
  const { pressButton } = await openGlossary();
  await pressButton('Headache');
  await pressButton('Painkiller');
  expect(screen.getByRole('heading', { name: 'Painkiller' })).toBeOnTheScreen();
});

it('returns from a see-also link', async () => {
  const { pressButton } = await openGlossary();
  await pressButton('Headache');
  await pressButton('Painkiller');
  await pressButton('Back to Headache');
  expect(screen.getByRole('heading', { name: 'Headache' })).toBeOnTheScreen();
});

it('closes the sheet with its close button', async () => {
  const { pressButton } = await openGlossary();
  await pressButton('Headache');
  await pressButton('Close');
  expect(screen.queryByRole('heading', { name: 'Headache' })).toBeNull();
});
