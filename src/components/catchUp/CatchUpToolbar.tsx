import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addDays } from '@/domain/dates';
import { hasLessonDays } from '@/domain/lessons';
import type { Assignment } from '@/domain/schema';
import { collectIds } from '@/domain/tables';
import { useToday } from '@/hooks/useClock';
import { useActions, useTable } from '@/hooks/usePlanner';

import { Button } from '../ui/Button';
import { DateTimeTrigger } from '../ui/DateTimeTrigger';
import { Icon, type IconName } from '../ui/Icon';
import { Text, type Tone } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';

interface CatchUpToolbarProps {
  selection: Assignment[];
  /** Receives the chosen action, to run on the selection. */
  onAction: (runAction: (ids: string[]) => boolean) => void;
}

function ToolbarButton({
  icon,
  tone = 'accentInk',
  ...props
}: TouchableProps & { icon: IconName; tone?: Tone }): ReactNode {
  return (
    <Touchable className="grow items-center gap-0.5 rounded-row bg-raised px-1 py-2" {...props}>
      <View className="w-12 items-center">
        <Icon name={icon} tone={tone} />
      </View>
      <Text variant="caption" weight="semibold">
        {props.label}
      </Text>
    </Touchable>
  );
}

export function CatchUpToolbar({ selection, onAction }: CatchUpToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { completeAssignments, moveAssignments, moveToNextLesson, deleteAssignments } = useActions();
  const subjectIdsWithLessons = collectIds(useTable('subjects').filter(hasLessonDays));
  const disabled = selection.length === 0;
  const tomorrow = addDays(useToday(), 1);
  const moveSelection = (dueDate: string): void => onAction((ids) => moveAssignments(ids, dueDate));

  return (
    // Two pairs, so that large text wraps the buttons evenly.
    <View className="flex-row flex-wrap gap-2">
      {subjectIdsWithLessons.size > 0 && (
        <Button
          variant="secondary"
          icon="grid-outline"
          label={t('lessons.moveToNext')}
          disabled={disabled || selection.some(({ subjectId }) => !subjectIdsWithLessons.has(subjectId))}
          onPress={() => onAction(moveToNextLesson)}
          className="w-full"
        />
      )}
      <View className="grow flex-row gap-2">
        <ToolbarButton
          icon="checkmark-circle-outline"
          label={t('common.done')}
          disabled={disabled}
          onPress={() => onAction(completeAssignments)}
        />
        <ToolbarButton
          icon="arrow-redo-outline"
          label={t('common.tomorrow')}
          disabled={disabled}
          onPress={() => moveSelection(tomorrow)}
        />
      </View>
      <View className="grow flex-row gap-2">
        <DateTimeTrigger
          label={t('assignments.pickDay')}
          mode="date"
          value={tomorrow}
          onChange={moveSelection}
        >
          {(openPicker) => (
            <ToolbarButton
              icon="calendar-outline"
              label={t('assignments.pickDay')}
              disabled={disabled}
              onPress={openPicker}
            />
          )}
        </DateTimeTrigger>
        <ToolbarButton
          icon="trash-outline"
          tone="danger"
          label={t('common.delete')}
          disabled={disabled}
          onPress={() => onAction(deleteAssignments)}
        />
      </View>
    </View>
  );
}
