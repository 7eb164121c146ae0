import { DAY_MS } from '../dates';
import type { Reminder } from '../schema';
import { collectIds, upsertRows } from '../tables';
import type { PlannedNotification } from './planReminders';

const HISTORY_RETENTION_MS = 7 * DAY_MS;

function isSameRow(first: Reminder, second: Reminder | undefined): boolean {
  return first.id === second?.id && first.fireAt === second.fireAt && first.state === second.state;
}

/**
 * Records which reminders the device should hold. A row that is no longer among them becomes
 * `fired` or `cancelled`, and is dropped a week after its time. Returns the same array if nothing changes.
 */
export function updateReminderRows(
  rows: Reminder[],
  expected: PlannedNotification[],
  now: number,
): Reminder[] {
  const scheduledRows = expected.flatMap(({ id, assignmentId, fireAt }): Reminder[] =>
    assignmentId ? [{ id, assignmentId, fireAt, notificationId: id, state: 'scheduled' }] : [],
  );
  const scheduledIds = collectIds(scheduledRows);
  const retainedRows = rows
    .filter((row) => Date.parse(row.fireAt) > now - HISTORY_RETENTION_MS)
    .map((row): Reminder => {
      if (row.state !== 'scheduled' || scheduledIds.has(row.id)) return row;
      return { ...row, state: Date.parse(row.fireAt) <= now ? 'fired' : 'cancelled' };
    });

  const nextRows = upsertRows(retainedRows, scheduledRows);
  const isUnchanged =
    nextRows.length === rows.length && nextRows.every((row, index) => isSameRow(row, rows[index]));
  return isUnchanged ? rows : nextRows;
}
