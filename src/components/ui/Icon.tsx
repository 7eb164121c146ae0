import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { memoizeStyle } from '@/theme/memoizeStyle';

export type IconName = keyof typeof Ionicons.glyphMap;

const getGlyphStyle = memoizeStyle((fontSize: number, color: string) => ({
  fontFamily: Ionicons.getFontFamily(),
  fontSize,
  color,
}));

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
  style?: TextStyle;
}

/**
 * Decorative: the control or text beside it carries the label. `App` has loaded the font, so this draws the glyph
 * without the library's two wrapper components.
 */
export function Icon({ name, size = 22, tone = 'ink', style }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      cssInterop={false}
      allowFontScaling={false}
      style={[getGlyphStyle(size, colors[tone]), style]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}
