import { HOUR_MS, MINUTE_MS } from '@/domain/dates';

import { buildAssignment } from '../support/builders';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.launchWithTables({ assignments: [buildAssignment()] }));

test.describe('a delivered reminder', () => {
  test.beforeEach(({ app }) => app.advanceClock(22 * HOUR_MS));

  test('Done completes the item', async ({ app }) => {
    await app.tapButton('Done');
    await expect(app.getByRole('button', 'Completed, 1')).toBeVisible();
  });

  test('a tap closes an open sheet and shows the item', async ({ app }) => {
    await app.openQuickActions('Algebra sheet');
    await app.tapButton(/^Due soon/);
    await expect(app.getByRole('textbox', 'Title')).toHaveValue('Algebra sheet');
  });

  test('Snooze survives a restart', async ({ app }) => {
    await app.tapButton('Snooze');
    await app.restart();
    await app.expectPendingTimes(['2027-03-11 09:00']);
  });
});

test('allowing notifications from the banner removes it and schedules the reminders', async ({
  app,
  page,
}) => {
  await app.setPermission('denied');
  await app.restart();
  page.once('dialog', (dialog) => dialog.accept());
  await app.tapButton(/Open settings$/);
  await expect(app.getText('Open settings')).toBeHidden();
  await app.expectPendingTimes(['2027-03-11 08:00']);
});

test('Upcoming reminders follows the default time', async ({ app }) => {
  await app.openFromMore('Settings');
  await app.pickDateOrTime('Default reminder time', '16:30');
  await app.tapButton('Upcoming reminders');
  await expect(app.getText('Thu 11 Mar, 16:30 · Maths')).toBeVisible();
});

test('a test reminder arrives', async ({ app }) => {
  await app.openFromMore('Settings');
  await app.tapButton('Send a test reminder');
  await expect(app.getNotification()).toContainText('Test reminder');
});

test('a banner shows while scheduling keeps failing', async ({ app, page }) => {
  const banner = app.getText(/^Reminders can’t be set right now/);
  await page.evaluate(() => window.preview.setSchedulingFailure(true));
  await app.quickAdd('Maths worksheet fri');
  await app.advanceClock(0);
  await app.advanceClock(HOUR_MS);
  await expect(banner).toBeVisible();

  await page.evaluate(() => window.preview.setSchedulingFailure(false));
  await app.advanceClock(MINUTE_MS);
  await expect(banner).toBeHidden();
});

test.describe('with notifications off', () => {
  test.beforeEach(({ app }) => app.setPermission('denied'));

  test('quick add links to settings', async ({ app }) => {
    await app.fillField('Quick add', 'Maths worksheet fri');
    await expect(app.getByRole('button', 'Notifications are off. Open settings')).toBeVisible();
  });

  test('"Remind me this evening" names no time, and its link gets the reminder scheduled', async ({
    app,
    page,
  }) => {
    await app.openQuickActions('Algebra sheet');
    await app.tapButton('Remind me this evening, Notifications are off');
    page.once('dialog', (dialog) => dialog.accept());
    await app.tapButton('Open settings');
    await app.expectPendingTimes(['2027-03-10 18:00', '2027-03-11 08:00']);
  });

  test('Upcoming reminders shows the link instead of times', async ({ app }) => {
    await app.openFromMore('Settings');
    await app.tapButton('Upcoming reminders');
    await expect(app.getByRole('button', 'Open settings')).toBeVisible();
    await expect(app.getText(/11 Mar, 08:00/)).toBeHidden();
  });

  test('a running timer says that it cannot alert', async ({ app }) => {
    await app.openTab('Focus');
    await app.tapButton('Start');
    await expect(app.getByRole('button', /the timer can’t alert you\. Open settings$/)).toBeVisible();
  });
});
