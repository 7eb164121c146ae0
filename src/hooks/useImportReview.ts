import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toggleItem } from '@/domain/collections';
import type { ImportSelection } from '@/domain/deadlineImport/applyImport';
import { groupDeadlines, type GroupTarget } from '@/domain/deadlineImport/groups';
import {
  type Correction,
  type ImportReview,
  isSelectedByDefault,
  type ReviewEdits,
  reviewImport,
  type ReviewItem,
} from '@/domain/deadlineImport/review';
import type { ImportSource } from '@/domain/deadlineImport/source';
import type { Tables } from '@/domain/schema';

const NO_EDITS: ReviewEdits = { targets: {}, corrections: {} };

export interface ImportReviewState {
  review: ImportReview;
  selection: ImportSelection;
  isDirty: boolean;
  selectItems(items: ReviewItem[], isSelected: boolean): void;
  /** Also selects the item. */
  correctItem(item: ReviewItem, correction: Correction): void;
  setTarget(groupKey: string, target: GroupTarget): void;
  toggleDeletion(assignmentId: string): void;
}

/** The student's choices in a review. An edit matches the deadlines again; a tick does not. */
export function useImportReview(source: ImportSource, tables: Tables): ImportReviewState {
  const { t } = useTranslation();
  const [edits, setEdits] = useState(NO_EDITS);
  const [selectionOverrides, setSelectionOverrides] = useState<Record<number, boolean>>({});
  const [selectedDeletionIds, setSelectedDeletionIds] = useState<string[]>([]);

  const groups = useMemo(
    () => groupDeadlines(source, tables, t('importReview.defaultSubject')),
    [source, t, tables],
  );
  const review = useMemo(() => reviewImport(source, groups, edits, tables), [edits, groups, source, tables]);

  const selectItems = useCallback((items: ReviewItem[], isSelected: boolean) => {
    setSelectionOverrides((current) => ({
      ...current,
      ...Object.fromEntries(items.map(({ id }) => [id, isSelected])),
    }));
  }, []);

  const correctItem = useCallback(
    (item: ReviewItem, correction: Correction) => {
      setEdits(({ targets, corrections }) => ({
        targets,
        corrections: { ...corrections, [item.id]: { ...corrections[item.id], ...correction } },
      }));
      selectItems([item], true);
    },
    [selectItems],
  );

  const isSelected = (item: ReviewItem): boolean =>
    item.status !== 'stored' && (selectionOverrides[item.id] ?? isSelectedByDefault(item));
  const selection = {
    itemIds: new Set(review.items.filter(isSelected).map(({ id }) => id)),
    deletedIds: review.cancellations
      .map(({ assignment }) => assignment.id)
      .filter((id) => selectedDeletionIds.includes(id)),
  };

  return {
    review,
    selection,
    isDirty:
      edits !== NO_EDITS ||
      selection.deletedIds.length > 0 ||
      review.items.some((item) => isSelected(item) !== isSelectedByDefault(item)),
    selectItems,
    correctItem,
    setTarget: (groupKey, target) =>
      setEdits((current) => ({ ...current, targets: { ...current.targets, [groupKey]: target } })),
    toggleDeletion: (assignmentId) => setSelectedDeletionIds((ids) => toggleItem(ids, assignmentId)),
  };
}
