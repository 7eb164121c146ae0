import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ColorDotProps {
  color: string;
  size?: number;
  outlineColor?: string;
}

export function ColorDot({ color, size = 10, outlineColor }: ColorDotProps): ReactNode {
  const outline = outlineColor && { borderWidth: 1, borderColor: outlineColor };
  return (
    <View
      cssInterop={false}
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color, ...outline }}
    />
  );
}
