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
  { name: 'landscape', viewport: { width: 1133, height: 744 }, dataset: DATASETS.sample, textScale: 1 },
];

// The preview frames the app as a phone in a wide window, which would hide the landscape layout.
test.beforeEach(({ page }) =>
  page.route('**/preview.css', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replace(/@media [^{]+/, '@media not all'),
    });
  }),
);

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
