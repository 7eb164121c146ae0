import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMarkPercent } from '@/domain/marks';
import type { Mark } from '@/domain/schema';
import { joinDetails } from '@/formatting/descriptions';
import { useActions, useFormatter } from '@/hooks/usePlanner';

import { SwipeableRow } from '../ui/SwipeableRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function MarkRow({ mark }: { mark: Mark }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useActions();
  const { formatDate, formatPercent } = useFormatter();
  const percent = formatPercent(getMarkPercent(mark));
  const details = joinDetails([
    `${mark.score}/${mark.maxScore}`,
    t('marks.weightValue', { weight: mark.weight }),
    formatDate(mark.date),
  ]);
  const deleteMark = (): boolean => actions.deleteMark(mark.id);

  return (
    <SwipeableRow leftSwipe={{ label: t('common.delete'), icon: 'trash-outline', onCommit: deleteMark }}>
      <Touchable
        label={`${mark.title}, ${percent}, ${details}`}
        onPress={() => navigation.navigate('MarkEdit', { markId: mark.id })}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={deleteMark}
        className="flex-row items-center gap-3 rounded-row border border-raised bg-page px-4 py-3"
      >
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {mark.title}
          </Text>
          <Text variant="caption" tone="muted">
            {details}
          </Text>
        </View>
        <Text variant="heading">{percent}</Text>
      </Touchable>
    </SwipeableRow>
  );
}
