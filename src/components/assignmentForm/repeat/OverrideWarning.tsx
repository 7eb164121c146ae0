import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../ui/Text';

/** Names the occurrences whose own notes, steps or dates would be lost. */
export function OverrideWarning({ heading, lines }: { heading: string; lines: string[] }): ReactNode {
  if (lines.length === 0) return null;
  return (
    <View className="gap-1 py-1">
      <Text variant="detail" weight="semibold" tone="warning">
        {heading}
      </Text>
      {lines.map((line, index) => (
        <Text key={index} variant="detail" tone="warning">
          {line}
        </Text>
      ))}
    </View>
  );
}
