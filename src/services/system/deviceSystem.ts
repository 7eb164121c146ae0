import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, AppState } from 'react-native';

import type { SystemService } from './SystemService';

const MONDAY = 1;

export function createDeviceSystem(): SystemService {
  const launchTimeZone = getCalendars()[0].timeZone;

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    createId: () => randomUUID(),
    getLocaleSettings() {
      const { firstWeekday, uses24hourClock } = getCalendars()[0];
      return {
        languageTag: getLocales()[0].languageTag,
        // expo-localization numbers Sunday as 1.
        firstWeekday: firstWeekday ? firstWeekday - 1 : MONDAY,
        uses24HourClock: uses24hourClock,
      };
    },
    subscribeToForeground(listener) {
      // iOS reports `inactive` under a system prompt, while the app is still visible.
      AppState.addEventListener('change', (state) => listener(state !== 'background'));
    },
    hasTimeZoneChanged: () => getCalendars()[0].timeZone !== launchTimeZone,
    setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    reloadApp: () => reloadAppAsync('Time zone changed'),
    openSettings: () => openSettings(),
  };
}
