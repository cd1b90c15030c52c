import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { createTestCorePlatform } from '@retail/core/test/testShop';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import { createNativeFilePicker } from './filePicker';
import { fromFileUri, toFileUri } from './fileUri';

jest.mock('@react-native-documents/picker', () => require('../../test/support/documentPickerMock'));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: async () => ({ width: 4, height: 3 }), createBlankImageAsync: jest.fn() },
}));

let platform;
let filePicker;

beforeEach(() => {
  platform = createTestCorePlatform();
  filePicker = createNativeFilePicker(platform);
});

async function createFileUri(name, ...bytes) {
  const path = `${platform.dataDirectory}/${name}`;
  await platform.files.writeFile(path, Uint8Array.from(bytes));
  return toFileUri(path);
}

it('returns a content URI as a local file with its name and size', async () => {
  pick.mockResolvedValue([{ uri: 'content://downloads/1', name: 'الأصناف.xlsx', size: null }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: await createFileUri('local copy', 1, 2) }]);

  const file = await filePicker.pickDocument('any');

  expect(file).toMatchObject({ name: 'الأصناف.xlsx', sizeBytes: 2 });
  expect(await platform.files.readFile(file.path)).toEqual(Uint8Array.of(1, 2));
});

it('returns no document after cancellation', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickDocument('pdf')).toBeNull();
});

it('rejects any other picker error', async () => {
  pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(filePicker.pickDocument('pdf')).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
});

it('rejects a document that cannot be copied', async () => {
  pick.mockResolvedValue([{ uri: 'content://drive/1', name: 'a.pdf' }]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'Not downloaded' }]);

  await expect(filePicker.pickDocument('pdf')).rejects.toThrow('Not downloaded');
});

it('bounds both sides of a photo', async () => {
  launchCamera.mockResolvedValue({ assets: [{ uri: await createFileUri('a.jpg', 1), type: 'image/jpg' }] });

  await filePicker.takePhoto({ maxSidePixels: 900 });

  expect(launchCamera).toHaveBeenLastCalledWith({ mediaType: 'photo', maxWidth: 900, maxHeight: 900, quality: 0.8 });
});

it('returns no photo after cancellation', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await filePicker.takePhoto({ maxSidePixels: 900 })).toBeNull();
});

it('rejects when there is no camera', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(filePicker.takePhoto({ maxSidePixels: 900 })).rejects.toThrow('camera_unavailable');
});

it('drops the images beyond the limit', async () => {
  const uris = [await createFileUri('a.jpg', 1), await createFileUri('b.jpg', 1, 2)];
  launchImageLibrary.mockResolvedValue({ assets: uris.map((uri) => ({ uri, type: 'image/jpeg' })) });

  expect(await filePicker.pickImages({ maxCount: 1, maxSidePixels: 900 })).toMatchObject([{ sizeBytes: 1 }]);
});

it('returns the JPEG conversion of a PNG', async () => {
  const jpegPath = fromFileUri(await createFileUri('converted.jpg', 0xff));
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: await createFileUri('a.png', 0x89), type: 'image/png' }] });
  Images.createBlankImageAsync.mockResolvedValue({
    renderIntoAsync: async () => ({ saveToTemporaryFileAsync: async () => jpegPath }),
  });

  const [image] = await filePicker.pickImages({ maxCount: 1, maxSidePixels: 900 });

  expect(await platform.files.readFile(image.path)).toEqual(Uint8Array.of(0xff));
});
