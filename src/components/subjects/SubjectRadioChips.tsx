import type { ReactNode } from 'react';

import type { Subject } from '@/domain/schema';

import { Chip } from '../ui/Chip';

interface SubjectRadioChipsProps {
  subjects: Subject[];
  value?: string | null;
  onChange: (subjectId: string) => void;
}

export function SubjectRadioChips({ subjects, value, onChange }: SubjectRadioChipsProps): ReactNode {
  return subjects.map(({ id, name, color }) => (
    <Chip
      key={id}
      role="radio"
      text={name}
      dotColor={color}
      isSelected={id === value}
      onPress={() => onChange(id)}
    />
  ));
}
