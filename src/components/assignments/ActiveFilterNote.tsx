import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AssignmentFilter } from '@/domain/assignments/filtering';
import { describeSubject } from '@/formatting/describeSubject';
import { joinDetails } from '@/formatting/descriptions';
import { useSubject } from '@/hooks/useSubjects';
import { t } from '@/locales/i18n';

import { DismissibleNote } from './DismissibleNote';

/** Names the filter in a fixed place, because its chips can scroll out of view. */
export function ActiveFilterNote({
  filter,
  onClear,
}: {
  filter: AssignmentFilter;
  onClear: () => void;
}): ReactNode {
  const subject = useSubject(filter.subjectId);
  const conditions = joinDetails([
    filter.isUpNext && t('filter.upNext'),
    filter.type && t(`type.${filter.type}`),
    subject && describeSubject(subject),
  ]);
  return (
    <View className="px-4 pb-1">
      <DismissibleNote
        icon="funnel-outline"
        text={t('filter.active', { conditions })}
        numberOfLines={2}
        dismissLabel={t('filter.clear')}
        onDismiss={onClear}
      />
    </View>
  );
}
