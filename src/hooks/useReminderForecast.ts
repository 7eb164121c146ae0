import { type ForecastSource, listForecastEntries } from '@/domain/reminders/forecast';
import { isAfterDeadline } from '@/domain/reminders/reminderTimes';
import { joinDetails } from '@/formatting/descriptions';
import { t } from '@/locales/i18n';

import { useNow } from './useClock';
import { useFormatter, useServices, useTable } from './usePlanner';
import { useReminderProblem } from './useReminderProblem';

interface ReminderForecast {
  text: string;
  /** True if nothing will arrive before the deadline. */
  isWarning: boolean;
  /** Opens system settings. Set only while notifications are off. */
  onPress?: () => void;
}

/** When the student will first hear about this work, summary included, or why they will not. */
export function useReminderForecast(source: ForecastSource): ReminderForecast {
  const { formatMoment } = useFormatter();
  const { system } = useServices();
  const problem = useReminderProblem();
  const [first] = listForecastEntries(source, useTable('settings'), useNow());

  if (!first) return { text: t('reminders.none.short'), isWarning: source.status !== 'completed' };
  if (problem) {
    const onPress = problem === 'off' ? system.openSettings : undefined;
    return { text: t(`reminderProblem.${problem}.short`), isWarning: true, onPress };
  }
  const isLate = isAfterDeadline(source, first.timestamp);
  return {
    text: joinDetails([formatMoment(first.timestamp), isLate && t('reminders.afterDeadline')]),
    isWarning: isLate,
  };
}
