import { screen } from '@testing-library/react-native';

import type { CatalogRows } from '../server/contract/catalogRows';
import { createHistoryEntry } from './createStoredItems';
import type { TestDeviceOptions } from './createTestDevice';
import { renderApp } from './renderApp';

/** Renders the app and opens, from Home, the detail of the medication whose CIS is `TEST_CIS`. */
export const renderMedication = async (
  catalogRows: Partial<CatalogRows>,
  options: TestDeviceOptions = {},
) => {
  const app = await renderApp({ catalogRows, history: [createHistoryEntry()], ...options });
  await app.user.press(screen.getByRole('button', { name: /^CALMOREX/ }));
  return app;
};
