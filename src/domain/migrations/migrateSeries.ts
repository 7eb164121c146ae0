import type * as z from 'zod';

import { getRuleWeekStart, isRuleDate, listRuleDates } from '../assignments/recurrence';
import { toTemplate } from '../assignments/series';
import { groupBy } from '../collections';
import { addDays, getLatestDate } from '../dates';
import {
  type Assignment,
  assignmentSchema,
  dateSchema,
  idSchema,
  recurrenceRuleSchema,
  type Series,
  type SeriesTemplate,
} from '../schema';
import { compareStrings } from '../text';
import { isRawObject, type RawObject } from './rawDocument';

const MAX_MOVE_DAYS = 62;
/** Bounds the work for a series with a mistyped year. */
const MAX_GAP_SEARCH_DAYS = 2 * 366;

/** From a moved occurrence to its rule date, likeliest first. Work is postponed more often than brought forward. */
const MOVE_OFFSETS = Array.from({ length: MAX_MOVE_DAYS / 2 }, (_, index) => [
  -2 * index - 1,
  index + 1,
  -2 * index - 2,
]).flat();

/** Version 1 stored the rule on each occurrence. After a change midway, one series id has several rules. */
const version1OccurrenceSchema = assignmentSchema.extend({
  series: recurrenceRuleSchema.extend({ id: idSchema }),
});

type Version1Occurrence = z.infer<typeof version1OccurrenceSchema>;

/** Maps each rule date to its occurrence. A moved occurrence takes the likeliest vacant date of its rule. */
function assignRuleDates(occurrences: Version1Occurrence[]): Map<string, Version1Occurrence> {
  const byRuleDate = new Map<string, Version1Occurrence>();
  // In version 1 the start date was an occurrence even on a weekday that was not chosen.
  const isVacant = ({ series }: Version1Occurrence, date: string): boolean =>
    !byRuleDate.has(date) &&
    (date === series.startDate || (date > series.startDate && isRuleDate(series, date)));

  const movedOccurrences: Version1Occurrence[] = [];
  // Of two on one date, the one that was updated last is the one that was moved there.
  for (const occurrence of [...occurrences].sort((first, second) =>
    compareStrings(first.updatedAt, second.updatedAt),
  )) {
    if (isVacant(occurrence, occurrence.dueDate)) byRuleDate.set(occurrence.dueDate, occurrence);
    else movedOccurrences.push(occurrence);
  }
  for (const occurrence of movedOccurrences) {
    const nearbyDates = MOVE_OFFSETS.map((offset) => addDays(occurrence.dueDate, offset)).filter(
      (date) => dateSchema.safeParse(date).success,
    );
    const ruleDate =
      nearbyDates.find((date) => isVacant(occurrence, date)) ??
      [occurrence.dueDate, ...nearbyDates].find((date) => !byRuleDate.has(date));
    if (ruleDate) byRuleDate.set(ruleDate, occurrence);
  }
  return byRuleDate;
}

/** The dates of each rule that have no occurrence, up to the week in which the next rule took over. */
function listGaps(byRuleDate: Map<string, Version1Occurrence>): string[] {
  const segments = [...groupBy([...byRuleDate], ([, { series }]) => series.startDate)].sort(
    ([first], [second]) => compareStrings(first, second),
  );
  const dates = segments.flatMap(([startDate, entries], index) => {
    const nextStartDate = segments[index + 1]?.[0] ?? startDate;
    const endDate = getLatestDate(
      addDays(getRuleWeekStart(nextStartDate), -1),
      ...entries.map(([date]) => date),
    );
    const firstDate = getLatestDate(startDate, addDays(endDate, -MAX_GAP_SEARCH_DAYS));
    return listRuleDates(findMostCommon(entries.map(([, { series }]) => series)), firstDate, endDate);
  });
  return [...new Set(dates)].filter((date) => !byRuleDate.has(date));
}

/** `values` must not be empty. The earliest value wins a tie. */
function findMostCommon<Value>(values: Value[]): Value {
  const groups = [...groupBy(values, (value) => JSON.stringify(value)).values()];
  return groups.reduce((largest, group) => (group.length > largest.length ? group : largest))[0] as Value;
}

function inferTemplate(occurrences: Version1Occurrence[]): SeriesTemplate {
  const templates = occurrences.map(toTemplate);
  const inferField = <Field extends keyof SeriesTemplate>(field: Field): SeriesTemplate[Field] =>
    findMostCommon(templates.map((template) => template[field]));
  const notes = inferField('notes');
  // Where every week has different notes, none of them is meant for new weeks.
  const areNotesShared =
    templates.length === 1 || templates.filter((other) => other.notes === notes).length > 1;
  return {
    subjectId: inferField('subjectId'),
    title: inferField('title'),
    type: inferField('type'),
    dueTime: inferField('dueTime'),
    priority: inferField('priority'),
    reminderOffsets: inferField('reminderOffsets'),
    notes: areNotesShared ? notes : null,
    steps: inferField('steps'),
  };
}

/** The last occurrence's rule, unless it was completed early and kept a rule that has been replaced since. */
function findCurrentRule(occurrences: Version1Occurrence[]): Version1Occurrence['series'] {
  const last = occurrences.reduce((latest, other) => (other.dueDate >= latest.dueDate ? other : latest));
  const candidates = occurrences.filter(({ series }) => series.startDate === last.series.startDate);
  return last.status === 'open' ? last.series : findMostCommon(candidates.map(({ series }) => series));
}

function createSeries(
  occurrences: Version1Occurrence[],
  byRuleDate: Map<string, Version1Occurrence>,
): Series {
  return {
    ...findCurrentRule(occurrences),
    endDate: [...byRuleDate.keys()].reduce((latest, date) => getLatestDate(latest, date)),
    ...inferTemplate(occurrences),
    skippedDates: listGaps(byRuleDate),
  };
}

/** Version 1 had no `series` table, and recognised an occurrence by its due date. */
export function migrateSeries(document: RawObject): RawObject {
  const { assignments } = document;
  if (!Array.isArray(assignments)) return { ...document, series: [] };
  const occurrences = assignments
    .filter((row) => isRawObject(row) && row.series !== undefined)
    .flatMap((row) => version1OccurrenceSchema.safeParse(row).data ?? []);

  const series: Series[] = [];
  const linksById = new Map<unknown, Pick<Assignment, 'seriesId' | 'ruleDate' | 'isDatePinned'>>();
  for (const [seriesId, members] of groupBy(occurrences, (occurrence) => occurrence.series.id)) {
    const byRuleDate = assignRuleDates(members);
    series.push(createSeries(members, byRuleDate));
    for (const [ruleDate, { id, dueDate }] of byRuleDate)
      linksById.set(id, { seriesId, ruleDate, ...(dueDate !== ruleDate && { isDatePinned: true }) });
  }

  function linkToSeries(row: unknown): unknown {
    if (!isRawObject(row) || !linksById.has(row.id)) return row;
    const { series: _rule, ...fields } = row;
    return { ...fields, ...linksById.get(row.id) };
  }
  return { ...document, series, assignments: assignments.map(linkToSeries) };
}
