import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { memoizeStyle } from '@/theme/memoizeStyle';

const getDotStyle = memoizeStyle((backgroundColor: string, size: number) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  backgroundColor,
}));

interface ColorDotProps {
  color: string;
  size?: number;
  style?: ViewStyle;
}

export function ColorDot({ color, size = 10, style }: ColorDotProps): ReactNode {
  return <View cssInterop={false} style={[getDotStyle(color, size), style]} />;
}
