import { readCalendarFixture } from '../../../support/imports';
import { fillField, launchFull, openFromMore, pickFile, tapButton, waitForText } from './steps';

const CANVAS_TEXT = readCalendarFixture('canvas');
const CHANGED_CANVAS_TEXT = CANVAS_TEXT.replaceAll('20270318', '20270325')
  .replace('SUMMARY:Problem set', 'STATUS:CANCELLED\r\n$&')
  .replace('DTSTART:20270317T090000Z', 'DTSTART;TZID=Campus time:20270317T090000');
const LIST_TEXT = [
  'Project plan - due 16 March',
  'First draft - due Fri 26 March, 4pm',
  'Poster - due 14 April',
  'Presentation - date to be announced',
].join('\n');

const openFile = (text) => (app) => app.openFile(text);

const calendarImport = [launchFull, openFromMore('Import a school calendar')];
const importCanvas = [
  launchFull,
  openFile(CANVAS_TEXT),
  tapButton(/^Import \d/),
  (app) => app.dismissToasts(),
];
const pasteList = [launchFull, openFromMore('Paste a list')];
const listReview = [
  ...pasteList,
  fillField('Your list', LIST_TEXT),
  tapButton('Find deadlines'),
  waitForText('Check deadlines'),
];

export const IMPORT_SCENES = {
  'calendar-import': calendarImport,
  'calendar-review': [
    ...calendarImport,
    pickFile('Choose a calendar file', readCalendarFixture('brightspace')),
    waitForText('Essay 2'),
  ],
  'calendar-changes': [...importCanvas, openFile(CHANGED_CANVAS_TEXT), waitForText('Moved')],
  'calendar-nothing-new': [...importCanvas, openFile(CANVAS_TEXT), waitForText('Nothing new')],
  'paste-list': pasteList,
  'paste-review': listReview,
  'paste-correction-dialog': [...listReview, tapButton('Edit Project plan')],
};
