import { expect } from '@playwright/test';

import { SAMPLE_DIRECTORY } from '../dev/serverCommands';
import { copySources, publishingTest, test } from './support/fixtures';

test('acceptance 1: a DataMatrix of (01)03400930000000 looks up box 3400930000000', async ({
  app,
}) => {
  await app.start();
  await app.pressButton('Scan');
  await app.showSymbol('datamatrix', '^FNC10103400930000000');

  await expect(app.getText('Box not found in the database (code 3400930000000)')).toBeVisible();
});

test('acceptance 2: a "Modéré" evaluation shows B "Moderate" with its date', async ({
  app,
  page,
}) => {
  await app.start();
  await app.openMedication('ALLERZINE');

  const card = page.getByTestId('rating-card');
  await expect(card.getByRole('img', { name: 'Grade B, Moderate' })).toHaveText('B');
  await expect(card.getByRole('heading', { name: 'Moderate' })).toBeVisible();
  await expect(card).toContainText('Evaluated 10 May 2023');
});

test('acceptance 3: no evaluation shows "Not rated" and no letter', async ({ app, page }) => {
  await app.start();
  await app.openMedication('VEINORA');

  const card = page.getByTestId('rating-card');
  await expect(card.getByRole('heading', { name: 'Not rated' })).toBeVisible();
  await expect(card.getByText(/^[A-D](–[A-D])?$/)).toHaveCount(0);
});

test('acceptance 4: the "to avoid" banner has its reason, year, source and advice', async ({
  app,
  page,
}) => {
  await app.start();
  await app.openMedication('TUSSIVAL');

  await expect(page.getByRole('heading', { name: 'To avoid' })).toBeVisible();
  await expect(app.getText(/drows/)).toBeVisible();
  await expect(app.getText('Prescrire (2026)')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open original: Prescrire' })).toBeVisible();
  await expect(
    app.getText('Do not stop treatment alone; talk to your doctor or pharmacist.'),
  ).toBeVisible();
});

test('acceptance 5: a leaflet search expands the section and scrolls to the hit', async ({
  app,
  page,
}) => {
  await app.start();
  await app.openMedication('ALLERZINE');
  await app.pressButton('Read leaflet');
  await page.getByRole('searchbox', { name: 'Search the leaflet' }).fill('somnolence');

  await expect(app.getButton(/^Side effects/)).toHaveAttribute('aria-expanded', 'true');
  const hit = page.getByTestId('current-search-hit');
  await expect(hit).toHaveText(/^somnolence$/i);
  await expect(hit).toBeInViewport({ ratio: 1 });
  await expect(hit).toHaveCSS('background-color', 'rgb(255, 178, 62)');
});

test('acceptance 6: tapping "excipient" shows its definition', async ({ app, page }) => {
  await app.start();
  await app.openMedication('ALLERZINE');
  await app.pressButton('Read leaflet');
  await app.pressButton(/^Composition/);
  await app.getText(/^excipients?$/i).click();

  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('heading', { name: 'Excipient' })).toBeInViewport();
  await expect(sheet).toContainText('An ingredient that does not treat you');
});

test('acceptance 7: History lists two opened medications, newest first', async ({ app }) => {
  await app.start();
  await app.openMedication('ALLERZINE');
  await app.goBack();
  await app.openMedication('VEINORA');
  await app.goBack();
  await app.goBack();
  await app.openTab('HistoryTab');

  await expect(app.rows).toHaveText([/VEINORA/, /ALLERZINE/]);
});

publishingTest(
  'acceptance 8: a favourite survives "Update now"',
  async ({ app, backend, temporaryDirectory }) => {
    const editFile = await copySources(SAMPLE_DIRECTORY, temporaryDirectory);
    await backend.importSources(temporaryDirectory);
    await app.start();
    await app.openMedication('ALLERZINE');
    await app.pressButton('Add to favourites');
    await app.goBack();
    await app.goBack();

    await editFile('bdpm/CIS_bdpm.txt', /VEINORA/, 'VEINORA FORT');
    await backend.importSources(temporaryDirectory);
    await app.pressButton('Settings');
    await app.pressButton('Update now');
    await expect(app.getText(/^Version 2/)).toBeVisible();
    await app.goBack();
    await app.openTab('FavouritesTab');

    await expect(app.rows).toHaveText([/ALLERZINE/]);
  },
);

test('acceptance 9: a denied camera shows the explanation and "Open settings"', async ({ app }) => {
  await app.start();
  await app.setControls({ camera: 'denied' });
  await app.pressButton('Scan');

  await expect(app.getText('Noticlair uses the camera only to read the code')).toBeVisible();
  await expect(app.getButton('Open settings')).toBeVisible();
  await expect(app.getButton('Search by name instead')).toBeVisible();
});

test('acceptance 10: an offline first launch shows the download prompt and Retry', async ({
  app,
}) => {
  await app.launch({ isOffline: true });
  await app.acceptDisclaimer();

  await expect(app.getText('Connect once to download the database')).toBeVisible();
  await expect(app.getButton('Retry')).toBeVisible();
});

test.describe('on a French device', () => {
  test.use({ locale: 'fr-FR' });

  test('acceptance 11: English and the dark theme apply at once', async ({ app, page }) => {
    await app.start();
    await app.pressButton('Réglages');
    await expect(page.getByRole('heading', { name: 'Réglages' })).toHaveCSS(
      'color',
      'rgb(29, 26, 73)',
    );
    await page.getByRole('radio', { name: 'English' }).click();
    await page.getByRole('radio', { name: 'Dark' }).click();

    await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
      'color',
      'rgb(244, 243, 252)',
    );
  });
});

test.describe('on a tablet in landscape', () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test('acceptance 12: the detail shows beside the search results', async ({ app, page }) => {
    await app.start();
    await app.openMedication('ALLERZINE');

    const row = await app.rows.first().boundingBox();
    const title = await page.getByRole('heading', { name: 'ALLERZINE 10 mg' }).boundingBox();
    expect(title.x).toBeGreaterThan(row.x + row.width);
  });
});
