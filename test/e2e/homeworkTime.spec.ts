import { HOUR_MS } from '@/domain/dates';

import { buildAssignment } from '../support/builders';
import { expect, test } from './support/fixtures';

const TABLES = {
  settings: { homeworkTime: '17:00', defaultOffsets: [60] },
  assignments: [
    buildAssignment({ type: 'assessment', dueDate: '2027-03-11', dueTime: '09:00', reminderOffsets: [] }),
  ],
};

test('the time chosen in onboarding shows in Settings', async ({ app }) => {
  await app.launch();
  await expect(app.getByRole('button', 'Homework time: 17:00')).toBeVisible();
  await app.pickDateOrTime('Homework time', '16:15');
  await app.tapButton('Skip');
  await app.openFromMore('Settings');
  await expect(app.getByRole('button', 'Homework time: 16:15')).toBeVisible();
});

test('a tap on the summary opens the list on Up next', async ({ app }) => {
  const laterWork = buildAssignment({ id: 'poster', title: 'Poster', dueDate: '2027-03-15' });
  await app.launchWithTables({ ...TABLES, assignments: [...TABLES.assignments, laterWork] });
  await app.openFromMore('Settings');
  await app.advanceClock(7 * HOUR_MS);
  await app.tapButton('1 for tomorrow Algebra sheet');
  await expect(app.getRow('Algebra sheet')).toBeVisible();
  await expect(app.getRow('Poster')).toBeHidden();
});

test('the date picker of "Move to…" opens on today for late work', async ({ app, page }) => {
  await app.launchWithTables({ assignments: [buildAssignment({ dueDate: '2027-02-18' })] });
  await app.openQuickActions('Algebra sheet');
  await app.tapButton('Move to…');
  await app.tapButton('Pick a day');
  await expect(page.locator('input.picker')).toHaveValue('2027-03-10');
});

test.describe('with work due tomorrow', () => {
  test.beforeEach(({ app }) => app.launchWithTables(TABLES));

  test('Settings moves the summary', async ({ app }) => {
    await app.openFromMore('Settings');
    await app.pickDateOrTime('Homework time', '19:30');
    await app.expectPendingTimes(['2027-03-10 19:30']);
  });

  test('Settings turns the summary off', async ({ app }) => {
    await app.openFromMore('Settings');
    await app.tapLocator(app.getByRole('switch', 'Daily summary'));
    await app.expectPendingTimes([]);
  });

  test('Upcoming reminders shows the summary and its work', async ({ app }) => {
    await app.openFromMore('Settings');
    await app.tapButton('Upcoming reminders');
    await expect(app.getText('Wed 10 Mar, 17:00 · Daily summary Algebra sheet')).toBeVisible();
  });

  test('quick add names the summary’s time as the first notification', async ({ app }) => {
    await app.fillField('Quick add', 'Maths worksheet fri');
    await expect(app.getText('Reminder Thu 11 Mar, 17:00')).toBeVisible();
  });
});
