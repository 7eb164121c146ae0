import { readFileSync } from 'node:fs';

import { MINUTE_MS } from '@/domain/dates';

import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchWithTables();
  await app.openTab('Focus');
});

async function addPhoto(app) {
  await app.tapButton('Background');
  await app.pickFile('Add a photo', readFileSync('assets/icon.png'), 'image/png');
  await app.tapButton('Use this photo');
  await app.getByRole('button', 'Start').waitFor();
}

test('a tagged session continues after a restart', async ({ app, page }) => {
  await app.tapRadio('50/10');
  await app.tapButton('No subject');
  await app.tapButton('Maths');
  await app.tapButton('Start');
  await app.advanceClock(10 * MINUTE_MS + 1000);
  await app.restart();
  await app.openTab('Focus');
  await expect(app.getText('Focusing · Maths')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^39:/);
});

test('a paused timer stands still', async ({ app, page }) => {
  await app.tapButton('Start');
  await app.tapButton('Pause');
  const pausedText = await page.getByRole('timer').textContent();
  await app.advanceClock(15 * MINUTE_MS);
  await expect(page.getByRole('timer')).toHaveText(pausedText);
});

test('a break follows on a tap and ends with a notification', async ({ app }) => {
  await app.tapButton('Start');
  await app.advanceClock(2 * MINUTE_MS);
  await app.tapButton('Stop');
  await app.tapButton('Start break');
  await app.expectPendingTimes(['2027-03-10 10:07']);
  await app.advanceClock(5 * MINUTE_MS);
  await expect(app.getNotification()).toContainText('Break is over');
});

test('a length over 180 minutes is refused', async ({ app }) => {
  await app.tapRadio('Custom');
  await app.fillField('Focus minutes', '181');
  await app.tapButton('Done');
  await expect(app.getText('Enter a whole number from 1 to 180.')).toBeVisible();
});

test('a photo is cropped to the screen’s ratio', async ({ app, page }) => {
  await addPhoto(app);
  const getRatio = () =>
    page.locator('img:visible').evaluate((image) => image.naturalWidth / image.naturalHeight);
  await expect.poll(getRatio).toBeCloseTo(390 / 844);
});

test('the crop preview has the shape of the Focus page', async ({ app, page }) => {
  const getRatio = (locator) => locator.evaluate((element) => element.offsetWidth / element.offsetHeight);
  const pageRatio = await getRatio(page.locator('[style*="linear-gradient"]'));
  await app.tapButton('Background');
  await app.pickFile('Add a photo', readFileSync('assets/icon.png'), 'image/png');
  await expect
    .poll(() => getRatio(app.getByRole('img', 'The part of the photo that will show')))
    .toBeCloseTo(pageRatio);
});

test('a missing photo falls back to the gradient', async ({ app, page }) => {
  await addPhoto(app);
  await page.evaluate(() => void indexedDB.deleteDatabase('preview-photos'));
  await app.restart();
  await app.openTab('Focus');
  await expect(page.locator('[style*="linear-gradient"]')).toBeVisible();
  await expect(page.locator('img')).toHaveCount(0);
});
