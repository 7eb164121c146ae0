import { fillField, launchEmpty, launchFull, openTab, tapButton } from './steps';

export const LIST_SCENES = {
  'assignments-empty': [launchEmpty],
  assignments: [launchFull],
  'search-empty': [launchFull, tapButton('Search'), fillField('Search your work', 'zebra')],
  'quick-actions': [launchFull, (app, { title }) => app.openQuickActions(title)],
  'unlock-toast': [
    (app) => app.launchWithTables(),
    (app) => app.quickAdd('Maths sheet fri'),
    (app) => app.tapCheckbox('Done: Maths sheet'),
  ],
  'calendar-empty': [launchEmpty, openTab('Calendar')],
  calendar: [launchFull, openTab('Calendar')],
};
