import type { ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '@/locales/i18n';

import { IconButton } from '../ui/Button';
import { DateTimeButton } from '../ui/DateTimeButton';

const INITIAL_PICKER_TIME = '09:00';

interface DueButtonsProps {
  dueDate: string;
  dueTime: string | null;
  isBorderless?: boolean;
  onChangeDate: (date: string) => void;
  onChangeTime: (time: string | null) => void;
}

/** Pickers for a due date and its optional time. */
export function DueButtons({
  dueDate,
  dueTime,
  isBorderless,
  onChangeDate,
  onChangeTime,
}: DueButtonsProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-1">
      <DateTimeButton
        isBorderless={isBorderless}
        mode="date"
        label={t('assignmentForm.dueDate')}
        value={dueDate}
        onChange={onChangeDate}
      />
      <View className="max-w-full grow flex-row items-center gap-2">
        <DateTimeButton
          isBorderless={isBorderless}
          mode="time"
          label={t('assignmentForm.dueTime')}
          value={dueTime ?? INITIAL_PICKER_TIME}
          placeholder={dueTime === null ? t('assignmentForm.noTime') : undefined}
          onChange={onChangeTime}
        />
        {dueTime !== null && (
          <IconButton icon="close" label={t('assignmentForm.clearTime')} onPress={() => onChangeTime(null)} />
        )}
      </View>
    </View>
  );
}
