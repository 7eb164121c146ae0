import { listPhotos } from '@/domain/focus/backgrounds';

import type { StoreContext } from './context';
import type { PlannerState } from './state';

function listReferencedFileNames({ tables, undoStack }: PlannerState): string[] {
  const restorableTables = undoStack.flatMap(({ changes }) => changes.map(({ before }) => before));
  const photos = [tables, ...restorableTables].flatMap(({ backgrounds }) => listPhotos(backgrounds));
  return [...new Set(photos.map((photo) => photo.ref))];
}

/** Follows the store: deletes a photo's file once neither a row nor an undo can refer to it. */
export function cleanUpPhotos({ store, services: { photos }, logError }: StoreContext): void {
  const logFailure = (error: unknown): void => logError('cleanUpPhotos', error);

  store.subscribe((state, previous) => {
    if (state.tables.backgrounds === previous.tables.backgrounds && state.undoStack === previous.undoStack)
      return;
    const fileNames = listReferencedFileNames(state);
    // The previous process may have ended before its undo timeout.
    if (previous.status === 'loading') photos.deletePhotosExcept(fileNames).catch(logFailure);
    for (const fileName of listReferencedFileNames(previous)) {
      if (!fileNames.includes(fileName)) photos.deletePhoto(fileName).catch(logFailure);
    }
  });
}
