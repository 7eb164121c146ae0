import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { memo, type ReactElement, type ReactNode, type Ref, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ListItem } from '@/domain/assignments/listItems';
import type { Assignment } from '@/domain/schema';

import { Disclosure } from '../ui/Disclosure';
import { playHapticFeedback } from '../ui/haptics';
import { List } from '../ui/List';
import { AssignmentRow } from './AssignmentRow';
import { GroupHeader } from './GroupHeader';
import { QuickActionsSheet } from './QuickActionsSheet';

interface AssignmentListProps {
  items: ListItem[];
  header?: ReactElement | null;
  footer?: ReactElement | null;
  onToggleExpanded?: (item: ListItem) => void;
  ref?: Ref<FlashListRef<ListItem>>;
}

const getItemKey = (item: ListItem): string => item.key;
const getItemKind = (item: ListItem): string => item.kind;

export const AssignmentList = memo(function AssignmentList({
  items,
  header,
  footer,
  onToggleExpanded,
  ref,
}: AssignmentListProps): ReactNode {
  const { t } = useTranslation();
  const [actionTarget, setActionTarget] = useState<Assignment | null>(null);

  const showActions = useCallback((assignment: Assignment) => {
    playHapticFeedback();
    setActionTarget(assignment);
  }, []);

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) => {
      if (item.kind === 'assignment')
        return <AssignmentRow assignment={item.assignment} onShowActions={showActions} />;
      const { count, isExpanded } = item;
      const onToggle = (): void => onToggleExpanded?.(item);
      if (item.kind === 'seriesToggle') {
        return (
          <Disclosure
            text={t('series.more', { count })}
            owner={item.title}
            isExpanded={isExpanded}
            onToggle={onToggle}
          />
        );
      }
      return (
        <GroupHeader
          name={item.key}
          count={count}
          isExpanded={isExpanded}
          onToggle={item.key === 'completed' ? onToggle : undefined}
        />
      );
    },
    [onToggleExpanded, showActions, t],
  );

  return (
    <>
      <List
        ref={ref}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemKind}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onScrollBeginDrag={Keyboard.dismiss}
      />
      {actionTarget && <QuickActionsSheet assignment={actionTarget} onClose={() => setActionTarget(null)} />}
    </>
  );
});
