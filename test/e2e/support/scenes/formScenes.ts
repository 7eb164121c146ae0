import { fillField, launchEmpty, launchFull, openAssignment, scrollToButton, tapButton } from './steps';

const tapRadio = (name) => (app) => app.tapRadio(name);
const tapCheckbox = (name) => (app) => app.tapCheckbox(name);
const pickDate = (label, date) => (app) => app.pickDateOrTime(label, date);
const dismissToasts = (app) => app.dismissToasts();
const addStep = (title) => async (app) => {
  await app.tapButton('Add a step');
  await app
    .getByRole('textbox', /^Step \d/)
    .last()
    .fill(title);
};

const assignmentForm = [launchFull, openAssignment];
const plannedForm = [
  ...assignmentForm,
  tapRadio('Next week'),
  fillField('Notes', 'Use sources A to C, and quote each one at least once.'),
  addStep('Read the sources and underline what each writer wants'),
  addStep('Write the answers'),
  tapButton('Spread over the days'),
];
const newRepeatSheet = [
  (app) => app.launchWithTables(),
  tapButton('Add assignment'),
  fillField('Title', 'Spelling'),
  tapButton('Repeat: Never'),
  tapRadio('Every week'),
];
const scopeDialog = [
  ...newRepeatSheet,
  tapButton('Set repeat'),
  tapButton('Save'),
  dismissToasts,
  tapButton(/^Spelling, .*18 Mar/),
  fillField('Notes', 'List 7'),
  tapButton('Save'),
];
const seriesForm = [...scopeDialog, tapButton('This one'), dismissToasts, tapButton(/^Spelling, .*11 Mar/)];

export const FORM_SCENES = {
  'assignment-form': plannedForm,
  'assignment-form-new': [launchFull, tapButton('Add assignment')],
  'assignment-form-errors': [launchEmpty, tapButton('Add assignment'), tapButton('Save')],
  'assignment-form-repeat': [...seriesForm, scrollToButton('Delete assignment')],
  'step-sheet': [...plannedForm, tapButton('Plan or remove step 2')],
  'form-subject-sheet': [...assignmentForm, tapButton(/^Subject: /)],
  'repeat-sheet': newRepeatSheet,
  'repeat-change-sheet': [
    ...seriesForm,
    tapButton(/^Repeat: /),
    ...['Monday', 'Friday', 'Thursday'].map(tapCheckbox),
    pickDate('Until', '2027-03-14'),
  ],
  'series-dialog': scopeDialog,
  'series-delete-dialog': [...seriesForm, tapButton('Delete assignment')],
  'date-dialog': [...assignmentForm, tapButton(/^Due date/)],
  'new-subject-dialog': [...assignmentForm, tapButton(/^Subject: /), tapButton('New subject')],
  'discard-dialog': [...assignmentForm, fillField('Title', 'Changed'), tapButton('Back')],
  'delete-dialog': [...assignmentForm, tapButton('Delete assignment')],
  'undo-toast': [...assignmentForm, tapButton('Delete assignment'), tapButton('Delete')],
};
