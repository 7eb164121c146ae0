import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarReview, ReviewItem } from '@/domain/schoolCalendar/review';

import { Text } from '../ui/Text';

export function ReviewSummary({ review }: { review: CalendarReview }): ReactNode {
  const { t } = useTranslation();
  const items = review.courses.flatMap((course) => course.items);
  const countItems = (status: ReviewItem['status']): number =>
    items.filter((item) => item.status === status).length;
  const counts = [
    ['new', countItems('new')],
    ['moved', countItems('moved')],
    ['declined', countItems('declined')],
    ['event', countItems('event')],
    ['imported', review.importedCount],
    ['undated', review.undatedCount],
  ] as const;

  const sentences = counts
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(`calendarImport.summary.${key}`, { count }));
  return <Text tone="muted">{sentences.join(' ') || t('calendarImport.summary.none')}</Text>;
}
