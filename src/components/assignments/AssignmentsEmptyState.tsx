import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { EmptyReason } from '@/hooks/useAssignmentList';
import { useActiveSubjects } from '@/hooks/useSubjects';
import { t } from '@/locales/i18n';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';

export interface EmptyStateHandlers {
  onAdd: () => void;
  onClearFilter: () => void;
  onClearQuery: () => void;
}

function FirstAssignmentPrompt({ onAdd }: Pick<EmptyStateHandlers, 'onAdd'>): ReactNode {
  const navigation = useNavigation();
  const [subject] = useActiveSubjects();
  return (
    <EmptyState
      icon="document-text-outline"
      title={t('assignments.nothingYet.title')}
      message={t(subject ? 'assignments.nothingYet.exampleIntro' : 'assignments.nothingYet.message')}
    >
      {subject && (
        <View className="mb-1 max-w-full rounded-field border border-dashed border-controlOutline px-4 py-2.5">
          <Text className="text-center">
            {t('assignments.nothingYet.example', { subject: subject.name })}
          </Text>
        </View>
      )}
      <Button icon="add" label={t('assignments.add')} onPress={onAdd} />
      <Text variant="caption" tone="muted" className="mt-4 text-center">
        {t('assignments.nothingYet.importIntro')}
      </Text>
      <View className="max-w-full flex-row flex-wrap justify-center gap-x-2">
        <Chip
          icon="clipboard-outline"
          text={t('pasteList.title')}
          onPress={() => navigation.navigate('PasteList')}
        />
        <Chip
          icon="calendar-outline"
          text={t('calendarImport.link')}
          onPress={() => navigation.navigate('CalendarImport')}
        />
      </View>
    </EmptyState>
  );
}

export function AssignmentsEmptyState({
  reason,
  onAdd,
  onClearFilter,
  onClearQuery,
}: EmptyStateHandlers & { reason: EmptyReason }): ReactNode {
  if (reason === 'nothingYet') return <FirstAssignmentPrompt onAdd={onAdd} />;
  return (
    <EmptyState
      icon={reason === 'allDone' || reason === 'nothingUpNext' ? 'checkmark-done' : 'search'}
      title={t(`assignments.${reason}.title`)}
      message={t(`assignments.${reason}.message`)}
    >
      {reason !== 'allDone' && (
        <Button
          variant="secondary"
          label={t(`assignments.${reason}.action`)}
          onPress={reason === 'noSearchMatches' ? onClearQuery : onClearFilter}
        />
      )}
    </EmptyState>
  );
}
