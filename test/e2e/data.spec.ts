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
  await app.tapRadio('Every month');
  await app.tapButton('Set repeat');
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
  await expect(app.getText(/^Last saved Wed 10 Mar/)).toBeVisible();
});

test('a shared backup is not called saved', async ({ app }) => {
  await app.launchWithTables(ONE_ITEM);
  await app.openFromMore('Settings');
  await app.exportBackup(/^Share/);
  await expect(app.getText(/^Last opened for sharing Wed 10 Mar/)).toBeVisible();
  await expect(app.getText(/saved/i)).toHaveCount(0);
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

test('a damaged store recovers from the last good copy', async ({ app }) => {
  await app.launchWithTables(ONE_ITEM);
  await app.damageStore(':assignments:');
  await expect(app.getText('Your saved work couldn’t be opened')).toBeVisible();
  await app.tapButton('Recover this work');
  await app.tapButton('Recover');
  await expect(app.getRow('Algebra sheet')).toBeVisible();
});

test('starting again names the work that could still be recovered', async ({ app }) => {
  await app.launchWithTables(ONE_ITEM);
  await app.damageStore(':marks:');
  await app.tapButton('Start again');
  await expect(app.getText(/can still be recovered: 1 subject, 1 assignment/)).toBeVisible();
});

test('a phone with only the last good copy opens it and says from when it is', async ({ app }) => {
  await app.launchWithTables(ONE_ITEM);
  await app.damageStore('termlark:');
  await expect(app.getText(/^Termlark opened its spare copy of Wed 10 Mar, 10:00/)).toBeVisible();
  await app.tapButton('Close');
  await expect(app.getRow('Algebra sheet')).toBeVisible();
});

test('"Try again" opens the work after one failed read', async ({ app, page }) => {
  await app.launchWithTables(ONE_ITEM);
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function failOnce(key) {
      if (key !== 'termlark:head') return getItem.call(this, key);
      Storage.prototype.getItem = getItem;
      throw new Error('Injected failure: database is locked');
    };
  });
  await app.restart();
  await app.tapButton('Show details');
  await expect(app.getText(/database is locked/)).toBeVisible();
  await app.tapButton('Try again');
  await expect(app.getRow('Algebra sheet')).toBeVisible();
});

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
