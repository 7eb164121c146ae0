import * as z from 'zod';

import { collapseWhitespace } from '../text';
import { idSchema, instantSchema } from './fields';

export const MAX_SUBJECT_NAME_LENGTH = 40;
const MAX_SUBJECT_NOTE_LENGTH = 200;
const MAX_TERM_LABEL_LENGTH = 20;

// A form may leave these two blank. A stored value is never blank.
export const subjectNameTextSchema = z.string().trim().max(MAX_SUBJECT_NAME_LENGTH, 'nameTooLong');
export const termLabelTextSchema = z.string().trim().max(MAX_TERM_LABEL_LENGTH, 'termLabelTooLong');

export const weekParitySchema = z.enum(['even', 'odd']);
const lessonDaysSchema = z.record(weekParitySchema, z.array(z.int().min(0).max(6)));

export const subjectSchema = z.object({
  id: idSchema,
  name: subjectNameTextSchema.min(1, 'nameRequired'),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  note: z.string().max(MAX_SUBJECT_NOTE_LENGTH, 'noteTooLong').nullable(),
  sortOrder: z.int(),
  archived: z.boolean(),
  /** The term that an archived subject ended in, such as `2026–27`. */
  termLabel: termLabelTextSchema.min(1, 'termLabelRequired').optional(),
  createdAt: instantSchema,
  /** School calendar course names that import into this subject. */
  courses: z.array(z.string()).optional(),
  /** The weekdays that have a lesson (0 is Sunday), by the parity of the calendar week. */
  lessonDays: lessonDaysSchema.optional(),
});

export type Subject = z.infer<typeof subjectSchema>;
export type LessonDays = z.infer<typeof lessonDaysSchema>;
export type WeekParity = z.infer<typeof weekParitySchema>;

/** Two names are duplicates when their keys are equal. */
export function getSubjectNameKey(name: string): string {
  return collapseWhitespace(name.normalize('NFKC')).toLowerCase();
}
