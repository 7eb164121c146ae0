import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, type Ref, useMemo, useState } from 'react';
import { type FlatList, Keyboard, useWindowDimensions } from 'react-native';

import type { ListItem, SectionItem } from '@/domain/assignments/listItems';
import { useActions } from '@/hooks/usePlanner';
import { type IdleSlot, useRecycledItems } from '@/hooks/useRecycledItems';
import { useRowSource } from '@/hooks/useRowSource';

import { playHapticFeedback } from '../ui/haptics';
import { List } from '../ui/List';
import { AssignmentRow, type RowHandlers } from './AssignmentRow';
import { QuickActions, type QuickActionsTarget } from './QuickActions';
import { RecyclingCell } from './RecyclingCell';

const TYPICAL_ITEM_HEIGHT = 80;

interface AssignmentListProps {
  items: ListItem[];
  /** Identifies the filter or the day that selects `items`. */
  selection: string;
  /** About how far below the top of the window the items start. A selection's first frame fills the rest. */
  topOffset: number;
  /** The assignments whose rows are about to be removed from `items`. */
  exitingIds?: string[];
  header?: ReactElement | null;
  renderSectionItem?: (item: SectionItem) => ReactElement;
  ref?: Ref<FlatList>;
}

export function AssignmentList({
  items,
  selection,
  topOffset,
  exitingIds,
  header,
  renderSectionItem,
  ref,
}: AssignmentListProps): ReactNode {
  const navigation = useNavigation();
  const actions = useActions();
  const getRowSource = useRowSource();
  const visibleHeight = useWindowDimensions().height - topOffset;
  const visibleItemCount = Math.max(1, Math.ceil(visibleHeight / TYPICAL_ITEM_HEIGHT));
  const recycledItems = useRecycledItems(items, selection, visibleItemCount);
  const [actionsTarget, setActionsTarget] = useState<QuickActionsTarget | null>(null);

  const handlers = useMemo<RowHandlers>(
    () => ({
      onOpen: (assignmentId) => navigation.navigate('AssignmentEdit', { assignmentId }),
      onShowActions(assignmentId) {
        playHapticFeedback();
        setActionsTarget({ assignmentId, sheet: 'actions' });
        actions.dismissGestureHint();
      },
      onToggle(assignmentId) {
        actions.tickAssignment(assignmentId);
        actions.dismissGestureHint();
      },
      onDelete(assignmentId) {
        actions.deleteAssignment(assignmentId, 'single');
        actions.dismissGestureHint();
      },
    }),
    [actions, navigation],
  );

  function renderItem({ item }: { item: ListItem | IdleSlot }): ReactElement | null {
    if (item.kind === 'idleSlot') return null;
    if (item.kind !== 'assignment') return renderSectionItem?.(item) ?? null;
    return (
      <AssignmentRow
        {...getRowSource(item.assignment)}
        isExiting={exitingIds?.includes(item.assignment.id) ?? false}
        handlers={handlers}
      />
    );
  }

  return (
    <>
      <List
        ref={ref}
        {...recycledItems}
        initialNumToRender={visibleItemCount}
        CellRendererComponent={RecyclingCell}
        renderItem={renderItem}
        ListHeaderComponent={header}
        onScrollBeginDrag={Keyboard.dismiss}
      />
      {actionsTarget && (
        <QuickActions
          {...actionsTarget}
          onSheetChange={(sheet) => setActionsTarget({ ...actionsTarget, sheet })}
        />
      )}
    </>
  );
}
