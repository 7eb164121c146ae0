import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import { usePlannerState, useServices } from '@/hooks/usePlanner';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { THEME_COLORS } from '@/theme/colors';

const THEME_VARIABLES = { light: vars(THEME_COLORS.light), dark: vars(THEME_COLORS.dark) };

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { system } = useServices();
  const theme = usePlannerState((state) => (state.recovery ?? state).tables.settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  const systemBarStyle = colorScheme === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    system.setNativeTheme(theme);
  }, [system, theme]);

  useEffect(() => {
    void setBackgroundColorAsync(THEME_COLORS[colorScheme].page);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={systemBarStyle} />
      <NavigationBar style={systemBarStyle} />
      <View className="flex-1" style={THEME_VARIABLES[colorScheme]}>
        <View className="flex-1 overflow-hidden bg-page">{children}</View>
      </View>
    </ColorSchemeContext>
  );
}
