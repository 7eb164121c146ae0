import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMarkPercent, isPercentCapped, markFormSchema, type MarkFormValues } from '@/domain/marks';
import { useFormatter } from '@/hooks/usePlanner';

import { FormTextField } from '../ui/FormTextField';
import { Text } from '../ui/Text';

const scoreSchema = markFormSchema.pick({ score: true, maxScore: true });

export function ScoreFields(): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { data: score } = scoreSchema.safeParse(useWatch<MarkFormValues>());

  return (
    <View className="gap-1">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FormTextField name="score" inputMode="decimal" label={t('markForm.score')} />
        </View>
        <View className="flex-1">
          <FormTextField name="maxScore" inputMode="decimal" label={t('markForm.maxScore')} />
        </View>
      </View>
      {score && (
        <Text variant="detail" tone={isPercentCapped(score) ? 'warning' : 'muted'}>
          {isPercentCapped(score)
            ? t('markForm.capped')
            : t('markForm.percent', { percent: formatPercent(getMarkPercent(score)) })}
        </Text>
      )}
    </View>
  );
}
