import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type SubjectMarks, weightedAverage } from '@/domain/marks';
import { useFormatter } from '@/hooks/usePlanner';
import { describeArchiveLabel, describeSubject } from '@/locales/describeSubject';
import { joinDetails } from '@/locales/descriptions';

import { ColorDot } from '../ui/ColorDot';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Always two lines high, with the end of the second left free: `SparklineColumn` relies on both. */
export function SubjectAverageRow({ subject, marks }: SubjectMarks): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const average = useFormatter().formatPercent(weightedAverage(marks));
  const markCount = t('count.marks', { count: marks.length });

  return (
    <Touchable
      label={joinDetails([describeSubject(subject), markCount, marks.length > 0 && average])}
      onPress={() => navigation.navigate('SubjectMarks', { subjectId: subject.id })}
      className="mb-2 rounded-row border border-raised px-4 py-3"
    >
      <View className="flex-row items-center gap-2.5">
        <ColorDot color={subject.color} size={14} />
        <Text weight="semibold" numberOfLines={1} ellipsizeMode="middle" className="flex-1">
          {subject.name}
        </Text>
        <Text variant="heading" tone={marks.length > 0 ? 'ink' : 'muted'}>
          {average}
        </Text>
      </View>
      <Text variant="caption" tone="muted" numberOfLines={1} className="ml-6 mr-16">
        {joinDetails([subject.archived && describeArchiveLabel(subject), markCount])}
      </Text>
    </Touchable>
  );
}
