import { saveDocuments } from '@react-native-documents/picker';
import { createTestCorePlatform } from '@retail/core/test/testShop';
import Share from 'react-native-share';
import { fromFileUri } from './fileUri';
import { createNativeSharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => require('../../test/support/documentPickerMock'));

const file = { path: '/cache/خصم 5% #1.csv', mimeType: 'text/csv' };
let platform;
let sharing;

beforeEach(() => {
  platform = createTestCorePlatform();
  sharing = createNativeSharing(platform);
});

it.each([true, false])('reports the outcome of the share sheet: success=%s', async (success) => {
  Share.open.mockResolvedValue({ success, message: '' });

  expect(await sharing.shareText('Your balance')).toBe(success);
  expect(Share.open).toHaveBeenLastCalledWith({ message: 'Your balance', failOnCancel: false });
});

it('shares a persistent file as a temporary copy', async () => {
  const path = `${platform.files.persistentDirectory}/shop.backup`;
  await platform.files.writeFile(path, Uint8Array.of(7));
  Share.open.mockResolvedValue({ success: true, message: '' });

  await sharing.shareFile({ path, mimeType: 'application/octet-stream' });

  const sharedPath = fromFileUri(Share.open.mock.lastCall[0].url);
  expect(sharedPath).toContain(platform.files.temporaryDirectory);
  expect(await platform.files.readFile(sharedPath)).toEqual(Uint8Array.of(7));
});

it('saves a copy from a percent-encoded URI', async () => {
  saveDocuments.mockResolvedValue([{ uri: 'content://downloads/1', name: null, error: null }]);

  expect(await sharing.saveFile(file)).toBe(true);
  expect(saveDocuments).toHaveBeenLastCalledWith({
    sourceUris: ['file:///cache/%D8%AE%D8%B5%D9%85%205%25%20%231.csv'],
    fileName: 'خصم 5% #1.csv',
    mimeType: 'text/csv',
    copy: true,
  });
});

it('reports a cancelled save', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await sharing.saveFile(file)).toBe(false);
});

it('rejects when the chosen location cannot be written', async () => {
  saveDocuments.mockResolvedValue([{ uri: 'content://downloads/1', name: null, error: 'No space left' }]);

  await expect(sharing.saveFile(file)).rejects.toThrow('No space left');
});
