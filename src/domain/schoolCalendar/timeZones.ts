import ICAL from 'ical.js';
import { findIana } from 'windows-iana';

import { memoize } from '../collections';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../dates';
import { type Component, listProperties, readText } from './parseComponents';
import { expandRule, parseRule, type StepCounter, toFloatingTime } from './recurrenceRules';

/** Converts a wall clock, given as the timestamp that it would have in UTC, to its real timestamp. */
export type TimeZone = (wallClock: number) => number;

/** Returns null for a zone that is unknown or has an invalid definition. */
export type ZoneResolver = (zoneId: string) => TimeZone | null;

const FIXED_OFFSET = /^(?:GMT|UTC)? ?([+-])([01]?\d)(?::?([0-5]\d))?$/i;
/** CLDR's territory code for a Windows zone's main IANA zone. */
const DEFAULT_TERRITORY = '001';
/** ical.js computes every clock change up to the year that it is asked about. */
const LAST_COMPUTED_YEAR = 2100;
const TWO_YEARS_MS = 2 * 366 * DAY_MS;

function createFixedZone(zoneId: string): TimeZone | null {
  const [, sign, hours, minutes = 0] = FIXED_OFFSET.exec(zoneId) ?? [];
  if (!sign) return null;
  const offsetMs = Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
  return (wallClock) => (sign === '+' ? wallClock - offsetMs : wallClock + offsetMs);
}

function createZoneFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    return null;
  }
}

function getZoneOffsetMs(format: Intl.DateTimeFormat, timestamp: number): number {
  const parts = format.formatToParts(timestamp);
  const getPart = (type: string): number => Number(parts.find((part) => part.type === type)?.value);
  const wallClock = Date.UTC(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    getPart('hour'),
    getPart('minute'),
  );
  return Math.ceil((wallClock - timestamp) / MINUTE_MS) * MINUTE_MS;
}

/** Exporters put a path before the name, as in `/mozilla.org/20050126_1/Europe/London`. */
function listIanaNames(zoneId: string): string[] {
  const segments = zoneId.split('/');
  const suffixes = [3, 2, 1].map((count) => segments.slice(-count).join('/'));
  return [...new Set([...findIana(zoneId, DEFAULT_TERRITORY), ...suffixes])];
}

/** Uses `Intl` directly because the dayjs timezone plugin gives wrong results on Hermes. */
function createNamedZone(zoneId: string): TimeZone | null {
  for (const name of listIanaNames(zoneId)) {
    const format = createZoneFormat(name);
    if (!format) continue;
    return (wallClock) => {
      // The second pass corrects an estimate that fell on the other side of a clock change.
      const estimate = wallClock - getZoneOffsetMs(format, wallClock);
      return wallClock - getZoneOffsetMs(format, estimate);
    };
  }
  return null;
}

/** ical.js expands a zone's rules without a bound, so each must be seen to give one clock change a year. */
function hasYearlyRules(observance: Component, countSteps: StepCounter): boolean {
  const start = Date.parse(readText(observance, 'dtstart').slice(0, 10));
  return listProperties(observance, 'rrule')
    .map(parseRule)
    .every((rule) => {
      if (rule.freq !== 'YEARLY' || rule.interval !== 1 || Number.isNaN(start)) return false;
      countSteps((rule.until?.year ?? LAST_COMPUTED_YEAR) - new Date(start).getUTCFullYear());
      const changeCount = expandRule(rule, start, start + TWO_YEARS_MS, countSteps).length;
      return changeCount >= 1 && changeCount <= 3;
    });
}

function toJCal({ name, properties, children }: Component): unknown[] {
  return [name, properties, children.map((child) => [child.name, child.properties, []])];
}

function createDefinedZone(definition: Component, countSteps: StepCounter): TimeZone | null {
  const isValid = definition.children.every(
    (observance) => observance.damagedLines.length === 0 && hasYearlyRules(observance, countSteps),
  );
  if (!isValid) return null;
  const zone = new ICAL.Timezone(new ICAL.Component(toJCal(definition)));
  return (wallClock) => {
    const time = toFloatingTime(Math.min(wallClock, Date.UTC(LAST_COMPUTED_YEAR, 0)));
    return wallClock - zone.utcOffset(time) * SECOND_MS;
  };
}

/** Resolves each TZID once: by the calendar's own definition, or else as an offset, a Windows name or an IANA name. */
export function createZoneResolver(calendar: Component, countSteps: StepCounter): ZoneResolver {
  const definitions = new Map(
    calendar.children
      .filter(({ name, children }) => name === 'vtimezone' && children.length > 0)
      .map((definition) => [readText(definition, 'tzid'), definition]),
  );

  function createZone(zoneId: string): TimeZone | null {
    const definition = definitions.get(zoneId);
    if (definition) return createDefinedZone(definition, countSteps);
    return createFixedZone(zoneId) ?? createNamedZone(zoneId);
  }

  return memoize(createZone);
}
