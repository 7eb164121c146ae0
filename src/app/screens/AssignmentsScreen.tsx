import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AssignmentList } from '@/components/assignments/AssignmentList';
import { AssignmentsEmptyState } from '@/components/assignments/AssignmentsEmptyState';
import { FilterChips } from '@/components/assignments/FilterChips';
import { SearchBar } from '@/components/assignments/SearchBar';
import { QuickAddBar } from '@/components/quickAdd/QuickAddBar';
import { PermissionBanner } from '@/components/reminders/PermissionBanner';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { type AssignmentFilter, EMPTY_FILTER } from '@/domain/assignments/filtering';
import type { ListItem } from '@/domain/assignments/listItems';
import { useAssignmentList } from '@/hooks/useAssignmentList';
import { useSubject } from '@/hooks/useSubjects';

export function AssignmentsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const { items, emptyReason, toggleExpanded } = useAssignmentList(filter);

  const isFilterSubjectDeleted = useSubject(filter.subjectId) === undefined && filter.subjectId !== null;
  if (isFilterSubjectDeleted) setFilter({ ...filter, subjectId: null });

  function updateFilter(changes: Partial<AssignmentFilter>): void {
    setFilter((current) => ({ ...current, ...changes }));
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function closeSearch(): void {
    setIsSearchOpen(false);
    updateFilter({ query: '' });
  }

  const addAssignment = (): void => navigation.navigate('AssignmentEdit', { subjectId: filter.subjectId });

  const filterChips = emptyReason !== 'nothingYet' && (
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
      <AssignmentList
        ref={listRef}
        items={items}
        onToggleExpanded={toggleExpanded}
        header={
          emptyReason && (
            <AssignmentsEmptyState
              reason={emptyReason}
              onAdd={addAssignment}
              onClearFilter={() => updateFilter(EMPTY_FILTER)}
            />
          )
        }
        footer={
          emptyReason ? null : (
            <Text variant="caption" tone="muted" className="p-4 text-center">
              {t('assignments.gestureHint')}
            </Text>
          )
        }
      />
      <FloatingAddButton label={t('assignments.add')} onPress={addAssignment} />
    </Screen>
  );
}
