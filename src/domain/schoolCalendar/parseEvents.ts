import { type Due, getDueTimestamp } from '../assignments/due';
import { groupBy } from '../collections';
import { DAY_MS } from '../dates';
import { InputError } from '../inputError';
import { takePrefix, truncateText } from '../text';
import { type EventTime, MAX_ERROR_DETAIL_LENGTH, readLengthMs, readTimes, toDue } from './eventTimes';
import { toPlainLine, toPlainText } from './htmlText';
import { createTimeMatcher, formatRecurrenceId, listRuleTimes } from './occurrences';
import { type Component, listProperties, parseComponents, readText } from './parseComponents';
import { createStepCounter, type StepCounter } from './recurrenceRules';
import { createZoneResolver, type ZoneResolver } from './timeZones';

const MAX_EVENT_COUNT = 25_000;
const MAX_UID_LENGTH = 1000;
const RECURRENCE_HORIZON_MS = 365 * DAY_MS;
const EVENT_ERROR_CODES = [
  'malformedCalendar',
  'invalidEventDate',
  'invalidRepeat',
  'unknownTimeZone',
] as const;

export interface EventError {
  code: (typeof EVENT_ERROR_CODES)[number];
  detail: string;
}

/** An event as the file states it, before any platform's conventions are applied. */
export interface RawEvent {
  productId: string;
  /** The UID, followed by the RECURRENCE-ID for an occurrence. */
  uid: string;
  /** Other UIDs that an earlier export may have used for the same event. */
  aliasUids: string[];
  sequence: number;
  /** The text of LAST-MODIFIED, or an empty string. */
  lastModified: string;
  summary: string;
  description: string;
  category: string;
  location: string;
  url: string;
  /** Null if `error` left the event without a date. */
  due: Due | null;
  /** A `window` is open for more than a day, and is due at its end. */
  extent: 'point' | 'session' | 'window';
  isRecurring: boolean;
  isCancelled: boolean;
  error?: EventError;
}

interface CalendarContext {
  productId: string;
  isCancellation: boolean;
  now: number;
  resolveZone: ZoneResolver;
  countSteps: StepCounter;
  /** The components that replace one occurrence of a series, by its UID. */
  overridesByUid: Map<string, Component[]>;
}

function hasProperty(component: Component, name: string): boolean {
  return listProperties(component, name).length > 0;
}

function hasStatus(component: Component, status: string): boolean {
  return readText(component, 'status').toUpperCase() === status;
}

function readUid(component: Component): string {
  const uid =
    readText(component, 'uid') ||
    `${toPlainLine(readText(component, 'summary'))}@${readText(component, 'dtstart')}`;
  return takePrefix(uid, MAX_UID_LENGTH) + readText(component, 'recurrence-id');
}

function readSequence(component: Component): number {
  const sequence = Number(readText(component, 'sequence'));
  return Number.isSafeInteger(sequence) ? sequence : 0;
}

function readUndatedEvent(component: Component, context: CalendarContext): RawEvent {
  const [damagedLine] = component.damagedLines;
  return {
    productId: context.productId,
    uid: readUid(component),
    aliasUids: [],
    sequence: readSequence(component),
    lastModified: readText(component, 'last-modified'),
    summary: toPlainLine(readText(component, 'summary')),
    description: toPlainText(
      [readText(component, 'description'), ...component.damagedLines].join('\n').trim(),
    ),
    category: toPlainLine(readText(component, 'categories')),
    location: toPlainLine(readText(component, 'location')),
    url: readText(component, 'url'),
    due: null,
    extent: 'point',
    isRecurring: hasProperty(component, 'recurrence-id'),
    isCancelled: context.isCancellation || hasStatus(component, 'CANCELLED'),
    error: damagedLine
      ? { code: 'malformedCalendar', detail: truncateText(damagedLine, MAX_ERROR_DETAIL_LENGTH) }
      : undefined,
  };
}

function getExtent(component: Component, lengthMs: number): RawEvent['extent'] {
  if (lengthMs <= 0) return 'point';
  return lengthMs > DAY_MS || component.name === 'vtodo' ? 'window' : 'session';
}

/** The coming year's occurrences. An excluded date is returned as cancelled. */
function listOccurrences(
  component: Component,
  first: RawEvent,
  start: EventTime,
  getDue: (time: EventTime) => Due,
  { now, resolveZone, countSteps, overridesByUid }: CalendarContext,
): RawEvent[] {
  const horizon = now + RECURRENCE_HORIZON_MS;
  const overrides = overridesByUid.get(first.uid) ?? [];
  countSteps(overrides.length);
  const isOverridden = createTimeMatcher(
    overrides.flatMap((override) => readTimes(override, 'recurrence-id', resolveZone)),
    start,
  );
  const isExcluded = createTimeMatcher(readTimes(component, 'exdate', resolveZone), start);
  const startText = readText(component, 'dtstart');
  // Skips the past without a zone lookup for each date. The day allows for clock changes.
  const earliestWallClock = start.wallClock + (now - getDueTimestamp(getDue(start))) - DAY_MS;

  return [
    start,
    ...listRuleTimes(component, start, horizon + DAY_MS, countSteps),
    ...readTimes(component, 'rdate', resolveZone),
  ]
    .filter((time) => time.wallClock >= earliestWallClock && !isOverridden(time))
    .map((time) => ({
      ...first,
      uid: first.uid + formatRecurrenceId(time, startText),
      aliasUids: time === start ? [first.uid] : [],
      due: getDue(time),
      isRecurring: true,
      isCancelled: first.isCancelled || isExcluded(time),
    }))
    .filter(({ due }) => getDueTimestamp(due) >= now && getDueTimestamp(due) <= horizon);
}

function readDatedEvents(component: Component, undated: RawEvent, context: CalendarContext): RawEvent[] {
  const hasDue = hasProperty(component, 'due');
  const isSeries =
    !undated.isRecurring && (hasProperty(component, 'rrule') || hasProperty(component, 'rdate'));
  // A rule counts from DTSTART, also in a to-do.
  const startsAtDue = hasDue && !(isSeries && hasProperty(component, 'dtstart'));
  const [start] = readTimes(component, startsAtDue ? 'due' : 'dtstart', context.resolveZone);
  if (!start) throw new InputError('invalidEventDate');

  const lengthMs = readLengthMs(component, start, context.resolveZone);
  const extent = getExtent(component, lengthMs);
  // An all-day event ends on the day before its DTEND.
  const endOffsetMs = start.isAllDay && component.name === 'vevent' ? lengthMs - DAY_MS : lengthMs;
  const getDue = (time: EventTime): Due =>
    toDue(extent === 'window' ? { ...time, wallClock: time.wallClock + endOffsetMs } : time);

  const first = { ...undated, extent, due: getDue(start) };
  return isSeries ? listOccurrences(component, first, start, getDue, context) : [first];
}

/** ical.js throws plain errors for an impossible rule or duration. A limit on the whole file is thrown on. */
function toEventError(error: unknown, component: Component): EventError {
  if (!(error instanceof InputError)) {
    return {
      code: hasProperty(component, 'rrule') ? 'invalidRepeat' : 'invalidEventDate',
      detail: String(error),
    };
  }
  const code = EVENT_ERROR_CODES.find((eventCode) => eventCode === error.code);
  if (!code) throw error;
  return { code, detail: error.detail };
}

function readEvents(component: Component, context: CalendarContext): RawEvent[] {
  const undated = readUndatedEvent(component, context);
  try {
    return readDatedEvents(component, undated, context);
  } catch (error) {
    const eventError = toEventError(error, component);
    return [{ ...undated, error: undated.error ?? eventError }];
  }
}

function listLatestRevisions(components: Component[]): Component[] {
  return [...groupBy(components, readUid).values()].flatMap((revisions) => {
    const latest = revisions.reduce(
      (highest, revision) => Math.max(highest, readSequence(revision)),
      -Infinity,
    );
    return revisions.filter((revision) => readSequence(revision) === latest);
  });
}

/** The events and unfinished to-dos. Throws an `InputError` if `text` is not a calendar. */
export function parseEvents(text: string, now: number): RawEvent[] {
  const countSteps = createStepCounter();
  let eventCount = 0;
  return parseComponents(text).flatMap((calendar) => {
    const components = listLatestRevisions(
      calendar.children.filter(({ name }) => name === 'vevent' || name === 'vtodo'),
    );
    const overrides = components.filter((component) => hasProperty(component, 'recurrence-id'));
    const context: CalendarContext = {
      productId: readText(calendar, 'prodid'),
      isCancellation: readText(calendar, 'method').toUpperCase() === 'CANCEL',
      now,
      countSteps,
      resolveZone: createZoneResolver(calendar, countSteps),
      overridesByUid: groupBy(overrides, (override) => readText(override, 'uid')),
    };
    return components
      .filter((component) => !hasStatus(component, 'COMPLETED') && !hasProperty(component, 'completed'))
      .flatMap((component) => {
        const events = readEvents(component, context);
        eventCount += events.length;
        if (eventCount > MAX_EVENT_COUNT)
          throw new InputError('tooManyEvents', MAX_EVENT_COUNT.toLocaleString('en'));
        return events;
      });
  });
}
