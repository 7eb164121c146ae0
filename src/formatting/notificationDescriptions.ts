import { type Due, getTimeLeft } from '@/domain/assignments/due';
import type { PlannedNotification } from '@/domain/reminders/planReminders';
import { isAfterDeadline } from '@/domain/reminders/reminderTimes';
import type { SummaryItem, SummaryNotification, SummarySection } from '@/domain/reminders/summaries';
import { t } from '@/locales/i18n';

import { describeSubject } from './describeSubject';
import { joinDetails } from './descriptions';
import type { Formatter } from './formatter';

interface NotificationText {
  title: string;
  body: string;
}

function describeRelativeTime(due: Due, now: number, formatter: Formatter): string {
  const { isOverdue, unit, count } = getTimeLeft(due, now);
  if (isOverdue) return t('relativeTime.overdue');
  if (count === 0) return t(unit === 'day' ? 'relativeTime.today' : 'relativeTime.now');
  if (unit !== 'day' || count > 1) return t(`relativeTime.${unit}`, { count });
  return due.dueTime
    ? t('relativeTime.tomorrowAt', { time: formatter.formatTime(due.dueTime) })
    : t('relativeTime.tomorrow');
}

function describeSection<Item>(
  { count, items }: SummarySection<Item>,
  describeItem: (item: Item) => string,
): string[] {
  const texts = items.map(describeItem);
  return count > items.length ? [...texts, t('summary.more', { count: count - items.length })] : texts;
}

function describeWork({ title, subjectName }: SummaryItem): string {
  return subjectName ? t('summary.titleWithSubject', { title, subjectName }) : title;
}

function describeSummaryTitle({ dueToday, dueTomorrow }: SummaryNotification): string {
  const counts = [
    dueToday.count > 0 && t('summary.todayCount', { count: dueToday.count }),
    dueTomorrow.count > 0 && t('summary.tomorrowCount', { count: dueTomorrow.count }),
  ];
  return counts.filter(Boolean).join(', ') || t('homeworkTime.title');
}

function describeSummaryBody(summary: SummaryNotification): string {
  const today = describeSection(summary.dueToday, describeWork).join(', ');
  const tomorrow = describeSection(summary.dueTomorrow, describeWork).join(', ');
  const steps = describeSection(summary.dueSteps, ({ stepTitle, otherStepCount: count, ...work }) =>
    t(count > 0 ? 'summary.stepAndMore' : 'summary.step', { stepTitle, count, title: describeWork(work) }),
  ).join(', ');
  const advanceNotices = describeSection(summary.advanceNotices, ({ daysLeft, ...work }) =>
    t('summary.advanceNotice', { daysLeft, title: describeWork(work) }),
  );
  // A single list needs no label, because the title names its day.
  const deadlineLines =
    today && tomorrow
      ? [t('summary.dueToday', { list: today }), t('summary.dueTomorrow', { list: tomorrow })]
      : [today, tomorrow];
  const lines = [
    ...deadlineLines,
    steps && t('summary.steps', { list: steps }),
    joinDetails([
      ...advanceNotices,
      summary.lateCount > 0 && t('summary.late', { count: summary.lateCount }),
    ]),
  ];
  return lines.filter(Boolean).join('\n');
}

/** The text is as of the moment that the notification fires. */
export function describeNotification(
  notification: PlannedNotification,
  formatter: Formatter,
): NotificationText {
  if (notification.kind === 'summary')
    return { title: describeSummaryTitle(notification), body: describeSummaryBody(notification) };
  if (notification.kind !== 'assignment') {
    return {
      title: t(`notification.${notification.kind}.title`),
      body: t(`notification.${notification.kind}.body`),
    };
  }
  const { title, subject } = notification;
  const fireTimestamp = Date.parse(notification.fireAt);
  const isLate = isAfterDeadline(notification, fireTimestamp);
  return {
    title: t(isLate ? 'notification.stillToDo' : 'notification.dueSoon', { title }),
    body: joinDetails([
      describeSubject(subject),
      describeRelativeTime(notification, fireTimestamp, formatter),
    ]),
  };
}
