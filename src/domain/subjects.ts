import type * as z from 'zod';

import { deleteRows } from './deletion';
import { getSubjectNameKey, type Subject, subjectSchema, type Tables, type WriteContext } from './schema';
import { findById, updateWhere } from './tables';
import { collapseWhitespace } from './text';

export interface SubjectDraft extends Pick<Subject, 'name' | 'color' | 'archived'> {
  note: string;
}

export function listActiveSubjects(subjects: Subject[]): Subject[] {
  return subjects.filter((subject) => !subject.archived);
}

/** Ignores archived subjects, whose names are free to use again. */
export function findSubjectByName(subjects: Subject[], name: string): Subject | undefined {
  const key = getSubjectNameKey(name);
  return listActiveSubjects(subjects).find((subject) => getSubjectNameKey(subject.name) === key);
}

export function createSubjectDraftSchema(otherSubjects: Subject[]): z.ZodType<SubjectDraft, SubjectDraft> {
  return subjectSchema.pick({ color: true, archived: true }).extend({
    name: subjectSchema.shape.name.refine((name) => !findSubjectByName(otherSubjects, name), 'nameTaken'),
    note: subjectSchema.shape.note.unwrap(),
  });
}

export function toSubjectFields(draft: SubjectDraft): Pick<Subject, keyof SubjectDraft> {
  return { ...draft, name: collapseWhitespace(draft.name), note: draft.note.trim() || null };
}

export function createSubject(
  subjects: Subject[],
  draft: SubjectDraft,
  { now, createId }: WriteContext,
): Subject {
  const sortOrder = Math.max(-1, ...subjects.map((subject) => subject.sortOrder)) + 1;
  return { id: createId(), ...toSubjectFields(draft), sortOrder, createdAt: now.toISOString() };
}

/** The first colour of `palette` among those that the fewest subjects use. */
export function pickFreeColor(subjects: Subject[], palette: string[]): string {
  const countUses = (color: string): number => subjects.filter((subject) => subject.color === color).length;
  return palette.reduce((best, color) => (countUses(color) < countUses(best) ? color : best));
}

export function sortSubjects(subjects: Subject[]): Subject[] {
  return [...subjects].sort((first, second) => first.sortOrder - second.sortOrder);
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
    assignments: updateWhere(tables.assignments, belongsToSubject, { subjectId: targetId }),
    marks: updateWhere(tables.marks, belongsToSubject, { subjectId: targetId }),
  };
}

/** Deletes the subject's assignments and marks, or moves them to `targetId`. Focus sessions stay, untagged. */
export function deleteSubject(tables: Tables, subjectId: string, targetId: string | null): Tables {
  return deleteRows(targetId ? moveSubjectItems(tables, subjectId, targetId) : tables, 'subjects', [
    subjectId,
  ]);
}
