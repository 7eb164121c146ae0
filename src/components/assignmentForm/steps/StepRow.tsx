import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { addDays } from '@/domain/dates';
import type { Step } from '@/domain/schema';
import { useToday } from '@/hooks/useClock';
import { useActions, useFormatter } from '@/hooks/usePlanner';
import { t } from '@/locales/i18n';

import { IconButton } from '../../ui/Button';
import { Checkbox } from '../../ui/Checkbox';
import { FieldError } from '../../ui/Field';
import { Text } from '../../ui/Text';
import { TextInput } from '../../ui/TextInput';
import { StepDateSuggestion } from './StepDateSuggestion';

interface StepRowProps extends Step {
  number: number;
  dueDate: string;
  /** Set if the step is already stored. Its tick is then saved at once. */
  storedAssignmentId?: string;
  error?: string;
  onChange: (stepId: string, changes: Partial<Step>) => void;
  onOpenMenu: (stepId: string) => void;
  onSubmit?: () => void;
}

function StepDate({ date, isDone }: { date: string; isDone: boolean }): ReactNode {
  const { formatDate } = useFormatter();
  const today = useToday();
  const relativeNames = { [today]: t('common.today'), [addDays(today, 1)]: t('common.tomorrow') };
  return (
    <Text
      variant="caption"
      tone={!isDone && date <= today ? 'warning' : 'muted'}
      className="pointer-events-none -mt-2.5 pb-1"
    >
      {relativeNames[date] ?? formatDate(date)}
    </Text>
  );
}

/** Takes the step's fields one by one, because the form clones its values on every keystroke. */
export const StepRow = memo(function StepRow({
  id,
  title,
  done,
  date,
  number,
  dueDate,
  storedAssignmentId,
  error,
  onChange,
  onOpenMenu,
  onSubmit,
}: StepRowProps): ReactNode {
  const { toggleStep } = useActions();
  const [initialTitle] = useState(title);
  const label = t('steps.label', { number });

  function toggleDone(): void {
    if (storedAssignmentId) toggleStep(storedAssignmentId, id);
    else onChange(id, { done: !done });
  }

  return (
    <View className="-mx-3 flex-row items-start">
      <Checkbox
        label={t('assignments.tick', { title: title || label })}
        isChecked={done}
        onPress={toggleDone}
      />
      <View className="flex-1">
        <TextInput
          multiline
          isBorderless
          blurOnSubmit
          submitBehavior={onSubmit ? 'submit' : 'blurAndSubmit'}
          enterKeyHint={onSubmit ? 'next' : 'done'}
          label={label}
          placeholder={label}
          autoFocus={title === ''}
          value={title}
          onChangeText={(text) => onChange(id, { title: text })}
          onSubmitEditing={onSubmit}
          className={done ? 'line-through' : 'no-underline'}
        />
        {date !== undefined && <StepDate date={date} isDone={done} />}
        {date === undefined && title !== initialTitle && (
          <StepDateSuggestion title={title} dueDate={dueDate} onAccept={(changes) => onChange(id, changes)} />
        )}
        {error !== undefined && <FieldError message={error} />}
      </View>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={t('steps.menu', { number })}
        onPress={() => onOpenMenu(id)}
      />
    </View>
  );
});
