import { deleteRows } from '@/domain/deletion';
import {
  type BackgroundSource,
  listPhotos,
  MAX_PHOTO_COUNT,
  selectBackground,
} from '@/domain/focus/backgrounds';
import type { CropRect } from '@/domain/focus/crop';
import { t } from '@/locales/i18n';
import type { PickedPhoto } from '@/services/photos/PhotoService';

import type { StoreContext } from '../context';

export interface BackgroundActions {
  selectBackground(source: BackgroundSource): void;
  pickPhoto(): Promise<PickedPhoto | null>;
  /** Resolves to whether the photo was added. */
  addPhoto(photo: PickedPhoto, crop: CropRect): Promise<boolean>;
  removePhoto(id: string, name: string): void;
}

export function createBackgroundActions({
  store,
  services: { photos },
  updateTables,
  showNotice,
  logError,
}: StoreContext): BackgroundActions {
  function setBackground(source: BackgroundSource): void {
    updateTables(({ backgrounds }, { createId }) => ({
      backgrounds: selectBackground(backgrounds, source, createId),
    }));
  }

  function reportPhotoFailure(operation: string, error: unknown): void {
    logError(operation, error);
    showNotice(t('notice.photoFailed'));
  }

  return {
    selectBackground: setBackground,

    async pickPhoto() {
      try {
        return await photos.pickPhoto();
      } catch (error) {
        reportPhotoFailure('pickPhoto', error);
        return null;
      }
    },

    async addPhoto(photo, crop) {
      if (listPhotos(store.getState().tables.backgrounds).length >= MAX_PHOTO_COUNT) return false;
      try {
        setBackground({ kind: 'photo', ref: await photos.saveCroppedPhoto(photo, crop) });
        return true;
      } catch (error) {
        reportPhotoFailure('addPhoto', error);
        return false;
      }
    },

    removePhoto: (id, name) =>
      updateTables((tables) => deleteRows(tables, 'backgrounds', [id]), { deletedName: name }),
  };
}
