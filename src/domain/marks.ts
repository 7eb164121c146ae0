import type * as z from 'zod';

import { groupBy } from './collections';
import { decimalTextSchema, percentTextSchema } from './decimal';
import { type Mark, markSchema, type Subject } from './schema';
import { compareStrings } from './text';

export const MAX_PERCENT = 150;

export const markFormSchema = markSchema.omit({ id: true }).extend({
  score: decimalTextSchema.pipe(markSchema.shape.score),
  maxScore: decimalTextSchema.pipe(markSchema.shape.maxScore),
  weight: percentTextSchema.pipe(markSchema.shape.weight),
});

export type MarkFormValues = z.input<typeof markFormSchema>;
export type MarkDraft = z.output<typeof markFormSchema>;
type Score = Pick<Mark, 'score' | 'maxScore'>;

export interface SubjectMarks {
  subject: Subject;
  /** Oldest first. */
  marks: Mark[];
}

interface MarksSummary {
  rows: SubjectMarks[];
  average: number | null;
  markCount: number;
}

function getUncappedPercent({ score, maxScore }: Score): number {
  return (score * 100) / maxScore;
}

export function getMarkPercent(score: Score): number {
  return Math.min(MAX_PERCENT, getUncappedPercent(score));
}

export function isPercentCapped(score: Score): boolean {
  return getUncappedPercent(score) > MAX_PERCENT;
}

/** Unrounded. Weights are relative, so they need not sum to 100. */
export function weightedAverage(marks: (Score & Pick<Mark, 'weight'>)[]): number | null {
  if (marks.length === 0) return null;
  const totalWeight = marks.reduce((sum, mark) => sum + mark.weight, 0);
  return marks.reduce((sum, mark) => sum + getMarkPercent(mark) * mark.weight, 0) / totalWeight;
}

/** The mean of the averages of the subjects that have marks. */
export function getOverallAverage(marks: Mark[]): number | null {
  const marksBySubject = [...groupBy(marks, (mark) => mark.subjectId).values()];
  const averages = marksBySubject.flatMap((subjectMarks) => weightedAverage(subjectMarks) ?? []);
  return averages.length === 0 ? null : averages.reduce((sum, average) => sum + average) / averages.length;
}

function sortByDate(marks: Mark[]): Mark[] {
  return [...marks].sort((first, second) => compareStrings(first.date, second.date));
}

/** Oldest first. */
export function listSubjectMarks(marks: Mark[], subjectId: string | null): Mark[] {
  return sortByDate(marks.filter((mark) => mark.subjectId === subjectId));
}

function summarizeRows(rows: SubjectMarks[]): MarksSummary {
  const marks = rows.flatMap((row) => row.marks);
  return { rows, average: getOverallAverage(marks), markCount: marks.length };
}

/** Active and archived subjects each have their own overall average. Archived ones without marks are left out. */
export function summarizeMarks(
  subjects: Subject[],
  marks: Mark[],
): Record<'active' | 'archived', MarksSummary> {
  const marksBySubject = groupBy(marks, (mark) => mark.subjectId);
  const rows = subjects.map((subject) => ({
    subject,
    marks: sortByDate(marksBySubject.get(subject.id) ?? []),
  }));
  return {
    active: summarizeRows(rows.filter((row) => !row.subject.archived)),
    archived: summarizeRows(rows.filter((row) => row.subject.archived && row.marks.length > 0)),
  };
}
