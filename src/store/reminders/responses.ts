import { setAssignmentStatus } from '@/domain/assignments/editing';
import { toInstant, toWallClock } from '@/domain/dates';
import { isFocusNotification } from '@/domain/reminders/planReminders';
import { getSnoozeTimestamp } from '@/domain/reminders/reminderTimes';
import type { Assignment } from '@/domain/schema';
import { findById, upsertRows } from '@/domain/tables';
import { t } from '@/locales/i18n';
import type { NotificationResponse } from '@/services/scheduler/ReminderScheduler';

import type { StoreContext } from '../context';

const MAX_HANDLED_KEY_COUNT = 20;

function handleButton(context: StoreContext, action: 'done' | 'snooze', assignment: Assignment): void {
  const now = context.services.clock.now();
  const saveAssignment = (changed: Assignment): boolean =>
    context.updateTables(({ assignments }) => ({ assignments: upsertRows(assignments, [changed]) }));

  if (action === 'done' || assignment.status === 'completed') {
    saveAssignment(setAssignmentStatus(assignment, 'completed', now));
    context.showNotice(t('notice.completed', { title: assignment.title }));
    return;
  }
  const snoozedUntil = toInstant(getSnoozeTimestamp(assignment, now.getTime()));
  saveAssignment({ ...assignment, snoozedUntil });
  const time = context.store.getState().formatter.formatTime(toWallClock(snoozedUntil).time);
  context.showNotice(t('notice.reminderSet', { time }));
}

function handleResponse(context: StoreContext, response: NotificationResponse): void {
  const { store } = context;
  const { tables, device } = store.getState();
  const handledKeys = device.handledResponseKeys ?? [];
  // The keys are stored because the device can deliver the same response again after a restart.
  if (handledKeys.includes(response.key)) return;
  context.updateDevice({ handledResponseKeys: [...handledKeys, response.key].slice(-MAX_HANDLED_KEY_COUNT) });

  const assignment = findById(tables.assignments, response.assignmentId);
  if (!assignment) {
    store.setState({
      navigationRequest: { target: isFocusNotification(response.notificationId) ? 'focus' : 'list' },
    });
    if (response.assignmentId) context.showNotice(t('notice.assignmentDeleted'));
  } else if (response.action === 'open') {
    store.setState({ navigationRequest: { target: 'assignment', assignmentId: assignment.id } });
  } else {
    handleButton(context, response.action, assignment);
  }
}

/** Handles taps on notifications. A tap that arrives before the data is ready waits for it. */
export function subscribeToResponses(context: StoreContext): void {
  const queue: NotificationResponse[] = [];

  function drainQueue(): void {
    if (context.store.getState().status !== 'ready') return;
    for (const response of queue.splice(0)) handleResponse(context, response);
  }

  context.store.subscribe(drainQueue);
  context.services.scheduler.subscribeToResponses((response) => {
    queue.push(response);
    drainQueue();
  });
}
