import { listOverrides } from '@/domain/assignments/overrides';
import type { Repeat } from '@/domain/assignments/recurrence';
import type { RepeatPlan } from '@/domain/assignments/repeatChange';
import type { Occurrence } from '@/domain/assignments/series';
import { listWeekdays } from '@/domain/dates';
import type { Series } from '@/domain/schema';
import { collapseWhitespace, truncateText } from '@/domain/text';
import { t } from '@/locales/i18n';

import type { Formatter } from './formatter';

const MAX_LISTED_DATES = 3;
const MAX_EXCERPT_LENGTH = 30;

/** Hermes has no `Intl.ListFormat`. */
function joinWithAnd(items: string[]): string {
  const last = items.at(-1) ?? '';
  return items.length < 2 ? last : t('series.list', { others: items.slice(0, -1).join(', '), last });
}

function describeDates(dates: string[], { formatDate }: Formatter): string {
  const texts = dates.map((date) => formatDate(date));
  if (texts.length <= MAX_LISTED_DATES) return joinWithAnd(texts);
  return t('series.range', { bounds: joinWithAnd([...texts.slice(0, 1), ...texts.slice(-1)]) });
}

/** `startDate` gives the day of a monthly repeat. */
export function describeRepeat(repeat: Repeat, startDate: string, formatter: Formatter): string {
  const weekdayNames = listWeekdays(formatter.locale.firstWeekday)
    .filter((weekday) => repeat.weekdays.includes(weekday))
    .map((weekday) => formatter.formatWeekday(weekday, 'longWeekday'));
  const isDaily = repeat.frequency === 'weekly' && weekdayNames.length === 7;
  return t(`series.sentence.${isDaily ? 'daily' : repeat.frequency}`, {
    weekdays: joinWithAnd(weekdayNames),
    day: Number(startDate.slice(-2)),
    endDate: formatter.formatDayAndMonth(repeat.endDate),
  });
}

export function describeNewDates(dates: string[], formatter: Formatter): string {
  return t('series.plan.total', { count: dates.length, dates: describeDates(dates, formatter) });
}

/** One sentence for each kind of effect that the plan has. */
export function describeRepeatPlan(plan: RepeatPlan, formatter: Formatter): string[] {
  const describeEffect = (effect: 'added' | 'removed' | 'omitted', dates: string[]): string[] =>
    dates.length > 0
      ? [t(`series.plan.${effect}`, { count: dates.length, dates: describeDates(dates, formatter) })]
      : [];
  const moves = plan.rescheduled.filter(({ before, after }) => before.dueDate !== after.dueDate);
  const lines = [
    ...describeEffect('added', plan.addedDates),
    ...moves.slice(0, 1).map(({ before, after }) =>
      t('series.plan.moved', {
        count: moves.length,
        from: formatter.formatDate(before.dueDate),
        to: formatter.formatDate(after.dueDate),
      }),
    ),
    ...describeEffect('removed', plan.removed.map(({ dueDate }) => dueDate).sort()),
    ...describeEffect('omitted', plan.omittedDates),
  ];
  return lines.length > 0 ? lines : [t('series.plan.none')];
}

/** One line for each of the `removed` occurrences that holds something of the student's own. */
export function describeLostOverrides(removed: Occurrence[], series: Series, formatter: Formatter): string[] {
  return removed.flatMap((occurrence) => {
    const title = truncateText(occurrence.title, MAX_EXCERPT_LENGTH);
    const notes = truncateText(collapseWhitespace(occurrence.notes ?? ''), MAX_EXCERPT_LENGTH);
    const overrides = listOverrides(occurrence, series).map((kind) =>
      t(`series.override.${kind}`, { title, notes }),
    );
    return overrides.length > 0
      ? `${formatter.formatDate(occurrence.dueDate)}: ${joinWithAnd(overrides)}`
      : [];
  });
}
