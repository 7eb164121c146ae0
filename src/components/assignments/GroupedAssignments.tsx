import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

import { type AssignmentFilter, isFilterActive } from '@/domain/assignments/filtering';
import type { SectionItem } from '@/domain/assignments/listItems';
import { useAssignmentList } from '@/hooks/useAssignmentList';
import { usePlannerState } from '@/hooks/usePlanner';
import { t } from '@/locales/i18n';
import { getExitingIds } from '@/store/tickHold';

import { Disclosure } from '../ui/Disclosure';
import { AssignmentList } from './AssignmentList';
import { AssignmentsEmptyState, type EmptyStateHandlers } from './AssignmentsEmptyState';
import { GestureHint } from './GestureHint';
import { GroupHeader } from './GroupHeader';

/** The height of the tabs, the quick-add bar and the filter chips. */
const LIST_TOP_OFFSET = 170;

interface GroupedAssignmentsProps extends EmptyStateHandlers {
  filter: AssignmentFilter;
  /** Null while the search bar is closed. */
  query: string | null;
}

export function GroupedAssignments({
  filter,
  query,
  ...emptyStateHandlers
}: GroupedAssignmentsProps): ReactNode {
  const navigation = useNavigation();
  const listRef = useRef<FlatList>(null);
  const { items, emptyReason, toggleExpanded } = useAssignmentList(filter, query);
  const exitingIds = usePlannerState(getExitingIds);
  const openCatchUp = useCallback(() => navigation.navigate('CatchUp', { filter }), [navigation, filter]);
  const selection = JSON.stringify([filter, query ?? '']);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [selection]);

  function renderHeader(): ReactElement | null {
    if (emptyReason) return <AssignmentsEmptyState reason={emptyReason} {...emptyStateHandlers} />;
    return isFilterActive(filter) || query ? null : <GestureHint />;
  }

  function renderSectionItem(item: SectionItem): ReactElement {
    const { count, isExpanded } = item;
    if (item.kind === 'header') {
      return (
        <GroupHeader
          name={item.key}
          count={count}
          isExpanded={isExpanded}
          onToggle={toggleExpanded}
          onCatchUp={openCatchUp}
        />
      );
    }
    const isSeries = item.kind === 'seriesToggle';
    return (
      <Disclosure
        text={t(isSeries ? 'series.more' : 'assignments.earlier', { count })}
        owner={isSeries ? item.title : t('group.overdue')}
        isExpanded={isExpanded}
        onToggle={() => toggleExpanded(item.key)}
      />
    );
  }

  return (
    <AssignmentList
      ref={listRef}
      items={items}
      selection={selection}
      topOffset={LIST_TOP_OFFSET}
      exitingIds={exitingIds}
      header={renderHeader()}
      renderSectionItem={renderSectionItem}
    />
  );
}
