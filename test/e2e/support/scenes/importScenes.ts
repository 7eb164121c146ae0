import { readFileSync } from 'node:fs';

import { buildCalendar } from '../../../support/builders';
import { launchFull, openFromMore, pickFile, waitForText } from './steps';

const calendarImport = [launchFull, openFromMore('Import a school calendar')];

export const IMPORT_SCENES = {
  'calendar-import': calendarImport,
  'calendar-review': [
    ...calendarImport,
    pickFile('Choose a calendar file', readFileSync('test/fixtures/calendars/brightspace.ics')),
    waitForText('Essay 2'),
  ],
  'calendar-empty-dialog': [
    ...calendarImport,
    pickFile('Choose a calendar file', buildCalendar('none', [])),
    waitForText('Close'),
  ],
};
