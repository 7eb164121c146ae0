import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { deleteCacheDirectory, deleteIfExists } from '../files/deviceFileSystem';
import type { PhotoService } from './PhotoService';

const MAX_PHOTO_WIDTH = 1440;
const JPEG_QUALITY = 0.85;
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'backgrounds');
}

export const devicePhotos: PhotoService = {
  async pickPhoto() {
    const result = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    const asset = result.assets?.[0];
    return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
  },

  async saveCroppedPhoto(photo, crop) {
    const image = await ImageManipulator.manipulate(photo.uri)
      .crop(crop)
      .resize({ width: Math.min(crop.width, MAX_PHOTO_WIDTH) })
      .renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

    // The manipulator writes to the cache, which the system may empty.
    const directory = getPhotoDirectory();
    directory.create({ idempotent: true });
    const file = new File(uri);
    await file.move(directory);
    CACHE_DIRECTORY_NAMES.forEach(deleteCacheDirectory);
    return file.name;
  },

  async getPhotoUri(fileName) {
    const file = new File(getPhotoDirectory(), fileName);
    return file.exists ? file.uri : null;
  },

  deletePhoto: async (fileName) => deleteIfExists(new File(getPhotoDirectory(), fileName)),

  async deletePhotosExcept(fileNames) {
    CACHE_DIRECTORY_NAMES.forEach(deleteCacheDirectory);
    const directory = getPhotoDirectory();
    if (!directory.exists) return;
    for (const entry of directory.list()) {
      if (!fileNames.includes(entry.name)) entry.delete();
    }
  },
};
