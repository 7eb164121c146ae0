import { test } from '@playwright/test';

import { AppDriver } from '../e2e/support/AppDriver';
import { DATASETS } from '../e2e/support/datasets';
import { openScene } from '../e2e/support/scenes';

const STRIP_SCENES = {
  assignments: 'dark',
  'quick-add': 'light',
  'assignment-form': 'dark',
  calendar: 'light',
  marks: 'dark',
};

test('README strip', async ({ browser }) => {
  const imageTags = [];
  for (const [sceneName, colorScheme] of Object.entries(STRIP_SCENES)) {
    const page = await browser.newPage({ colorScheme });
    await openScene(new AppDriver(page), sceneName, DATASETS.sample);
    const png = (await page.screenshot()).toString('base64');
    imageTags.push(
      `<img src="data:image/png;base64,${png}" style="border:1px solid #8888;border-radius:28px">`,
    );
  }

  const stripPage = await browser.newPage();
  await stripPage.setContent(
    `<div style="display:flex;gap:20px;width:max-content">${imageTags.join('')}</div>`,
  );
  await stripPage.locator('div').screenshot({ path: 'docs/screenshots.png', omitBackground: true });
});
