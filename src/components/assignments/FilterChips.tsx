import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { AssignmentFilter } from '@/domain/assignments/filtering';
import { type Assignment, ASSIGNMENT_TYPES } from '@/domain/schema';
import { usePlannerState } from '@/hooks/usePlanner';
import { useSubjects } from '@/hooks/useSubjects';

import { Chip, ChipScroller } from '../ui/Chip';

interface FilterChipsProps extends Pick<AssignmentFilter, 'subjectId' | 'type'> {
  onChange: (changes: Partial<AssignmentFilter>) => void;
}

function hasOpenWork(assignments: Assignment[], subjectId: string): boolean {
  return assignments.some((assignment) => assignment.subjectId === subjectId && assignment.status === 'open');
}

export function FilterChips({ subjectId, type, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const allSubjects = useSubjects();
  const subjects = usePlannerState(
    useShallow(({ tables }) =>
      allSubjects.filter(
        ({ id, archived }) => !archived || id === subjectId || hasOpenWork(tables.assignments, id),
      ),
    ),
  );

  return (
    <ChipScroller>
      <Chip
        role="checkbox"
        text={t('assignments.allFilter')}
        isSelected={!subjectId && !type}
        onPress={() => onChange({ subjectId: null, type: null })}
      />
      {subjects.map(({ id, name, color }) => (
        <Chip
          key={id}
          role="checkbox"
          text={name}
          dotColor={color}
          isSelected={id === subjectId}
          onPress={() => onChange({ subjectId: id === subjectId ? null : id })}
        />
      ))}
      <View className="h-6 w-px bg-controlOutline" />
      {ASSIGNMENT_TYPES.map((option) => (
        <Chip
          key={option}
          role="checkbox"
          text={t(`type.${option}`)}
          isSelected={option === type}
          onPress={() => onChange({ type: option === type ? null : option })}
        />
      ))}
    </ChipScroller>
  );
}
