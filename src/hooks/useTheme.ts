import { createContext, useContext } from 'react';

import { type ColorScheme, THEME_COLORS, type ThemeColors } from '@/theme/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** For props and memoised styles, which take a colour value. Other views use class names. */
export function useTheme(): { colorScheme: ColorScheme; colors: ThemeColors } {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: THEME_COLORS[colorScheme] };
}
