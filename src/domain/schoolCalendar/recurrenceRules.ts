import ICAL from 'ical.js';

import { InputError } from '../inputError';
import type { Property } from './parseComponents';

/** A daily event that began 25 years ago stays within this. */
const MAX_RULE_STEP_COUNT = 10_000;
const MAX_FILE_STEP_COUNT = 100_000;

/** ical.js can loop without end on longer intervals. Nothing that repeats within a day is a deadline. */
const MAX_INTERVALS: Record<string, number> = { DAILY: 366, WEEKLY: 53, MONTHLY: 12, YEARLY: 10 };

/** Counts the dates that a file's rules have examined, and throws an `InputError` past the limit. */
export type StepCounter = (stepCount: number) => void;

export function createStepCounter(): StepCounter {
  let total = 0;
  return (stepCount) => {
    total += Math.max(0, stepCount);
    if (total > MAX_FILE_STEP_COUNT)
      throw new InputError('tooManyRepeats', MAX_FILE_STEP_COUNT.toLocaleString('en'));
  };
}

/** ical.js compares with UNTIL only after a match, so a rule that matches no date would never return. */
class BoundedIterator extends ICAL.RecurIterator {
  stepCount = 0;

  override check_contracting_rules(): boolean {
    this.stepCount += 1;
    const isPastEnd = this.rule.until !== null && this.last.compare(this.rule.until) > 0;
    return isPastEnd || this.stepCount > MAX_RULE_STEP_COUNT || super.check_contracting_rules();
  }
}

export function parseRule([, , , data]: Property): ICAL.Recur {
  return ICAL.Recur.fromData(data as Parameters<typeof ICAL.Recur.fromData>[0]);
}

/** `wallClock` is a date and time in any zone, as the timestamp that it would have in UTC. */
export function toFloatingTime(wallClock: number): ICAL.Time {
  return ICAL.Time.fromDateTimeString(new Date(wallClock).toISOString().slice(0, 19));
}

/** The wall clocks that `rule` gives from `start` to `end`. `end` replaces the rule's own UNTIL. */
export function expandRule(rule: ICAL.Recur, start: number, end: number, countSteps: StepCounter): number[] {
  if (rule.interval > (MAX_INTERVALS[rule.freq] ?? 0)) throw new InputError('invalidRepeat');
  const dtstart = toFloatingTime(start);
  const boundedRule = rule.clone();
  boundedRule.until = toFloatingTime(end);
  // The constructor searches year by year for the first date.
  countSteps(boundedRule.until.year - dtstart.year);

  const iterator = new BoundedIterator({ rule: boundedRule, dtstart });
  const wallClocks: number[] = [];
  for (
    let time = iterator.next();
    time && iterator.stepCount <= MAX_RULE_STEP_COUNT;
    time = iterator.next()
  ) {
    // ical.js rolls 30 February over into March.
    if (rule.parts.BYMONTH?.includes(time.month) ?? true) wallClocks.push(Date.parse(`${time.toString()}Z`));
  }
  countSteps(iterator.stepCount);
  if (iterator.stepCount > MAX_RULE_STEP_COUNT) throw new InputError('invalidRepeat');
  return wallClocks;
}
