import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { alignRepeat } from '@/domain/assignments/recurrence';

import { IconButton } from '../ui/Button';
import { ChipGroup } from '../ui/Chip';
import { DateTimeButton } from '../ui/DateTimeButton';
import { DateShortcutChips } from './DateShortcutChips';
import { useDraftField } from './useDraftField';

const INITIAL_PICKER_TIME = '09:00';

export function DueFields(): ReactNode {
  const { t } = useTranslation();
  const [subjectId] = useDraftField('subjectId');
  const [dueDate, setDueDate] = useDraftField('dueDate');
  const [dueTime, setDueTime] = useDraftField('dueTime');
  const [repeat, setRepeat] = useDraftField('repeat');

  function changeDueDate(date: string): void {
    setDueDate(date);
    if (repeat) setRepeat(alignRepeat(repeat, date));
  }

  return (
    <View className="-mb-2 gap-1">
      <View className="flex-row flex-wrap gap-2">
        <DateTimeButton
          mode="date"
          label={t('assignmentForm.dueDate')}
          value={dueDate}
          onChange={changeDueDate}
        />
        <View className="max-w-full grow flex-row items-center gap-2">
          <DateTimeButton
            mode="time"
            label={t('assignmentForm.dueTime')}
            value={dueTime ?? INITIAL_PICKER_TIME}
            placeholder={dueTime === null ? t('assignmentForm.noTime') : undefined}
            onChange={setDueTime}
          />
          {dueTime !== null && (
            <IconButton icon="close" label={t('assignmentForm.clearTime')} onPress={() => setDueTime(null)} />
          )}
        </View>
      </View>
      <ChipGroup role="radiogroup" aria-label={t('assignmentForm.due')}>
        <DateShortcutChips subjectId={subjectId} value={dueDate} onChange={changeDueDate} />
      </ChipGroup>
    </View>
  );
}
