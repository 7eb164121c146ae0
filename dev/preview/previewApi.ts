import { parseBackup } from '@/domain/backup';
import type { PermissionStatus } from '@/services/scheduler/ReminderScheduler';
import type { Planner } from '@/store/planner';

import type { BrowserClock } from '../standIns/browserClock';
import type { BrowserIncoming } from '../standIns/browserIncoming';
import type { BrowserSystem } from '../standIns/browserSystem';
import type { LocalNotification, MemoryScheduler } from '../standIns/memoryScheduler';

/** The preview's controls, for the panel and for scripts. */
export interface PreviewApi extends Pick<BrowserIncoming, 'openFile' | 'launchWithFile'> {
  /** The pending notifications, soonest first. */
  pending(): LocalNotification[];
  advance(durationMs: number): Promise<void>;
  /** Replaces all data with a backup, given as an object or as its JSON text. */
  load(backup: unknown): Promise<void>;
  /** Changes the permission as the system settings would. */
  setPermission(permission: PermissionStatus): Promise<void>;
  setForeground(isForeground: boolean): Promise<void>;
  /** Makes the device reject every request to schedule, or accept them again. */
  setSchedulingFailure(isFailing: boolean): void;
}

declare global {
  interface Window {
    preview: PreviewApi;
  }
}

interface PreviewParts {
  planner: Planner;
  clock: BrowserClock;
  incoming: BrowserIncoming;
  scheduler: MemoryScheduler;
  system: BrowserSystem;
}

export function createPreviewApi({ planner, clock, incoming, scheduler, system }: PreviewParts): PreviewApi {
  return {
    pending: () => scheduler.state.getState().pending,
    openFile: incoming.openFile,
    launchWithFile: incoming.launchWithFile,
    async advance(durationMs) {
      // The last change is saved and scheduled before any time passes.
      await clock.flushIdleCallbacks();
      clock.advance(durationMs);
      return clock.flushIdleCallbacks();
    },
    async load(backup) {
      await planner.actions.restoreBackup(
        parseBackup(typeof backup === 'string' ? backup : JSON.stringify(backup)),
      );
      return clock.flushIdleCallbacks();
    },
    setPermission(permission) {
      system.changePermission(permission);
      return clock.flushIdleCallbacks();
    },
    setSchedulingFailure: (isFailing) => scheduler.state.setState({ isFailing }),
    setForeground(isForeground) {
      system.setForeground(isForeground);
      return clock.flushIdleCallbacks();
    },
  };
}
