import { ImageManipulator } from 'expo-image-manipulator';

import { devicePhotos } from '@/services/photos/devicePhotos';

import { entries } from '../support/expoFileSystemMock';

jest.mock('expo-file-system', () => require('../support/expoFileSystemMock'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const CROP = { originX: 10, originY: 0, width: 1500, height: 3000 };

async function savePhoto(cacheFileName) {
  const uri = `cache/ImageManipulator/${cacheFileName}`;
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ saveAsync: async () => ({ uri }) }),
  };
  entries.set(uri, 'pixels');
  ImageManipulator.manipulate.mockReturnValueOnce(context);
  return { context, fileName: await devicePhotos.saveCroppedPhoto({ uri: 'picked.jpg' }, CROP) };
}

beforeEach(() => entries.clear());

test('a photo is cropped and scaled down', async () => {
  const { context } = await savePhoto('first.jpg');
  expect([...context.crop.mock.calls, ...context.resize.mock.calls]).toEqual([[CROP], [{ width: 1440 }]]);
});

test('a photo moves out of the cache and is known by its file name', async () => {
  const { fileName } = await savePhoto('first.jpg');
  expect([fileName, await devicePhotos.getPhotoUri(fileName)]).toEqual([
    'first.jpg',
    'documents/backgrounds/first.jpg',
  ]);
});

test('a missing photo has no URI', async () => {
  expect(await devicePhotos.getPhotoUri('missing.jpg')).toBeNull();
});

test('only the listed photos are kept', async () => {
  await savePhoto('first.jpg');
  await savePhoto('second.jpg');
  await devicePhotos.deletePhotosExcept(['second.jpg']);
  expect([...entries.keys()]).toEqual(['documents/backgrounds', 'documents/backgrounds/second.jpg']);
});
