import { memo, type ReactNode, useState } from 'react';

import { type AssignmentFilter, EMPTY_FILTER, isFilterActive } from '@/domain/assignments/filtering';
import { ASSIGNMENT_TYPES, type AssignmentType, type Subject } from '@/domain/schema';
import { describeSubject } from '@/formatting/describeSubject';
import { useFilterSubjects } from '@/hooks/useAssignmentFilter';
import { t } from '@/locales/i18n';

import { Chip, ChipScroller } from '../ui/Chip';

const TYPES_BY_IMPORTANCE = [...ASSIGNMENT_TYPES].reverse();

interface FilterChipsProps {
  filter: AssignmentFilter;
  onChange: (changes: Partial<AssignmentFilter>) => void;
}

interface SubjectFilterChipProps extends Pick<FilterChipsProps, 'onChange'> {
  subject: Subject;
  isSelected: boolean;
}

const SubjectFilterChip = memo(function SubjectFilterChip({
  subject,
  isSelected,
  onChange,
}: SubjectFilterChipProps): ReactNode {
  return (
    <Chip
      role="checkbox"
      text={describeSubject(subject)}
      dotColor={subject.color}
      isSelected={isSelected}
      onPress={() => onChange({ subjectId: isSelected ? null : subject.id })}
    />
  );
});

export const FilterChips = memo(function FilterChips({ filter, onChange }: FilterChipsProps): ReactNode {
  const { isUpNext, subjectId, type } = filter;
  const subjects = useFilterSubjects(subjectId);
  const [areTypesShown, setAreTypesShown] = useState(false);

  function toggleType(option: AssignmentType): void {
    setAreTypesShown(false);
    onChange({ type: option === type ? null : option });
  }

  return (
    <>
      <ChipScroller>
        <Chip
          role="checkbox"
          text={t('filter.all')}
          isSelected={!isFilterActive(filter)}
          onPress={() => onChange(EMPTY_FILTER)}
        />
        <Chip
          role="checkbox"
          text={t('filter.upNext')}
          isSelected={isUpNext}
          onPress={() => onChange({ isUpNext: !isUpNext })}
        />
        <Chip
          text={type ? t(`type.${type}`) : t('filter.type')}
          label={type ? `${t('filter.byType')}: ${t(`type.${type}`)}` : t('filter.byType')}
          isSelected={type !== null}
          isExpanded={areTypesShown}
          trailingIcon={areTypesShown ? 'chevron-up' : 'chevron-down'}
          onPress={() => setAreTypesShown(!areTypesShown)}
        />
        {subjects.map((subject) => (
          <SubjectFilterChip
            key={subject.id}
            subject={subject}
            isSelected={subject.id === subjectId}
            onChange={onChange}
          />
        ))}
      </ChipScroller>
      {areTypesShown && (
        <ChipScroller>
          {TYPES_BY_IMPORTANCE.map((option) => (
            <Chip
              key={option}
              role="checkbox"
              text={t(`type.${option}`)}
              isSelected={option === type}
              onPress={() => toggleType(option)}
            />
          ))}
        </ChipScroller>
      )}
    </>
  );
});
