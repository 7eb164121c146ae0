import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BackgroundSource } from '@/domain/focus/backgrounds';
import { useActions } from '@/hooks/usePlanner';

import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Backdrop } from './Backdrop';

interface BackgroundTileProps {
  name: string;
  source: BackgroundSource;
  isSelected: boolean;
  onRemove?: (name: string) => void;
}

export function BackgroundTile({ name, source, isSelected, onRemove }: BackgroundTileProps): ReactNode {
  const { t } = useTranslation();
  const { selectBackground } = useActions();
  return (
    <View className="w-1/2 p-1">
      <Touchable
        role="radio"
        label={name}
        aria-checked={isSelected}
        onPress={() => selectBackground(source)}
        className="h-36 justify-between overflow-hidden rounded-sheet p-4"
      >
        <Backdrop source={source} />
        <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={26} tone="onAccent" />
        <Text weight="semibold" tone="onAccent">
          {name}
        </Text>
      </Touchable>
      {onRemove && (
        <IconButton
          variant="glass"
          icon="trash-outline"
          label={t('common.remove', { name })}
          onPress={() => onRemove(name)}
          className="absolute right-3 top-3"
        />
      )}
    </View>
  );
}
