import { fillField, launchEmpty, launchFull, openSubject, openTab, tapButton } from './steps';

const subjectMarks = [launchFull, openTab('Marks'), openSubject];

export const MARK_SCENES = {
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
};
