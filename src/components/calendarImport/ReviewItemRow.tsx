import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReviewItem } from '@/domain/schoolCalendar/review';
import { useFormatter } from '@/hooks/usePlanner';
import { joinDetails } from '@/locales/descriptions';

import { Checkbox } from '../ui/Checkbox';
import { Text } from '../ui/Text';

interface ReviewItemRowProps {
  item: ReviewItem;
  isSelected: boolean;
  onToggle: () => void;
}

export function ReviewItemRow({ item, isSelected, onToggle }: ReviewItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDue } = useFormatter();
  const due = formatDue(item.event);
  const remarks = joinDetails([
    item.existing && t('calendarImport.movedFrom', { due: formatDue(item.existing) }),
    item.isTitleShortened && t('calendarImport.titleShortened'),
    item.areNotesShortened && t('calendarImport.notesShortened'),
    item.event.isRecurring && t('calendarImport.firstDateOnly'),
  ]);

  return (
    <Checkbox label={joinDetails([item.title, due, remarks])} isChecked={isSelected} onPress={onToggle}>
      <View className="flex-1 py-2">
        <Text numberOfLines={2}>{item.title}</Text>
        <Text variant="caption" tone="muted">
          {due}
        </Text>
        {remarks !== '' && (
          <Text variant="caption" tone="warning">
            {remarks}
          </Text>
        )}
      </View>
    </Checkbox>
  );
}
