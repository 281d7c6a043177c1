import { expect, type Request } from '@playwright/test';

import type { AppDriver } from './support/createAppDriver';
import { test } from './support/fixtures';

/** Uses every feature once, and returns the requests that were not for the app's own files. */
const recordJourney = async (app: AppDriver, previewUrl: string) => {
  const requests: Request[] = [];
  app.page.context().on('request', request => requests.push(request));

  await app.start();
  await app.pressButton('Scan');
  await app.showSymbol('ean13', '3400990000016');
  await app.pressButton('Add to favourites');
  await app.goBack();
  await app.pressButton('Close');
  await app.openMedication('ALLERZINE');
  await app.pressButton('Read leaflet');
  await app.page.getByRole('searchbox', { name: 'Search the leaflet' }).fill('illustration');
  await app.pressButton(/^Dosage/);
  await app.launch();
  await app.openTab('HistoryTab');
  await app.openTab('FavouritesTab');
  await app.openTab('HomeTab');
  await app.pressButton('Settings');
  await app.pressButton('Update now');
  await expect(app.getText('The database is up to date.')).toBeVisible();
  await app.pressButton('Sources');

  const appFilePrefixes = [`${previewUrl}app.html`, `${previewUrl}assets/`, 'data:'];
  return requests.filter(
    request => !appFilePrefixes.some(prefix => request.url().startsWith(prefix)),
  );
};

test('contacts only the catalog API, and names only the opened leaflet', async ({
  app,
  backend,
}) => {
  const requests = await recordJourney(app, backend.previewUrl);

  const apiUrl = `${backend.previewUrl}api`;
  const { checksum } = await (await fetch(`${apiUrl}/catalog/meta`)).json();
  expect(requests.map(request => `${request.method()} ${request.url()}`)).toEqual([
    `GET ${apiUrl}/catalog/meta`,
    `GET ${apiUrl}/catalog/download?version=1&checksum=${checksum}`,
    `GET ${apiUrl}/leaflets/90000003`,
    `GET ${apiUrl}/catalog/meta`,
  ]);
});

test('sends no cookie, credential or custom header', async ({ app, backend }) => {
  const requests = await recordJourney(app, backend.previewUrl);

  const headerLists = await Promise.all(requests.map(request => request.allHeaders()));
  const headerNames = headerLists.flatMap(Object.keys);
  expect(headerNames).toContain('accept');
  expect(headerNames.filter(name => /^(cookie|authorization|x-)/.test(name))).toEqual([]);
});
