import type { ReactNode } from 'react';
import { View } from 'react-native';

export function ColorDot({ color, size = 10 }: { color: string; size?: number }): ReactNode {
  return (
    <View
      cssInterop={false}
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }}
    />
  );
}
