import { groupBy } from '../collections';
import { deleteRows } from '../deletion';
import type { Series, Tables } from '../schema';
import { isOccurrence, listOccurrences } from './series';

/**
 * The one way to delete assignments. A deleted occurrence becomes a skipped date. A series that loses
 * its last occurrence ends at the one before, and a series that loses all of them is deleted.
 */
export function deleteAssignments(tables: Tables, ids: string[]): Tables {
  const deletedIds = new Set(ids);
  const deletedOccurrences = tables.assignments.filter(({ id }) => deletedIds.has(id)).filter(isOccurrence);
  const result = deleteRows(tables, 'assignments', ids);
  if (deletedOccurrences.length === 0) return result;
  const deletedBySeriesId = groupBy(deletedOccurrences, ({ seriesId }) => seriesId);

  function skipDeletedDates(series: Series): Series[] {
    const deletedDates = deletedBySeriesId.get(series.id)?.map(({ ruleDate }) => ruleDate);
    if (!deletedDates) return [series];
    const last = listOccurrences(result.assignments, series.id).at(-1);
    if (!last) return [];
    const endDate = deletedDates.some((date) => date > last.ruleDate) ? last.ruleDate : series.endDate;
    return [{ ...series, endDate, skippedDates: [...series.skippedDates, ...deletedDates] }];
  }

  return { ...result, series: result.series.flatMap(skipDeletedDates) };
}
