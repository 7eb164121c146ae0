import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Repeat } from '@/domain/assignments/recurrence';
import { toggleNumber } from '@/domain/collections';
import { listWeekdays } from '@/domain/dates';
import { FREQUENCIES } from '@/domain/schema';
import { useFormatter } from '@/hooks/usePlanner';

import { Chip, ChipGroup } from '../../ui/Chip';
import { DateTimeButton } from '../../ui/DateTimeButton';
import { Field } from '../../ui/Field';

interface RepeatFieldsProps {
  value: Repeat | null;
  /** Gives the weekdays and the end when a frequency is chosen after "Never". */
  defaultRepeat: Repeat;
  onChange: (repeat: Repeat | null) => void;
}

export function RepeatFields({ value, defaultRepeat, onChange }: RepeatFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday, locale } = useFormatter();
  return (
    <>
      <ChipGroup role="radiogroup" aria-label={t('series.repeat')}>
        <Chip role="radio" text={t('frequency.never')} isSelected={!value} onPress={() => onChange(null)} />
        {FREQUENCIES.map((frequency) => (
          <Chip
            key={frequency}
            role="radio"
            text={t(`frequency.${frequency}`)}
            isSelected={frequency === value?.frequency}
            onPress={() => onChange({ ...(value ?? defaultRepeat), frequency })}
          />
        ))}
      </ChipGroup>
      {value && value.frequency !== 'monthly' && (
        <Field label={t('series.weekdays')}>
          <ChipGroup className="flex-row flex-wrap gap-x-1">
            {listWeekdays(locale.firstWeekday).map((weekday) => (
              <Chip
                key={weekday}
                role="checkbox"
                text={formatWeekday(weekday, 'narrowWeekday')}
                label={formatWeekday(weekday, 'longWeekday')}
                isSelected={value.weekdays.includes(weekday)}
                onPress={() => onChange({ ...value, weekdays: toggleNumber(value.weekdays, weekday) })}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      {value && (
        <Field label={t('series.until')}>
          <DateTimeButton
            mode="date"
            label={t('series.until')}
            value={value.endDate}
            onChange={(endDate) => onChange({ ...value, endDate })}
          />
        </Field>
      )}
    </>
  );
}
