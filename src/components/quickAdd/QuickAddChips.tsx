import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuickAddField, QuickAddResult } from '@/domain/quickAdd/parseQuickAdd';
import { useFormatter } from '@/hooks/usePlanner';
import type { QuickAddModel } from '@/hooks/useQuickAdd';
import { useSubject } from '@/hooks/useSubjects';

import { Chip, ChipGroup } from '../ui/Chip';
import { Text } from '../ui/Text';
import { ReminderChips } from './ReminderChips';

/** Shows what was understood from the line. A tap on a chip rejects it. */
export function QuickAddChips({
  model,
  result,
}: {
  model: QuickAddModel;
  result: QuickAddResult;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const subject = useSubject(result.subjectId);
  const { title, dueDate, dueTime, type, priority, alternativeDate } = result;

  function renderFieldChip(field: QuickAddField, text: string, dotColor?: string): ReactNode {
    return (
      <Chip
        isSelected
        text={text}
        label={t('common.remove', { name: text })}
        dotColor={dotColor}
        trailingIcon="close"
        onPress={() => model.rejectField(field)}
      />
    );
  }

  return (
    <>
      {title !== model.text.trim() && (
        <Text variant="caption" tone="muted" numberOfLines={1} className="px-1 pt-1">
          {t('quickAdd.title', { title })}
        </Text>
      )}
      <ChipGroup>
        {subject && renderFieldChip('subjectId', subject.name, subject.color)}
        {dueDate !== null && renderFieldChip('dueDate', formatDate(dueDate))}
        {alternativeDate !== null && (
          <Chip
            text={t('quickAdd.alternativeDate', { date: formatDate(alternativeDate) })}
            onPress={model.switchToAlternativeDate}
          />
        )}
        {dueTime !== null && renderFieldChip('dueTime', formatTime(dueTime))}
        {type && renderFieldChip('type', t(`type.${type}`))}
        {priority && renderFieldChip('priority', t('priorityLabel.high'))}
        {dueDate !== null && (
          <ReminderChips
            due={{ dueDate, dueTime }}
            oneOffReminder={model.oneOffReminder}
            onChange={model.setOneOffReminder}
          />
        )}
      </ChipGroup>
    </>
  );
}
