import { fillField, launchEmpty, launchFull, openAssignment, scrollToButton, tapButton } from './steps';

const assignmentForm = [launchFull, openAssignment];
const repeatingForm = [...assignmentForm, tapButton('Repeat: Never'), tapButton('Every week')];

export const FORM_SCENES = {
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
};
