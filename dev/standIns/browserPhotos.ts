import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { PhotoService } from '@/services/photos/PhotoService';

import { chooseFile } from './chooseFile';

const photoStore = createStore('preview-photos', 'photos');

async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return image;
}

export const browserPhotos: PhotoService = {
  async pickPhoto() {
    const file = await chooseFile('image/*');
    if (!file) return null;
    const { src, naturalWidth, naturalHeight } = await loadImage(URL.createObjectURL(file));
    return { uri: src, width: naturalWidth, height: naturalHeight };
  },
  async saveCroppedPhoto(photo, crop) {
    const canvas = new OffscreenCanvas(crop.width, crop.height);
    canvas.getContext('2d')?.drawImage(await loadImage(photo.uri), -crop.originX, -crop.originY);
    const fileName = `${crypto.randomUUID()}.jpg`;
    await set(fileName, await canvas.convertToBlob({ type: 'image/jpeg' }), photoStore);
    return fileName;
  },
  async getPhotoUri(fileName) {
    const blob = await get<Blob>(fileName, photoStore);
    return blob ? URL.createObjectURL(blob) : null;
  },
  deletePhoto: (fileName) => del(fileName, photoStore),

  async deletePhotosExcept(fileNames) {
    const storedNames = await keys<string>(photoStore);
    await delMany(
      storedNames.filter((name) => !fileNames.includes(name)),
      photoStore,
    );
  },
};
