import type { Due } from '../assignments/due';
import { toInstant } from '../dates';
import { findCurrentSession, getSessionEnd } from '../focus/sessions';
import type { Assignment, DeviceState, FocusSession, Tables } from '../schema';
import { findById } from '../tables';
import { compareStrings } from '../text';
import { listReminderTimes } from './reminderTimes';

interface AssignmentNotification extends Due {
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

/** Past ones are included, so the result does not depend on the time. */
function planAssignmentNotifications(
  assignment: Assignment,
  { subjects, settings }: Tables,
): AssignmentNotification[] {
  const { id: assignmentId, title, dueDate, dueTime, dueInstant } = assignment;
  const subjectName = findById(subjects, assignment.subjectId)?.name ?? '';
  return listReminderTimes(assignment, settings.defaultReminderTime, 0).map(({ key, timestamp }) => ({
    kind: 'assignment',
    id: `${assignmentId}:${key}`,
    assignmentId,
    fireAt: toInstant(timestamp),
    title,
    subjectName,
    dueDate,
    dueTime,
    dueInstant,
  }));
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

/** Each assignment's notifications. It is valid while the subjects, the settings and the time zone stay the same. */
export type PlanCache = WeakMap<Assignment, AssignmentNotification[]>;

/** Every notification that should fire after `now`, soonest first, before any device limit. */
export function planReminders(
  tables: Tables,
  now: Date,
  device: DeviceState = {},
  cache: PlanCache = new WeakMap(),
): PlannedNotification[] {
  const plan: PlannedNotification[] = planFocusNotifications(findCurrentSession(tables.sessions));
  if (device.testReminderAt) plan.push(createAppNotification('test', Date.parse(device.testReminderAt)));

  for (const assignment of tables.assignments) {
    if (assignment.status !== 'open') continue;
    const notifications = cache.get(assignment) ?? planAssignmentNotifications(assignment, tables);
    cache.set(assignment, notifications);
    plan.push(...notifications);
  }

  const nowInstant = now.toISOString();
  return plan
    .filter(({ fireAt }) => fireAt > nowInstant)
    .sort((first, second) => compareStrings(first.fireAt, second.fireAt));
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
