import type { CropRect, Size } from '@/domain/focus/crop';

export interface PickedPhoto extends Size {
  uri: string;
}

export interface PhotoService {
  /** Resolves to null if the picker is cancelled. */
  pickPhoto(): Promise<PickedPhoto | null>;
  /** Resolves to a file name rather than a path, because the iOS container path changes with updates. */
  saveCroppedPhoto(photo: PickedPhoto, crop: CropRect): Promise<string>;
  /** Resolves to null if the file is missing. */
  getPhotoUri(fileName: string): Promise<string | null>;
  deletePhoto(fileName: string): Promise<void>;
  /** Also deletes a picked photo that has not been saved. */
  deletePhotosExcept(fileNames: string[]): Promise<void>;
}
