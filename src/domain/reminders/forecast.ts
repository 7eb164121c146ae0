import type { UpNextSource } from '../assignments/upNext';
import type { Assignment, Settings } from '../schema';
import { listReminderTimes, type ReminderSource } from './reminderTimes';
import { listSummaryTimestamps } from './summaries';

/** An assignment, or a draft of one. Without `status` it is open. */
export type ForecastSource = ReminderSource &
  Omit<UpNextSource, 'status'> &
  Partial<Pick<Assignment, 'status'>>;

export interface ForecastEntry {
  origin: 'reminder' | 'summary';
  timestamp: number;
}

/** Every notification after `now` that names this work, soonest first. */
export function listForecastEntries(
  source: ForecastSource,
  settings: Settings,
  now: number,
): ForecastEntry[] {
  if (source.status === 'completed') return [];
  const summaries = listSummaryTimestamps({ ...source, status: 'open' }, settings.homeworkTime, now).map(
    (timestamp): ForecastEntry => ({ origin: 'summary', timestamp }),
  );
  const reminders = listReminderTimes(source, settings.defaultReminderTime, now).map(
    ({ timestamp }): ForecastEntry => ({ origin: 'reminder', timestamp }),
  );
  return [...reminders, ...summaries].sort((first, second) => first.timestamp - second.timestamp);
}
