import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssignmentFilter } from '@/domain/assignments/filtering';
import type { ListItem } from '@/domain/assignments/listItems';
import { useAssignmentList } from '@/hooks/useAssignmentList';

import { Text } from '../ui/Text';
import { AssignmentList } from './AssignmentList';
import { AssignmentsEmptyState } from './AssignmentsEmptyState';

interface GroupedAssignmentsProps {
  filter: AssignmentFilter;
  onAdd: () => void;
  onClearFilter: () => void;
}

function GestureHint(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" tone="muted" className="p-4 text-center">
      {t('assignments.gestureHint')}
    </Text>
  );
}

/** One element for every render, so that the memoised list sees equal props. */
const GESTURE_HINT = <GestureHint />;

/** The only part of the Assignments screen that renders when an assignment changes. */
export function GroupedAssignments({ filter, onAdd, onClearFilter }: GroupedAssignmentsProps): ReactNode {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const { items, emptyReason, toggleExpanded } = useAssignmentList(filter);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <AssignmentList
      ref={listRef}
      items={items}
      onToggleExpanded={toggleExpanded}
      header={
        emptyReason && (
          <AssignmentsEmptyState reason={emptyReason} onAdd={onAdd} onClearFilter={onClearFilter} />
        )
      }
      footer={emptyReason ? null : GESTURE_HINT}
    />
  );
}
