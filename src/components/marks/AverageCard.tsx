import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/usePlanner';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { IconDisc } from '../ui/IconDisc';
import { Text } from '../ui/Text';

interface AverageCardProps {
  average: number | null;
  markCount: number;
  /** Omitted for the overall average. */
  subjectId?: string;
}

export function AverageCard({ average, markCount, subjectId }: AverageCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent } = useFormatter();
  return (
    <Card isHighlighted className="mb-4 mt-2 gap-4">
      {markCount === 0 ? (
        <View className="items-center gap-1">
          <IconDisc name="ribbon-outline" />
          <Text role="heading" variant="heading" className="mt-2 text-center">
            {t('marks.emptyTitle')}
          </Text>
          <Text variant="detail" tone="muted" className="text-center">
            {t('marks.emptyMessage')}
          </Text>
          <Button
            icon="add"
            label={t('marks.add')}
            className="-mb-2 mt-3 self-stretch"
            onPress={() => navigation.navigate('MarkEdit', { subjectId })}
          />
        </View>
      ) : (
        <View className="flex-row flex-wrap gap-4">
          <Figure
            value={formatPercent(average)}
            label={t(subjectId ? 'marks.subjectAverage' : 'marks.overallAverage')}
          />
          <Figure value={String(markCount)} label={t('marks.countLabel', { count: markCount })} />
        </View>
      )}
      <Button
        variant="secondary"
        icon="calculator-outline"
        label={t('finals.title')}
        onPress={() => navigation.navigate('FinalsCalculator', { subjectId })}
      />
    </Card>
  );
}
