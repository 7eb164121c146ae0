// The expected reminders, written from the rules alone. It imports nothing from src/.

import { getDeadline, getLocalTimestamp, HOUR_MS, shiftDate } from './calendar';
import { listExpectedSummaries } from './expectedSummaries';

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
  homeworkTime = '17:00';
  deletedItems = [];
  undoDeadline = 0;
  isPermitted = true;
  backup = null;

  /** Soonest first. */
  listNotificationsAfter(now) {
    const openItems = this.items.filter((item) => !item.isDone);
    const reminders = openItems.flatMap((item) =>
      listItemTimestamps(item, this.defaultTime).map((timestamp) => ({
        assignmentId: item.id,
        title: `${timestamp > getDeadline(item) ? 'Still to do' : 'Due soon'}: ${item.title}`,
        fireAt: new Date(timestamp).toISOString(),
      })),
    );
    return [...reminders, ...listExpectedSummaries(openItems, this.homeworkTime)]
      .filter(({ fireAt }) => Date.parse(fireAt) > now)
      .sort((first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt));
  }

  listWithFollowing(item) {
    return this.items.filter(
      (other) =>
        other === item || (item.seriesKey && other.seriesKey === item.seriesKey && other.week > item.week),
    );
  }

  setDue(item, date, time) {
    if (item.stepDate > date) item.stepDate = date;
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
