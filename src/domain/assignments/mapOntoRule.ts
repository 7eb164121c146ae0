import { groupBy } from '../collections';
import { addDays, countDaysBetween } from '../dates';
import type { RecurrenceRule, Series } from '../schema';
import { getRuleWeekStart, isRuleDate, listRuleDates } from './recurrence';
import type { Occurrence } from './series';

/** As many of `dates` as there are `targets`, in date order: the nearest ones, and skipped dates last. */
function pickNearest(dates: string[], targets: string[], skippedDates: Set<string>): string[] {
  const getDistance = (date: string): number =>
    Math.min(...targets.map((target) => Math.abs(countDaysBetween(date, target))));
  const compareDates = (first: string, second: string): number =>
    Number(skippedDates.has(first)) - Number(skippedDates.has(second)) ||
    getDistance(first) - getDistance(second);
  return [...dates].sort(compareDates).slice(0, targets.length).sort();
}

/**
 * Maps the rule dates and skipped dates from `rule.startDate` on that `rule` does not give onto vacant
 * dates of the same week, keeping their order. In a week with too few, occurrences have priority.
 */
export function mapOntoRule(
  series: Series,
  occurrences: Occurrence[],
  rule: RecurrenceRule,
): Map<string, string> {
  const skippedDates = new Set(series.skippedDates);
  const ruleDates = occurrences.map(({ ruleDate }) => ruleDate);
  // A date that was skipped under an earlier rule does not keep an existing occurrence from moving there.
  const reservedDates = new Set([
    ...ruleDates,
    ...series.skippedDates.filter((date) => isRuleDate(series, date)),
  ]);
  const displacedDates = [...ruleDates, ...skippedDates].filter(
    (date) => date >= rule.startDate && !isRuleDate(rule, date),
  );

  const newDates = new Map<string, string>();
  for (const [weekStart, dates] of groupBy(displacedDates, getRuleWeekStart)) {
    const vacantDates = listRuleDates(rule, weekStart, addDays(weekStart, 6)).filter(
      (date) => !reservedDates.has(date),
    );
    const sources = pickNearest(dates, vacantDates, skippedDates);
    const targets = pickNearest(vacantDates, sources, skippedDates);
    sources.forEach((source, index) => newDates.set(source, targets[index] ?? source));
  }
  return newDates;
}
