import { addDays, countDaysBetween, toDateString, toTimestamp } from '../dates';
import type { Assignment, Step } from '../schema';
import { type Due, END_OF_DAY, getDueTimestamp } from './due';

const LATE_DAY_COUNT = 7;

export type UpNextSource = Due & Pick<Assignment, 'status' | 'type' | 'priority' | 'steps'>;

/** In order of precedence. */
type UpNextReason = 'late' | 'today' | 'tomorrow' | 'advanceNotice' | 'step';

/** How many days before its deadline big work is announced, besides the day before. */
function listAdvanceNoticeDays({ type, priority }: UpNextSource): number[] {
  if (type === 'exam') return [7, 3];
  return type !== 'homework' || priority === 'high' ? [3] : [];
}

/** An exam or assessment is over once its time has passed, so it cannot be caught up on. */
function canCatchUp({ type }: UpNextSource): boolean {
  return type !== 'exam' && type !== 'assessment';
}

function getLatePeriodEnd({ dueDate, dueTime }: Due): number {
  return toTimestamp(addDays(dueDate, LATE_DAY_COUNT), dueTime ?? END_OF_DAY);
}

/** Whether the step is unticked and planned for `today` or earlier. */
export function isStepDue({ done, date }: Step, today: string): boolean {
  return !done && date !== undefined && date <= today;
}

export function findDueStep({ steps }: Pick<Assignment, 'steps'>, today: string): Step | undefined {
  return steps?.find((step) => isStepDue(step, today));
}

/** Why the work is up next at `now`, or null if it is not. The daily summary and the list share this rule. */
export function getUpNextReason(source: UpNextSource, now: number): UpNextReason | null {
  if (source.status !== 'open') return null;
  const today = toDateString(now);
  const daysLeft = countDaysBetween(today, source.dueDate);

  // Planning calls this for each item on many days, so timestamps are built only on the two boundary days.
  if (daysLeft < -LATE_DAY_COUNT || (daysLeft === -LATE_DAY_COUNT && getLatePeriodEnd(source) < now))
    return null;
  if (daysLeft < 0 || (daysLeft === 0 && getDueTimestamp(source) < now))
    return canCatchUp(source) ? 'late' : null;
  if (daysLeft <= 1) return daysLeft === 1 ? 'tomorrow' : 'today';
  if (listAdvanceNoticeDays(source).includes(daysLeft)) return 'advanceNotice';
  return findDueStep(source, today) ? 'step' : null;
}

/**
 * The days outside which the work is never up next, counted from `today` and clamped to `0..maxDay`.
 * The range is empty if `firstDay` is greater than `lastDay`.
 */
export function getUpNextDayRange(
  source: UpNextSource,
  today: string,
  maxDay: number,
): { firstDay: number; lastDay: number } {
  const dueDay = countDaysBetween(today, source.dueDate);
  let firstDay = dueDay - Math.max(1, ...listAdvanceNoticeDays(source));
  for (const { done, date } of source.steps ?? []) {
    if (!done && date !== undefined) firstDay = Math.min(firstDay, countDaysBetween(today, date));
  }
  const lastDay = canCatchUp(source) ? dueDay + LATE_DAY_COUNT : dueDay;
  return { firstDay: Math.max(0, firstDay), lastDay: Math.min(maxDay, lastDay) };
}
