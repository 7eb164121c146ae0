import { addDays, countDaysBetween } from '../dates';
import type { Step } from '../schema';

export function clampStepDates(steps: Step[], dueDate: string): Step[] {
  return steps.map((step) => (step.date && step.date > dueDate ? { ...step, date: dueDate } : step));
}

export function shiftStepDates(steps: Step[], dayCount: number): Step[] {
  return steps.map((step) => (step.date ? { ...step, date: addDays(step.date, dayCount) } : step));
}

export function isUnplannedStep({ title, done, date }: Step): boolean {
  return title.trim() !== '' && !done && date === undefined;
}

/**
 * Spaces the unplanned steps evenly from `today` to the day before `dueDate`, or puts them on `today`
 * if that is the due date. The steps stay in order: a run between two dated steps stays between their dates.
 */
export function spreadSteps(steps: Step[], today: string, dueDate: string): Step[] {
  const lastOffset = Math.max(0, countDaysBetween(today, dueDate) - 1);
  const openSteps = steps.filter((step) => isUnplannedStep(step) || (step.date && !step.done));
  const listOffsets = (range: Step[]): number[] =>
    range.flatMap(({ date }) => (date ? countDaysBetween(today, date) : []));

  return steps.map((step) => {
    if (!isUnplannedStep(step)) return step;
    const index = openSteps.indexOf(step);
    const evenOffset = Math.round((index * lastOffset) / Math.max(1, openSteps.length - 1));
    const afterPrevious = Math.max(evenOffset, ...listOffsets(openSteps.slice(0, index)));
    const offset = Math.min(afterPrevious, lastOffset, ...listOffsets(openSteps.slice(index)));
    return { ...step, date: addDays(today, Math.max(0, offset)) };
  });
}
