import { expect, type Page } from '@playwright/test';
import { toBuffer } from 'bwip-js/node';

import { CONTROLS_KEY, type DeviceControls } from '../../dev/preview/previewProtocol';
import { createI18n } from '../../src/features/localisation/createI18n';
import type { Language } from '../../src/features/settings/settingsSlice';
import type { Backend } from './startBackend';

const API_PATTERN = '**/api/**';

/** The user's actions, in the interface language of the browser's locale. */
export const createAppDriver = (page: Page, backend: Backend, language: Language) => {
  const { t } = createI18n(language);
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const getText = (text: string | RegExp) => page.getByText(text).filter({ visible: true });
  const pressButton = (name: string | RegExp) => getButton(name).first().click();
  // Every row's label holds a grade phrase.
  const rows = getButton(/, (Grade [A-D]|Not rated|Note (de )?[A-D]|Non noté)/);

  const setControls = (changes: Partial<DeviceControls>) =>
    page.evaluate(
      ([key, values]) => {
        const controls = { ...JSON.parse(localStorage.getItem(key) ?? '{}'), ...values };
        localStorage.setItem(key, JSON.stringify(controls));
        dispatchEvent(new StorageEvent('storage'));
      },
      [CONTROLS_KEY, changes] as const,
    );

  const setOffline = async (isOffline: boolean) => {
    await (isOffline
      ? page.route(API_PATTERN, route => route.abort('internetdisconnected'))
      : page.unroute(API_PATTERN));
    await setControls({ isOffline });
  };

  const launch = async ({ isOffline = false } = {}) => {
    if (isOffline) {
      // The device's state must be set on the app's origin before the app starts.
      await page.goto(`${backend.previewUrl}api/health`);
      await setOffline(true);
    }
    await page.goto(`${backend.previewUrl}app.html`);
  };

  const acceptDisclaimer = () => pressButton(t('home:disclaimer.accept'));

  const search = async (query: string) => {
    const field = page.getByRole('searchbox', { name: t('search:placeholder') });
    await expect(field.or(getButton(t('home:search')))).toBeVisible();
    if (!(await field.isVisible())) {
      await pressButton(t('home:search'));
    }
    await field.fill(query);
  };

  return {
    t,
    page,
    rows,
    getButton,
    getText,
    pressButton,
    setControls,
    setOffline,
    launch,
    acceptDisclaimer,
    search,
    /** A first launch, up to Home with the catalog installed. */
    async start() {
      await launch();
      await acceptDisclaimer();
      await expect(getButton(t('home:scan'))).toBeVisible();
    },
    goBack: () => pressButton(t('back')),
    openTab: (tabName: 'HomeTab' | 'HistoryTab' | 'FavouritesTab') =>
      page.getByRole('tab', { name: t(`tabs.${tabName}`) }).click(),
    /** Opens the first search result whose title starts with `title`. */
    async openMedication(title: string) {
      await search(title);
      await rows.filter({ hasText: title }).first().click();
      await expect(page.getByTestId('rating-card').filter({ visible: true })).toBeVisible();
    },
    /** Holds a real barcode image in front of the preview's camera. */
    async showSymbol(symbology: 'datamatrix' | 'ean13' | 'code128', text: string) {
      const image = await toBuffer({
        bcid: symbology,
        text,
        parsefnc: true,
        scale: 4,
        paddingwidth: 24,
        paddingheight: 12,
        backgroundcolor: 'F1EFE8',
      });
      await setControls({ imageUrl: `data:image/png;base64,${image.toString('base64')}` });
    },
    async swipeRowAway(title: string) {
      const box = await rows.filter({ hasText: title }).boundingBox();
      const y = box.y + box.height / 2;
      await page.mouse.move(box.x + box.width - 30, y);
      await page.mouse.down();
      await page.mouse.move(box.x + 20, y, { steps: 12 });
      await page.mouse.up();
    },
  };
};

export type AppDriver = ReturnType<typeof createAppDriver>;
