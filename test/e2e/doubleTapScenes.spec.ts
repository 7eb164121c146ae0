import {
  findControlPoint,
  installClickObserver,
  installControlLister,
  listControlKeys,
  waitForStableDom,
} from './support/controls';
import { DATASETS } from './support/datasets';
import { expect, test } from './support/fixtures';
import { SCENES } from './support/scenes';
import { startTapSequence } from './support/taps';

// Without transitions, whatever the first tap opens is already under the second.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** These have `isRepeatable`, and handle every tap. */
const REPEATABLE_KEY = /^button ((Previous|Next) month|Move \w+|Zoom \w+)$/;
const DISMISS_KEYS = ['button Cancel', 'button Close', 'button Back'];

async function loadScene(app, sceneName) {
  if (app.page.url() !== 'about:blank') {
    const { origin } = new URL(app.page.url());
    // The app must not be running while its storage is cleared.
    await app.page.route(
      '**/blank',
      (route) => route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
      { times: 1 },
    );
    await app.page.goto('/blank');
    const session = await app.page.context().newCDPSession(app.page);
    await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'local_storage,indexeddb' });
  }
  for (const runStep of SCENES[sceneName]) await runStep(app, DATASETS.sample);
  await app.page.evaluate(waitForStableDom);
}

/** The previous control may have left the scene. Dismissing what it opened is cheaper than loading the scene again. */
async function locateControl(app, sceneName, key) {
  const { page } = app;
  const dismissTopLayer = async () => {
    await page.evaluate(
      (keys) =>
        window
          .listControls()
          .find((control) => keys.includes(control.key))
          ?.element.click(),
      DISMISS_KEYS,
    );
    await page.evaluate(waitForStableDom);
  };
  for (const restoreScene of [
    () => undefined,
    dismissTopLayer,
    () => loadScene(app, sceneName),
    () => app.dismissToasts(),
  ]) {
    await restoreScene();
    const point = await page.evaluate(findControlPoint, key);
    if (point) return point;
  }
  throw new Error(`Control "${key}" is not tappable in scene "${sceneName}"`);
}

async function doesSecondTapAct(page, point) {
  const tapPoint = await startTapSequence(page, 120);
  await tapPoint(point);
  await page.evaluate(waitForStableDom);
  await page.evaluate(() => (window.lastClickChangedDom = false));
  await tapPoint(point);
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => resolve(window.lastClickChangedDom))),
  );
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(installControlLister);
  await page.addInitScript(installClickObserver);
});

test('the observer detects a second tap that acts', async ({ app, page }) => {
  await loadScene(app, 'calendar');
  expect(await doesSecondTapAct(page, await locateControl(app, 'calendar', 'button Next month'))).toBe(true);
});

/** A control that several scenes share is tapped once per worker. */
const tappedKeys = new Set();

for (const sceneName of Object.keys(SCENES)) {
  test(`the second tap of a double tap does nothing in ${sceneName}`, async ({ app, page }) => {
    test.slow();
    await loadScene(app, sceneName);
    for (const key of await page.evaluate(listControlKeys)) {
      if (tappedKeys.has(key) || REPEATABLE_KEY.test(key)) continue;
      tappedKeys.add(key);
      expect(await doesSecondTapAct(page, await locateControl(app, sceneName, key)), key).toBe(false);
    }
  });
}
