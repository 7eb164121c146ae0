import { launchEmpty, launchFull, openFromMore, tapButton } from './steps';

const settings = [launchFull, openFromMore('Settings')];

export const REMINDER_SCENES = {
  'permission-banner': [launchFull, (app) => app.setPermission('denied')],
  'upcoming-empty': [launchEmpty, openFromMore('Settings'), tapButton('Upcoming reminders')],
  upcoming: [...settings, tapButton('Upcoming reminders')],
};
