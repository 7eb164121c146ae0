import { type Due, getDueTimestamp } from '../assignments/due';
import {
  addDays,
  HOUR_MS,
  MINUTE_MS,
  padTwoDigits,
  SECOND_MS,
  toDateString,
  toTimestamp,
  type WallClock,
} from '../dates';
import type { Assignment } from '../schema';

const MINUTES_PER_DAY = 24 * 60;
const EVENING_HOUR = 18;
const MIN_EVENING_LEAD_MS = 10 * MINUTE_MS;
/** Half of a shorter time could not be scheduled, so it counts as the due moment. */
const MIN_SNOOZE_TIME_LEFT_MS = 10 * SECOND_MS;

export type ReminderSource = Due & Pick<Assignment, 'reminderOffsets' | 'extraReminders' | 'snoozedUntil'>;

interface ReminderTime {
  /** Unique within one assignment, and stable across edits. */
  key: string;
  timestamp: number;
}

function getOffsetTimestamp(due: Due, offset: number, defaultReminderTime: string): number {
  const dayCount = Math.floor(offset / MINUTES_PER_DAY);
  if (dayCount === 0) {
    const base = due.dueTime === null ? toTimestamp(due.dueDate, defaultReminderTime) : getDueTimestamp(due);
    return base - offset * MINUTE_MS;
  }
  // Day offsets are calendar days, so the time of day survives a clock change.
  const date = addDays(due.dueDate, -dayCount);
  if (due.dueTime === null) return toTimestamp(date, defaultReminderTime);
  return toTimestamp(date, due.dueTime) - (offset % MINUTES_PER_DAY) * MINUTE_MS;
}

/** The reminders of one assignment after `now`, soonest first. Reminders that coincide fire once. */
export function listReminderTimes(
  source: ReminderSource,
  defaultReminderTime: string,
  now: number,
): ReminderTime[] {
  const { reminderOffsets, extraReminders = [], snoozedUntil } = source;
  const times = reminderOffsets.map((offset) => ({
    key: String(offset),
    timestamp: getOffsetTimestamp(source, offset, defaultReminderTime),
  }));
  for (const { date, time } of extraReminders)
    times.push({ key: `${date}T${time}`, timestamp: toTimestamp(date, time) });
  if (snoozedUntil) times.push({ key: 'snooze', timestamp: Date.parse(snoozedUntil) });

  return times
    .filter(({ timestamp }) => timestamp > now)
    .sort((first, second) => first.timestamp - second.timestamp)
    .filter(({ timestamp }, index, sorted) => timestamp !== sorted[index - 1]?.timestamp);
}

export function isAfterDeadline(due: Due, timestamp: number): boolean {
  return timestamp > getDueTimestamp(due);
}

function isSameWallClock(first: WallClock, second: WallClock): boolean {
  return first.date === second.date && first.time === second.time;
}

/** Appends `added` unless it is already there, and drops the reminders that have fired. */
export function appendExtraReminder(reminders: WallClock[], added: WallClock, now: number): WallClock[] {
  const others = reminders.filter((reminder) => !isSameWallClock(reminder, added));
  return [...others.filter(({ date, time }) => toTimestamp(date, time) > now), added];
}

/** An hour, or half the time left if that is less, so that a snooze never passes the deadline. */
export function getSnoozeTimestamp(due: Due, now: number): number {
  const timeLeftMs = getDueTimestamp(due) - now;
  if (timeLeftMs < MIN_SNOOZE_TIME_LEFT_MS) return now + HOUR_MS;
  return now + Math.min(HOUR_MS, Math.floor(timeLeftMs / 2));
}

/** 18:00 today, or the next full hour when that is too close or past. Null when the day has none left. */
export function getThisEvening(now: number): WallClock | null {
  const date = toDateString(now);
  for (let hour = EVENING_HOUR; hour < 24; hour += 1) {
    const time = `${padTwoDigits(hour)}:00`;
    if (toTimestamp(date, time) - now >= MIN_EVENING_LEAD_MS) return { date, time };
  }
  return null;
}

/** This evening or tomorrow morning, moved on by whole days until it differs from each of `reminders`. */
export function suggestExtraReminder(
  reminders: WallClock[],
  defaultReminderTime: string,
  now: number,
): WallClock {
  const suggestion = getThisEvening(now) ?? {
    date: addDays(toDateString(now), 1),
    time: defaultReminderTime,
  };
  while (reminders.some((reminder) => isSameWallClock(reminder, suggestion)))
    suggestion.date = addDays(suggestion.date, 1);
  return suggestion;
}
