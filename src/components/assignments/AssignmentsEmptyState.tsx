import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

const ICONS = {
  nothingYet: 'document-text-outline',
  noMatches: 'search',
  allDone: 'checkmark-done',
} as const;

interface AssignmentsEmptyStateProps {
  reason: keyof typeof ICONS;
  onAdd: () => void;
  onClearFilter: () => void;
}

export function AssignmentsEmptyState({
  reason,
  onAdd,
  onClearFilter,
}: AssignmentsEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`assignments.${reason}.title`)}
      message={t(`assignments.${reason}.message`)}
    >
      <Button
        label={t(`assignments.${reason}.action`)}
        onPress={reason === 'noMatches' ? onClearFilter : onAdd}
      />
      {reason === 'nothingYet' && (
        <Button
          variant="plain"
          label={t('calendarImport.link')}
          onPress={() => navigation.navigate('CalendarImport')}
        />
      )}
    </EmptyState>
  );
}
