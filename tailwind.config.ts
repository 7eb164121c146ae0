import type { Config } from 'tailwindcss';

import { THEME_COLORS } from './src/theme/colors';
import { RADII } from './src/theme/radii';
import { FONT_FAMILIES } from './src/theme/typography';

// `ThemeProvider` gives these variables their light or dark values.
const colors = Object.fromEntries(Object.keys(THEME_COLORS.light).map((name) => [name, `var(--${name})`]));
const borderRadius = Object.fromEntries(Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]));

export default {
  content: ['./src/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module typings
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each Poppins weight is a font family of its own, and React Native needs no CSS reset.
  corePlugins: { fontWeight: false, preflight: false },
  theme: {
    extend: {
      colors,
      fontFamily: FONT_FAMILIES,
      borderRadius,
      maxWidth: { content: '680px' },
    },
  },
} satisfies Config;
