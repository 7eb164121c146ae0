import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Assignment } from '@/domain/schema';
import { useFormatter } from '@/hooks/usePlanner';
import { t } from '@/locales/i18n';

import { FieldError } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Says when a completed assignment was finished, or that a missing one was deleted. */
export function StatusLine({ assignment }: { assignment: Assignment | undefined }): ReactNode {
  const { formatMoment } = useFormatter();
  if (!assignment) return <FieldError message={t('assignmentForm.deleted')} />;
  return (
    <View className="flex-row items-center gap-2">
      <Icon name="checkmark-circle" size={20} tone="success" />
      <Text variant="detail" weight="semibold" tone="success" className="flex-1">
        {assignment.completedAt === null
          ? t('assignmentForm.markedDone')
          : t('assignmentForm.completedAt', { moment: formatMoment(assignment.completedAt) })}
      </Text>
    </View>
  );
}
