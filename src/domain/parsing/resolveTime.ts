import { casual as chrono } from 'chrono-node/en';

import { END_OF_DAY } from '../assignments/due';
import { padTwoDigits } from '../dates';
import type { TimeKind } from './timePatterns';

const LAST_AFTERNOON_HOUR = 6;
const TWELVE_HOUR_CLOCK = /^(0?[1-9]|1[0-2])(?::([0-5]\d))? ?([ap])m$/i;
const TWENTY_FOUR_HOUR_CLOCK = /^([01]?\d|2[0-3]):([0-5]\d)$/;

// chrono-node puts "midnight" at the start of the day and "morning" at 06:00, which no deadline means.
const NAMED_TIMES: Partial<Record<string, string>> = {
  morning: '08:00',
  noon: '12:00',
  midday: '12:00',
  afternoon: '15:00',
  evening: '18:00',
  night: '21:00',
  midnight: END_OF_DAY,
  eod: END_OF_DAY,
  'end of day': END_OF_DAY,
};

export interface ResolvedTime {
  time: string;
  /** The other half of the day, if the text does not say which is meant. */
  alternativeTime: string | null;
}

/** A range gives its start. */
function parseClock(text: string): { hour: number; minute: number } | null {
  // The commonest forms skip chrono-node, whose first call stalls a keystroke to compile all its patterns.
  const [, hour, minute = 0, meridiem] =
    TWELVE_HOUR_CLOCK.exec(text) ?? TWENTY_FOUR_HOUR_CLOCK.exec(text) ?? [];
  if (meridiem) return { hour: (Number(hour) % 12) + (/p/i.test(meridiem) ? 12 : 0), minute: Number(minute) };
  if (hour) return { hour: Number(hour), minute: Number(minute) };

  const start = chrono.parse(`at ${text}`, new Date(0))[0]?.start;
  return start?.isCertain('hour') ? { hour: start.get('hour') ?? 0, minute: start.get('minute') ?? 0 } : null;
}

export function resolveTime(kind: TimeKind, phrase: string): ResolvedTime | null {
  const namedTime = NAMED_TIMES[phrase.toLowerCase().replace(/^(?:12|in the) /, '')];
  if (namedTime) return { time: namedTime, alternativeTime: null };

  const text =
    kind === 'hour'
      ? phrase.replace(/^(\d+)([ap]?).*/i, '$1:00$2')
      : phrase.replace(/^(\d\d?)(\d\d)/, '$1:$2');
  // chrono-node rejects a one-letter meridiem, as in "11:59p".
  const clock = parseClock(text.replace(/[ap]$/i, '$&m'));
  if (!clock) return null;
  const { hour, minute } = clock;
  const formatHour = (value: number): string => `${padTwoDigits(value)}:${padTwoDigits(minute)}`;
  if (hour >= 12 || /^0|\d ?[ap]/i.test(phrase)) return { time: formatHour(hour), alternativeTime: null };

  const [morning, afternoon] = [formatHour(hour), formatHour(hour + 12)];
  // Course websites close at 11:55 or 11:59 at night.
  return hour <= LAST_AFTERNOON_HOUR || morning >= '11:55'
    ? { time: afternoon, alternativeTime: morning }
    : { time: morning, alternativeTime: afternoon };
}
