import { addDays } from '../dates';
import type { Assignment, WriteContext } from '../schema';
import { type AssignmentDraft, toDraft } from './draft';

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
    steps: steps.length > 0 ? steps : undefined,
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
  const hasSameDue = edited.dueDate === assignment.dueDate && edited.dueTime === assignment.dueTime;
  // A snooze and an imported instant both refer to the previous deadline.
  return hasSameDue ? edited : { ...edited, snoozedUntil: undefined, dueInstant: undefined };
}

/** A new open assignment with the same content and unticked steps. */
export function copyAssignment(source: Assignment, dueDate: string, context: WriteContext): Assignment {
  const draft = toDraft(source);
  const steps = draft.steps.map(({ title }) => ({ id: context.createId(), title, done: false }));
  return createAssignment({ ...draft, dueDate, steps, extraReminders: [] }, context);
}

export function postponeAssignment(assignment: Assignment, now: Date): Assignment {
  return editAssignment(assignment, { dueDate: addDays(assignment.dueDate, 1) }, now);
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
