import { screen } from '@testing-library/react-native';

import { createFavourite, createHistoryEntry } from '../../../test/createStoredItems';
import { createMedicationRow, TEST_CIS } from '../../../test/createTestCatalog';
import { removeRow } from '../../../test/removeRow';
import { renderApp } from '../../../test/renderApp';

const EMPTY_MESSAGE = 'Tap the star on a medication to keep it here';

const openFavourites = async options => {
  const app = await renderApp({ favourites: [createFavourite()], ...options });
  await app.user.press(screen.getByRole('tab', { name: 'Favourites' }));
  return app;
};

/** Returns options in which each of `names` is a listed favourite. */
const createCabinet = (names, ingredientName) => {
  const medication = names.map((name, index) =>
    createMedicationRow({ cis: `9000001${index}`, name }),
  );
  const ingredient = ingredientName
    ? medication.map(({ cis }) => ({ cis, name: ingredientName }))
    : [];
  return {
    catalogRows: { medication, ingredient },
    favourites: medication.map(({ cis }) => createFavourite({ cis })),
  };
};

const openDetail = async options => {
  const app = await renderApp({ history: [createHistoryEntry()], ...options });
  await app.user.press(screen.getByRole('button', { name: /^CALMOREX/ }));
  return app;
};

describe('FavouritesScreen', () => {
  it('says how to add a favourite when it is empty', async () => {
    await openFavourites({ favourites: [] });

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  it('sorts by current name, ignoring accents and with numbers in numeric order', async () => {
    const names = ['ÉLORA 20 mg', 'ÉLORA 100 mg', 'FABRIL 5 mg'].map(name => `${name}, gélule`);
    await openFavourites(createCabinet([names[2], names[1], names[0]]));

    const rows = screen.getAllByRole('button', { name: /gélule/ });
    names.forEach((name, index) => expect(rows[index]).toHaveAccessibleName(RegExp(`^${name}`)));
  });

  it('keeps the name of a favourite that left the catalog', async () => {
    await openFavourites({ favourites: [createFavourite({ cis: '90000099', name: 'GASTRILAN' })] });

    expect(screen.getByRole('button', { name: /GASTRILAN.*No longer listed/ })).toBeOnTheScreen();
  });

  it('does not call a favourite unlisted while no catalog is installed', async () => {
    await openFavourites({ isCatalogInstalled: false, isConnected: false });

    expect(screen.getByRole('button', { name: /CALMOREX/ })).toHaveAccessibleName(
      'CALMOREX 500 mg, comprimé',
    );
  });

  it('removes a favourite', async () => {
    await openFavourites();

    removeRow(/CALMOREX/);

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  it('restores a removed favourite on Undo', async () => {
    const { user } = await openFavourites();
    removeRow(/CALMOREX/);

    await user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(screen.getByRole('button', { name: /CALMOREX/ })).toBeOnTheScreen();
  });

  it('names the favourites that share a substance', async () => {
    await openFavourites(
      createCabinet(['RHUMAVIL, comprimé', 'CALMOREX, sirop', 'CALMOREX, gélule'], 'paracétamol'),
    );

    expect(screen.getByRole('heading', { name: /^3 favourites .*paracétamol$/ })).toBeOnTheScreen();
    expect(
      screen.getByText(
        /^CALMOREX \(gélule\), CALMOREX \(sirop\) and RHUMAVIL\. Ask your pharmacist/,
      ),
    ).toBeOnTheScreen();
  });
});

describe('the star on a medication', () => {
  it('adds a favourite that survives a restart', async () => {
    const { user, restartApp } = await openDetail();

    await user.press(screen.getByRole('button', { name: 'Add to favourites' }));
    await restartApp();
    await user.press(screen.getByRole('tab', { name: 'Favourites' }));

    expect(screen.getByRole('button', { name: /CALMOREX/ })).toBeOnTheScreen();
  });

  it('removes a favourite', async () => {
    const { user } = await openDetail({ favourites: [createFavourite({ cis: TEST_CIS })] });

    await user.press(screen.getByRole('button', { name: 'Remove from favourites' }));

    expect(screen.getByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
  });

  it('says when the favourite could not be saved', async () => {
    const { user, services } = await openDetail();
    services.keyValueStore.isDiskFull = true;

    await user.press(screen.getByRole('button', { name: 'Add to favourites' }));

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  });
});
