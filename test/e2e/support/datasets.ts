import { SUBJECT_COLORS } from '@/theme/colors';

import { createSampleTerm } from '../../../dev/sampleData/sampleTerm';
import { buildAssignments, buildBackup, buildMark, buildSubject } from '../../support/builders';
import { DEFAULT_NOW } from './AppDriver';

const LONGEST_TITLE =
  'Compare how three nineteenth-century novelists describe industrial cities, using quotations and maps';

function buildCrowdedBackup() {
  const subjects = SUBJECT_COLORS.map((color, index) =>
    buildSubject({
      id: `subject-${index}`,
      name: `Environmental Systems and Societies ${1000 + index}`,
      color,
      sortOrder: index,
      note: LONGEST_TITLE,
    }),
  );
  const assignments = buildAssignments(24, (index) => ({
    title: LONGEST_TITLE,
    subjectId: subjects[index % 12].id,
    type: 'assessment',
    priority: 'high',
    dueDate: index < 12 ? '2027-03-10' : '2027-03-11',
    dueTime: '10:45',
    steps: [{ id: 'step', title: LONGEST_TITLE, done: true }],
  }));
  const marks = subjects.map(({ id }) =>
    buildMark({ id, subjectId: id, title: LONGEST_TITLE, score: 1234.5, maxScore: 1000 }),
  );
  return buildBackup({ subjects, assignments, marks });
}

/** Each names one of its assignments and subjects, for scenes to open. */
export const DATASETS = {
  sample: { backup: createSampleTerm(new Date(DEFAULT_NOW)), title: 'Source questions', subject: 'Maths' },
  crowded: {
    backup: buildCrowdedBackup(),
    title: LONGEST_TITLE,
    subject: 'Environmental Systems and Societies 1000',
  },
};
