import { screen } from '@testing-library/react-native';

import { createHistoryEntry } from '../../../test/createStoredItems';
import { renderApp } from '../../../test/renderApp';

const history = [...'1234567'].map(digit => createHistoryEntry({ cis: `9000001${digit}` }));

describe('RecentHistory', () => {
  it('invites a first scan or search when the history is empty', async () => {
    await renderApp();

    expect(screen.getByRole('heading', { name: 'Start with any box' })).toBeOnTheScreen();
  });

  it('shows the five latest medications', async () => {
    await renderApp({ history });

    expect(screen.getAllByRole('button', { name: /^CALMOREX/ })).toHaveLength(5);
  });

  it('opens the whole history on See all', async () => {
    const { user } = await renderApp({ history });

    await user.press(screen.getByRole('button', { name: 'See all' }));

    expect(screen.getAllByRole('button', { name: /^CALMOREX/ })).toHaveLength(7);
  });
});
