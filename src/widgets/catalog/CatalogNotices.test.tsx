import { act, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { installFakeClock, setClock } from '../../../test/installFakeClock';
import { renderApp } from '../../../test/renderApp';
import { setAppState } from '../../../test/setAppState';

const REFRESH_FAILED = /^The database could not be updated/;
const OUTDATED = 'Alerts may be out of date';

const renderOffline = daysSinceCheck =>
  renderApp({
    isConnected: false,
    checkedAt: dayjs().subtract(daysSinceCheck, 'day').toISOString(),
  });

describe('CatalogNotices', () => {
  it('shows nothing when no check is due', async () => {
    await renderOffline(0);

    expect(screen.queryByText(REFRESH_FAILED)).toBeNull();
  });

  it('reports a failed check until it is closed', async () => {
    const { user } = await renderOffline(2);
    expect(screen.getByText(REFRESH_FAILED)).toBeOnTheScreen();

    await user.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.queryByText(REFRESH_FAILED)).toBeNull();
  });

  it('reports a check that fails on return to the foreground', async () => {
    installFakeClock('2027-01-04 09:00');
    await renderOffline(0);
    setClock('2027-01-05 09:01');

    await setAppState('active');

    expect(screen.getByText(REFRESH_FAILED)).toBeOnTheScreen();
  });

  it('warns after 30 days without a check, until one succeeds', async () => {
    const { services } = await renderOffline(30);
    expect(screen.getByRole('heading', { name: OUTDATED })).toBeOnTheScreen();

    act(() => services.network.setConnected(true));

    await waitForElementToBeRemoved(() => screen.queryByRole('heading', { name: OUTDATED }));
  });

  it('says when stored favourites were damaged', async () => {
    await renderApp({
      prepare: ({ services }) => services.keyValueStore.setString('favourites.v1', '[{'),
    });

    expect(screen.getByText('Some saved data could not be read')).toBeOnTheScreen();
  });
});
