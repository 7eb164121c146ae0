import { applyImport, type ImportSelection } from '@/domain/deadlineImport/applyImport';
import type { ImportReview } from '@/domain/deadlineImport/review';
import { type ImportSource, readCalendarSource, readListSource } from '@/domain/deadlineImport/source';
import { decodeCalendar } from '@/domain/schoolCalendar/decodeCalendar';
import { MAX_CALENDAR_MEGABYTES } from '@/domain/schoolCalendar/readCalendar';
import { listActiveSubjects } from '@/domain/subjects';
import { t } from '@/locales/i18n';
import type { FileService } from '@/services/files/FileService';
import { SUBJECT_COLORS } from '@/theme/colors';

import type { StoreContext } from '../context';
import type { Persistence } from '../persistence/persistence';
import { type PickResult, readPickedFile, toFailure } from './readPickedFile';

export interface ImportActions {
  /** Reads a calendar that the student picks, without changing anything. */
  pickCalendar(): Promise<PickResult<ImportSource>>;
  /** Resolves to an empty string if there is no text, or the system refuses. */
  readClipboard(): Promise<string>;
  readList(text: string): PickResult<ImportSource>;
  /** Applies `review` as one change with one undo. Returns false if `updateTables` refused it. */
  importDeadlines(review: ImportReview, selection: ImportSelection): boolean;
}

export function readCalendarFile(
  context: StoreContext,
  getFile?: FileService['pickFile'],
): Promise<PickResult<ImportSource>> {
  const parseBytes = (bytes: Uint8Array): ImportSource =>
    readCalendarSource(decodeCalendar(bytes), context.services.clock.now(), t('importReview.untitled'));
  return readPickedFile(context, MAX_CALENDAR_MEGABYTES, parseBytes, getFile);
}

export function createImportActions(context: StoreContext, persistence: Persistence): ImportActions {
  const { store, services, updateTables, logError } = context;

  return {
    pickCalendar: () => readCalendarFile(context),

    async readClipboard() {
      try {
        return await services.incoming.readClipboard();
      } catch (error) {
        logError('readClipboard', error);
        return '';
      }
    },

    readList(text) {
      const { tables, formatter } = store.getState();
      const options = {
        now: services.clock.now(),
        subjects: listActiveSubjects(tables.subjects),
        dayFirst: formatter.isDayFirst(),
      };
      try {
        return { status: 'read', content: readListSource(text, options, t('importReview.untitled')) };
      } catch (error) {
        return toFailure(context, 'readList', error);
      }
    },

    importDeadlines(review, selection) {
      const { itemIds, deletedIds } = selection;
      const message = [
        itemIds.size > 0 && t('importReview.imported', { count: itemIds.size }),
        deletedIds.length > 0 && t('importReview.deleted', { count: deletedIds.length }),
      ]
        .filter(Boolean)
        .join(', ');
      const isSaved = updateTables(
        (tables, write) => applyImport(tables, review, selection, SUBJECT_COLORS, write),
        message === '' ? undefined : { message },
      );
      persistence.requestCopy();
      return isSaved;
    },
  };
}
