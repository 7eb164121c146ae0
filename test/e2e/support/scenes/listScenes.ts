import { DAY_MS } from '@/domain/dates';

import { buildSubjects } from '../../../support/builders';
import { DEFAULT_NOW } from '../AppDriver';
import { fillField, launchEmpty, launchFull, openTab, tapButton } from './steps';

const launchWeekLater = (app, { backup }) =>
  app.launchWithBackup(backup, new Date(Date.parse(DEFAULT_NOW) + 7 * DAY_MS).toISOString());

export const LIST_SCENES = {
  'assignments-empty': [launchEmpty],
  'assignments-example': [(app, { subject }) => app.launchWithTables({ subjects: buildSubjects(subject) })],
  assignments: [launchFull],
  'assignments-overdue': [launchWeekLater, tapButton('Hide this tip')],
  'assignments-filtered': [launchFull, (app) => app.tapCheckbox('Up next'), tapButton('Filter by type')],
  'catch-up': [
    launchWeekLater,
    tapButton('Catch up'),
    (app) => app.tapLocator(app.getByRole('checkbox', /Overdue/).first()),
  ],
  'search-empty': [launchFull, tapButton('Search'), fillField('Search your work', 'zebra')],
  'quick-actions': [launchFull, (app, { title }) => app.openQuickActions(title)],
  'move-to': [launchFull, (app, { title }) => app.openQuickActions(title), tapButton('Move to…')],
  'unlock-toast': [
    (app) => app.launchWithTables(),
    (app) => app.quickAdd('Maths sheet fri'),
    (app) => app.tapCheckbox('Done: Maths sheet'),
  ],
  'calendar-empty': [launchEmpty, openTab('Calendar')],
  calendar: [launchFull, openTab('Calendar')],
};
