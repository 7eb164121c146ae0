// Importing each weight by path keeps the other fifteen out of the bundle.
import Ionicons from '@expo/vector-icons/Ionicons';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { type FontSource, loadAsync } from 'expo-font';

import { FONT_FAMILIES } from './typography';

export const FONT_ASSETS: Record<string, FontSource> = {
  [FONT_FAMILIES.regular]: Poppins_400Regular,
  [FONT_FAMILIES.semibold]: Poppins_600SemiBold,
  [FONT_FAMILIES.bold]: Poppins_700Bold,
  ...Ionicons.font,
};

/** Lets the fonts load while the planner starts. `App` waits for them, and handles a failure. */
export function preloadFonts(): void {
  loadAsync(FONT_ASSETS).catch(() => undefined);
}
