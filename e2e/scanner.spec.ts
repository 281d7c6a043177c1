import { expect } from '@playwright/test';

import { test } from './support/fixtures';

const SYMBOLS = [
  ['datamatrix', '^FNC1010340099000001621SERIAL7^FNC11728123110LOT1'],
  ['ean13', '3400990000016'],
  ['code128', '^FNC10103400990000016'],
] as const;

for (const [symbology, text] of SYMBOLS) {
  test(`opens the medication from a barcode image (${symbology})`, async ({ app, page }) => {
    await app.start();
    await app.pressButton('Scan');
    await app.showSymbol(symbology, text);

    await expect(page.getByRole('heading', { name: 'CALMOREX 1000 mg' })).toBeVisible();
  });
}

test('scans a box chosen in the preview’s panel', async ({ page, backend }) => {
  await page.setViewportSize({ width: 1000, height: 900 });
  await page.goto(backend.previewUrl);
  const appFrame = page.frameLocator('iframe');
  await appFrame.getByRole('button', { name: 'I understand' }).click();
  await appFrame.getByRole('button', { name: 'Scan', exact: true }).click();
  await page.getByRole('combobox', { name: /^Box/ }).selectOption('ALLERZINE (B)');

  await expect(appFrame.getByRole('heading', { name: 'ALLERZINE 10 mg' })).toBeVisible();
});
