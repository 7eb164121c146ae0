import type { ReactNode } from 'react';

import { useDateShortcuts } from '@/hooks/useDateShortcuts';

import { Chip } from '../ui/Chip';

interface DateShortcutChipsProps {
  /** The subject whose next lessons come first. */
  subjectId?: string | null;
  value?: string;
  onChange: (date: string) => void;
}

export function DateShortcutChips({ subjectId, value, onChange }: DateShortcutChipsProps): ReactNode {
  return useDateShortcuts(subjectId).map(({ key, label, date }) => (
    <Chip key={key} role="radio" text={label} isSelected={date === value} onPress={() => onChange(date)} />
  ));
}
