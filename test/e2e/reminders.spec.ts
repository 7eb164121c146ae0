import { HOUR_MS } from '@/domain/dates';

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
