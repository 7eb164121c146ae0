import { DATASETS } from './support/datasets';
import { expect, test } from './support/fixtures';
import { openScene } from './support/scenes';
import { setTextScale } from './support/textScale';

test.use({ viewport: { width: 320, height: 640 } });

const { backup, title } = DATASETS.crowded;

/** Toasts expire by timers of 3 to 5 seconds. */
function disableToastExpiry(page) {
  return page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs, ...rest) =>
      setTimeout(callback, delayMs > 2000 ? 600_000 : delayMs, ...rest);
  });
}

async function showUndoToast(app) {
  await app.launchWithBackup(backup);
  await disableToastExpiry(app.page);
  await app.tapLocator(app.getByRole('checkbox', `Done: ${title}`).first());
}

async function expectUncovered(app, buttonName) {
  const toast = app.page.getByRole('alert');
  await toast.elementHandle().then((element) => element.waitForElementState('stable'));
  const getOverlap = async () => {
    const [first, second] = [
      await toast.boundingBox(),
      await app.getByRole('button', buttonName).boundingBox(),
    ];
    return Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  };
  await expect.poll(getOverlap).toBeLessThanOrEqual(0);
}

for (const [buttonName, openScreen] of [
  ['Add assignment', () => undefined],
  ['Save', (app) => app.tapButton('Add assignment')],
  ['Start', (app) => app.openTab('Focus')],
]) {
  for (const textScale of [1, 2]) {
    test(`the Undo toast leaves ${buttonName} uncovered at text scale ${textScale}`, async ({
      app,
      page,
    }) => {
      await showUndoToast(app);
      await setTextScale(page, textScale);
      await openScreen(app);
      await expectUncovered(app, buttonName);
    });
  }
}

test('a toast leaves the onboarding buttons uncovered', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await app.launch();
  await page.evaluate(() => {
    Storage.prototype.setItem = (key) => {
      if (key.startsWith('termlark:')) throw new Error('Injected failure: quota exceeded');
    };
  });
  await app.tapRadio('Dark');
  await expectUncovered(app, 'Skip');
});

test('a toast leaves the recovery buttons uncovered', async ({ app, page }) => {
  await openScene(app, 'recovery', DATASETS.sample);
  await disableToastExpiry(page);
  await app.tapButton('Try again');
  for (const buttonName of ['Try again', 'Recover this work']) await expectUncovered(app, buttonName);
});

test('the Undo toast shows two lines of a long title', async ({ app, page }) => {
  await showUndoToast(app);
  expect((await page.getByRole('alert').boundingBox()).height).toBeLessThan(72);
});
