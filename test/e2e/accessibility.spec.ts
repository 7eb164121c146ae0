import { AxeBuilder } from '@axe-core/playwright';

import { DATASETS } from './support/datasets';
import { expect, test } from './support/fixtures';
import { openScene, SCENES } from './support/scenes';
import { setTextScale } from './support/textScale';

/** Runs in the page. */
function listSmallTargets() {
  const controls = document.querySelectorAll(
    '[role=button], [role=checkbox], [role=radio], [role=tab], [role=switch], input, textarea',
  );
  return [...controls]
    .filter(
      (control) =>
        control.checkVisibility({ visibilityProperty: true }) &&
        Math.min(control.offsetWidth, control.offsetHeight) < 44,
    )
    .map((control) => control.ariaLabel);
}

/** Runs in the page. Text inside a horizontal scroller may lie off screen. */
function listOverflowingTexts() {
  const isInScroller = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || isInScroller(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => text.checkVisibility({ visibilityProperty: true }) && !isInScroller(text))
    .filter(
      (text) => text.getBoundingClientRect().right > innerWidth || text.getBoundingClientRect().left < 0,
    )
    .map((text) => text.textContent);
}

for (const sceneName of Object.keys(SCENES)) {
  test(`${sceneName} has no axe violation in either theme`, async ({ app, page }) => {
    await openScene(app, sceneName, DATASETS.sample);
    for (const [colorScheme, pageColor] of [
      ['light', 'rgb(251, 250, 255)'],
      ['dark', 'rgb(24, 23, 39)'],
    ]) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('body')).toHaveCSS('background-color', pageColor);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect(violations.map(({ id, nodes }) => `${colorScheme} ${id}: ${nodes[0].html}`)).toEqual([]);
    }
  });

  test(`${sceneName} fits 320 dp with 44 dp targets, also at 200% text`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await openScene(app, sceneName, DATASETS.crowded);
    for (const scale of [1, 2]) {
      await setTextScale(page, scale);
      await expect.poll(() => page.evaluate(listSmallTargets)).toEqual([]);
      await expect.poll(() => page.evaluate(listOverflowingTexts)).toEqual([]);
    }
  });
}

test('a keyboard scrolls a page that has no control', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openScene(app, 'privacy', DATASETS.sample);
  await app.getByRole('button', 'Back').focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('PageDown');
  await expect.poll(() => page.evaluate(() => document.activeElement.scrollTop)).toBeGreaterThan(0);
});
