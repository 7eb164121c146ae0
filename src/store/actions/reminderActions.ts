import { editAssignment } from '@/domain/assignments/editing';
import { toInstant, toTimestamp, toWallClock, type WallClock } from '@/domain/dates';
import { appendExtraReminder, getSnoozeTimestamp, isAfterDeadline } from '@/domain/reminders/reminderTimes';
import type { Assignment } from '@/domain/schema';
import { findById, upsertRows } from '@/domain/tables';
import { t } from '@/locales/i18n';

import type { StoreContext } from '../context';
import { getReminderProblem } from '../reminders/reminderProblem';
import type { ReminderSync } from '../reminders/reminderSync';
import type { UndoLabel } from '../undoStack';

const TEST_REMINDER_DELAY_MS = 5000;

/** An action that sets a reminder shows a notice once the device has accepted or refused it. */
export interface ReminderActions {
  addExtraReminder(assignmentId: string, reminder: WallClock): void;
  snoozeAssignment(assignmentId: string): void;
  removeSnooze(assignmentId: string): void;
  requestPermission(): Promise<void>;
  sendTestReminder(): Promise<void>;
}

export function createReminderActions(context: StoreContext, reminderSync: ReminderSync): ReminderActions {
  const { store, services, showNotice } = context;

  function findAssignment(id: string): Assignment | undefined {
    return findById(store.getState().tables.assignments, id);
  }

  function saveAssignment(changed: Assignment, undoLabel?: UndoLabel): boolean {
    return context.updateTables(
      ({ assignments }) => ({ assignments: upsertRows(assignments, [changed]) }),
      undoLabel,
    );
  }

  async function reportOutcome(
    assignmentId: string | null,
    fireAt: string,
    successMessage: string,
  ): Promise<void> {
    if (await reminderSync.confirmScheduled(assignmentId, fireAt)) return showNotice(successMessage);
    if (getReminderProblem(store.getState(), 'reminders') === 'off')
      return showNotice(t('reminderProblem.off.reminders'), 'systemSettings');
    showNotice(t('reminders.notScheduled'));
  }

  function saveWithReminder(changed: Assignment, timestamp: number): void {
    if (!saveAssignment(changed)) return;
    const time = store.getState().formatter.formatTime(toWallClock(timestamp).time);
    const messageKey = isAfterDeadline(changed, timestamp) ? 'scheduledAfterDeadline' : 'scheduled';
    void reportOutcome(changed.id, toInstant(timestamp), t(`reminders.${messageKey}`, { time }));
  }

  return {
    addExtraReminder(assignmentId, reminder) {
      const assignment = findAssignment(assignmentId);
      if (!assignment) return;
      const now = services.clock.now();
      const extraReminders = appendExtraReminder(assignment.extraReminders ?? [], reminder, now.getTime());
      saveWithReminder(
        editAssignment(assignment, { extraReminders }, now),
        toTimestamp(reminder.date, reminder.time),
      );
    },

    snoozeAssignment(assignmentId) {
      const assignment = findAssignment(assignmentId);
      if (!assignment) return;
      const timestamp = getSnoozeTimestamp(assignment, services.clock.now().getTime());
      saveWithReminder({ ...assignment, snoozedUntil: toInstant(timestamp) }, timestamp);
    },

    removeSnooze(assignmentId) {
      const assignment = findAssignment(assignmentId);
      if (!assignment) return;
      saveAssignment({ ...assignment, snoozedUntil: undefined }, { message: t('reminders.snoozeRemoved') });
    },

    requestPermission: reminderSync.requestPermission,

    async sendTestReminder() {
      // The prompt comes first because answering it can take longer than the delay.
      await reminderSync.requestPermission();
      const testReminderAt = toInstant(services.clock.now().getTime() + TEST_REMINDER_DELAY_MS);
      context.updateDevice({ testReminderAt });
      await reportOutcome(null, testReminderAt, t('reminders.testScheduled'));
    },
  };
}
