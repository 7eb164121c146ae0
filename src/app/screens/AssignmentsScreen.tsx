import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/assignments/FilterChips';
import { GroupedAssignments } from '@/components/assignments/GroupedAssignments';
import { SearchBar } from '@/components/assignments/SearchBar';
import { QuickAddBar } from '@/components/quickAdd/QuickAddBar';
import { PermissionBanner } from '@/components/reminders/PermissionBanner';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { Screen } from '@/components/ui/Screen';
import { type AssignmentFilter, EMPTY_FILTER } from '@/domain/assignments/filtering';
import { usePlannerState } from '@/hooks/usePlanner';
import { useSubject } from '@/hooks/useSubjects';

export function AssignmentsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasAssignments = usePlannerState((state) => state.tables.assignments.length > 0);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  const isFilterSubjectDeleted = useSubject(filter.subjectId) === undefined && filter.subjectId !== null;
  if (isFilterSubjectDeleted) setFilter({ ...filter, subjectId: null });

  function updateFilter(changes: Partial<AssignmentFilter>): void {
    setFilter((current) => ({ ...current, ...changes }));
  }

  function closeSearch(): void {
    setIsSearchOpen(false);
    updateFilter({ query: '' });
  }

  const addAssignment = (): void => navigation.navigate('AssignmentEdit', { subjectId: filter.subjectId });

  const filterChips = hasAssignments && (
    <FilterChips subjectId={filter.subjectId} type={filter.type} onChange={updateFilter} />
  );

  return (
    <Screen isTab isScrollable={false}>
      {isSearchOpen ? (
        <>
          <SearchBar
            query={filter.query}
            onChange={(query) => updateFilter({ query })}
            onClose={closeSearch}
          />
          {filterChips}
        </>
      ) : (
        <QuickAddBar onOpenSearch={() => setIsSearchOpen(true)}>{filterChips}</QuickAddBar>
      )}
      <PermissionBanner />
      <GroupedAssignments
        filter={filter}
        onAdd={addAssignment}
        onClearFilter={() => setFilter(EMPTY_FILTER)}
      />
      <FloatingAddButton label={t('assignments.add')} onPress={addAssignment} />
    </Screen>
  );
}
