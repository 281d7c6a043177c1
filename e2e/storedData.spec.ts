import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.openMedication('ALLERZINE');
});

test('keeps History after a restart', async ({ app }) => {
  await app.launch();
  await app.openTab('HistoryTab');

  await expect(app.rows).toHaveText([/ALLERZINE/]);
});

test('keeps favourites after a restart', async ({ app }) => {
  await app.pressButton('Add to favourites');
  await app.launch();
  await app.openTab('FavouritesTab');

  await expect(app.rows).toHaveText([/ALLERZINE/]);
});

test('keeps settings after a restart', async ({ app, page }) => {
  await app.launch();
  await app.pressButton('Settings');
  await page.getByRole('radio', { name: 'Français' }).click();
  await app.launch();

  await expect(app.getButton('Réglages')).toBeVisible();
});

test('shows a leaflet that was read once, offline after a restart', async ({ app }) => {
  await app.pressButton('Read leaflet');
  await expect(app.getButton(/^Dosage/)).toBeVisible();
  await app.setOffline(true);
  await app.launch();
  await app.openMedication('ALLERZINE');
  await app.pressButton('Read leaflet');

  await expect(app.getButton(/^Dosage/)).toBeVisible();
});

test('restores a history entry with Undo after a swipe', async ({ app }) => {
  await app.launch();
  await app.openTab('HistoryTab');
  await app.swipeRowAway('ALLERZINE');
  await expect(app.getText('Medications you scan or search appear here')).toBeVisible();
  await app.pressButton('Undo');

  await expect(app.rows).toHaveText([/ALLERZINE/]);
});
