import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMarkPercent, weightedAverage } from '@/domain/marks';
import type { Mark, Subject } from '@/domain/schema';
import { useFormatter } from '@/hooks/usePlanner';
import { joinDetails } from '@/locales/descriptions';

import { ColorDot } from '../ui/ColorDot';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Sparkline } from './Sparkline';

export function SubjectAverageRow({ subject, marks }: { subject: Subject; marks: Mark[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const average = useFormatter().formatPercent(weightedAverage(marks));
  const markCount = t('count.marks', { count: marks.length });

  return (
    <Touchable
      label={joinDetails([subject.name, markCount, marks.length > 0 && average])}
      onPress={() => navigation.navigate('SubjectMarks', { subjectId: subject.id })}
      className="mb-2 flex-row flex-wrap items-center justify-end gap-x-2 rounded-row border border-raised px-4 py-3"
    >
      <View className="max-w-full grow flex-row items-center gap-3">
        <ColorDot color={subject.color} size={14} />
        <View className="shrink">
          <Text weight="semibold" numberOfLines={2}>
            {subject.name}
          </Text>
          <Text variant="caption" tone="muted">
            {markCount}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center gap-2">
        {marks.length > 0 && <Sparkline percents={marks.map(getMarkPercent)} color={subject.color} />}
        <Text variant="heading" className="min-w-16 text-right">
          {average}
        </Text>
      </View>
    </Touchable>
  );
}
