import dayjs from 'dayjs';

import { MAX_BACKUP_MEGABYTES, parseBackup, serializeBackup } from '@/domain/backup';
import { mergeLocalPhotos, omitPhotos } from '@/domain/focus/backgrounds';
import type { Tables } from '@/domain/schema';
import { createEmptyTables } from '@/domain/tables';
import { t } from '@/locales/i18n';

import type { StoreContext } from '../context';
import type { Persistence } from '../persistence/persistence';
import type { ReminderSync } from '../reminders/reminderSync';
import { runAllSteps } from '../reminders/runAllSteps';
import { BYTES_PER_MEGABYTE, type PickResult, readPickedFile } from './readPickedFile';

export interface BackupActions {
  exportBackup(destination: 'directory' | 'shareSheet'): Promise<void>;
  /** Reads and validates a backup without changing anything. */
  pickBackup(): Promise<PickResult<Tables>>;
  restoreBackup(backup: Tables): Promise<void>;
  retryLoad(): Promise<void>;
  /** Continues with what a damaged store and the last good copy can still give. */
  acceptRecovery(): void;
  eraseAllData(): Promise<void>;
}

export function createBackupActions(
  context: StoreContext,
  persistence: Persistence,
  reminderSync: ReminderSync,
): BackupActions {
  const { store, showNotice, logError, updateDevice } = context;
  const { clock, errorLog, files, photos } = context.services;

  return {
    async exportBackup(destination) {
      const { tables } = store.getState();
      const now = clock.now();
      // iOS refuses a name that the directory already has, so the name includes the time.
      const fileName = `termlark-backup-${dayjs(now).format('YYYY-MM-DD-HHmmss')}.json`;
      const text = serializeBackup({ ...tables, backgrounds: omitPhotos(tables.backgrounds) });
      if (new TextEncoder().encode(text).length > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE)
        return showNotice(t('backup.tooLarge', { megabytes: MAX_BACKUP_MEGABYTES }));
      try {
        if (destination === 'shareSheet') {
          await files.shareBackup(fileName, text);
          updateDevice({ lastExportAt: now.toISOString() });
        } else if (await files.saveBackup(fileName, text)) {
          updateDevice({ lastBackupSavedAt: now.toISOString() });
          showNotice(t('backup.saved'));
        }
      } catch (error) {
        logError('exportBackup', error);
        showNotice(t('backup.exportFailed'));
      }
    },

    pickBackup: () =>
      readPickedFile(context, MAX_BACKUP_MEGABYTES, (bytes) => parseBackup(new TextDecoder().decode(bytes))),

    async restoreBackup(backup) {
      const { tables: current, recovery } = store.getState();
      const tables = {
        ...backup,
        backgrounds: mergeLocalPhotos(backup.backgrounds, (recovery?.tables ?? current).backgrounds),
        settings: { ...backup.settings, onboardingDone: true },
      };
      // Before onboarding, and in recovery, there is no state to return to.
      const undoLabel = current.settings.onboardingDone ? { message: t('backup.imported') } : undefined;
      context.replaceTables(tables, { undoLabel });
      persistence.requestCopy();
      const isSaved = await persistence.flush();
      if (isSaved && !undoLabel) showNotice(t('backup.restored'));
    },

    async retryLoad() {
      await persistence.load();
      if (store.getState().status === 'damaged') showNotice(t('recovery.stillDamaged'));
    },

    acceptRecovery() {
      const { recovery } = store.getState();
      if (!recovery) return;
      context.replaceTables(recovery.tables);
      persistence.requestCopy();
    },

    async eraseAllData() {
      const { installationId, hasRequestedPermission } = store.getState().device;
      const snapshot = { tables: createEmptyTables(), device: { installationId, hasRequestedPermission } };
      if (!(await persistence.saveThenReplace(snapshot))) return showNotice(t('erase.failed'));
      try {
        await runAllSteps([
          files.deleteAllFiles,
          () => photos.deletePhotosExcept([]),
          reminderSync.clearNotifications,
          async () => errorLog.clearEntries(),
        ]);
      } catch (error) {
        logError('eraseAllData', error);
        showNotice(t('erase.incomplete'));
      }
    },
  };
}
