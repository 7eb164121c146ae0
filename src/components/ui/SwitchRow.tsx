import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, because the system switch alone is smaller than a 44 dp target. */
export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={detail}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1">
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      <View
        className={`w-14 rounded-full p-1 ${value ? 'items-end bg-accent' : 'items-start bg-controlOutline'}`}
      >
        <View className="h-6 w-6 rounded-full bg-onAccent" />
      </View>
    </Touchable>
  );
}
