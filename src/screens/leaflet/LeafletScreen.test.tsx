import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, ScrollView, View } from 'react-native';

import { createMedicationRow, TEST_CIS } from '../../../test/createTestCatalog';
import {
  createGlossaryTerm,
  createGlossaryTermRow,
  createLeaflet,
  createLeafletRow,
} from '../../../test/createTestLeaflet';
import { renderApp } from '../../../test/renderApp';
import { writeCachedLeaflet } from '../../features/leaflet/leafletCache';

const leaflet = createLeaflet({
  introduction: '<p>Gardez cette notice.</p>',
  uses: '<p>Contre les céphalées.</p><p><a data-illustration href="https://example.org/image"></a></p>',
  precautions: '<p>Une somnolence gêne la conduite.</p>',
  dosage: `<table><tr>${'<td>administration</td>'.repeat(8)}</tr></table>`,
  sideEffects: '<ul><li>Somnolence</li><li>Fatigue</li><li>Vertiges</li></ul><p>Vertiges rares</p>',
});

const headacheTerm = createGlossaryTerm('Céphalée', {
  variants: ['céphalées'],
  definition: { fr: 'Mal de tête.', en: 'A headache.' },
});

const visit = {
  id: '1',
  cis: TEST_CIS,
  via: 'search',
  at: '2026-05-01T10:00:00.000Z',
  name: 'CALMOREX 500 mg, comprimé',
  form: 'comprimé',
};

const openLeaflet = async ({ medication = createMedicationRow(), ...options } = {}) => {
  const app = await renderApp({
    catalogRows: {
      medication: [medication],
      leaflet: [createLeafletRow(leaflet)],
      glossary_term: [createGlossaryTermRow(headacheTerm)],
    },
    leaflets: [leaflet],
    history: [visit],
    ...options,
  });
  await app.user.press(await screen.findByRole('button', { name: /CALMOREX/ }));
  await app.user.press(await screen.findByRole('button', { name: 'Read leaflet' }));
  return app;
};

const findSection = (name: string) => screen.findByRole('button', { name });

const enterQuery = async (query: string) =>
  fireEvent.changeText(await screen.findByLabelText('Search the leaflet'), query);

/** Returns the outermost `Text` around `text`. */
const getParagraph = (text: string) => {
  let paragraph = screen.getByText(text);
  for (let element = paragraph; element !== null; element = element.parent) {
    paragraph = element.type === 'Text' ? element : paragraph;
  }
  return paragraph;
};

const setServerError = ({ api }) => {
  api.mode = 'error';
};

describe('reading', () => {
  it('renders no text of a closed section', async () => {
    await openLeaflet();
    expect(await findSection('Precautions')).toBeCollapsed();
    expect(screen.queryByText(/conduite/)).toBeNull();
  });

  it('shows a section’s text, marked as French', async () => {
    const { user } = await openLeaflet();
    await user.press(await findSection('Read this first'));
    expect(getParagraph('Gardez cette notice.')).toHaveProp('accessibilityLanguage', 'fr-FR');
  });

  it('closes a section from its end', async () => {
    const { user } = await openLeaflet();
    await user.press(await findSection('Precautions'));
    await user.press(screen.getByRole('button', { name: 'Close this section' }));
    expect(await findSection('Precautions')).toBeCollapsed();
  });

  it('opens the original leaflet from an illustration', async () => {
    Linking.openURL.mockResolvedValue(undefined);
    const { user } = await openLeaflet();
    await user.press(await findSection('Uses'));
    await user.press(screen.getByRole('link', { name: 'Illustration in the original leaflet' }));
    expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/image');
  });

  it('says that a wide table scrolls sideways', async () => {
    const { user } = await openLeaflet();
    await user.press(await findSection('Dosage'));
    expect(screen.getByText(/Slide the table sideways/)).toBeOnTheScreen();
  });

  it('shows a long name whole', async () => {
    const title = `CALMOREX ${'NOURRISSONS ET ENFANTS '.repeat(3)}FORT`;
    await openLeaflet({ medication: createMedicationRow({ name: `${title}, sirop` }) });
    await findSection('Uses');
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('stores a larger text size', async () => {
    const { user, restartApp } = await openLeaflet();
    await user.press(await screen.findByRole('button', { name: 'Text size' }));
    await user.press(screen.getByRole('button', { name: 'Larger text' }));
    await restartApp();
    await user.press(await screen.findByRole('button', { name: /CALMOREX/ }));
    await user.press(await screen.findByRole('button', { name: 'Read leaflet' }));
    await user.press(await findSection('Read this first'));
    expect(getParagraph('Gardez cette notice.')).toHaveStyle({ fontSize: 17 * 1.15 });
  });
});

describe('search', () => {
  it('opens the section of the first hit and highlights it', async () => {
    await openLeaflet();
    await enterQuery('SOMNOLENCE');
    expect(await findSection('Precautions, 1 match')).toBeExpanded();
    expect(screen.getByTestId('current-search-hit')).toHaveTextContent('somnolence');
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  it('moves to the next hit in another section', async () => {
    const { user } = await openLeaflet();
    await enterQuery('somnolence');
    await user.press(screen.getByRole('button', { name: 'Next match' }));
    expect(screen.getByTestId('current-search-hit')).toHaveTextContent('Somnolence');
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('counts the hits of the opening box', async () => {
    await openLeaflet();
    await enterQuery('gardez');
    expect(await findSection('Read this first, 1 match')).toBeExpanded();
  });

  it('warns that no hit does not mean no risk', async () => {
    await openLeaflet();
    await enterQuery('grossesse');
    expect(screen.getByText('This does not mean there is no risk')).toBeOnTheScreen();
  });

  it('offers the leaflet’s word for an everyday word', async () => {
    const { user } = await openLeaflet();
    await enterQuery('headache');
    await user.press(screen.getByRole('button', { name: 'céphalées' }));
    expect(screen.getByTestId('current-search-hit')).toHaveTextContent('céphalées');
  });

  it('keeps a highlighted term tappable', async () => {
    const { user } = await openLeaflet();
    await enterQuery('cephal');
    await user.press(screen.getByRole('link', { name: 'céphalées' }));
    expect(await screen.findByText('A headache.')).toBeOnTheScreen();
  });

  it('renders again only the blocks whose hits change', async () => {
    const { user } = await openLeaflet();
    await user.press(await findSection('Side effects'));
    await enterQuery('vertige');
    // A component that renders again creates new props for its elements.
    const getProps = () => [
      screen.getByText('Fatigue').props,
      screen.getByText(/^Vertiges rares$/).props,
    ];
    const [fatigueProps, dizzinessProps] = getProps();
    await enterQuery('vertiges');
    expect(getProps()[0]).toBe(fatigueProps);
    expect(getProps()[1]).not.toBe(dizzinessProps);
  });
});

describe('scrolling', () => {
  const fireLayout = (testId: string, height: number) =>
    act(async () =>
      fireEvent(screen.getByTestId(testId, { includeHiddenElements: true }), 'layout', {
        nativeEvent: { layout: { x: 0, y: 0, width: 300, height } },
      }),
    );

  const getVisibleHitOffset = () => 2000 + 900 - ScrollView.prototype.scrollTo.mock.lastCall[0].y;

  const revealHit = async () => {
    View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) =>
      onSuccess(0, 2000, 300, 900),
    );
    await openLeaflet();
    await enterQuery('conduite');
    await fireLayout('leaflet-scroll-view', 600);
    await fireLayout('search-hit-locator', 900);
  };

  afterEach(() => View.prototype.measureLayout.mockReset());

  it('scrolls to the line of the hit in a paragraph taller than the viewport', async () => {
    await revealHit();
    await waitFor(() => expect(getVisibleHitOffset()).toBe(180));
  });

  it('keeps the passage on screen when the text size changes', async () => {
    const { user } = await openLeaflet();
    const scrollView = await screen.findByTestId('leaflet-scroll-view');
    fireEvent.scroll(scrollView, {
      nativeEvent: { contentOffset: { y: 1000 }, contentSize: { height: 4000 } },
    });
    await user.press(screen.getByRole('button', { name: 'Text size' }));
    await user.press(screen.getByRole('button', { name: 'Larger text' }));
    fireEvent(scrollView, 'contentSizeChange', 300, 5000);
    await waitFor(() =>
      expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 1250, animated: false }),
    );
  });

  it('does not scroll before the frame that mounts the opened section', async () => {
    ScrollView.prototype.scrollTo.mockClear();
    const frameSpy = jest.spyOn(global, 'requestAnimationFrame').mockReturnValue(0);
    await revealHit();
    frameSpy.mockRestore();
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });

  it('keeps the hit above a keyboard that opens', async () => {
    await revealHit();
    await fireLayout('leaflet-scroll-view', 150);
    await fireLayout('search-hit-locator', 900);
    await waitFor(() => expect(getVisibleHitOffset()).toBe(90));
  });
});

describe('states', () => {
  const goOffline = device => {
    setServerError(device);
    device.services.network.setConnected(false);
  };

  it('shows a skeleton while the request is pending', async () => {
    await openLeaflet({ prepare: ({ api }) => Object.assign(api, { mode: 'hang' }) });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('says that the leaflet is not available offline yet', async () => {
    await openLeaflet({ prepare: goOffline });
    expect(await screen.findByText('Leaflet not available offline yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('loads the leaflet when the connection returns', async () => {
    const { api, services } = await openLeaflet({ prepare: goOffline });
    await screen.findByText('Leaflet not available offline yet');
    api.mode = 'normal';
    act(() => services.network.setConnected(true));
    expect(await findSection('Uses')).toBeOnTheScreen();
  });

  it('loads the leaflet on Retry after a server error', async () => {
    const { api, user } = await openLeaflet({ prepare: setServerError });
    await screen.findByText('The leaflet could not be loaded');
    api.mode = 'normal';
    await user.press(screen.getByRole('button', { name: 'Retry' }));
    expect(await findSection('Uses')).toBeOnTheScreen();
  });

  it('offers the original and no Retry when there is no leaflet', async () => {
    await openLeaflet({ leaflets: [] });
    expect(await screen.findByRole('button', { name: 'Open original' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('shows the dated old copy when the refetch fails', async () => {
    await openLeaflet({
      async prepare(device) {
        setServerError(device);
        await writeCachedLeaflet(
          device.services.fileStore,
          {
            ...leaflet,
            updatedAt: '2024-01-05',
          },
          'ffffffff',
        );
      },
    });
    expect(await screen.findByText(/could not be downloaded.*5 Jan 2024/)).toBeOnTheScreen();
    expect(await findSection('Uses')).toBeOnTheScreen();
  });

  it('shows the new text of a leaflet that was republished under the same date', async () => {
    await openLeaflet({
      async prepare({ api, services }) {
        await writeCachedLeaflet(services.fileStore, leaflet, 'ffffffff');
        api.leaflets = [createLeaflet({ uses: '<p>Texte corrigé.</p>' })];
      },
    });
    await findSection('Uses');
    await waitFor(() => expect(screen.queryByText('Downloading a newer leaflet')).toBeNull());
    await enterQuery('corrigé');
    expect(await screen.findByText('corrigé')).toBeOnTheScreen();
  });
});
