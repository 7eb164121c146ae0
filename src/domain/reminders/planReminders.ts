import type { Due } from '../assignments/due';
import { toInstant } from '../dates';
import { findCurrentSession, getSessionEnd } from '../focus/sessions';
import type { DeviceState, FocusSession, Tables } from '../schema';
import { indexById } from '../tables';
import { compareStrings } from '../text';
import { listReminderTimes } from './reminderTimes';

export interface AssignmentNotification extends Due {
  kind: 'assignment';
  id: string;
  assignmentId: string;
  fireAt: string;
  title: string;
  subjectName: string;
}

interface AppNotification {
  kind: 'focusEnd' | 'breakEnd' | 'test' | 'overflow';
  id: string;
  assignmentId: null;
  fireAt: string;
}

/** Flat, and holding every input of the notification's text, so a shallow comparison detects any change. */
export type PlannedNotification = AssignmentNotification | AppNotification;

/** At most one notification of each of these kinds is pending, so the kind is also the id. */
function createAppNotification(kind: AppNotification['kind'], timestamp: number): AppNotification {
  return { kind, id: kind, assignmentId: null, fireAt: toInstant(timestamp) };
}

export function isFocusNotification(id: string): boolean {
  return id === 'focusEnd' || id === 'breakEnd';
}

function planAssignmentNotifications(
  { assignments, subjects, settings }: Tables,
  now: number,
): AssignmentNotification[] {
  const subjectsById = indexById(subjects);
  return assignments
    .filter((assignment) => assignment.status === 'open')
    .flatMap((assignment) =>
      listReminderTimes(assignment, settings.defaultReminderTime, now).map(({ key, timestamp }) => ({
        kind: 'assignment' as const,
        id: `${assignment.id}:${key}`,
        assignmentId: assignment.id,
        fireAt: toInstant(timestamp),
        title: assignment.title,
        subjectName: subjectsById.get(assignment.subjectId)?.name ?? '',
        dueDate: assignment.dueDate,
        dueTime: assignment.dueTime,
        dueInstant: assignment.dueInstant,
      })),
    );
}

function planFocusNotifications(session: FocusSession | undefined): AppNotification[] {
  if (!session) return [];
  if (session.state === 'running') return [createAppNotification('focusEnd', getSessionEnd(session))];

  const { endedAt, actualSeconds, plannedMinutes, breakEndsAt } = session;
  const notifications: AppNotification[] = [];
  // The app can complete a session just before its alarm arrives, and that must not cancel the alarm.
  if (endedAt && actualSeconds === plannedMinutes * 60)
    notifications.push(createAppNotification('focusEnd', Date.parse(endedAt)));
  if (breakEndsAt) notifications.push(createAppNotification('breakEnd', Date.parse(breakEndsAt)));
  return notifications;
}

/** Every notification that should fire after `now`, soonest first, before any device limit. */
export function planReminders(tables: Tables, now: Date, device: DeviceState = {}): PlannedNotification[] {
  const appNotifications = planFocusNotifications(findCurrentSession(tables.sessions));
  if (device.testReminderAt)
    appNotifications.push(createAppNotification('test', Date.parse(device.testReminderAt)));

  const nowInstant = now.toISOString();
  return [
    ...planAssignmentNotifications(tables, now.getTime()),
    ...appNotifications.filter(({ fireAt }) => fireAt > nowInstant),
  ].sort((first, second) => compareStrings(first.fireAt, second.fireAt));
}

/**
 * Keeps the soonest notifications that fit. Timer and test notifications always fit. When some are
 * left out, the last slot is a notice, timed at the first of them, that asks for the app to be opened.
 */
export function limitToCapacity(plan: PlannedNotification[], capacity: number): PlannedNotification[] {
  if (plan.length <= capacity) return plan;
  const appNotifications = plan.filter(({ kind }) => kind !== 'assignment');
  const reminders = plan.filter(({ kind }) => kind === 'assignment');
  const reminderCount = Math.max(0, capacity - appNotifications.length - 1);
  const firstOmitted = reminders[reminderCount];
  const notice = firstOmitted ? [createAppNotification('overflow', Date.parse(firstOmitted.fireAt))] : [];
  return [...appNotifications, ...reminders.slice(0, reminderCount), ...notice];
}
