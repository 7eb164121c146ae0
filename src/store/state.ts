import type { StoreApi } from 'zustand/vanilla';

import type { AchievementKey } from '@/domain/achievements';
import type { ImportSource } from '@/domain/deadlineImport/source';
import type { NotificationChannel } from '@/domain/reminders/notificationKinds';
import type { Assignment, DeviceState, Tables } from '@/domain/schema';
import { createEmptyTables } from '@/domain/tables';
import { createFormatter, type Formatter } from '@/formatting/formatter';
import type { Services } from '@/services';
import type { PermissionStatus } from '@/services/scheduler/ReminderScheduler';

import type { UndoEntry } from './undoStack';

/** What a damaged store can still give. */
export interface Recovery {
  /** The readable rows, filled in from the last good copy. */
  tables: Tables;
  /** Null if there is no readable copy. */
  copySavedAt: number | null;
}

/** A screen that something outside the navigator asked for. */
export type NavigationRequest =
  | { target: 'assignment'; assignmentId: string }
  | { target: 'importReview'; source: ImportSource }
  | { target: 'calendarError'; errorReason: string }
  | { target: 'list' | 'upNext' | 'focus' | 'newSubject' };

/** Keeps ticked rows in place in the lists for a moment after the tables have changed. */
export interface TickHold {
  /** The table as it was before the ticks. */
  listedAssignments: Assignment[];
  /** The table that the hold is valid for. Null while a tick is being written. */
  storedAssignments: Assignment[] | null;
  toggledIds: string[];
  /** True while the rows animate out. */
  isExiting: boolean;
}

export interface PlannerState {
  /** Nothing is saved or scheduled unless this is `ready`. */
  status: 'loading' | 'ready' | 'damaged' | 'newerVersion';
  tables: Tables;
  device: DeviceState;
  /** Null unless `status` is `damaged` and some work can be recovered. */
  recovery: Recovery | null;
  /** When the last good copy that this start loaded was written. Null once the student has been told. */
  loadedCopySavedAt: number | null;
  /** A timestamp that advances every minute while the app is in the foreground. */
  now: number;
  isForeground: boolean;
  formatter: Formatter;
  /** Null until the device has answered. */
  permissions: Record<NotificationChannel, PermissionStatus> | null;
  /** The timestamp of the plan's first notification, as of the last reconcile. */
  nextNotificationAt: number | null;
  /** True while the device keeps refusing planned notifications. */
  isSchedulingFailing: boolean;
  /** Oldest first. The last entry can always be reverted. */
  undoStack: UndoEntry[];
  tickHold: TickHold | null;
  notice: string | null;
  /** A button beside `notice`. */
  noticeLink: 'systemSettings' | null;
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
    recovery: null,
    loadedCopySavedAt: null,
    now: clock.now().getTime(),
    isForeground: true,
    formatter: createFormatter(system.getLocaleSettings(), clock.now().getFullYear()),
    permissions: null,
    nextNotificationAt: null,
    isSchedulingFailing: false,
    undoStack: [],
    tickHold: null,
    notice: null,
    noticeLink: null,
    hasSaveFailed: false,
    pendingUnlocks: [],
    navigationRequest: null,
    openFormCount: 0,
  };
}
