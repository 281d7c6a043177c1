import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFavourite } from '../../../test/createStoredItems';
import { createMedicationRow } from '../../../test/createTestCatalog';
import { renderApp } from '../../../test/renderApp';
import { darkColors } from '../../shared/theme/colors';

const openSettings = async options => {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole('button', { name: /^(Settings|Réglages)$/ }));
  const pressButton = name => app.user.press(screen.getByRole('button', { name }));
  const chooseOption = name => app.user.press(screen.getByRole('radio', { name }));
  return { ...app, pressButton, chooseOption };
};

describe('preferences', () => {
  it.each([
    [['de', 'fr', 'en'], 'Français'],
    [['de'], 'English'],
  ])('default, for the system languages %j, to %s', async (systemLanguages, name) => {
    await openSettings({ serviceOverrides: { getSystemLanguages: () => systemLanguages } });

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  it('apply a language at once', async () => {
    const { chooseOption } = await openSettings();

    await chooseOption('Français');

    expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
  });

  it('apply a theme at once', async () => {
    const { chooseOption } = await openSettings();

    await chooseOption('Dark');

    expect(screen.getByRole('heading', { name: 'Theme' })).toHaveStyle({ color: darkColors.text });
  });

  it('show a failed write until a retry succeeds', async () => {
    const { services, chooseOption, pressButton } = await openSettings();
    services.keyValueStore.isDiskFull = true;
    await chooseOption('Dark');
    expect(screen.getByText('Your latest changes are not saved')).toBeOnTheScreen();

    services.keyValueStore.isDiskFull = false;
    await pressButton('Retry');

    expect(screen.queryByText('Your latest changes are not saved')).toBeNull();
  });
});

describe('Update now', () => {
  it('says when the catalog is up to date', async () => {
    const { pressButton } = await openSettings();

    await pressButton('Update now');

    expect(await screen.findByText('The database is up to date.')).toBeOnTheScreen();
  });

  it('shows the version and date of a new catalog', async () => {
    const { publishCatalog, pressButton } = await openSettings();
    await publishCatalog({ dataset: [] });

    await pressButton('Update now');

    expect(await screen.findByText('Version 2 · 1 Oct 2026')).toBeOnTheScreen();
  });

  it('shows the progress of a download', async () => {
    const { api, publishCatalog, pressButton } = await openSettings();
    await publishCatalog({ dataset: [] });
    api.mode = 'download-stall';

    await pressButton('Update now');

    expect(await screen.findByText(/^Downloading… [1-9]/)).toBeOnTheScreen();
  });

  it('gives the cause of a failure', async () => {
    const { api, pressButton } = await openSettings();
    api.mode = 'error';

    await pressButton('Update now');

    expect(await screen.findByText(/still works\. The server is not responding/)).toBeOnTheScreen();
  });

  it('keeps a favourite and shows it with the new data', async () => {
    const { user, publishCatalog, pressButton } = await openSettings({
      favourites: [createFavourite()],
    });
    await publishCatalog({
      medication: [createMedicationRow({ best_grade: 'B', worst_grade: 'B' })],
    });

    await pressButton('Update now');
    await screen.findByText('The database has been updated.');
    await pressButton('Back');
    await user.press(screen.getByRole('tab', { name: 'Favourites' }));

    expect(screen.getByRole('button', { name: /CALMOREX.*Grade B/ })).toBeOnTheScreen();
  });
});

describe('Sources', () => {
  it('says how partial the avoid list is', async () => {
    const dataset = [
      {
        id: 'avoidList',
        publisher: 'prescrire',
        updated_at: '2025-12-01',
        url: '',
        record_count: 85,
      },
    ];
    const { pressButton } = await openSettings({ catalogRows: { dataset } });

    await pressButton('Sources');

    expect(screen.getByText(/^It covers 85 substances\..*not necessarily safe/)).toBeOnTheScreen();
  });

  it('gives the date of each dataset', async () => {
    const { pressButton } = await openSettings();

    await pressButton('Sources');

    expect(screen.getAllByText('29 Sep 2026')).toHaveLength(10);
  });

  it('links to the four sources without a catalog', async () => {
    const { user, pressButton } = await openSettings({
      isCatalogInstalled: false,
      isConnected: false,
    });
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await pressButton('Sources');

    await user.press(screen.getByRole('link', { name: /Prescrire/ }));

    expect(screen.getAllByRole('link')).toHaveLength(4);
    expect(openUrl).toHaveBeenCalledWith('https://www.prescrire.org');
  });
});

describe('About', () => {
  it('states independence, the limits of the advice and what the server sees', async () => {
    const { pressButton } = await openSettings();

    await pressButton('About and disclaimer');

    for (const name of [
      'Independent',
      'Information, not medical advice',
      'What our server can see',
    ]) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
  });
});
