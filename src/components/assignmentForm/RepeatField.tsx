import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findRepeatError, type Repeat } from '@/domain/assignments/draft';
import { createRepeat, getDefaultEndDate, listOccurrenceDates } from '@/domain/assignments/recurrence';
import { toggleNumber } from '@/domain/collections';
import { listWeekdays } from '@/domain/dates';
import { FREQUENCIES } from '@/domain/schema';
import { useFormatter } from '@/hooks/usePlanner';

import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { Chip, ChipGroup } from '../ui/Chip';
import { DateTimeButton } from '../ui/DateTimeButton';
import { Field, FieldError } from '../ui/Field';
import { SelectButton } from '../ui/SelectButton';
import { Text } from '../ui/Text';
import { useDraftField } from './useDraftField';

interface RepeatDetailsProps {
  repeat: Repeat;
  dueDate: string;
  onChange: (repeat: Repeat) => void;
}

function RepeatSummary({ repeat, dueDate, onChange }: RepeatDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const error = findRepeatError(dueDate, repeat);
  if (error) return <FieldError message={t(`validation.${error}`)} />;

  const lastDate = listOccurrenceDates({ ...repeat, startDate: dueDate }, repeat.endDate).at(-1) ?? dueDate;
  if (lastDate !== dueDate)
    return (
      <Text variant="detail" tone="muted">
        {t('series.lastDate', { date: formatDate(lastDate) })}
      </Text>
    );
  return (
    <ChipGroup>
      <Text variant="detail" tone="warning">
        {t('series.isLast')}
      </Text>
      <Chip
        icon="repeat"
        text={t('series.extend')}
        onPress={() => onChange({ ...repeat, endDate: getDefaultEndDate(dueDate) })}
      />
    </ChipGroup>
  );
}

function RepeatDetails({ repeat, dueDate, onChange }: RepeatDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday, locale } = useFormatter();
  return (
    <>
      {repeat.frequency !== 'monthly' && (
        <ChipGroup>
          {listWeekdays(locale.firstWeekday).map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              text={formatWeekday(weekday, 'narrowWeekday')}
              label={formatWeekday(weekday, 'longWeekday')}
              isSelected={repeat.weekdays.includes(weekday)}
              onPress={() => onChange({ ...repeat, weekdays: toggleNumber(repeat.weekdays, weekday) })}
            />
          ))}
        </ChipGroup>
      )}
      <Field label={t('series.until')}>
        <DateTimeButton
          mode="date"
          label={t('series.until')}
          value={repeat.endDate}
          onChange={(endDate) => onChange({ ...repeat, endDate })}
        />
        <RepeatSummary repeat={repeat} dueDate={dueDate} onChange={onChange} />
      </Field>
    </>
  );
}

export function RepeatField(): ReactNode {
  const { t } = useTranslation();
  const [repeat, setRepeat] = useDraftField('repeat');
  const [dueDate] = useDraftField('dueDate');
  const [isChoosing, setIsChoosing] = useState(false);

  const choices: SheetAction[] = [
    { label: t('frequency.never'), icon: 'remove', onPress: () => setRepeat(null) },
    ...FREQUENCIES.map((frequency): SheetAction => ({
      label: t(`frequency.${frequency}`),
      icon: 'repeat',
      onPress: () => setRepeat(repeat ? { ...repeat, frequency } : createRepeat(frequency, dueDate)),
    })),
  ];

  return (
    <Field label={t('series.repeat')}>
      <SelectButton
        icon="repeat"
        label={t('series.repeat')}
        valueText={t(`frequency.${repeat?.frequency ?? 'never'}`)}
        onPress={() => setIsChoosing(true)}
      />
      {repeat && <RepeatDetails repeat={repeat} dueDate={dueDate} onChange={setRepeat} />}
      {isChoosing && (
        <ActionSheet title={t('series.repeat')} actions={choices} onClose={() => setIsChoosing(false)} />
      )}
    </Field>
  );
}
