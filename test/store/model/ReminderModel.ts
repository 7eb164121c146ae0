// The expected reminders, written from the rules alone. It imports nothing from src/.

const HOUR_MS = 3_600_000;

export function shiftDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * 24 * HOUR_MS).toISOString().slice(0, 10);
}

function getLocalTimestamp(date, time) {
  const [year, month, day] = date.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hour, minute).getTime();
}

export function getLocalParts(timestamp) {
  const localIso = new Date(timestamp - new Date(timestamp).getTimezoneOffset() * 60_000).toISOString();
  return { date: localIso.slice(0, 10), time: localIso.slice(11, 16) };
}

function getDeadline({ instant, date, time }) {
  return instant ?? getLocalTimestamp(date, time ?? '23:59');
}

function listItemTimestamps({ date, time, instant, offsets, extras = [], snoozedUntil }, defaultTime) {
  const baseTimestamp = instant ?? getLocalTimestamp(date, time ?? defaultTime);
  const timestampsByOffset = {
    0: baseTimestamp,
    60: baseTimestamp - HOUR_MS,
    1440: getLocalTimestamp(shiftDate(date, -1), time ?? defaultTime),
    4320: getLocalTimestamp(shiftDate(date, -3), time ?? defaultTime),
  };
  const timestamps = offsets.map((offset) => timestampsByOffset[offset]);
  for (const extra of extras) timestamps.push(getLocalTimestamp(extra.date, extra.time));
  if (snoozedUntil) timestamps.push(snoozedUntil);
  return [...new Set(timestamps)];
}

export class ReminderModel {
  items = [];
  defaultTime = '08:00';
  deletedItems = [];
  undoDeadline = 0;
  isPermitted = true;
  backup = null;

  /** Soonest first. */
  listRemindersAfter(now) {
    return this.items
      .filter((item) => !item.isDone)
      .flatMap((item) =>
        listItemTimestamps(item, this.defaultTime)
          .filter((timestamp) => timestamp > now)
          .map((timestamp) => ({
            assignmentId: item.id,
            title: `${timestamp > getDeadline(item) ? 'Still to do' : 'Due soon'}: ${item.title}`,
            fireAt: new Date(timestamp).toISOString(),
          })),
      )
      .sort((first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt));
  }

  listWithFollowing(item) {
    return this.items.filter(
      (other) =>
        other === item || (item.seriesKey && other.seriesKey === item.seriesKey && other.week > item.week),
    );
  }

  setDue(item, date, time) {
    if (date !== item.date || time !== item.time)
      Object.assign(item, { date, time, instant: null, snoozedUntil: null });
  }

  setDone(item, isDone) {
    Object.assign(item, { isDone, snoozedUntil: null });
  }

  snoozeItem(item, now) {
    if (item.isDone) return;
    const timeLeftMs = getDeadline(item) - now;
    item.snoozedUntil = now + (timeLeftMs > 0 && timeLeftMs < 2 * HOUR_MS ? timeLeftMs / 2 : HOUR_MS);
  }

  deleteItems(items, now) {
    this.deletedItems = now < this.undoDeadline ? [...this.deletedItems, ...items] : items;
    this.items = this.items.filter((item) => !items.includes(item));
    this.undoDeadline = now + 5000;
  }

  undoDeletions(now) {
    if (now < this.undoDeadline) this.items.push(...this.deletedItems);
    this.expireUndo();
  }

  expireUndo() {
    this.undoDeadline = 0;
  }
}
