import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/usePlanner';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';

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
      <View className="flex-row flex-wrap gap-4">
        <Figure
          value={formatPercent(average)}
          label={t(subjectId ? 'marks.subjectAverage' : 'marks.overallAverage')}
        />
        <Figure value={String(markCount)} label={t('marks.countLabel', { count: markCount })} />
      </View>
      <Button
        variant="secondary"
        icon="calculator-outline"
        label={t('finals.title')}
        onPress={() => navigation.navigate('FinalsCalculator', { subjectId })}
      />
    </Card>
  );
}
