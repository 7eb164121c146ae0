import { countDaysBetween, MINUTE_MS, toDateString, toTimestamp, toWallClock } from '../dates';
import { type Assignment, dateSchema } from '../schema';
import { clampStepDates } from './steps';

export const END_OF_DAY = '23:59';

/** A deadline just after midnight reads better in hours than as "tomorrow". */
const HOURS_SHOWN_ACROSS_MIDNIGHT = 6;

export type Due = Pick<Assignment, 'dueDate' | 'dueTime' | 'dueInstant'>;

interface TimeLeft {
  isOverdue: boolean;
  unit: 'minute' | 'hour' | 'day';
  count: number;
}

export function getDueTimestamp({ dueDate, dueTime, dueInstant }: Due): number {
  return dueInstant ? Date.parse(dueInstant) : toTimestamp(dueDate, dueTime ?? END_OF_DAY);
}

/** The deadline at `dueInstant`, with its date and time in the current zone. */
export function createInstantDue(dueInstant: string): Due {
  const { date, time } = toWallClock(dueInstant);
  return { dueDate: date, dueTime: time, dueInstant };
}

/** The distance from `now` to the deadline, in the unit that people would use. Days are calendar days. */
export function getTimeLeft(due: Due, now: number): TimeLeft {
  const remainingMs = getDueTimestamp(due) - now;
  const isOverdue = remainingMs < 0;
  const minuteCount = Math.abs(Math.ceil(remainingMs / MINUTE_MS));
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.abs(countDaysBetween(toDateString(now), due.dueDate));

  if (due.dueTime === null || (dayCount > 0 && hourCount >= HOURS_SHOWN_ACROSS_MIDNIGHT)) {
    return { isOverdue, unit: 'day', count: dayCount };
  }
  if (hourCount > 0) return { isOverdue, unit: 'hour', count: hourCount };
  return { isOverdue, unit: 'minute', count: minuteCount };
}

/** Derives `dueDate` and `dueTime` from `dueInstant` in the current zone. Returns the same array if none differ. */
export function localizeDueInstants(assignments: Assignment[]): Assignment[] {
  const localized = assignments.map((assignment) => {
    if (!assignment.dueInstant) return assignment;
    const { dueDate, dueTime } = createInstantDue(assignment.dueInstant);
    const isCurrent = dueDate === assignment.dueDate && dueTime === assignment.dueTime;
    if (isCurrent || !dateSchema.safeParse(dueDate).success) return assignment;
    const steps = assignment.steps && clampStepDates(assignment.steps, dueDate);
    return { ...assignment, dueDate, dueTime, steps };
  });
  return localized.every((assignment, index) => assignment === assignments[index]) ? assignments : localized;
}
