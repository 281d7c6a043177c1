import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';

describe('the first launch', () => {
  const firstLaunch = { settings: { disclaimerAccepted: false }, isCatalogInstalled: false };

  it('downloads the catalog while the disclaimer shows', async () => {
    const { services } = await renderApp(firstLaunch);
    await waitFor(() =>
      expect([...services.fileStore.files.keys()]).toEqual([expect.stringMatching(/\.sqlite$/)]),
    );
    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  it('does not show the disclaimer again once it is accepted', async () => {
    const { user, restartApp } = await renderApp({ settings: { disclaimerAccepted: false } });
    await user.press(screen.getByRole('button', { name: 'I understand' }));
    await restartApp();
    expect(screen.getByRole('button', { name: 'Scan' })).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  const renderFailingScanner = async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const app = await renderApp();
    app.services.camera.CameraView = () => {
      throw new Error('The camera view failed.');
    };
    await app.user.press(screen.getByRole('button', { name: 'Scan' }));
    return app;
  };

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('shows the recovery screen', async () => {
    await renderFailingScanner();
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('returns to Home from the recovery screen', async () => {
    const { user } = await renderFailingScanner();
    await user.press(screen.getByRole('button', { name: 'Back to Home' }));
    expect(screen.getByRole('button', { name: 'Scan' })).toBeOnTheScreen();
  });
});
