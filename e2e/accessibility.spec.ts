import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { SAMPLE_TITLES } from './support/medicationTitles';
import { SCENES } from './support/scenes';

const listSeriousFaults = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
};

/** Doubles all text but the badges' letters, as a phone's largest text size does. */
const doubleTextSize = (page: Page) =>
  page.evaluate(() => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], span, input')];
    const sizes = elements
      .filter(element => !element.closest('[role=img]'))
      .map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of sizes) {
      element.style.fontSize = `calc(${fontSize} * 2)`;
      element.style.lineHeight = `calc(${lineHeight} * 2)`;
    }
  });

/** Lists the text and controls that cross the window's side, outside a sideways scroll view. */
const listOverflowingElements = (page: Page) =>
  page.evaluate(() => {
    const isInSidewaysScroll = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || isInSidewaysScroll(element.parentElement));
    return [...document.querySelectorAll('[dir=auto], button, input')]
      .filter(element => {
        const { left, right } = element.getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !isInSidewaysScroll(element);
      })
      .map(element => element.textContent || element.ariaLabel);
  });

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [sceneName, showScene] of Object.entries(SCENES)) {
  test(`${sceneName} has no serious axe violation`, async ({ app, page }) => {
    await showScene(app, SAMPLE_TITLES);

    expect(await listSeriousFaults(page)).toEqual([]);
  });
}

test.describe('in French, 320 wide, at 200% text', () => {
  test.use({ locale: 'fr-FR', viewport: { width: 320, height: 568 } });

  for (const [sceneName, showScene] of Object.entries(SCENES)) {
    test(`${sceneName} stays inside the window`, async ({ app, page }) => {
      await showScene(app, SAMPLE_TITLES);
      await doubleTextSize(page);

      expect(await listOverflowingElements(page)).toEqual([]);
    });
  }
});

test('a sheet takes the focus and returns it', async ({ app, page }) => {
  await app.start();
  await app.openMedication('ALLERZINE');
  await app.pressButton('Medical Benefit');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');

  await expect(app.getButton('Medical Benefit')).toBeFocused();
});
