import { screen } from '@testing-library/react-native';

import type { CatalogRows } from '../server/contract/catalogRows';
import { TEST_CIS } from './createTestCatalog';
import type { TestDeviceOptions } from './createTestDevice';
import { renderApp } from './renderApp';

/** Renders the app and opens, from Home, the detail of the medication whose CIS is `TEST_CIS`. */
export const renderMedication = async (
  catalogRows: Partial<CatalogRows>,
  options: TestDeviceOptions = {},
) => {
  const visit = { id: '1', cis: TEST_CIS, name: 'CALMOREX 500 mg', form: 'comprimé' };
  const history = [{ ...visit, via: 'search' as const, at: new Date().toISOString() }];
  const app = await renderApp({ catalogRows, history, ...options });
  await app.user.press(screen.getByRole('button', { name: /^CALMOREX/ }));
  return app;
};
