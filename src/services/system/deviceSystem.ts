import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, AppState, Platform } from 'react-native';

import { MONDAY } from '@/domain/dates';

import type { LocaleSettings, SystemService } from './SystemService';

/** Languages and regions whose default calendar is Persian, Buddhist or Islamic. */
const NON_GREGORIAN_LOCALE = /^(fa|ps|th)\b|-(AF|IR|SA|TH)\b/;

/** Hermes passes the id to Foundation unmapped. Foundation does not know `gregory`, and uses the locale's default. */
function getGregorianCalendarId(languageTag: string): LocaleSettings['gregorianCalendarId'] {
  return Platform.OS === 'ios' && NON_GREGORIAN_LOCALE.test(languageTag) ? 'iso8601' : undefined;
}

export function createDeviceSystem(): SystemService {
  const launchTimeZone = getCalendars()[0].timeZone;

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    createId: () => randomUUID(),
    getLocaleSettings() {
      const { firstWeekday, uses24hourClock } = getCalendars()[0];
      const { languageTag } = getLocales()[0];
      return {
        languageTag,
        gregorianCalendarId: getGregorianCalendarId(languageTag),
        // expo-localization numbers Sunday as 1.
        firstWeekday: firstWeekday ? firstWeekday - 1 : MONDAY,
        uses24HourClock: uses24hourClock,
      };
    },
    subscribeToForeground(listener) {
      // iOS reports `inactive` under a system prompt, while the app is still visible.
      AppState.addEventListener('change', (state) => listener(state !== 'background'));
    },
    subscribeToUncaughtErrors(listener) {
      const defaultHandler = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler((error, isFatal) => {
        listener(error);
        defaultHandler(error, isFatal);
      });
    },
    hasTimeZoneChanged: () => getCalendars()[0].timeZone !== launchTimeZone,
    setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    reloadApp: () => reloadAppAsync('Time zone changed'),
    openSettings: () => openSettings(),
  };
}
