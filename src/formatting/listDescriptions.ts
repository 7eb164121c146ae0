import type { DaySummary } from '@/domain/assignments/daySummary';
import type { RowLabels } from '@/domain/assignments/search';
import { findDueStep } from '@/domain/assignments/upNext';
import { memoize } from '@/domain/collections';
import { addDays, getMonthStart, getWeekday } from '@/domain/dates';
import type { Assignment, AssignmentType, Subject } from '@/domain/schema';
import { t } from '@/locales/i18n';

import { describeSubject } from './describeSubject';
import { joinDetails } from './descriptions';
import type { Formatter } from './formatter';

export interface RowSource {
  assignment: Assignment;
  subject: Subject | undefined;
  isOverdue: boolean;
  isLastOccurrence: boolean;
  today: string;
  formatter: Formatter;
}

export interface RowText {
  details: string;
  stepProgress: string | null;
  dueStep: string | null;
  /** Everything that the row shows, including what its icons and colours mean. */
  spokenLabel: string;
}

export function describeRow(source: RowSource): RowText {
  const { assignment, subject, today, formatter } = source;
  const { title, type, status, priority, notes, steps = [] } = assignment;
  const progress = steps.length > 0 && { done: steps.filter(({ done }) => done).length, total: steps.length };
  const step = status === 'open' && findDueStep(assignment, today);
  const dueStep = step ? t('assignments.dueStep', { title: step.title }) : null;
  const details = joinDetails([
    subject && describeSubject(subject),
    t(`type.${type}`),
    formatter.formatDue(assignment),
    source.isLastOccurrence && t('series.last'),
  ]);
  const spokenDetails = joinDetails([
    details,
    source.isOverdue && t('group.overdue'),
    priority !== 'normal' && t(`priorityLabel.${priority}`),
    progress && t('steps.spokenProgress', progress),
    dueStep,
    notes !== null && t('assignments.hasNotes'),
  ]);
  return {
    details,
    stepProgress: progress ? t('steps.progress', progress) : null,
    dueStep,
    spokenLabel: `${title}, ${spokenDetails}`,
  };
}

/** Weekdays and months are formatted apart, so a search of years of work formats only a few dates. */
export function createRowLabels(subjects: Subject[], today: string, formatter: Formatter): RowLabels {
  const subjectNames = new Map(subjects.map((subject) => [subject.id, describeSubject(subject)]));
  const relativeDays = new Map([
    [today, t('common.today')],
    [addDays(today, 1), t('common.tomorrow')],
  ]);
  const describeType = memoize((type: AssignmentType) => t(`type.${type}`));
  const formatWeekday = memoize((weekday: number) => formatter.formatWeekday(weekday, 'longWeekday'));
  const formatMonth = memoize((monthStart: string) => formatter.formatDate(monthStart, 'month'));
  const formatTime = memoize(formatter.formatTime);
  const listDateParts = memoize((date: string) => [
    formatWeekday(getWeekday(date)),
    String(Number(date.slice(8))),
    formatMonth(getMonthStart(date)),
    relativeDays.get(date) ?? '',
  ]);

  return {
    getSubjectName: ({ subjectId }) => subjectNames.get(subjectId) ?? '',
    listDetails: ({ type, dueDate, dueTime }) => [
      describeType(type),
      ...listDateParts(dueDate),
      dueTime === null ? '' : formatTime(dueTime),
    ],
  };
}

/** The accessible name of a calendar day. */
export function describeDay(date: string, summary: DaySummary | undefined, formatter: Formatter): string {
  const spokenDate = formatter.formatDate(date, 'longDay');
  if (!summary) return spokenDate;
  const parts = [spokenDate, ...summary.subjects.map(({ subject }) => describeSubject(subject))];
  if (summary.hasExam) parts.push(t('calendar.marker.exam'));
  if (summary.status !== 'open') parts.push(t(`calendar.marker.${summary.status}`));
  return parts.join(', ');
}
