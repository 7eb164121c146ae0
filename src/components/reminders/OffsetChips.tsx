import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toggleNumber } from '@/domain/collections';
import { REMINDER_OFFSETS } from '@/domain/schema';

import { Chip, ChipGroup } from '../ui/Chip';

export function OffsetChips({
  offsets,
  onChange,
}: {
  offsets: number[];
  onChange: (offsets: number[]) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup>
      {REMINDER_OFFSETS.map((offset) => (
        <Chip
          key={offset}
          role="checkbox"
          text={t(`offset.minutes${offset}`)}
          isSelected={offsets.includes(offset)}
          onPress={() => onChange(toggleNumber(offsets, offset))}
        />
      ))}
    </ChipGroup>
  );
}
