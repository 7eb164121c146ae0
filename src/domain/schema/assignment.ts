import * as z from 'zod';

import {
  dateSchema,
  idSchema,
  instantSchema,
  offsetsSchema,
  subjectIdSchema,
  timeSchema,
  titleSchema,
} from './fields';

export const MAX_NOTES_LENGTH = 2000;
export const ASSIGNMENT_TYPES = ['homework', 'assignment', 'assessment', 'exam'] as const;
export const PRIORITIES = ['low', 'normal', 'high'] as const;
export const REMINDER_OFFSETS = [0, 60, 1440, 4320] as const;

export const stepSchema = z.object({
  id: idSchema,
  title: titleSchema,
  done: z.boolean(),
  /** The day that the step is planned for. */
  date: dateSchema.optional(),
});

export const assignmentSchema = z.object({
  id: idSchema,
  subjectId: subjectIdSchema,
  title: titleSchema,
  type: z.enum(ASSIGNMENT_TYPES),
  dueDate: dateSchema,
  dueTime: timeSchema.nullable(),
  notes: z.string().max(MAX_NOTES_LENGTH, 'notesTooLong').nullable(),
  priority: z.enum(PRIORITIES),
  status: z.enum(['open', 'completed']),
  completedAt: instantSchema.nullable(),
  reminderOffsets: offsetsSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  steps: z.array(stepSchema).optional(),
  seriesId: idSchema.optional(),
  /** The date that the rule gave this occurrence. It identifies and orders it, as iCalendar's RECURRENCE-ID. */
  ruleDate: dateSchema.optional(),
  /** Set if the student chose this occurrence's due date, which then no longer follows the rule. */
  isDatePinned: z.boolean().optional(),
  extraReminders: z.array(z.object({ date: dateSchema, time: timeSchema })).optional(),
  snoozedUntil: instantSchema.optional(),
  /** Set on timed calendar imports. `dueDate` and `dueTime` are then derived from it. */
  dueInstant: instantSchema.optional(),
  /** The calendar event or pasted row that this stands for, as it was at the last import. */
  calendarSource: z
    .object({
      uid: z.string(),
      due: z.string(),
      title: z.string().optional(),
      course: z.string().optional(),
      sequence: z.int().optional(),
    })
    .optional(),
});

/** The fields that take an occurrence out of its series. */
export const NO_SERIES = { seriesId: undefined, ruleDate: undefined, isDatePinned: undefined };

export type Assignment = z.infer<typeof assignmentSchema>;
export type Step = z.infer<typeof stepSchema>;
export type AssignmentType = Assignment['type'];
export type Priority = Assignment['priority'];
