import type { PermissionStatus } from '@/services/scheduler/ReminderScheduler';
import type { LocaleSettings, SystemService } from '@/services/system/SystemService';

import appConfig from '../../app.json';
import type { MemoryScheduler } from './memoryScheduler';

export interface BrowserSystem extends SystemService {
  setForeground(isForeground: boolean): void;
  /** Leaves the app, changes the permission and returns. */
  changePermission(permission: PermissionStatus): void;
}

function getLocaleSettings(): LocaleSettings {
  const languageTag = new Intl.DateTimeFormat().resolvedOptions().locale;
  const locale: Intl.Locale & { getWeekInfo?: () => { firstDay: number } } = new Intl.Locale(languageTag);
  // Firefox has no week information. Elsewhere Sunday is 7.
  return { languageTag, firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7, uses24HourClock: null };
}

export function createBrowserSystem(scheduler: MemoryScheduler): BrowserSystem {
  const listeners = new Set<(isForeground: boolean) => void>();

  function setForeground(isForeground: boolean): void {
    listeners.forEach((listener) => listener(isForeground));
  }

  function changePermission(permission: PermissionStatus): void {
    setForeground(false);
    scheduler.state.setState({ permission });
    setForeground(true);
  }

  document.addEventListener('visibilitychange', () => setForeground(document.visibilityState === 'visible'));

  return {
    appVersion: appConfig.expo.version,
    createId: () => crypto.randomUUID(),
    getLocaleSettings,
    setForeground,
    changePermission,
    subscribeToForeground(listener) {
      listeners.add(listener);
    },
    subscribeToUncaughtErrors(listener) {
      window.addEventListener('error', ({ error }) => listener(error));
    },
    // A browser's `Date` follows the zone without a reload.
    hasTimeZoneChanged: () => false,
    setNativeTheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
    reloadApp: async () => window.location.reload(),
    openSettings: async () =>
      changePermission(
        window.confirm('System settings: allow notifications from Termlark?') ? 'granted' : 'denied',
      ),
  };
}
