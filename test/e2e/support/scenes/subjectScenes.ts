import { launchEmpty, launchFresh, launchFull, openFromMore, openSubject, openTab, tapButton } from './steps';

const subjectForm = [launchFull, openFromMore('Subjects'), openSubject];
const newTerm = [launchFull, openFromMore('Subjects'), tapButton('Start a new term')];

export const SUBJECT_SCENES = {
  'first-subjects': [
    launchFresh,
    tapButton('Add your first subject'),
    ...['Maths', 'English', 'Biology', 'History'].map((name) => (app) => app.tapCheckbox(name)),
  ],
  'subjects-empty': [launchEmpty, openFromMore('Subjects')],
  subjects: [launchFull, openFromMore('Subjects')],
  'subject-form': subjectForm,
  'delete-subject-dialog': [...subjectForm, tapButton('Delete subject')],
  'new-term': newTerm,
  'new-term-dialog': [...newTerm, tapButton('Next')],
  'marks-archived': [
    ...newTerm,
    tapButton('Next'),
    tapButton('Start the new term'),
    (app) => app.dismissToasts(),
    tapButton('Back'),
    openTab('Marks'),
    tapButton(/^Archived/),
  ],
};
