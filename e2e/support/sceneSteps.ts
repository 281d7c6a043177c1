import { expect } from '@playwright/test';

import type { AppDriver } from './createAppDriver';
import type { Titles } from './medicationTitles';

export type Scene = (app: AppDriver, titles: Titles) => Promise<unknown>;

export const startThen =
  (scene: Scene): Scene =>
  async (app, titles) => {
    await app.start();
    await scene(app, titles);
  };

export const waitForText = (app: AppDriver, text: string | RegExp) =>
  expect(app.getText(text).first()).toBeVisible();

export const openScanner = (app: AppDriver) => app.pressButton(app.t('home:scan'));
export const openSettings = (app: AppDriver) => app.pressButton(app.t('home:settings'));

export const openLeaflet = async (app: AppDriver, title: string) => {
  await app.openMedication(title);
  await app.pressButton(app.t('medication:readLeaflet'));
};

export const searchLeaflet = async (app: AppDriver, title: string, query: string) => {
  await openLeaflet(app, title);
  await app.page.getByRole('searchbox', { name: app.t('leaflet:search.label') }).fill(query);
};

/** Opens and stars a medication, then restarts on Home. */
export const starMedication = async (app: AppDriver, title: string) => {
  await app.openMedication(title);
  await app.pressButton(app.t('favourites:add'));
  await app.launch();
  await expect(app.getButton(app.t('home:scan'))).toBeVisible();
};

export const fillCabinet = async (app: AppDriver, titles: Titles) => {
  for (const title of [titles.sameSubstance, titles.withLeaflet, titles.toAvoid, titles.gradeA]) {
    await starMedication(app, title);
  }
};

/** Replaces `pattern` in a stored document, then restarts on Home. */
export const editStoredDocument = async (
  app: AppDriver,
  name: 'catalog' | 'favourites',
  pattern: RegExp,
  replacement: string,
) => {
  const key = `app.${name}.v1`;
  const text = await app.page.evaluate(storageKey => localStorage.getItem(storageKey), key);
  expect(text).toMatch(pattern);
  await app.page.evaluate(
    ([storageKey, value]) => localStorage.setItem(storageKey, value),
    [key, text.replace(pattern, replacement)],
  );
  await app.launch();
};

/** Opens Favourites with one favourite whose CIS the catalog does not list. */
export const showUnlistedFavourite = async (app: AppDriver, titles: Titles) => {
  await starMedication(app, titles.withLeaflet);
  await starMedication(app, titles.gradeA);
  await editStoredDocument(app, 'favourites', /(?<="cis":")\d{8}/, '00000000');
  await app.openTab('FavouritesTab');
  await waitForText(app, app.t('noLongerListed'));
};
