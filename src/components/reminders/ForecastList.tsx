import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ForecastEntry, type ForecastSource, listForecastEntries } from '@/domain/reminders/forecast';
import { isAfterDeadline } from '@/domain/reminders/reminderTimes';
import { joinDetails } from '@/formatting/descriptions';
import { useNow } from '@/hooks/useClock';
import { useFormatter, useTable } from '@/hooks/usePlanner';
import { useReminderProblem } from '@/hooks/useReminderProblem';

import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ReminderProblemBanner } from './ReminderProblemBanner';

/** Work with planned steps can be in the summary on every day for months. */
const MAX_SUMMARY_ROW_COUNT = 4;

function ForecastRow({ entry, source }: { entry: ForecastEntry; source: ForecastSource }): ReactNode {
  const { t } = useTranslation();
  const { formatMoment } = useFormatter();
  const isSummary = entry.origin === 'summary';
  const isLate = isAfterDeadline(source, entry.timestamp);
  const tone = isLate ? 'warning' : 'muted';
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={isSummary ? 'today-outline' : 'notifications-outline'} size={16} tone={tone} />
      <Text variant="detail" tone={tone} className="flex-1">
        {joinDetails([
          formatMoment(entry.timestamp),
          isSummary && t('homeworkTime.summary'),
          isLate && t('reminders.afterDeadline'),
        ])}
      </Text>
    </View>
  );
}

function getEmptyReason(source: ForecastSource): 'completed' | 'passed' | 'unselected' {
  if (source.status === 'completed') return 'completed';
  return source.reminderOffsets.length > 0 || source.extraReminders?.length ? 'passed' : 'unselected';
}

/** Each time that the student will hear about this work, or why they will not. */
export function ForecastList({ source }: { source: ForecastSource }): ReactNode {
  const { t } = useTranslation();
  const problem = useReminderProblem();
  const entries = listForecastEntries(source, useTable('settings'), useNow());

  if (entries.length === 0) {
    return (
      <Text variant="detail" tone="warning">
        {t(`reminders.none.${getEmptyReason(source)}`)}
      </Text>
    );
  }
  if (problem) return <ReminderProblemBanner />;

  const omitted = new Set(entries.filter(({ origin }) => origin === 'summary').slice(MAX_SUMMARY_ROW_COUNT));
  return (
    <Field
      label={t('reminders.forecast')}
      hint={omitted.size > 0 ? t('reminders.moreSummaries', { count: omitted.size }) : undefined}
    >
      {entries
        .filter((entry) => !omitted.has(entry))
        .map((entry) => (
          <ForecastRow key={`${entry.origin}:${entry.timestamp}`} entry={entry} source={source} />
        ))}
    </Field>
  );
}
