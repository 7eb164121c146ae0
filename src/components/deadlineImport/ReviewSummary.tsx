import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasNothingNew, type ImportReview, type ReviewItem } from '@/domain/deadlineImport/review';

import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';

/** What the source holds, in sentences. `children` is the control that selects every row. */
export function ReviewSummary({
  review,
  children,
}: {
  review: ImportReview;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { source, items, cancellations } = review;
  const countItems = (status: ReviewItem['status']): number =>
    items.filter((item) => item.status === status).length;
  const counts = [
    ['moved', countItems('moved')],
    ['cancelled', cancellations.length],
    ['new', countItems('new')],
    ['doubtful', countItems('doubtful')],
    ['stored', countItems('stored')],
    ['declined', countItems('declined')],
    [source.origin === 'list' ? 'unreadLine' : 'unreadEvent', source.unreadEntries.length],
  ] as const;
  const summary = counts
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(`importReview.summary.${key}`, { count }))
    .join(' ');

  if (hasNothingNew(review)) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title={t('importReview.nothingNew')}
        message={summary || t('importReview.summary.none')}
      >
        {children}
      </EmptyState>
    );
  }
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <Text variant="detail" tone="muted" className="grow basis-48">
        {summary}
      </Text>
      {children}
    </View>
  );
}
