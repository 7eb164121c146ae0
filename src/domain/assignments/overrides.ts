import { countDaysBetween } from '../dates';
import type { Series, Step } from '../schema';
import { shiftAssignment } from './editing';
import type { Occurrence } from './series';

const OVERRIDE_KINDS = ['title', 'date', 'notes', 'steps', 'ticks', 'reminders'] as const;

type OverrideKind = (typeof OVERRIDE_KINDS)[number];

function isTemplateStep({ title, date }: Step, dueDate: string, series: Series): boolean {
  return series.steps.some(
    (step) => step.title === title && (!date || step.daysBeforeDue === countDaysBetween(date, dueDate)),
  );
}

/** What the student has put on this occurrence alone, and would lose with it. */
export function listOverrides(occurrence: Occurrence, series: Series): OverrideKind[] {
  const { title, dueDate, isDatePinned = false, notes, steps = [], extraReminders = [] } = occurrence;
  const isOverridden: Record<OverrideKind, boolean> = {
    title: title !== series.title,
    date: isDatePinned,
    notes: notes !== null && notes !== series.notes,
    steps: steps.some((step) => !isTemplateStep(step, dueDate, series)),
    ticks: steps.some(({ done }) => done),
    reminders: extraReminders.length > 0,
  };
  return OVERRIDE_KINDS.filter((kind) => isOverridden[kind]);
}

/** Assigns a new rule date. The deadline goes to `dueDate`, unless the work is completed or the student set its date. */
export function rescheduleOccurrence(
  occurrence: Occurrence,
  { ruleDate, dueDate }: Pick<Occurrence, 'ruleDate' | 'dueDate'>,
  now: Date,
): Occurrence {
  if (occurrence.isDatePinned || occurrence.status === 'completed') return { ...occurrence, ruleDate };
  return { ...occurrence, ...shiftAssignment(occurrence, dueDate, now), ruleDate, isDatePinned: undefined };
}
