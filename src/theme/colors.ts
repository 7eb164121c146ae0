export type ColorScheme = 'light' | 'dark';

const sharedColors = {
  accent: '#5D3EDA',
  onAccent: '#FFFFFF',
  dangerFill: '#B3261E',
  successFill: '#12703F',
  scrim: '#0B0A14A6',
  glass: '#FFFFFF14',
  glassOutline: '#FFFFFF26',
};

const lightColors = {
  ...sharedColors,
  page: '#FBFAFF',
  raised: '#E6E8F6',
  controlOutline: '#80819B',
  ink: '#181727',
  muted: '#55566E',
  accentInk: '#5D3EDA',
  danger: '#B3261E',
  warning: '#805300',
  success: '#12703F',
};

export type ColorName = keyof typeof lightColors;
export type ThemeColors = Record<ColorName, string>;

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: lightColors,
  dark: {
    ...sharedColors,
    page: '#181727',
    raised: '#262748',
    controlOutline: '#7577A3',
    ink: '#FFFFFF',
    muted: '#B0B0B0',
    accentInk: '#A594FF',
    danger: '#FF8F96',
    warning: '#F3C44B',
    success: '#5AD8A6',
  },
};

export const FLOATING_SHADOW = { boxShadow: '0 6px 18px #0B0A1447' };

export const SUBJECT_SWATCHES = [
  { name: 'violet', color: '#5A4FCF' },
  { name: 'blue', color: '#4F9DDE' },
  { name: 'teal', color: '#2EC4B6' },
  { name: 'yellow', color: '#F3C44B' },
  { name: 'coral', color: '#F46D75' },
  { name: 'green', color: '#3FA65C' },
  { name: 'orange', color: '#F2913D' },
  { name: 'pink', color: '#EC7FC3' },
  { name: 'purple', color: '#A45DE0' },
  { name: 'lime', color: '#A3C940' },
  { name: 'brown', color: '#A87451' },
  { name: 'slate', color: '#828BB6' },
] as const;

export const SUBJECT_COLORS: string[] = SUBJECT_SWATCHES.map(({ color }) => color);

/** Every stop is dark enough for white text. The first gradient is the default. */
export const FOCUS_GRADIENTS = [
  { name: 'dusk', colors: ['#4B32B8', '#181727'] },
  { name: 'ocean', colors: ['#14568C', '#0B1B33'] },
  { name: 'forest', colors: ['#135E50', '#0B211F'] },
  { name: 'ember', colors: ['#94323F', '#2A1230'] },
] as const;
