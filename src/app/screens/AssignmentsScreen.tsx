import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ActiveFilterNote } from '@/components/assignments/ActiveFilterNote';
import { FilterChips } from '@/components/assignments/FilterChips';
import { GroupedAssignments } from '@/components/assignments/GroupedAssignments';
import { SearchBar } from '@/components/assignments/SearchBar';
import { QuickAddBar } from '@/components/quickAdd/QuickAddBar';
import { PlannedRemindersBanner } from '@/components/reminders/PlannedRemindersBanner';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { Screen } from '@/components/ui/Screen';
import { EMPTY_FILTER, isFilterActive } from '@/domain/assignments/filtering';
import { useAssignmentFilter } from '@/hooks/useAssignmentFilter';
import { usePlannerState } from '@/hooks/usePlanner';
import { t } from '@/locales/i18n';

import type { TabParams } from '../navigation/routes';

export function AssignmentsScreen({ route }: BottomTabScreenProps<TabParams, 'Assignments'>): ReactNode {
  const navigation = useNavigation();
  const hasAssignments = usePlannerState((state) => state.tables.assignments.length > 0);
  const [filter, updateFilter] = useAssignmentFilter();
  // Null while the search bar is closed.
  const [query, setQuery] = useState<string | null>(null);

  // Each navigation brings a new params object, so the same request applies again.
  const [appliedParams, setAppliedParams] = useState<typeof route.params>();
  if (route.params && route.params !== appliedParams) {
    setAppliedParams(route.params);
    updateFilter(route.params.filter);
    setQuery(null);
  }

  const clearFilter = (): void => updateFilter(EMPTY_FILTER);
  const addAssignment = (): void =>
    navigation.navigate('AssignmentEdit', { subjectId: filter.subjectId, type: filter.type });

  const filterChips = hasAssignments && <FilterChips filter={filter} onChange={updateFilter} />;

  return (
    <Screen isTab isScrollable={false}>
      {query === null ? (
        <QuickAddBar defaultSubjectId={filter.subjectId} onOpenSearch={() => setQuery('')}>
          {filterChips}
        </QuickAddBar>
      ) : (
        <>
          <SearchBar query={query} onChange={setQuery} onClose={() => setQuery(null)} />
          {filterChips}
        </>
      )}
      {isFilterActive(filter) && <ActiveFilterNote filter={filter} onClear={clearFilter} />}
      <PlannedRemindersBanner />
      <GroupedAssignments
        filter={filter}
        query={query}
        onAdd={addAssignment}
        onClearFilter={clearFilter}
        onClearQuery={() => setQuery('')}
      />
      {hasAssignments && <FloatingAddButton label={t('assignments.add')} onPress={addAssignment} />}
    </Screen>
  );
}
