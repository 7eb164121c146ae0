import { casual as chrono } from 'chrono-node/en';

import { toTimestamp, toWallClock, type WallClock } from '../dates';

const ANYWHERE_ON_EARTH = { AOE: -12 * 60 };

/** The device zone's offset from UTC in minutes, outside daylight saving time. */
function getStandardOffset(year: string): number {
  const dates = [`${year}-01-01`, `${year}-07-01`];
  return Math.min(...dates.map((date) => -new Date(toTimestamp(date, '12:00')).getTimezoneOffset()));
}

/** The local reading of a deadline that was written with a zone abbreviation. */
export function convertFromZone({ date, time }: WallClock, zone: string): WallClock {
  const parseInZone = (name: string): ReturnType<typeof chrono.parse> =>
    chrono.parse(`${date} ${time} ${name}`, new Date(0), { timezones: ANYWHERE_ON_EARTH });
  // People write EST or GMT all year for their region's clock, so daylight saving time follows the date.
  const name = zone.toUpperCase();
  const isDeviceZone =
    parseInZone(name)[0]?.start.get('timezoneOffset') === getStandardOffset(date.slice(0, 4));
  if (isDeviceZone && /^(?:GMT|CET|AEST|[ECMP]ST)$/.test(name)) return { date, time };
  const [result] = parseInZone(name.replace(/^([ECMP])[SD]T$/, '$1T'));
  return result ? toWallClock(result.date()) : { date, time };
}
