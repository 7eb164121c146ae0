import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { toggleItem } from '@/domain/collections';
import { listNewSubjectNames, type ReviewItem } from '@/domain/deadlineImport/review';
import { listReviewRows, type ReviewRow } from '@/domain/deadlineImport/reviewRows';
import type { ImportReviewState } from '@/hooks/useImportReview';

import { Chip } from '../ui/Chip';
import { Disclosure } from '../ui/Disclosure';
import { List } from '../ui/List';
import { KEYBOARD_CLEARANCE } from '../ui/Screen';
import { Text } from '../ui/Text';
import { CorrectionDialog } from './CorrectionDialog';
import { ReviewGroupHeader } from './ReviewGroupHeader';
import { CancellationRow, ReviewItemRow, UnreadRow } from './ReviewRows';
import { ReviewSummary } from './ReviewSummary';

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...props} />;
}

export function ReviewList({ state }: { state: ImportReviewState }): ReactNode {
  const { t } = useTranslation();
  const { review, selection, selectItems, correctItem } = state;
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const [editedItem, setEditedItem] = useState<ReviewItem | null>(null);
  const rows = useMemo(() => listReviewRows(review, expandedKeys), [review, expandedKeys]);

  const visibleItems = rows.flatMap((row) =>
    row.kind === 'item' && row.item.status !== 'stored' ? row.item : [],
  );
  const isAllSelected = visibleItems.every(({ id }) => selection.itemIds.has(id));
  const unnamedGroupName = t(review.groups.length > 1 ? 'importReview.otherWork' : 'importReview.allWork');

  function renderRow({ item: row }: { item: ReviewRow }): ReactElement {
    switch (row.kind) {
      case 'section':
        return (
          <View className="mt-3 border-t border-raised pb-1 pt-4">
            <Text role="heading" variant="heading">
              {t(`importReview.section.${row.section}.title`)}
            </Text>
            <Text variant="detail" tone="muted">
              {t(`importReview.section.${row.section}.hint`)}
            </Text>
          </View>
        );
      case 'group':
        return (
          <ReviewGroupHeader
            name={row.group.name || unnamedGroupName}
            group={row.group}
            onChange={(target) => state.setTarget(row.group.key, target)}
          />
        );
      case 'disclosure':
        return (
          <Disclosure
            text={t('importReview.collapsed', { count: row.count })}
            owner={row.group.name || unnamedGroupName}
            isExpanded={row.isExpanded}
            onToggle={() => setExpandedKeys(toggleItem(expandedKeys, row.group.key))}
          />
        );
      case 'item':
        return (
          <ReviewItemRow
            item={row.item}
            isSelected={selection.itemIds.has(row.item.id)}
            onSelect={selectItems}
            onEdit={setEditedItem}
            onCorrect={correctItem}
          />
        );
      case 'cancellation':
        return (
          <CancellationRow
            {...row.cancellation}
            isSelected={selection.deletedIds.includes(row.cancellation.assignment.id)}
            onToggle={state.toggleDeletion}
          />
        );
      case 'unread':
        return <UnreadRow {...row.entry} />;
    }
  }

  return (
    <>
      <List
        data={rows}
        extraData={selection}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        renderScrollComponent={renderScrollView}
        ListHeaderComponent={
          <ReviewSummary review={review}>
            {visibleItems.length > 0 && (
              <Chip
                text={t(isAllSelected ? 'common.selectNone' : 'common.selectAll')}
                onPress={() => selectItems(isAllSelected ? review.items : visibleItems, !isAllSelected)}
              />
            )}
          </ReviewSummary>
        }
      />
      {editedItem && (
        <CorrectionDialog
          item={editedItem}
          newSubjectNames={listNewSubjectNames(review)}
          onSave={(correction) => correctItem(editedItem, correction)}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
}
