import { buildAssignment, buildCanvasTerm } from '../support/builders';
import { expect, test } from './support/fixtures';

const ONE_ITEM = { assignments: [buildAssignment()] };

test('imported, quick-added, repeating and stepped work survives a backup round trip', async ({
  app,
  page,
}) => {
  await app.launchEmpty();
  await app.tapButton('Import a school calendar');
  await app.pickFile('Choose a calendar file', buildCanvasTerm(1));
  await app.tapButton('Import 1 item');
  await app.quickAdd('Journal fri #course');
  await app.getRow('Journal').tap();
  await app.tapButton('Add a step');
  await app.fillField('Step 1', 'Proofread');
  await app.tapButton('Repeat: Never');
  await app.tapButton('Every month');
  await app.tapButton('Save');
  await app.restart();
  await app.openFromMore('Settings');
  const expectedPending = await page.evaluate(() => window.preview.pending());

  const backup = await app.exportBackup();
  await app.eraseAllData();
  await app.expectPendingTimes([]);
  await app.pickFile('Restore a backup', backup);
  await expect(app.getText('1 subject, 4 assignments, 0 marks')).toBeVisible();
  await app.tapButton('Restore');

  await app.tapButton('Search');
  await app.fillField('Search your work', 'proofread');
  await expect(app.getRow('Journal')).toHaveCount(3);
  expect(await page.evaluate(() => window.preview.pending())).toEqual(expectedPending);
});

test('Settings shows the date of the last export', async ({ app }) => {
  await app.launchWithTables(ONE_ITEM);
  await app.openFromMore('Settings');
  await app.exportBackup();
  await expect(app.getText(/^Last export: Wed 10 Mar/)).toBeVisible();
});

test('a malformed backup changes nothing', async ({ app }) => {
  await app.launchWithTables(ONE_ITEM);
  await app.openFromMore('Settings');
  await app.pickFile('Import a backup', '{"schemaVersion": 1, "subj');
  await expect(app.getText("This backup couldn't be read")).toBeVisible();
  await app.restart();
  await expect(app.getRow('Algebra sheet')).toBeVisible();
});

test('erasing needs the typed word', async ({ app }) => {
  await app.launchWithTables(ONE_ITEM);
  await app.openFromMore('Settings');
  await app.tapButton('Erase all data');
  await app.fillField('Type ERASE to confirm', 'yes');
  await expect(app.getByRole('button', 'Erase everything')).toBeDisabled();
});

for (const [keyFragment, expectedTitle] of [
  [':assignments:', 'Your saved work couldn’t be opened'],
  ['termlark:', 'Your saved work is missing'],
]) {
  test(`"${expectedTitle}" recovers from the last good copy`, async ({ app }) => {
    await app.launchWithTables(ONE_ITEM);
    await app.damageStore(keyFragment);
    await expect(app.getText(expectedTitle)).toBeVisible();
    await app.tapButton('Use this copy');
    await expect(app.getRow('Algebra sheet')).toBeVisible();
  });
}

test('a failed write shows the toast and keeps the work on screen', async ({ app, page }) => {
  await app.launchWithTables();
  await page.evaluate(() => {
    Storage.prototype.setItem = (key) => {
      if (key.startsWith('termlark:')) throw new Error('Injected failure: quota exceeded');
    };
  });
  await app.quickAdd('Maths sheet fri');
  await expect(app.getText(/^Your latest changes aren’t saved yet/)).toBeVisible();
  await expect(app.getRow('Maths sheet')).toBeVisible();
});
