import ICAL from 'ical.js';

import { createInstantDue, type Due } from '../assignments/due';
import { MINUTE_MS, SECOND_MS, toInstant } from '../dates';
import { InputError } from '../inputError';
import { dateSchema } from '../schema';
import { truncateText } from '../text';
import { type Component, listProperties, readText } from './parseComponents';
import type { TimeZone, ZoneResolver } from './timeZones';

export const MAX_ERROR_DETAIL_LENGTH = 80;

export interface EventTime {
  /** The date and time as written, as the timestamp that they would have in UTC. */
  wallClock: number;
  isAllDay: boolean;
  /** Null for a date or a floating time. */
  zone: TimeZone | null;
}

const UTC: TimeZone = (wallClock) => wallClock;

function parseTime(text: string, zoneId: string | undefined, resolveZone: ZoneResolver): EventTime {
  // The text is validated here because ical.js rolls 31 February over into March.
  const [date = '', time = ''] = text.split('T');
  if (!dateSchema.safeParse(date).success) throw new InputError('invalidEventDate');
  if (!/\d/.test(time)) return { wallClock: Date.parse(date), isAllDay: true, zone: null };
  if (!/^([01]\d|2[0-3]):[0-5]\d:[0-5]\dZ?$/.test(time)) throw new InputError('invalidEventDate');

  const wallClock = Date.parse(`${date}T${time.slice(0, 8)}Z`);
  if (time.endsWith('Z')) return { wallClock, isAllDay: false, zone: UTC };
  if (!zoneId) return { wallClock, isAllDay: false, zone: null };
  const zone = resolveZone(zoneId);
  if (!zone) throw new InputError('unknownTimeZone', truncateText(zoneId, MAX_ERROR_DETAIL_LENGTH));
  return { wallClock, isAllDay: false, zone };
}

/** Every value of the named properties. A period counts as its start. Throws an `InputError` for a bad one. */
export function readTimes(component: Component, name: string, resolveZone: ZoneResolver): EventTime[] {
  return listProperties(component, name).flatMap(([, { tzid }, , ...values]) =>
    values.map((value) => parseTime(String(Array.isArray(value) ? value[0] : value), tzid, resolveZone)),
  );
}

/** A number that is equal for equal times. It is the real timestamp if the time has a zone. */
export function resolveTime({ wallClock, zone }: EventTime): number {
  return zone ? zone(wallClock) : wallClock;
}

/** The length of an event on the wall clock, so that a clock change does not make one day longer than a day. */
export function readLengthMs(component: Component, start: EventTime, resolveZone: ZoneResolver): number {
  const [end] = ['due', 'dtend'].flatMap((name) => readTimes(component, name, resolveZone));
  if (end)
    return end.zone === start.zone ? end.wallClock - start.wallClock : resolveTime(end) - resolveTime(start);
  const duration = readText(component, 'duration');
  return /[1-9]/.test(duration) ? ICAL.Duration.fromString(duration).toSeconds() * SECOND_MS : 0;
}

function toUncheckedDue(time: EventTime): Due {
  const instant = toInstant(Math.floor(resolveTime(time) / MINUTE_MS) * MINUTE_MS);
  if (time.zone) return createInstantDue(instant);
  return { dueDate: instant.slice(0, 10), dueTime: time.isAllDay ? null : instant.slice(11, 16) };
}

/** The time in the device's zone. Throws an `InputError` if its date cannot be stored. */
export function toDue(time: EventTime): Due {
  const due = toUncheckedDue(time);
  if (!dateSchema.safeParse(due.dueDate).success) throw new InputError('invalidEventDate');
  return due;
}
