import { readFileSync } from 'node:fs';

import { buildCalendar } from '../../support/builders';

// A scene is a list of steps that brings up one screen, sheet or dialog. Each step takes (app, dataset).

const launchFresh = (app) => app.launch();
const launchEmpty = (app) => app.launchEmpty();
const launchFull = (app, { backup }) => app.launchWithBackup(backup);
const openTab = (name) => (app) => app.openTab(name);
const openFromMore = (name) => (app) => app.openFromMore(name);
const tapButton = (name) => (app) => app.tapButton(name);
const fillField = (name, text) => (app) => app.fillField(name, text);
const pickFile = (buttonName, content, mimeType) => (app) => app.pickFile(buttonName, content, mimeType);
const waitForText = (text) => (app) => app.getText(text).first().waitFor();
const scrollToButton = (name) => (app) => app.getByRole('button', name).scrollIntoViewIfNeeded();
const openAssignment = (app, { title }) => app.getRow(title).first().tap();
const openSubject = (app, { subject }) => app.tapButton(new RegExp(`^${subject} ·`));

const assignmentForm = [launchFull, openAssignment];
const repeatingForm = [...assignmentForm, tapButton('Repeat: Never'), tapButton('Every week')];
const subjectMarks = [launchFull, openTab('Marks'), openSubject];
const subjectForm = [launchFull, openFromMore('Subjects'), openSubject];
const focus = [launchFull, openTab('Focus')];
const settings = [launchFull, openFromMore('Settings')];
const calendarImport = [launchFull, openFromMore('Import a school calendar')];

export const SCENES = {
  onboarding: [launchFresh],
  'assignments-empty': [launchEmpty],
  assignments: [launchFull],
  'permission-banner': [launchFull, (app) => app.setPermission('denied')],
  'quick-add': [launchFull, fillField('Quick add', 'Maths quiz wed 5pm !')],
  'quick-add-question': [launchFull, (app) => app.quickAdd('Poster tomorrow')],
  'search-empty': [launchFull, tapButton('Search'), fillField('Search your work', 'zebra')],
  'quick-actions': [launchFull, (app, { title }) => app.openQuickActions(title)],
  'assignment-form': assignmentForm,
  'assignment-form-errors': [launchEmpty, tapButton('Add assignment'), tapButton('Save')],
  'assignment-form-one-off': [...assignmentForm, tapButton('Also remind me at…'), tapButton('Add a step')],
  'assignment-form-repeat': [...repeatingForm, scrollToButton('Delete assignment')],
  'repeat-sheet': [...assignmentForm, tapButton('Repeat: Never')],
  'series-dialog': [
    ...repeatingForm,
    tapButton('Save'),
    openAssignment,
    fillField('Title', 'Quiz'),
    tapButton('Save'),
  ],
  'date-dialog': [...assignmentForm, tapButton(/^Due date/)],
  'new-subject-dialog': [...assignmentForm, tapButton('New subject')],
  'discard-dialog': [...assignmentForm, fillField('Title', 'Changed'), tapButton('Back')],
  'delete-dialog': [...assignmentForm, tapButton('Delete assignment')],
  'undo-toast': [...assignmentForm, tapButton('Delete assignment'), tapButton('Delete')],
  'unlock-toast': [
    (app) => app.launchWithTables(),
    (app) => app.quickAdd('Maths sheet fri'),
    (app) => app.tapCheckbox('Done: Maths sheet'),
  ],
  'calendar-empty': [launchEmpty, openTab('Calendar')],
  calendar: [launchFull, openTab('Calendar')],
  'marks-empty': [launchEmpty, openTab('Marks')],
  marks: [launchFull, openTab('Marks')],
  'subject-marks': subjectMarks,
  'mark-form': [...subjectMarks, tapButton('Add mark'), fillField('Score', '160')],
  'linked-assignment-sheet': [...subjectMarks, tapButton('Add mark'), tapButton(/^Linked assignment/)],
  finals: [
    ...subjectMarks,
    tapButton('Finals Calculator'),
    (app) => app.calculateFinals({ target: '80', finalWeight: '40' }),
  ],
  focus,
  'focus-running': [...focus, tapButton('Start'), (app) => app.advanceClock(400_000)],
  'focus-finished': [...focus, tapButton('Start'), (app) => app.advanceClock(400_000), tapButton('Stop')],
  'focus-lengths-dialog': [...focus, (app) => app.tapRadio('Custom')],
  'subject-sheet': [...focus, tapButton('No subject')],
  backgrounds: [...focus, tapButton('Background')],
  crop: [
    ...focus,
    tapButton('Background'),
    pickFile('Add a photo', readFileSync('assets/icon.png'), 'image/png'),
    waitForText('Crop photo'),
  ],
  more: [launchEmpty, openTab('More')],
  'subjects-empty': [launchEmpty, openFromMore('Subjects')],
  subjects: [launchFull, openFromMore('Subjects')],
  'subject-form': subjectForm,
  'delete-subject-dialog': [...subjectForm, tapButton('Delete subject')],
  achievements: [launchFull, openFromMore('Achievements')],
  tips: [launchEmpty, openFromMore('Study Tips')],
  tip: [launchEmpty, openFromMore('Study Tips'), tapButton('Plan big work backwards')],
  privacy: [launchEmpty, openFromMore('Privacy')],
  settings,
  'settings-data': [...settings, scrollToButton('Erase all data')],
  'upcoming-empty': [launchEmpty, openFromMore('Settings'), tapButton('Upcoming reminders')],
  upcoming: [...settings, tapButton('Upcoming reminders')],
  'restore-dialog': [
    ...settings,
    (app, { backup }) => app.pickFile('Import a backup', backup),
    waitForText('Restore'),
  ],
  'backup-error-dialog': [
    ...settings,
    pickFile('Import a backup', '{"schemaVersion": 1'),
    waitForText('Close'),
  ],
  'erase-dialog': [...settings, tapButton('Erase all data')],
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
  recovery: [launchFull, (app) => app.damageStore(':assignments:'), waitForText('Use this copy')],
};

/** Runs a scene's steps and waits for transitions to end. */
export async function openScene(app, sceneName, dataset) {
  for (const runStep of SCENES[sceneName]) await runStep(app, dataset);
  await app.page.waitForTimeout(400);
}
