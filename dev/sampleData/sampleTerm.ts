import { type AssignmentDraft, createDraft } from '@/domain/assignments/draft';
import { setAssignmentStatus } from '@/domain/assignments/editing';
import { createRepeat } from '@/domain/assignments/recurrence';
import { addFromDraft } from '@/domain/assignments/series';
import { serializeBackup } from '@/domain/backup';
import { addDays, DAY_MS, toDateString } from '@/domain/dates';
import type { WriteContext } from '@/domain/schema';
import { createSubject, pickFreeColor } from '@/domain/subjects';
import { createEmptyTables } from '@/domain/tables';
import { SUBJECT_COLORS } from '@/theme/colors';

interface SampleWork extends Partial<AssignmentDraft> {
  daysAhead: number;
  isWeekly?: boolean;
  isCompleted?: boolean;
}

const ESSAY_STEPS = ['Outline', 'Draft', 'Proofread'].map((title, index) => ({
  id: title,
  title,
  done: index === 0,
}));

const SAMPLE_SUBJECTS: { name: string; note: string; scores: number[]; work: SampleWork[] }[] = [
  {
    name: 'Maths',
    note: 'Room 14',
    scores: [13, 15, 14, 17, 18],
    work: [
      { title: 'Algebra sheet', daysAhead: 0, dueTime: '17:00' },
      { title: 'End of term exam', daysAhead: 16, dueTime: '09:00', type: 'exam', priority: 'high' },
      { title: 'Fractions review', daysAhead: -4, isCompleted: true },
    ],
  },
  {
    name: 'English',
    note: 'Library',
    scores: [16, 14, 17, 16],
    work: [
      { title: 'Poetry essay', daysAhead: 2, type: 'assignment', priority: 'high', steps: ESSAY_STEPS },
      { title: 'Read chapters 4 to 6', daysAhead: 0 },
    ],
  },
  {
    name: 'Biology',
    note: 'Lab 2',
    scores: [12, 14, 17],
    work: [
      {
        title: 'Osmosis lab report',
        daysAhead: 5,
        type: 'assignment',
        notes: 'Include the results table and one graph.',
      },
      { title: 'Label a plant cell', daysAhead: -2, isCompleted: true },
    ],
  },
  {
    name: 'French',
    note: '',
    scores: [18, 16, 19, 18],
    work: [{ title: 'Vocabulary quiz', daysAhead: 1, type: 'assessment', isWeekly: true }],
  },
  {
    name: 'History',
    note: 'Room 7',
    scores: [15, 13, 16],
    work: [
      { title: 'Source questions', daysAhead: -1 },
      { title: 'Silk Road poster', daysAhead: 2, priority: 'low' },
    ],
  },
];

/** A backup of a few weeks of school work around `now`. */
export function createSampleTerm(now: Date): string {
  let idCount = 0;
  const context: WriteContext = { now, createId: () => `sample-${(idCount += 1)}` };
  const today = toDateString(now);
  let tables = createEmptyTables();

  for (const { name, note, scores, work } of SAMPLE_SUBJECTS) {
    const color = pickFreeColor(tables.subjects, SUBJECT_COLORS);
    const subject = createSubject(tables.subjects, { name, note, color, archived: false }, context);
    const subjectId = subject.id;
    tables.subjects.push(subject);

    for (const { daysAhead, isWeekly, isCompleted, ...fields } of work) {
      const dueDate = addDays(today, daysAhead);
      const repeat = isWeekly ? createRepeat('weekly', dueDate) : null;
      const draft = createDraft({
        subjectId,
        dueDate,
        repeat,
        reminderOffsets: tables.settings.defaultOffsets,
        ...fields,
      });
      const completedAt = new Date(now.getTime() + daysAhead * DAY_MS);
      const status = isCompleted ? 'completed' : 'open';
      const previousCount = tables.assignments.length;
      tables = addFromDraft(tables, draft, context);
      tables.assignments = tables.assignments.map((row, index) =>
        index < previousCount ? row : setAssignmentStatus(row, status, completedAt),
      );
    }

    scores.forEach((score, index) => {
      const date = addDays(today, (index - scores.length) * 9);
      tables.marks.push({
        id: context.createId(),
        subjectId,
        assignmentId: null,
        title: `Topic test ${index + 1}`,
        score,
        maxScore: 20,
        weight: 1 + (index % 2),
        date,
      });
    });
  }
  return serializeBackup(tables);
}
