import type { Due } from '../assignments/due';
import { toInstant } from '../dates';
import { findCurrentSession, getSessionEnd } from '../focus/sessions';
import type { Assignment, DeviceState, FocusSession, Subject, Tables } from '../schema';
import { findById } from '../tables';
import { compareStrings } from '../text';
import type { NotificationKind } from './notificationKinds';
import { listReminderTimes } from './reminderTimes';
import { planSummaries, type SummaryCache, type SummaryNotification } from './summaries';

interface AssignmentNotification extends Due {
  kind: 'assignment';
  id: string;
  assignmentId: string;
  fireAt: string;
  title: string;
  subject: Pick<Subject, 'name' | 'archived' | 'termLabel'>;
}

interface AppNotification {
  kind: Exclude<NotificationKind, 'assignment' | 'summary'>;
  id: string;
  assignmentId: null;
  fireAt: string;
}

/** Holds every input of the notification's text, so that comparing two of them detects any change. */
export type PlannedNotification = AssignmentNotification | SummaryNotification | AppNotification;

/** At most one notification of each of these kinds is pending, so the kind is also the id. */
export function createAppNotification(kind: AppNotification['kind'], timestamp: number): AppNotification {
  return { kind, id: kind, assignmentId: null, fireAt: toInstant(timestamp) };
}

/** Past ones are included, so the result does not depend on the time. */
function planAssignmentNotifications(
  assignment: Assignment,
  { subjects, settings }: Tables,
): AssignmentNotification[] {
  const { id: assignmentId, title, dueDate, dueTime, dueInstant } = assignment;
  const { name = '', archived = false, termLabel } = findById(subjects, assignment.subjectId) ?? {};
  const subject = { name, archived, termLabel };
  return listReminderTimes(assignment, settings.defaultReminderTime, 0).map(({ key, timestamp }) => ({
    kind: 'assignment',
    id: `${assignmentId}:${key}`,
    assignmentId,
    fireAt: toInstant(timestamp),
    title,
    subject,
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

/** Valid while the subjects, `defaultReminderTime`, `homeworkTime` and the time zone stay the same. */
export interface PlanCache {
  reminders: WeakMap<Assignment, AssignmentNotification[]>;
  summaries: SummaryCache;
}

export function createPlanCache(): PlanCache {
  return { reminders: new WeakMap(), summaries: new Map() };
}

/** Every notification that should fire after `now`, soonest first, before any device limit. */
export function planReminders(
  tables: Tables,
  now: Date,
  device: DeviceState = {},
  cache: PlanCache = createPlanCache(),
): PlannedNotification[] {
  const openAssignments = tables.assignments.filter(({ status }) => status === 'open');
  const plan: PlannedNotification[] = planFocusNotifications(findCurrentSession(tables.sessions));
  if (device.testReminderAt) plan.push(createAppNotification('test', Date.parse(device.testReminderAt)));
  plan.push(...planSummaries(openAssignments, tables, now, cache.summaries));

  for (const assignment of openAssignments) {
    const notifications = cache.reminders.get(assignment) ?? planAssignmentNotifications(assignment, tables);
    cache.reminders.set(assignment, notifications);
    plan.push(...notifications);
  }

  const nowInstant = now.toISOString();
  return plan
    .filter(({ fireAt }) => fireAt > nowInstant)
    .sort((first, second) => compareStrings(first.fireAt, second.fireAt));
}
