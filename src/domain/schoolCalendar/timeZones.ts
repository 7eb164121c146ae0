import { InputError } from '../inputError';

function createZoneFormat(timeZone: string): Intl.DateTimeFormat {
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
    throw new InputError('unknownTimeZone', timeZone);
  }
}

function getZoneOffsetMs(format: Intl.DateTimeFormat, timestamp: number): number {
  const parts = format.formatToParts(timestamp);
  const getPart = (type: string): number => Number(parts.find((part) => part.type === type)?.value);
  return (
    Date.UTC(getPart('year'), getPart('month') - 1, getPart('day'), getPart('hour'), getPart('minute')) -
    timestamp
  );
}

/**
 * Resolves a time in an IANA zone that the file names but does not define.
 * It uses `Intl` directly because the dayjs timezone plugin gives wrong results on Hermes.
 */
export function toZonedTimestamp(date: string, time: string, timeZone: string): number {
  const format = createZoneFormat(timeZone);
  const wallClockAsUtc = Date.parse(`${date}T${time}:00Z`);
  // The second pass corrects an estimate that fell on the other side of a clock change.
  const estimate = wallClockAsUtc - getZoneOffsetMs(format, wallClockAsUtc);
  return wallClockAsUtc - getZoneOffsetMs(format, estimate);
}
