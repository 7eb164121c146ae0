import { countDaysBetween, toDateString } from '../dates';
import type { Assignment, WriteContext } from '../schema';
import { type AssignmentDraft, toDraft } from './draft';
import { clampStepDates, shiftStepDates } from './steps';

type EditableFields = Pick<Assignment, Exclude<keyof AssignmentDraft, 'repeat'>>;

function toEditableFields({
  repeat: _repeat,
  notes,
  steps,
  extraReminders,
  ...fields
}: AssignmentDraft): EditableFields {
  return {
    ...fields,
    notes: notes.trim() === '' ? null : notes,
    steps: steps.length > 0 ? clampStepDates(steps, fields.dueDate) : undefined,
    extraReminders: extraReminders.length > 0 ? extraReminders : undefined,
  };
}

export function createAssignment(draft: AssignmentDraft, { now, createId }: WriteContext): Assignment {
  return {
    id: createId(),
    ...toEditableFields(draft),
    status: 'open',
    completedAt: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

export function editAssignment(
  assignment: Assignment,
  changes: Partial<AssignmentDraft>,
  now: Date,
): Assignment {
  const fields = toEditableFields({ ...toDraft(assignment), ...changes });
  const edited = { ...assignment, ...fields, updatedAt: now.toISOString() };
  if (assignment.ruleDate && edited.dueDate !== assignment.dueDate)
    edited.isDatePinned = edited.dueDate === assignment.ruleDate ? undefined : true;
  const hasSameDue = edited.dueDate === assignment.dueDate && edited.dueTime === assignment.dueTime;
  // A snooze and an imported instant both refer to the previous deadline.
  return hasSameDue ? edited : { ...edited, snoozedUntil: undefined, dueInstant: undefined };
}

/** A new open assignment with the same content. Its steps are unticked, and keep the days that are still to come. */
export function copyAssignment(source: Assignment, context: WriteContext): Assignment {
  const draft = toDraft(source);
  const today = toDateString(context.now);
  const steps = draft.steps.map(({ title, date }) => ({
    id: context.createId(),
    title,
    done: false,
    date: date && date >= today ? date : undefined,
  }));
  return createAssignment({ ...draft, steps, extraReminders: [] }, context);
}

/** Moves the deadline and the step days together. */
export function shiftAssignment(assignment: Assignment, dueDate: string, now: Date): Assignment {
  const steps = shiftStepDates(assignment.steps ?? [], countDaysBetween(assignment.dueDate, dueDate));
  return editAssignment(assignment, { dueDate, steps }, now);
}

export function toggleStep(assignment: Assignment, stepId: string, now: Date): Assignment {
  const steps = (assignment.steps ?? []).map((step) =>
    step.id === stepId ? { ...step, done: !step.done } : step,
  );
  return editAssignment(assignment, { steps }, now);
}

export function setAssignmentStatus(
  assignment: Assignment,
  status: Assignment['status'],
  now: Date,
): Assignment {
  if (assignment.status === status) return assignment;
  const updatedAt = now.toISOString();
  const completedAt = status === 'completed' ? updatedAt : null;
  return { ...assignment, status, completedAt, updatedAt, snoozedUntil: undefined };
}
