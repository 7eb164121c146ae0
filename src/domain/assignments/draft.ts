import * as z from 'zod';

import { isJsonEqual } from '../collections';
import { type Assignment, assignmentSchema, MAX_TITLE_LENGTH, stepSchema } from '../schema';
import { findById } from '../tables';
import { collapseWhitespace } from '../text';
import { findNewRepeatError, repeatSchema } from './recurrence';

// A step that was added but left blank is dropped rather than reported.
const stepsSchema = z
  .array(
    stepSchema.extend({
      title: z.string().transform(collapseWhitespace).pipe(z.string().max(MAX_TITLE_LENGTH, 'titleTooLong')),
    }),
  )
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
    /** Starts a new series. An existing one is changed through `planRepeatChange`. */
    repeat: repeatSchema.nullable(),
  })
  .superRefine(({ dueDate, repeat }, context) => {
    const message = repeat && findNewRepeatError(repeat, dueDate);
    if (message) context.addIssue({ code: 'custom', path: ['repeat'], message });
  });

export type AssignmentDraft = z.infer<typeof assignmentDraftSchema>;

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

export function toDraft(assignment: Assignment): AssignmentDraft {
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
    repeat: null,
  };
}

/** The fields of `edited` that differ from `base`. */
export function getDraftChanges(base: AssignmentDraft, edited: AssignmentDraft): Partial<AssignmentDraft> {
  const fields = Object.keys(base) as (keyof AssignmentDraft)[];
  const changedFields = fields.filter((field) => !isJsonEqual(base[field], edited[field]));
  return Object.fromEntries(changedFields.map((field) => [field, edited[field]]));
}

/** Replays the unsaved edits of `base` onto `stored`. Ticks are saved at once, so the stored ones are current. */
export function rebaseDraft(
  base: AssignmentDraft,
  edited: AssignmentDraft,
  stored: AssignmentDraft,
): AssignmentDraft {
  const rebased = { ...stored, ...getDraftChanges(base, edited) };
  const steps = rebased.steps.map((step) => ({
    ...step,
    done: (findById(stored.steps, step.id) ?? step).done,
  }));
  return { ...rebased, steps };
}
