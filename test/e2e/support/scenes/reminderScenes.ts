import { launchEmpty, launchFull, openFromMore, openTab, tapButton } from './steps';

const denyPermission = (app) => app.setPermission('denied');
const settings = [launchFull, openFromMore('Settings')];

async function failScheduling(app) {
  await app.page.evaluate(() => window.preview.setSchedulingFailure(true));
  await app.setForeground(false);
  await app.setForeground(true);
  await app.advanceClock(10_000);
}

export const REMINDER_SCENES = {
  'permission-banner': [launchFull, denyPermission],
  'scheduling-banner': [launchFull, failScheduling],
  'notifications-off-toast': [...settings, denyPermission, tapButton('Send a test reminder')],
  'focus-notifications-off': [launchFull, denyPermission, openTab('Focus'), tapButton('Start')],
  'upcoming-notifications-off': [...settings, denyPermission, tapButton('Upcoming reminders')],
  'upcoming-empty': [launchEmpty, openFromMore('Settings'), tapButton('Upcoming reminders')],
  upcoming: [...settings, tapButton('Upcoming reminders')],
};
