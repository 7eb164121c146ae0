import type { ReactNode } from 'react';
import { View } from 'react-native';

import { addMonths } from '@/domain/dates';
import { useFormatter } from '@/hooks/usePlanner';
import { t } from '@/locales/i18n';

import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';

export function MonthSwitcher({
  date,
  onChange,
}: {
  date: string;
  onChange: (date: string) => void;
}): ReactNode {
  const { formatDate } = useFormatter();
  return (
    <View className="flex-row items-center gap-2 py-2">
      <IconButton
        isRepeatable
        icon="chevron-back"
        label={t('calendar.previousMonth')}
        onPress={() => onChange(addMonths(date, -1))}
      />
      <Text role="heading" variant="subtitle" className="flex-1 text-center">
        {formatDate(date, 'month')}
      </Text>
      <IconButton
        isRepeatable
        icon="chevron-forward"
        label={t('calendar.nextMonth')}
        onPress={() => onChange(addMonths(date, 1))}
      />
    </View>
  );
}
