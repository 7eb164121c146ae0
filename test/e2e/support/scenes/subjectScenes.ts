import { launchEmpty, launchFull, openFromMore, openSubject, tapButton } from './steps';

const subjectForm = [launchFull, openFromMore('Subjects'), openSubject];

export const SUBJECT_SCENES = {
  'subjects-empty': [launchEmpty, openFromMore('Subjects')],
  subjects: [launchFull, openFromMore('Subjects')],
  'subject-form': subjectForm,
  'delete-subject-dialog': [...subjectForm, tapButton('Delete subject')],
};
