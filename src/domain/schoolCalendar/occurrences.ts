import type ICAL from 'ical.js';

import { DAY_MS, SECOND_MS, toInstant } from '../dates';
import { InputError } from '../inputError';
import { type EventTime, resolveTime } from './eventTimes';
import { type Component, listProperties } from './parseComponents';
import { expandRule, parseRule, type StepCounter } from './recurrenceRules';

/** UNTIL is in UTC, a floating time, or a date that includes its whole day. */
function getLastWallClock({ until }: ICAL.Recur, { zone }: EventTime): number {
  if (!until) return Infinity;
  const timestamp = until.toUnixTime() * SECOND_MS;
  if (until.isDate) return timestamp + DAY_MS - SECOND_MS;
  if (!zone || until.zone.tzid !== 'UTC') return timestamp;
  const getOffsetMs = (wallClock: number): number => wallClock - zone(wallClock);
  return timestamp + getOffsetMs(timestamp + getOffsetMs(timestamp));
}

/** Whether a rule without an end skips every date, as one for 30 February does. */
function matchesNoDate(rule: ICAL.Recur, { wallClock }: EventTime, countSteps: StepCounter): boolean {
  if (rule.until || rule.count === 1) return false;
  // Long enough for a leap day, and for the longest interval.
  const end = wallClock + (rule.freq === 'YEARLY' ? 40 : 4) * 366 * DAY_MS;
  return expandRule(rule, wallClock, end, countSteps).every((other) => other === wallClock);
}

/** The times that the RRULEs of `component` give after `start`, up to about the timestamp `end`. */
export function listRuleTimes(
  component: Component,
  start: EventTime,
  end: number,
  countSteps: StepCounter,
): EventTime[] {
  return listProperties(component, 'rrule')
    .map(parseRule)
    .flatMap((rule) => {
      const isEndless = !rule.until || rule.until.toUnixTime() * SECOND_MS > end;
      const lastWallClock = isEndless ? end : getLastWallClock(rule, start);
      const wallClocks = expandRule(rule, start.wallClock, lastWallClock, countSteps).filter(
        (wallClock) => wallClock > start.wallClock,
      );
      if (wallClocks.length === 0 && matchesNoDate(rule, start, countSteps))
        throw new InputError('invalidRepeat');
      return wallClocks.map((wallClock) => ({ ...start, wallClock }));
    });
}

function getDayKey({ wallClock }: EventTime): string {
  return `day ${Math.floor(wallClock / DAY_MS)}`;
}

/**
 * Returns a test for whether an occurrence is one of `times`, which come from EXDATE or RECURRENCE-ID.
 * Exporters write those in another zone, with no zone or as a bare date.
 */
export function createTimeMatcher(times: EventTime[], start: EventTime): (occurrence: EventTime) => boolean {
  const keys = new Set(
    times.map((time) => {
      if (time.isAllDay || start.isAllDay) return getDayKey(time);
      return time.zone && start.zone ? `instant ${resolveTime(time)}` : `wallClock ${time.wallClock}`;
    }),
  );
  return (occurrence) =>
    keys.size > 0 &&
    (keys.has(getDayKey(occurrence)) ||
      keys.has(`wallClock ${occurrence.wallClock}`) ||
      keys.has(`instant ${resolveTime(occurrence)}`));
}

/** The RECURRENCE-ID that names `time`, in the form of `startText`, the series' DTSTART. */
export function formatRecurrenceId({ wallClock, isAllDay }: EventTime, startText: string): string {
  return toInstant(wallClock).slice(0, isAllDay ? 10 : 19) + (startText.endsWith('Z') ? 'Z' : '');
}
