import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ArchiveHeaderProps {
  summary: string;
  isExpanded: boolean;
  onToggle: () => void;
}

/** Shows or hides the archived subjects that follow it. */
export function ArchiveHeader({ summary, isExpanded, onToggle }: ArchiveHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      label={`${t('subjects.archived')}, ${summary}`}
      aria-expanded={isExpanded}
      onPress={onToggle}
      className="flex-row items-center gap-2 px-1 py-2"
    >
      <View className="flex-1">
        <Text variant="heading">{t('subjects.archived')}</Text>
        <Text variant="detail" tone="muted">
          {summary}
        </Text>
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="muted" />
    </Touchable>
  );
}
