import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily() } });

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/**
 * Decorative: the control or text beside it carries the label. `App` has loaded the font, so this draws the glyph
 * without the library's two wrapper components.
 */
export function Icon({ name, size = 22, tone = 'ink' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      cssInterop={false}
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: colors[tone] }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}
