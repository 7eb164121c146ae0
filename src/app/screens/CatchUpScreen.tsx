import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CatchUpRow } from '@/components/catchUp/CatchUpRow';
import { CatchUpToolbar } from '@/components/catchUp/CatchUpToolbar';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { filterAssignments } from '@/domain/assignments/filtering';
import { groupAssignments, sortGroup } from '@/domain/assignments/grouping';
import { toggleItem } from '@/domain/collections';
import { collectIds } from '@/domain/tables';
import { useCurrentMinute } from '@/hooks/useClock';
import { useTable } from '@/hooks/usePlanner';
import { useRowSource } from '@/hooks/useRowSource';

import type { ScreenProps } from '../navigation/routes';

export function CatchUpScreen({ navigation, route }: ScreenProps<'CatchUp'>): ReactNode {
  const { t } = useTranslation();
  const { filter } = route.params;
  const assignments = useTable('assignments');
  const now = useCurrentMinute();
  const getRowSource = useRowSource();
  const overdue = useMemo(
    () => sortGroup('overdue', groupAssignments(filterAssignments(assignments, filter, now), now).overdue),
    [assignments, filter, now],
  );

  const [selection, setSelection] = useState(new Set<string>());
  const toggleSelection = useCallback(
    (id: string) => setSelection((ids) => new Set(toggleItem([...ids], id))),
    [],
  );
  // A notification's Done can remove a row while it is selected.
  const selectedRows = overdue.filter(({ id }) => selection.has(id));
  const selectedIds = selectedRows.map(({ id }) => id);
  const isAllSelected = selectedIds.length === overdue.length;

  function applyAction(runAction: (ids: string[]) => boolean): void {
    if (!runAction(selectedIds)) return;
    setSelection(new Set());
    if (isAllSelected) navigation.goBack();
  }

  if (overdue.length === 0) {
    return (
      <Screen title={t('catchUp.title')}>
        <EmptyState
          icon="checkmark-done"
          title={t('catchUp.emptyTitle')}
          message={t('catchUp.emptyMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('catchUp.title')}
      isScrollable={false}
      footer={<CatchUpToolbar selection={selectedRows} onAction={applyAction} />}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 pb-1 pl-5 pr-4">
        <Text variant="detail" tone="muted">
          {t('catchUp.selected', { selected: selectedIds.length, total: overdue.length })}
        </Text>
        <Chip
          text={t(isAllSelected ? 'common.selectNone' : 'common.selectAll')}
          onPress={() => setSelection(isAllSelected ? new Set() : collectIds(overdue))}
        />
      </View>
      <List
        data={overdue}
        renderItem={({ item }) => (
          <CatchUpRow
            {...getRowSource(item)}
            isSelected={selection.has(item.id)}
            onToggle={toggleSelection}
          />
        )}
      />
    </Screen>
  );
}
