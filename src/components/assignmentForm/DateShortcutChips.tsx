import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '@/domain/dates';
import { useToday } from '@/hooks/useClock';

import { Chip } from '../ui/Chip';

const SHORTCUTS = [
  { key: 'today', dayCount: 0 },
  { key: 'tomorrow', dayCount: 1 },
  { key: 'nextWeek', dayCount: 7 },
] as const;

export function DateShortcutChips({
  value,
  onChange,
}: {
  value?: string;
  onChange: (date: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return SHORTCUTS.map(({ key, dayCount }) => {
    const date = addDays(today, dayCount);
    return (
      <Chip
        key={key}
        role="radio"
        text={t(`common.${key}`)}
        isSelected={date === value}
        onPress={() => onChange(date)}
      />
    );
  });
}
