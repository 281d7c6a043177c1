import { screen } from '@testing-library/react-native';

import { createFavourite } from '../../../test/createStoredItems';
import {
  createAvoidEntryRow,
  createMedicationRow,
  TEST_CIS,
} from '../../../test/createTestCatalog';
import { renderApp } from '../../../test/renderApp';

const TITLE = 'New alert on a favourite: CALMOREX 500 mg';

/** Launches when a check is due and the server's catalog adds an alert to the favourite. */
const renderAfterUpdate = async () => {
  const app = await renderApp({
    favourites: [createFavourite()],
    checkedAt: '2020-01-01T00:00:00.000Z',
    prepare: ({ publishCatalog }) =>
      publishCatalog({ avoid_entry: [createAvoidEntryRow({ reason_en: 'Heart rhythm faults.' })] }),
  });
  await screen.findByRole('heading', { name: TITLE });
  return app;
};

describe('NewAlertNotices', () => {
  it('names the alert and advises against stopping alone', async () => {
    await renderAfterUpdate();

    expect(screen.getByText(/to avoid\. Do not stop treatment alone/)).toBeOnTheScreen();
  });

  it('puts a serious alert above a supply problem', async () => {
    const withdrawn = {
      cis: '90000002',
      name: 'ZOLIVA, gélule',
      authorisation_status: 'withdrawn',
    };
    await renderApp({
      favourites: [createFavourite(), createFavourite({ cis: withdrawn.cis })],
      catalogRows: {
        medication: [createMedicationRow(), createMedicationRow(withdrawn)],
        shortage: [
          {
            cis: TEST_CIS,
            cip13: null,
            status: 'outOfStock',
            start_date: null,
            updated_at: '2027-01-02',
            source_url: 'https://example.org/shortage',
          },
        ],
      },
    });

    const [firstNotice, secondNotice] = screen.getAllByRole('heading', { name: /a favourite/ });
    expect(firstNotice).toHaveTextContent('New alert on a favourite: ZOLIVA');
    expect(secondNotice).toHaveTextContent('News about a favourite: CALMOREX 500 mg');
  });

  it('links to the medication', async () => {
    const { user } = await renderAfterUpdate();

    await user.press(screen.getByRole('button', { name: /^See details/ }));

    expect(screen.getByText('Heart rhythm faults.')).toBeOnTheScreen();
  });

  it('survives a restart until it is acknowledged', async () => {
    const { restartApp } = await renderAfterUpdate();

    await restartApp();

    expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();
  });

  it.each([/^See details/, /^Close/])('does not return after the button %s', async name => {
    const { user, restartApp } = await renderAfterUpdate();

    await user.press(screen.getByRole('button', { name }));
    await restartApp();

    expect(screen.queryByRole('heading', { name: TITLE })).toBeNull();
  });
});
