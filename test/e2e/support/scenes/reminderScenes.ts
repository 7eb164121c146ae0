import { buildAssignment } from '../../../support/builders';
import { launchEmpty, launchFull, openFromMore, openTab, tapButton } from './steps';

const denyPermission = (app) => app.setPermission('denied');
const settings = [launchFull, openFromMore('Settings')];

async function failScheduling(app) {
  await app.page.evaluate(() => window.preview.setSchedulingFailure(true));
  await app.setForeground(false);
  await app.setForeground(true);
  await app.advanceClock(10_000);
}

async function openFullEditor(app) {
  const assignment = buildAssignment({
    type: 'exam',
    dueDate: '2027-03-18',
    dueTime: '09:00',
    snoozedUntil: '2027-03-10T09:00:00.000Z',
    extraReminders: [
      { date: '2027-03-13', time: '10:00' },
      { date: '2027-03-18', time: '18:00' },
    ],
  });
  await app.launchWithTables({ assignments: [assignment], settings: { homeworkTime: '17:00' } });
  await app.tapLocator(app.getRow(assignment.title));
  await app.tapButton(/^Reminders: /);
}

export const REMINDER_SCENES = {
  'reminder-editor': [openFullEditor],
  'permission-banner': [launchFull, denyPermission],
  'scheduling-banner': [launchFull, failScheduling],
  'notifications-off-toast': [...settings, denyPermission, tapButton('Send a test reminder')],
  'focus-notifications-off': [launchFull, denyPermission, openTab('Focus'), tapButton('Start')],
  'upcoming-notifications-off': [...settings, denyPermission, tapButton('Upcoming reminders')],
  'upcoming-empty': [launchEmpty, openFromMore('Settings'), tapButton('Upcoming reminders')],
  upcoming: [...settings, tapButton('Upcoming reminders')],
};
