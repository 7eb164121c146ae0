import { DATASETS } from '../e2e/support/datasets';
import { test } from '../e2e/support/fixtures';
import { openScene, SCENES } from '../e2e/support/scenes';
import { setTextScale } from '../e2e/support/textScale';

// Writes a picture of every scene to test-results/gallery/, for review by eye.

const VARIANTS = [
  { name: 'phone', viewport: { width: 390, height: 844 }, dataset: DATASETS.sample, textScale: 1 },
  { name: 'small', viewport: { width: 320, height: 640 }, dataset: DATASETS.crowded, textScale: 1 },
  { name: 'large-text', viewport: { width: 390, height: 844 }, dataset: DATASETS.sample, textScale: 2 },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, dataset: DATASETS.crowded, textScale: 1 },
];

for (const { name, viewport, dataset, textScale } of VARIANTS) {
  test.describe(name, () => {
    test.use({ viewport });

    for (const sceneName of Object.keys(SCENES)) {
      test(sceneName, async ({ app, page }) => {
        await openScene(app, sceneName, dataset);
        await setTextScale(page, textScale);
        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(150);
          await page.screenshot({ path: `test-results/gallery/${name}-${colorScheme}/${sceneName}.png` });
        }
      });
    }
  });
}
