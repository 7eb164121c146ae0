import type { ReactNode } from 'react';

import type { ChoiceKind } from '@/domain/quickAdd/entry';
import type { QuickAddField, QuickAddResult } from '@/domain/quickAdd/parseQuickAdd';
import { getThisEvening } from '@/domain/reminders/reminderTimes';
import { describeSubject } from '@/formatting/describeSubject';
import { describeLesson } from '@/formatting/lessonDescriptions';
import { useCurrentMinute, useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/usePlanner';
import type { QuickAddModel } from '@/hooks/useQuickAdd';
import { useSubject } from '@/hooks/useSubjects';
import { t } from '@/locales/i18n';

import { Chip, ChipScroller } from '../ui/Chip';

export interface QuickAddViewProps {
  model: QuickAddModel;
  result: QuickAddResult;
}

function EveningReminderChip({ model }: { model: QuickAddModel }): ReactNode {
  const thisEvening = getThisEvening(useCurrentMinute());
  const isSelected = model.entry.extraReminders.length > 0;
  if (!thisEvening && !isSelected) return null;
  return (
    <Chip
      role="checkbox"
      icon="moon-outline"
      text={t('quickActions.remindThisEvening')}
      isSelected={isSelected}
      onPress={() => model.setExtraReminders(thisEvening && !isSelected ? [thisEvening] : [])}
    />
  );
}

/** Two rows at most. A filled chip will be saved, and a tap rejects it. A plain chip is another reading. */
export function QuickAddChips({ model, result }: QuickAddViewProps): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  const subject = useSubject(result.subjectId);
  const { formatDate, formatTime, formatWeekday } = formatter;
  const { dueDate, dueTime, type, priority, repeat, lesson } = result;
  const { alternativeDate, alternativeTime, suggestedDate, suggestedTime } = result;
  const isAsking = model.missingField !== undefined;

  function renderField(field: QuickAddField, text: string, dotColor?: string): ReactNode {
    return (
      <Chip
        isSelected
        text={text}
        label={t('common.remove', { name: text })}
        dotColor={dotColor}
        trailingIcon="close"
        onPress={() => model.chooseReading(field, 'reject')}
      />
    );
  }

  function renderOffer(field: QuickAddField, kind: Exclude<ChoiceKind, 'reject'>, value: string): ReactNode {
    return <Chip text={t(`quickAdd.${kind}`, { value })} onPress={() => model.chooseReading(field, kind)} />;
  }

  function describeRepeat({ frequency, weekdays, endDate }: NonNullable<typeof repeat>): string {
    const days = weekdays.map((weekday) => formatWeekday(weekday, 'weekday')).join(', ');
    const rule = t(`quickAdd.repeat.${frequency}`, { days });
    return endDate ? t('quickAdd.repeat.until', { rule, date: formatDate(endDate) }) : rule;
  }

  const typeChip = type && renderField('type', t(`type.${type}`));

  return (
    <>
      <ChipScroller>
        {dueDate !== null &&
          renderField(
            'dueDate',
            lesson ? describeLesson(lesson, dueDate, today, formatter) : formatDate(dueDate),
          )}
        {dueTime !== null && renderField('dueTime', formatTime(dueTime))}
        {subject && renderField('subjectId', describeSubject(subject), subject.color)}
        {dueDate === null && typeChip}
      </ChipScroller>
      <ChipScroller>
        {repeat && renderField('dueDate', describeRepeat(repeat))}
        {dueDate !== null && typeChip}
        {priority && renderField('priority', t('priorityLabel.high'))}
        {alternativeTime !== null && renderOffer('dueTime', 'useAlternative', formatTime(alternativeTime))}
        {alternativeDate !== null && renderOffer('dueDate', 'useAlternative', formatDate(alternativeDate))}
        {suggestedDate !== null &&
          !isAsking &&
          renderOffer('dueDate', 'acceptSuggestion', formatDate(suggestedDate))}
        {suggestedTime !== null && renderOffer('dueTime', 'acceptSuggestion', formatTime(suggestedTime))}
        {dueDate !== null && !isAsking && <EveningReminderChip model={model} />}
      </ChipScroller>
    </>
  );
}
