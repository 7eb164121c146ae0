import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActions, useTable } from '@/hooks/usePlanner';

import { DateTimeButton } from '../ui/DateTimeButton';
import { Text } from '../ui/Text';

/** Sets when the daily summary fires. It renders nothing while the summary is off. */
export function HomeworkTimeRow(): ReactNode {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const settings = useTable('settings');
  if (settings.homeworkTime === null) return null;

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <Text className="grow basis-36">{t('homeworkTime.question')}</Text>
      <View>
        <DateTimeButton
          mode="time"
          label={t('homeworkTime.title')}
          value={settings.homeworkTime}
          onChange={(homeworkTime) => updateSettings({ homeworkTime })}
        />
      </View>
    </View>
  );
}
