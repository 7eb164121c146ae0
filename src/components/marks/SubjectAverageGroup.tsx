import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type SubjectMarks, weightedAverage } from '@/domain/marks';
import { useFormatter } from '@/hooks/usePlanner';

import { SparklineColumn } from './SparklineColumn';
import { SubjectAverageRow } from './SubjectAverageRow';

/** Keeps a group's canvas within a GPU's maximum texture size, also with large text. */
export const MAX_GROUP_SIZE = 10;

export function SubjectAverageGroup({ rows }: { rows: SubjectMarks[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent } = useFormatter();
  const [height, setHeight] = useState(0);

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {rows.map((row) => (
        <SubjectAverageRow
          key={row.subject.id}
          {...row}
          averageText={formatPercent(weightedAverage(row.marks))}
          countText={t('count.marks', { count: row.marks.length })}
          onPress={() => navigation.navigate('SubjectMarks', { subjectId: row.subject.id })}
        />
      ))}
      {height > 0 && <SparklineColumn rows={rows} height={height} />}
    </View>
  );
}
