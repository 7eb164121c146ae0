import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Repeat } from '@/domain/assignments/recurrence';
import { toggleNumber } from '@/domain/collections';
import { listWeekdays } from '@/domain/dates';
import { FREQUENCIES } from '@/domain/schema';
import { useFormatter } from '@/hooks/usePlanner';
import { t } from '@/locales/i18n';

import { Chip, ChipGroup } from '../../ui/Chip';
import { DateTimeButton } from '../../ui/DateTimeButton';
import { Text } from '../../ui/Text';

interface RepeatFieldsProps {
  value: Repeat | null;
  /** Receives only the field that the student set, or null for "Never". */
  onChange: (changes: Partial<Repeat> | null) => void;
}

/** Compact, so that the preview below it is in view on a small screen. */
export function RepeatFields({ value, onChange }: RepeatFieldsProps): ReactNode {
  const { formatWeekday, locale } = useFormatter();
  return (
    <View className="gap-1">
      <ChipGroup role="radiogroup" aria-label={t('series.repeat')}>
        <Chip role="radio" text={t('frequency.never')} isSelected={!value} onPress={() => onChange(null)} />
        {FREQUENCIES.map((frequency) => (
          <Chip
            key={frequency}
            role="radio"
            text={t(`frequency.${frequency}`)}
            isSelected={frequency === value?.frequency}
            onPress={() => onChange({ frequency })}
          />
        ))}
      </ChipGroup>
      {value && value.frequency !== 'monthly' && (
        <ChipGroup role="group" aria-label={t('series.weekdays')} className="flex-row flex-wrap gap-x-1">
          {listWeekdays(locale.firstWeekday).map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              text={formatWeekday(weekday, 'narrowWeekday')}
              label={formatWeekday(weekday, 'longWeekday')}
              isSelected={value.weekdays.includes(weekday)}
              onPress={() => onChange({ weekdays: toggleNumber(value.weekdays, weekday) })}
            />
          ))}
        </ChipGroup>
      )}
      {value && (
        <View className="flex-row items-center gap-3">
          <Text variant="detail" weight="semibold" tone="muted">
            {t('series.until')}
          </Text>
          <DateTimeButton
            isBorderless
            mode="date"
            label={t('series.until')}
            value={value.endDate}
            onChange={(endDate) => onChange({ endDate })}
          />
        </View>
      )}
    </View>
  );
}
