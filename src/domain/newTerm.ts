import * as z from 'zod';

import { deleteAssignments } from './assignments/deleteAssignments';
import { setAssignmentStatus } from './assignments/editing';
import { isOverdue } from './assignments/grouping';
import { moveAssignmentsToSubject } from './assignments/moveAssignments';
import {
  type Assignment,
  getSubjectNameKey,
  type Subject,
  type Tables,
  termLabelTextSchema,
  type WriteContext,
} from './schema';
import { findSubjectByName, listActiveSubjects } from './subjects';
import { collectIds, upsertRows } from './tables';

export const SUBJECT_OUTCOMES = ['continue', 'restart', 'end'] as const;
/** `move` applies to the work of restarted subjects. That of the others is kept. */
export const WORK_OUTCOMES = ['complete', 'move', 'keep', 'delete'] as const;
/** `overdue` and `upcoming` are the open work of the subjects that are archived. */
export const WORK_GROUPS = ['overdue', 'upcoming', 'continuedOverdue'] as const;

type SubjectOutcome = (typeof SUBJECT_OUTCOMES)[number];
export type WorkOutcome = (typeof WORK_OUTCOMES)[number];
export type WorkGroup = (typeof WORK_GROUPS)[number];

export interface NewTermDraft {
  termLabel: string;
  choices: { subjectId: string; outcome: SubjectOutcome }[];
}

/** By assignment id. Open work without an entry is kept. */
export type WorkOutcomes = Map<string, WorkOutcome>;

export function listSubjectsWithOutcome(
  subjects: Subject[],
  { choices }: Pick<NewTermDraft, 'choices'>,
  ...outcomes: SubjectOutcome[]
): Subject[] {
  return listActiveSubjects(subjects).filter(({ id }) =>
    choices.some(({ subjectId, outcome }) => subjectId === id && outcomes.includes(outcome)),
  );
}

/** Whether the draft would leave two archived subjects that look the same. */
function isLabelTaken(subjects: Subject[], draft: NewTermDraft): boolean {
  const endedSubjects = listSubjectsWithOutcome(subjects, draft, 'restart', 'end');
  const labelKey = getSubjectNameKey(draft.termLabel);
  return subjects.some(
    ({ name, termLabel }) =>
      termLabel !== undefined &&
      getSubjectNameKey(termLabel) === labelKey &&
      findSubjectByName(endedSubjects, name),
  );
}

export function createNewTermSchema(subjects: Subject[]): z.ZodType<NewTermDraft, NewTermDraft> {
  return z
    .object({
      termLabel: termLabelTextSchema.min(1, 'termLabelRequired'),
      choices: z.array(z.object({ subjectId: z.string(), outcome: z.enum(SUBJECT_OUTCOMES) })),
    })
    .refine((draft) => !isLabelTaken(subjects, draft), { path: ['termLabel'], error: 'termLabelTaken' });
}

export function groupOpenWork(
  { assignments, subjects }: Tables,
  draft: NewTermDraft,
  now: number,
): Record<WorkGroup, Assignment[]> {
  function listOpenWork(...outcomes: SubjectOutcome[]): Assignment[] {
    const subjectIds = collectIds(listSubjectsWithOutcome(subjects, draft, ...outcomes));
    return assignments.filter(({ status, subjectId }) => status === 'open' && subjectIds.has(subjectId));
  }

  const archivedWork = listOpenWork('restart', 'end');
  return {
    overdue: archivedWork.filter((assignment) => isOverdue(assignment, now)),
    upcoming: archivedWork.filter((assignment) => !isOverdue(assignment, now)),
    continuedOverdue: listOpenWork('continue').filter((assignment) => isOverdue(assignment, now)),
  };
}

/** The note and the lesson days describe the old timetable, which would give wrong deadlines. */
function createSuccessor(
  { name, color, sortOrder, courses }: Subject,
  { now, createId }: WriteContext,
): Subject {
  return {
    id: createId(),
    name,
    color,
    note: null,
    sortOrder,
    archived: false,
    createdAt: now.toISOString(),
    courses,
  };
}

/** The work was not finished at `now`, if at all, so it gets no completion time. */
function closeAssignment(assignment: Assignment, now: Date): Assignment {
  return { ...setAssignmentStatus(assignment, 'completed', now), completedAt: null };
}

export function startNewTerm(
  tables: Tables,
  draft: NewTermDraft,
  workOutcomes: WorkOutcomes,
  write: WriteContext,
): Tables {
  const listWork = (outcome: WorkOutcome): Assignment[] =>
    tables.assignments.filter(({ id, status }) => status === 'open' && workOutcomes.get(id) === outcome);
  const archivedSubjects = listSubjectsWithOutcome(tables.subjects, draft, 'restart', 'end').map(
    (subject) => ({
      ...subject,
      archived: true,
      termLabel: draft.termLabel,
    }),
  );
  const completedWork = listWork('complete').map((row) => closeAssignment(row, write.now));
  let result = {
    ...tables,
    subjects: upsertRows(tables.subjects, archivedSubjects),
    assignments: upsertRows(tables.assignments, completedWork),
  };

  for (const subject of listSubjectsWithOutcome(tables.subjects, draft, 'restart')) {
    const successor = createSuccessor(subject, write);
    const movedIds = listWork('move')
      .filter(({ subjectId }) => subjectId === subject.id)
      .map(({ id }) => id);
    result = moveAssignmentsToSubject(
      { ...result, subjects: [...result.subjects, successor] },
      movedIds,
      successor.id,
    );
  }
  return deleteAssignments(
    result,
    listWork('delete').map(({ id }) => id),
  );
}
