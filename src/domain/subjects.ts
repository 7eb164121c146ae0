import type * as z from 'zod';

import { deleteAssignments } from './assignments/deleteAssignments';
import { deleteRows } from './deletion';
import {
  getSubjectNameKey,
  type Subject,
  subjectNameTextSchema,
  subjectSchema,
  type Tables,
  termLabelTextSchema,
  type WriteContext,
} from './schema';
import { findById, updateWhere } from './tables';
import { collapseWhitespace, compareStrings } from './text';

export interface SubjectDraft extends Pick<Subject, 'name' | 'color' | 'archived' | 'termLabel'> {
  note: string;
}

export interface SubjectDraftOptions {
  /** The subject being edited. */
  subject?: Subject;
  /** Accepts a blank draft, for a form that saves other subjects too. */
  isNameOptional?: boolean;
}

export function listActiveSubjects(subjects: Subject[]): Subject[] {
  return subjects.filter((subject) => !subject.archived);
}

/** Ignores archived subjects, whose names are free to use again. */
export function findSubjectByName(subjects: Subject[], name: string): Subject | undefined {
  const key = getSubjectNameKey(name);
  return listActiveSubjects(subjects).find((subject) => getSubjectNameKey(subject.name) === key);
}

function findNameProblem(
  draft: SubjectDraft,
  subjects: Subject[],
  { subject, isNameOptional }: SubjectDraftOptions,
): string | null {
  if (draft.name === '') return isNameOptional && draft.note.trim() === '' ? null : 'nameRequired';
  const duplicate = findSubjectByName(subjects, draft.name);
  if (draft.archived || !duplicate || duplicate.id === subject?.id) return null;
  return subject?.archived ? 'nameTakenSinceArchived' : 'nameTaken';
}

export function createSubjectDraftSchema(
  subjects: Subject[],
  options: SubjectDraftOptions = {},
): z.ZodType<SubjectDraft, SubjectDraft> {
  return subjectSchema
    .pick({ color: true, archived: true })
    .extend({
      name: subjectNameTextSchema,
      note: subjectSchema.shape.note.unwrap(),
      termLabel: termLabelTextSchema.optional(),
    })
    .superRefine((draft, context) => {
      const message = findNameProblem(draft, subjects, options);
      if (message) context.addIssue({ code: 'custom', path: ['name'], message });
    });
}

export function toSubjectFields(draft: SubjectDraft): Pick<Subject, keyof SubjectDraft> {
  return {
    ...draft,
    name: collapseWhitespace(draft.name),
    note: draft.note.trim() || null,
    termLabel: draft.archived && draft.termLabel ? draft.termLabel : undefined,
  };
}

export function createSubject(
  subjects: Subject[],
  draft: SubjectDraft,
  { now, createId }: WriteContext,
): Subject {
  const sortOrder = Math.max(-1, ...subjects.map((subject) => subject.sortOrder)) + 1;
  return { id: createId(), ...toSubjectFields(draft), sortOrder, createdAt: now.toISOString() };
}

/** The first colour of `palette` among those that the fewest active subjects use. */
export function pickFreeColor(subjects: Subject[], palette: string[]): string {
  const countUses = (color: string): number =>
    listActiveSubjects(subjects).filter((subject) => subject.color === color).length;
  return palette.reduce((best, color) => (countUses(color) < countUses(best) ? color : best));
}

/** A subject that has only a name, in a free colour of `palette`. */
export function createNamedSubject(
  subjects: Subject[],
  name: string,
  palette: string[],
  write: WriteContext,
): Subject {
  const color = pickFreeColor(subjects, palette);
  return createSubject(subjects, { name, color, note: '', archived: false }, write);
}

/** Appends `draft` unless it is blank, then a subject in a free colour for each unused name. */
export function appendSubjects(
  subjects: Subject[],
  { names, draft, palette }: { names: string[]; draft: SubjectDraft; palette: string[] },
  write: WriteContext,
): Subject[] {
  const result = draft.name === '' ? [...subjects] : [...subjects, createSubject(subjects, draft, write)];
  for (const name of names) {
    if (!findSubjectByName(result, name)) result.push(createNamedSubject(result, name, palette, write));
  }
  return result;
}

/** In the student's order. Archived subjects come last, latest term first. */
export function sortSubjects(subjects: Subject[]): Subject[] {
  return [...subjects].sort(
    (first, second) =>
      Number(first.archived) - Number(second.archived) ||
      compareStrings(second.termLabel ?? '', first.termLabel ?? '') ||
      first.sortOrder - second.sortOrder,
  );
}

/** The subject to preselect when there is nothing to choose between. */
export function findOnlyActiveSubject(subjects: Subject[]): Subject | undefined {
  const activeSubjects = listActiveSubjects(subjects);
  return activeSubjects.length === 1 ? activeSubjects[0] : undefined;
}

export function moveSubject(subjects: Subject[], fromIndex: number, toIndex: number): Subject[] {
  const ordered = sortSubjects(subjects);
  const moved = ordered.splice(fromIndex, 1);
  ordered.splice(Math.max(0, toIndex), 0, ...moved);
  return ordered.map((subject, sortOrder) => ({ ...subject, sortOrder }));
}

function moveSubjectItems(tables: Tables, subjectId: string, targetId: string): Tables {
  const belongsToSubject = (row: { subjectId: string }): boolean => row.subjectId === subjectId;
  const courses = [targetId, subjectId].flatMap((id) => findById(tables.subjects, id)?.courses ?? []);
  return {
    ...tables,
    subjects: updateWhere(tables.subjects, ({ id }) => id === targetId && courses.length > 0, { courses }),
    series: updateWhere(tables.series, belongsToSubject, { subjectId: targetId }),
    assignments: updateWhere(tables.assignments, belongsToSubject, { subjectId: targetId }),
    marks: updateWhere(tables.marks, belongsToSubject, { subjectId: targetId }),
  };
}

/** Deletes the subject's assignments and marks, or moves them to `targetId`. Focus sessions stay, untagged. */
export function deleteSubject(tables: Tables, subjectId: string, targetId: string | null): Tables {
  const assignmentIds = tables.assignments.filter((row) => row.subjectId === subjectId).map(({ id }) => id);
  const emptied = targetId
    ? moveSubjectItems(tables, subjectId, targetId)
    : deleteAssignments(tables, assignmentIds);
  return deleteRows(emptied, 'subjects', [subjectId]);
}
