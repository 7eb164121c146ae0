import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../ui/Text';

interface RepeatPreviewProps {
  heading: string;
  lines: string[];
  children?: ReactNode;
}

/** What saving the sheet will do. */
export function RepeatPreview({ heading, lines, children }: RepeatPreviewProps): ReactNode {
  return (
    <View className="gap-1 rounded-row border border-accentInk p-4">
      <Text weight="semibold">{heading}</Text>
      {lines.map((line) => (
        <Text key={line} variant="detail" tone="muted">
          {line}
        </Text>
      ))}
      {children}
    </View>
  );
}
