import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASSES = 'flex-row items-center gap-3 border-b border-raised py-4';

interface SettingRowProps {
  icon: IconName;
  label: string;
  detail?: string;
  isDestructive?: boolean;
  /** Without it, the row only shows information. */
  onPress?: () => void;
}

export function SettingRow({
  icon,
  label,
  detail,
  isDestructive = false,
  onPress,
}: SettingRowProps): ReactNode {
  const content = (
    <>
      <Icon name={icon} tone={isDestructive ? 'danger' : 'accentInk'} />
      <View className="flex-1">
        <Text tone={isDestructive ? 'danger' : 'ink'}>{label}</Text>
        {detail !== undefined && (
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        )}
      </View>
    </>
  );

  if (!onPress)
    return (
      <View accessible className={ROW_CLASSES}>
        {content}
      </View>
    );
  return (
    <Touchable label={detail ? `${label}, ${detail}` : label} onPress={onPress} className={ROW_CLASSES}>
      {content}
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}
