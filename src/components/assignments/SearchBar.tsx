import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { t } from '@/locales/i18n';

import { IconButton } from '../ui/Button';
import { TextInput } from '../ui/TextInput';

interface SearchBarProps {
  query: string;
  onChange: (query: string) => void;
  onClose: () => void;
}

export function SearchBar({ query, onChange, onClose }: SearchBarProps): ReactNode {
  useAndroidBack(onClose, useIsFocused());
  return (
    <View className="flex-row items-center gap-2 px-4 py-1">
      <TextInput
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        label={t('search.label')}
        placeholder={t('search.label')}
        value={query}
        onChangeText={onChange}
        className="flex-1"
      />
      <IconButton icon="close" label={t('search.close')} onPress={onClose} />
    </View>
  );
}
