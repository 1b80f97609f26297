import { launchImageLibraryAsync } from 'expo-image-picker';
import { deviceAlbum } from '../device/deviceAlbum';

// The mock has no permission function, so requesting access to the library would throw.
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const launchPicker = jest.mocked(launchImageLibraryAsync);

beforeEach(() => launchPicker.mockResolvedValue({ canceled: true, assets: null }));

test('returns the copies that the picker made', async () => {
  const photo = { uri: 'file:///cache/ImagePicker/1.heic', mimeType: 'image/heic' };
  launchPicker.mockResolvedValue({ canceled: false, assets: [{ ...photo, width: 4, height: 3 }] });

  expect(await deviceAlbum.pickPhotos(1)).toEqual([photo]);
});

test('returns no photo when the user cancels', async () => {
  expect(await deviceAlbum.pickPhotos(1)).toEqual([]);
});

test.each([
  { selectionLimit: 1, allowsMultipleSelection: false },
  { selectionLimit: 9, allowsMultipleSelection: true, orderedSelection: true },
])('limits the selection to $selectionLimit', async (expectedOptions) => {
  await deviceAlbum.pickPhotos(expectedOptions.selectionLimit);

  expect(launchPicker).toHaveBeenLastCalledWith(expect.objectContaining(expectedOptions));
});
