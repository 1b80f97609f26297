import { File, Paths } from 'expo-file-system';
import { devicePageImages } from '../device/devicePageImages';
import { FakeImageManipulator } from './FakeImageManipulator';

const PHOTO = { uri: 'file:///cache/Camera/1.jpg' };

let mockManipulator: FakeImageManipulator;

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: (uri: string) => mockManipulator.manipulate(uri) },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

beforeEach(() => {
  mockManipulator = new FakeImageManipulator();
  mockManipulator.uprightSizes.set(PHOTO.uri, { width: 3024, height: 4032 });
});

function createCacheFile(directoryName: string) {
  const file = new File(Paths.cache, directoryName, 'image.jpg');
  file.create({ intermediates: true, overwrite: true });
  return file;
}

test.each([
  { size: { width: 3024, height: 4032 }, expectedSize: { width: 1200, height: 1600 } },
  { size: { width: 4000, height: 1001 }, expectedSize: { width: 1600, height: 400 } },
  { size: { width: 9000, height: 2 }, expectedSize: { width: 1600, height: 1 } },
  { size: { width: 640, height: 480 }, expectedSize: { width: 640, height: 480 } },
])('fits a photo of $size.width by $size.height within 1600 px', async ({ size, expectedSize }) => {
  mockManipulator.uprightSizes.set(PHOTO.uri, size);

  expect(await devicePageImages.createPageImage(PHOTO)).toMatchObject(expectedSize);
});

test('keeps the format of a PNG, which may be transparent', async () => {
  const { uri } = await devicePageImages.createPageImage({ ...PHOTO, mimeType: 'image/png' });

  expect(uri).toMatch(/\.png$/);
});

test('releases every decoded bitmap', async () => {
  await devicePageImages.createPageImage(PHOTO);

  expect(mockManipulator.unreleasedObjects.size).toBe(0);
});

test('rejects a photo that cannot be decoded', async () => {
  await expect(devicePageImages.createPageImage({ uri: 'file:///a.jpg' })).rejects.toThrow('load');
});

test('deleting an image twice is not an error', async () => {
  const file = createCacheFile('Camera');

  await devicePageImages.deleteImage(file.uri);
  await devicePageImages.deleteImage(file.uri);

  expect(file.exists).toBe(false);
});

test('deleteAllImages deletes the files of the three libraries and no others', async () => {
  const files = ['Camera', 'ImagePicker', 'ImageManipulator', 'Fonts'].map(createCacheFile);

  await devicePageImages.deleteAllImages();

  expect(files.map(({ exists }) => exists)).toEqual([false, false, false, true]);
});

test('deleteAllImages succeeds if the directories do not exist', async () => {
  await devicePageImages.deleteAllImages();

  await expect(devicePageImages.deleteAllImages()).resolves.toBeUndefined();
});
