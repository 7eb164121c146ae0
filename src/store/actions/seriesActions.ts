import type { Repeat } from '@/domain/assignments/recurrence';
import {
  applyRepeatPlan,
  getExtendedEndDate,
  planRepeatChange,
  type SeriesAnchor,
  toRepeat,
} from '@/domain/assignments/repeatChange';
import { isOccurrence } from '@/domain/assignments/series';
import { toDateString } from '@/domain/dates';
import { findById } from '@/domain/tables';
import { t } from '@/locales/i18n';

import type { StoreContext } from '../context';

/** A boolean result is false if `updateTables` refused the change. */
export interface SeriesActions {
  /** Applies from this occurrence on. A null `repeat` stops the series and keeps this one as a single assignment. */
  changeRepeat(occurrenceId: string, repeat: Repeat | null): boolean;
  extendSeries(occurrenceId: string): void;
}

export function createSeriesActions({ store, services, updateTables }: StoreContext): SeriesActions {
  function findAnchor(occurrenceId: string): SeriesAnchor | undefined {
    const { tables } = store.getState();
    const anchor = findById(tables.assignments, occurrenceId);
    const series = findById(tables.series, anchor?.seriesId);
    return series && anchor && isOccurrence(anchor)
      ? { series, anchor, assignments: tables.assignments }
      : undefined;
  }

  function saveRepeat(target: SeriesAnchor, repeat: Repeat | null, message: string): boolean {
    return updateTables(
      (tables, write) => applyRepeatPlan(tables, planRepeatChange(target, repeat, write.now), write),
      { message },
    );
  }

  return {
    changeRepeat(occurrenceId, repeat) {
      const target = findAnchor(occurrenceId);
      if (!target) return true;
      return saveRepeat(
        target,
        repeat,
        t(repeat ? 'series.changed' : 'series.stopped', { name: target.series.title }),
      );
    },

    extendSeries(occurrenceId) {
      const target = findAnchor(occurrenceId);
      if (!target) return;
      const { series } = target;
      const endDate = getExtendedEndDate(series, toDateString(services.clock.now()));
      saveRepeat(target, { ...toRepeat(series), endDate }, t('undo.extended', { name: series.title }));
    },
  };
}
