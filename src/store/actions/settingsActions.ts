import type { Settings } from '@/domain/schema';

import type { StoreContext } from '../context';

export interface SettingsActions {
  updateSettings(changes: Partial<Settings>): void;
}

export function createSettingsActions({ updateTables }: StoreContext): SettingsActions {
  return {
    updateSettings: (changes) => updateTables(({ settings }) => ({ settings: { ...settings, ...changes } })),
  };
}
