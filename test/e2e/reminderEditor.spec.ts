import { buildAssignment } from '../support/builders';
import { expect, test } from './support/fixtures';

async function openEditor(app, fields, settings) {
  await app.launchWithTables({
    assignments: [buildAssignment({ reminderOffsets: [], ...fields })],
    settings,
  });
  await app.tapLocator(app.getRow('Algebra sheet'));
  await app.tapButton(/^Reminders: /);
}

async function saveReminders(app) {
  await app.tapButton('Use these reminders');
  await app.tapButton('Save');
}

test('an item holds several extra reminders', async ({ app }) => {
  await openEditor(app);
  await app.tapButton('Also remind me at…');
  await app.pickDateOrTime('Reminder time', '19:30');
  await app.tapButton('Also remind me at…');
  await app.tapButton('Also remind me at…');
  await saveReminders(app);
  await app.expectPendingTimes(['2027-03-10 18:00', '2027-03-10 19:30', '2027-03-11 18:00']);
});

test('removing an extra reminder keeps the other', async ({ app }) => {
  const extraReminders = ['16:00', '19:00'].map((time) => ({ date: '2027-03-11', time }));
  await openEditor(app, { extraReminders });
  await app.tapLocator(app.getByRole('button', 'Remove this reminder').first());
  await saveReminders(app);
  await app.expectPendingTimes(['2027-03-11 19:00']);
});

test('a reminder after the deadline says so', async ({ app }) => {
  await openEditor(app, { dueDate: '2027-03-10', dueTime: '15:00' });
  await app.tapButton('Also remind me at…');
  await expect(app.getText('That’s after the deadline.')).toBeVisible();
});

test('a removed snooze stays removed after a save', async ({ app }) => {
  await openEditor(app, { snoozedUntil: '2027-03-10T09:00:00.000Z' });
  await app.tapButton('Remove the snooze');
  await app.tapCheckbox('At time');
  await saveReminders(app);
  await app.expectPendingTimes(['2027-03-12 08:00']);
});

test('the editor lists the summary that names the work', async ({ app }) => {
  await openEditor(app, {}, { homeworkTime: '17:00' });
  await expect(app.getText('Thu 11 Mar, 17:00 · Daily summary')).toBeVisible();
});

test('with notifications off, the editor shows the link instead of times', async ({ app }) => {
  await openEditor(app, {}, { homeworkTime: '17:00' });
  await app.setPermission('denied');
  await expect(app.getByRole('button', /Open settings$/)).toBeVisible();
  await expect(app.getText(/17:00/)).toBeHidden();
});
