import path from 'node:path';

import { PROJECT_DIRECTORY } from '../dev/serverCommands';
import { test } from './support/fixtures';
import { REAL_TITLES, SAMPLE_TITLES } from './support/medicationTitles';
import { SCENES } from './support/scenes';

const ANIMATION_SETTLE_MS = 700;

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
  'tablet-portrait': { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

// SOURCE_DIRECTORY selects real source files instead of the sample data.
const { SOURCE_DIRECTORY, INIT_CWD = '' } = process.env;
if (SOURCE_DIRECTORY) {
  test.use({ sourceDirectory: path.resolve(INIT_CWD, SOURCE_DIRECTORY) });
}

for (const [deviceName, { viewport, insets }] of Object.entries(DEVICES)) {
  for (const colorScheme of ['light', 'dark'] as const) {
    for (const locale of ['fr', 'en']) {
      const variantName = `${deviceName}-${colorScheme}-${locale}`;
      test.describe(variantName, () => {
        test.use({ viewport, colorScheme, locale, deviceScaleFactor: 2 });

        for (const [sceneName, showScene] of Object.entries(SCENES)) {
          test(sceneName, async ({ app, page }) => {
            const session = await page.context().newCDPSession(page);
            await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
            await showScene(app, SOURCE_DIRECTORY ? REAL_TITLES : SAMPLE_TITLES);
            await page.waitForTimeout(ANIMATION_SETTLE_MS);
            await page.screenshot({
              path: path.join(PROJECT_DIRECTORY, 'screenshots', variantName, `${sceneName}.png`),
            });
          });
        }
      });
    }
  }
}
