import type { StoreApi } from 'zustand/vanilla';

import type { AchievementKey } from '@/domain/achievements';
import type { Deletion } from '@/domain/deletion';
import type { DeviceState, Tables } from '@/domain/schema';
import { createEmptyTables } from '@/domain/tables';
import { createFormatter, type Formatter } from '@/locales/formatter';
import type { Services } from '@/services';
import type { PermissionStatus } from '@/services/scheduler/ReminderScheduler';

export interface LastGoodCopy {
  tables: Tables;
  savedAt: number;
}

/** A screen that something outside the navigator asked for. */
export type NavigationRequest =
  { target: 'assignment'; assignmentId: string } | { target: 'list' | 'focus' | 'newSubject' };

export interface PlannerState {
  /** Nothing is saved or scheduled unless this is `ready`. */
  status: 'loading' | 'ready' | 'damaged' | 'missing' | 'newerVersion';
  tables: Tables;
  device: DeviceState;
  /** Loaded only when the store is damaged or missing. */
  lastGoodCopy: LastGoodCopy | null;
  /** A timestamp that advances every minute while the app is in the foreground. */
  now: number;
  isForeground: boolean;
  formatter: Formatter;
  /** Null until the device has answered. */
  permission: PermissionStatus | null;
  /** Deletes that can still be undone, oldest first. */
  deletions: Deletion[];
  notice: string | null;
  hasSaveFailed: boolean;
  /** Achievements whose unlock animation has not played yet. */
  pendingUnlocks: AchievementKey[];
  navigationRequest: NavigationRequest | null;
  openFormCount: number;
}

export type PlannerStore = StoreApi<PlannerState>;

export function createInitialState({ clock, system }: Services): PlannerState {
  return {
    status: 'loading',
    tables: createEmptyTables(),
    device: {},
    lastGoodCopy: null,
    now: clock.now().getTime(),
    isForeground: true,
    formatter: createFormatter(system.getLocaleSettings(), clock.now().getFullYear()),
    permission: null,
    deletions: [],
    notice: null,
    hasSaveFailed: false,
    pendingUnlocks: [],
    navigationRequest: null,
    openFormCount: 0,
  };
}
