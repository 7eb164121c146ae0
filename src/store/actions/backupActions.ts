import { MAX_BACKUP_MEGABYTES, parseBackup, serializeBackup } from '@/domain/backup';
import { toDateString } from '@/domain/dates';
import { mergeLocalPhotos, omitPhotos } from '@/domain/focus/backgrounds';
import type { Tables } from '@/domain/schema';
import { createEmptyTables } from '@/domain/tables';
import { t } from '@/locales/i18n';

import type { StoreContext } from '../context';
import type { Persistence } from '../persistence/persistence';
import type { ReminderSync } from '../reminders/reminderSync';
import { type PickResult, readPickedFile } from './readPickedFile';

export interface BackupActions {
  exportBackup(): Promise<void>;
  /** Reads and validates a backup without changing anything. */
  pickBackup(): Promise<PickResult<Tables>>;
  restoreBackup(backup: Tables): void;
  restoreLastGoodCopy(): void;
  eraseAllData(): Promise<void>;
}

export function createBackupActions(
  context: StoreContext,
  persistence: Persistence,
  reminderSync: ReminderSync,
): BackupActions {
  const { store, replaceTables, showNotice } = context;
  const { clock, files, photos } = context.services;

  return {
    async exportBackup() {
      const { tables } = store.getState();
      const now = clock.now();
      const text = serializeBackup({ ...tables, backgrounds: omitPhotos(tables.backgrounds) });
      try {
        await files.shareBackup(`termlark-backup-${toDateString(now)}.json`, text);
        context.updateDevice({ lastExportAt: now.toISOString() });
      } catch {
        showNotice(t('notice.exportFailed'));
      }
    },

    pickBackup: () => readPickedFile(files, MAX_BACKUP_MEGABYTES, parseBackup),

    restoreBackup(backup) {
      const { tables, lastGoodCopy } = store.getState();
      replaceTables({
        ...backup,
        backgrounds: mergeLocalPhotos(backup.backgrounds, (lastGoodCopy?.tables ?? tables).backgrounds),
        settings: { ...backup.settings, onboardingDone: true },
      });
      showNotice(t('notice.restored'));
    },

    restoreLastGoodCopy() {
      const { lastGoodCopy } = store.getState();
      if (!lastGoodCopy) return;
      replaceTables(lastGoodCopy.tables);
      showNotice(t('notice.restored'));
    },

    async eraseAllData() {
      const { hasRequestedPermission } = store.getState().device;
      replaceTables(createEmptyTables(), { hasRequestedPermission });
      await persistence.flush();
      const results = await Promise.allSettled([
        files.deleteAllFiles(),
        photos.deletePhotosExcept([]),
        reminderSync.clearNotifications(),
      ]);
      if (results.some(({ status }) => status === 'rejected')) showNotice(t('notice.eraseIncomplete'));
    },
  };
}
