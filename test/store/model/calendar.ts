// Date arithmetic for the model. It imports nothing from src/.

export const HOUR_MS = 3_600_000;

export function shiftDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * 24 * HOUR_MS).toISOString().slice(0, 10);
}

export function getLocalTimestamp(date, time) {
  const [year, month, day] = date.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hour, minute).getTime();
}

export function getLocalParts(timestamp) {
  const localIso = new Date(timestamp - new Date(timestamp).getTimezoneOffset() * 60_000).toISOString();
  return { date: localIso.slice(0, 10), time: localIso.slice(11, 16) };
}

export function getDeadline({ instant, date, time }) {
  return instant ?? getLocalTimestamp(date, time ?? '23:59');
}
