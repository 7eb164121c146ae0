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
  /** A change is saved and reconciled in one idle callback, and what that changes in a second one. */
  async function waitForFollowers(): Promise<void> {
    await new Promise<void>(clock.runWhenIdle);
    await new Promise<void>(clock.runWhenIdle);
  }

  return {
    pending: () => scheduler.state.getState().pending,
    openFile: incoming.openFile,
    launchWithFile: incoming.launchWithFile,
    advance(durationMs) {
      clock.advance(durationMs);
      return waitForFollowers();
    },
    async load(backup) {
      await planner.actions.restoreBackup(
        parseBackup(typeof backup === 'string' ? backup : JSON.stringify(backup)),
      );
      return waitForFollowers();
    },
    setPermission(permission) {
      system.changePermission(permission);
      return waitForFollowers();
    },
    setSchedulingFailure: (isFailing) => scheduler.state.setState({ isFailing }),
    setForeground(isForeground) {
      system.setForeground(isForeground);
      return waitForFollowers();
    },
  };
}
