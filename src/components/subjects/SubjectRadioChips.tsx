import type { ReactNode } from 'react';

import type { Subject } from '@/domain/schema';
import { describeSubject } from '@/formatting/describeSubject';

import { Chip } from '../ui/Chip';

interface SubjectRadioChipsProps {
  subjects: Subject[];
  value?: string | null;
  onChange: (subjectId: string) => void;
}

export function SubjectRadioChips({ subjects, value, onChange }: SubjectRadioChipsProps): ReactNode {
  return subjects.map((subject) => (
    <Chip
      key={subject.id}
      role="radio"
      text={describeSubject(subject)}
      dotColor={subject.color}
      isSelected={subject.id === value}
      onPress={() => onChange(subject.id)}
    />
  ));
}
