import * as z from 'zod';

import { addMonths } from '../dates';
import {
  type Assignment,
  assignmentSchema,
  dateSchema,
  MAX_TITLE_LENGTH,
  seriesSchema,
  stepSchema,
} from '../schema';
import { collapseWhitespace } from '../text';

const MAX_SERIES_MONTHS = 12;

const repeatSchema = seriesSchema.pick({ frequency: true, weekdays: true }).extend({ endDate: dateSchema });

// A step that was added but left blank is dropped rather than reported.
const stepsSchema = z
  .array(stepSchema.extend({ title: z.string().trim().max(MAX_TITLE_LENGTH, 'titleTooLong') }))
  .transform((steps) => steps.filter((step) => step.title !== ''));

/** The editable part of an assignment. */
export const assignmentDraftSchema = assignmentSchema
  .pick({
    subjectId: true,
    type: true,
    dueDate: true,
    dueTime: true,
    priority: true,
    reminderOffsets: true,
  })
  .extend({
    // A pasted title can contain line breaks.
    title: z.string().transform(collapseWhitespace).pipe(assignmentSchema.shape.title),
    notes: assignmentSchema.shape.notes.unwrap(),
    steps: stepsSchema,
    extraReminders: assignmentSchema.shape.extraReminders.unwrap(),
    repeat: repeatSchema.nullable(),
  })
  .superRefine(({ dueDate, repeat }, context) => {
    const message = repeat && findRepeatError(dueDate, repeat);
    if (message) context.addIssue({ code: 'custom', path: ['repeat'], message });
  });

export type AssignmentDraft = z.infer<typeof assignmentDraftSchema>;
export type Repeat = z.infer<typeof repeatSchema>;
type RepeatError = 'weekdayRequired' | 'repeatEndsEarly' | 'repeatTooLong';

function getLatestEndDate(dueDate: string): string {
  return addMonths(dueDate, MAX_SERIES_MONTHS);
}

export function clampEndDate(endDate: string, dueDate: string): string {
  const latestEndDate = getLatestEndDate(dueDate);
  return endDate < latestEndDate ? endDate : latestEndDate;
}

export function findRepeatError(dueDate: string, repeat: Repeat): RepeatError | null {
  if (repeat.frequency !== 'monthly' && repeat.weekdays.length === 0) return 'weekdayRequired';
  if (repeat.endDate < dueDate) return 'repeatEndsEarly';
  if (repeat.endDate > getLatestEndDate(dueDate)) return 'repeatTooLong';
  return null;
}

export function createDraft(
  fields: Pick<AssignmentDraft, 'subjectId' | 'dueDate' | 'reminderOffsets'> & Partial<AssignmentDraft>,
): AssignmentDraft {
  return {
    title: '',
    type: 'homework',
    dueTime: null,
    priority: 'normal',
    notes: '',
    steps: [],
    extraReminders: [],
    repeat: null,
    ...fields,
  };
}

export function toDraft(assignment: Assignment, repeat: Repeat | null = null): AssignmentDraft {
  const { subjectId, title, type, dueDate, dueTime, priority, reminderOffsets } = assignment;
  return {
    subjectId,
    title,
    type,
    dueDate,
    dueTime,
    priority,
    reminderOffsets,
    notes: assignment.notes ?? '',
    steps: assignment.steps ?? [],
    extraReminders: assignment.extraReminders ?? [],
    repeat,
  };
}
