import { expect } from '@playwright/test';

import { test } from './support/fixtures';

const LANDSCAPE = { width: 1180, height: 820 };

test.use({ viewport: LANDSCAPE });
test.beforeEach(({ app }) => app.start());

test('replaces the detail when another result is chosen', async ({ app, page }) => {
  await app.openMedication('ALLERZINE');
  await app.pressButton('Read leaflet');
  await app.openMedication('VEINORA');

  await expect(page.getByTestId('detail-pane')).toContainText('VEINORA');
  await expect(page.getByTestId('detail-pane')).not.toContainText('ALLERZINE');
});

test('opens the leaflet in the detail pane', async ({ app, page }) => {
  await app.openMedication('ALLERZINE');
  await app.pressButton('Read leaflet');

  await expect(page.getByTestId('detail-pane').getByRole('searchbox')).toBeVisible();
  await expect(app.rows.first()).toBeVisible();
});

test('opens a scanned box in the detail pane', async ({ app, page }) => {
  await app.pressButton('Scan');
  await app.showSymbol('ean13', '3400990000016');

  await expect(page.getByTestId('detail-pane')).toContainText('CALMOREX 1000 mg');
  await expect(app.getButton('Scan')).toBeVisible();
});

test('shows a History entry beside the list', async ({ app, page }) => {
  await app.openMedication('ALLERZINE');
  await app.openTab('HistoryTab');
  await expect(app.getText('Choose a medication')).toBeVisible();
  await app.rows.first().click();

  await expect(page.getByRole('heading', { name: 'ALLERZINE 10 mg' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
});

test('returns to Home when its tab is pressed again', async ({ app }) => {
  await app.openMedication('ALLERZINE');
  await app.openTab('HomeTab');

  await expect(app.getButton('Scan')).toBeVisible();
});

test('keeps a toast clear of the leaflet button in portrait', async ({ app, page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.openMedication('ALLERZINE');
  await app.pressButton('Add to favourites');
  await app.pressButton('Remove from favourites');
  const buttonBox = await app.getButton('Read leaflet').boundingBox();

  await expect
    .poll(async () => {
      const { y, height } = await app.getButton('Undo').boundingBox();
      return y + height;
    })
    .toBeLessThan(buttonBox.y);
});

for (const [layoutName, viewport] of [
  ['rotation', { width: 820, height: 1180 }],
  ['split screen', { width: 500, height: 820 }],
] as const) {
  test(`keeps the selection and the query through ${layoutName}`, async ({ app, page }) => {
    const title = page.getByRole('heading', { name: 'ALLERZINE 10 mg' });
    await app.openMedication('ALLERZINE');

    await page.setViewportSize(viewport);
    await expect.poll(async () => (await title.boundingBox())?.x).toBeLessThan(420);
    await page.setViewportSize(LANDSCAPE);

    await expect(page.getByRole('searchbox')).toHaveValue('ALLERZINE');
    await expect(title).toBeVisible();
  });
}
