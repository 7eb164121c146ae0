import ICAL from 'ical.js';

import type { Due } from '../assignments/due';
import { MINUTE_MS, toInstant, toWallClock } from '../dates';
import { InputError, requireText } from '../inputError';
import { dateSchema } from '../schema';
import { collapseWhitespace, truncateText } from '../text';
import { toZonedTimestamp } from './timeZones';

const MAX_ERROR_DETAIL_LENGTH = 80;

/** An event as the file states it, before any platform's conventions are applied. */
export interface RawEvent {
  productId: string;
  uid: string;
  summary: string;
  description: string;
  category: string;
  location: string;
  url: string;
  /** Null if the event has no readable date. */
  due: Due | null;
  hasDuration: boolean;
  isRecurring: boolean;
}

/** ical.js misreads bare CR line ends, blank lines inside a folded line, and trailing spaces. */
function normalizeLines(text: string): string {
  const lines = text.split(/[\r\n]+/).filter((line) => line.trim() !== '');
  const isFolded = (index: number): boolean => /^[ \t]/.test(lines[index + 1] ?? '');
  return lines.map((line, index) => (isFolded(index) ? line : line.trimEnd())).join('\r\n');
}

function parseCalendars(fileText: string): ICAL.Component[] {
  const text = requireText(fileText);
  if (text.startsWith('<')) throw new InputError('webPage');
  if (!/^BEGIN:VCALENDAR/i.test(text)) throw new InputError('notCalendar');
  if (!/END:VCALENDAR$/i.test(text)) throw new InputError('truncatedCalendar');

  try {
    const parsed: unknown[] = ICAL.parse(normalizeLines(text));
    const documents = typeof parsed[0] === 'string' ? [parsed] : (parsed as unknown[][]);
    return documents.map((document) => new ICAL.Component(document));
  } catch (error) {
    const detail = error instanceof Error ? error.message : '';
    throw new InputError('malformedCalendar', truncateText(detail, MAX_ERROR_DETAIL_LENGTH));
  }
}

function readText(component: ICAL.Component, name: string): string {
  return String(component.getFirstProperty(name)?.toJSON()[3] ?? '').trim();
}

function toInstantDue(timestamp: number): Due | null {
  const wholeMinute = Math.floor(timestamp / MINUTE_MS) * MINUTE_MS;
  const { date, time } = toWallClock(wholeMinute);
  if (!dateSchema.safeParse(date).success) return null;
  return { dueDate: date, dueTime: time, dueInstant: toInstant(wholeMinute) };
}

function readDue(component: ICAL.Component): Due | null {
  const name = component.hasProperty('due') ? 'due' : 'dtstart';
  const property = component.getFirstProperty(name);
  // The text is validated first because ical.js rolls 31 February over into March.
  const [date = '', time = ''] = readText(component, name).split('T');
  if (!property || !dateSchema.safeParse(date).success) return null;
  if (!/\d/.test(time)) return { dueDate: date, dueTime: null };
  if (!/^([01]\d|2[0-3]):[0-5]\d:\d\dZ?$/.test(time)) return null;

  const value = property.getFirstValue();
  if (value instanceof ICAL.Time && value.zone !== ICAL.Timezone.localTimezone) {
    return toInstantDue(value.toJSDate().getTime());
  }
  const timeZone = property.getFirstParameter('tzid');
  const dueTime = time.slice(0, 5);
  return timeZone ? toInstantDue(toZonedTimestamp(date, dueTime, timeZone)) : { dueDate: date, dueTime };
}

function toRawEvent(component: ICAL.Component, productId: string): RawEvent {
  const summary = collapseWhitespace(readText(component, 'summary'));
  const start = readText(component, 'dtstart');
  const end = readText(component, 'dtend');
  return {
    productId,
    uid: (readText(component, 'uid') || `${summary}@${start}`) + readText(component, 'recurrence-id'),
    summary,
    description: readText(component, 'description'),
    category: collapseWhitespace(readText(component, 'categories')),
    location: collapseWhitespace(readText(component, 'location')),
    url: readText(component, 'url'),
    due: readDue(component),
    hasDuration: end === '' ? /[1-9]/.test(readText(component, 'duration')) : end !== start,
    isRecurring: component.hasProperty('rrule') || component.hasProperty('rdate'),
  };
}

/** The events and to-dos that are not cancelled. Throws an `InputError` if `text` is not a calendar. */
export function parseEvents(text: string): RawEvent[] {
  return parseCalendars(text).flatMap((calendar) => {
    const productId = readText(calendar, 'prodid');
    return [...calendar.getAllSubcomponents('vevent'), ...calendar.getAllSubcomponents('vtodo')]
      .filter((component) => readText(component, 'status').toUpperCase() !== 'CANCELLED')
      .map((component) => toRawEvent(component, productId));
  });
}
