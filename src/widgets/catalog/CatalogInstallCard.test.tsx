import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

const CONNECT_PROMPT = 'Connect once to download the database';

const renderFirstLaunch = (mode, options) =>
  renderApp({
    isCatalogInstalled: false,
    prepare: ({ api }) => {
      api.mode = mode;
    },
    ...options,
  });

const findScanButton = () => screen.findByRole('button', { name: /^Scan/ });

describe('CatalogInstallCard', () => {
  it('shows the progress of the first download', async () => {
    await renderFirstLaunch('download-stall');

    expect(
      await screen.findByText(/^Downloading medicines database… [1-9]\d?%$/),
    ).toBeOnTheScreen();
  });

  it('asks for a connection when the device is offline', async () => {
    await renderFirstLaunch('normal', { isConnected: false });

    expect(screen.getByRole('heading', { name: CONNECT_PROMPT })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('downloads without a tap when the connection returns', async () => {
    const { services } = await renderFirstLaunch('normal', { isConnected: false });

    act(() => services.network.setConnected(true));

    expect(await findScanButton()).toBeOnTheScreen();
  });

  it('downloads on Retry after a server error', async () => {
    const { api, user } = await renderFirstLaunch('error');
    await screen.findByRole('heading', { name: CONNECT_PROMPT });
    api.mode = 'normal';

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await findScanButton()).toBeOnTheScreen();
  });

  it('asks for an app update when the format is newer', async () => {
    await renderFirstLaunch('newer-format');

    expect(await screen.findByText(/^Update the Noticlair app/)).toBeOnTheScreen();
  });

  it('shows a skeleton, not a download, while the installed catalog opens', async () => {
    await renderApp({ serviceOverrides: { openDatabase: () => new Promise(() => {}) } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText(/^Downloading/)).toBeNull();
  });
});
