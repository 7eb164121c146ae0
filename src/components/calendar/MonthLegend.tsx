import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { DaySummary } from '@/domain/assignments/daySummary';
import { t } from '@/locales/i18n';

import { Text } from '../ui/Text';
import { DayStatusIcon } from './DayStatusIcon';

const MARKERS = ['done', 'late', 'exam'] as const;

/** Explains the markers that the month uses. Screen readers get the same words in each day's label. */
export const MonthLegend = memo(function MonthLegend({
  summaries,
}: {
  summaries: Map<string, DaySummary>;
}): ReactNode {
  const days = [...summaries.values()];
  const usedMarkers = MARKERS.filter((marker) =>
    days.some(({ status, hasExam }) => (marker === 'exam' ? hasExam : status === marker)),
  );

  return (
    <View aria-hidden className="flex-1 flex-row flex-wrap justify-end gap-x-3">
      {usedMarkers.map((marker) => (
        <View key={marker} className="flex-row items-center gap-1">
          {marker === 'exam' ? (
            <View className="h-3 w-3 rounded-sm border border-accentInk bg-raised" />
          ) : (
            <DayStatusIcon status={marker} />
          )}
          <Text variant="caption" tone="muted">
            {t(`calendar.marker.${marker}`)}
          </Text>
        </View>
      ))}
    </View>
  );
});
