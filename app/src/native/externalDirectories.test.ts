import { pickDirectory } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { pickExternalDirectory } from './externalDirectories';

jest.mock('@react-native-documents/picker', () => require('../../test/support/documentPickerMock'));

const ANDROID_STORAGE_URI = 'content://com.android.externalstorage.documents/tree/primary%3ADocuments%2FShop';
const ANDROID_CLOUD_URI = 'content://org.nextcloud.documents/tree/5f2a%2F17';
const IOS_ROOT_URI = 'file:///private/var/mobile';

afterEach(() => void jest.restoreAllMocks());

it.each([
  {
    os: 'android',
    uri: ANDROID_STORAGE_URI,
    expected: { bookmark: ANDROID_STORAGE_URI, name: 'Shop', isRemote: false },
  },
  { os: 'android', uri: ANDROID_CLOUD_URI, expected: { bookmark: ANDROID_CLOUD_URI, name: '', isRemote: true } },
  {
    os: 'ios',
    uri: `${IOS_ROOT_URI}/Library/Mobile%20Documents/com~apple~CloudDocs/%D9%86%D8%B3%D8%AE/`,
    expected: { bookmark: 'Ym9vaw==', name: 'نسخ', isRemote: true },
  },
  {
    os: 'ios',
    uri: `${IOS_ROOT_URI}/Containers/Shared/AppGroup/1A/File%20Provider%20Storage/`,
    expected: { bookmark: 'Ym9vaw==', name: '', isRemote: false },
  },
])('describes $uri', async ({ os, uri, expected }) => {
  jest.replaceProperty(Platform, 'OS', os);
  pickDirectory.mockResolvedValueOnce({ uri, bookmarkStatus: 'success', bookmark: 'Ym9vaw==' });

  expect(await pickExternalDirectory()).toEqual(expected);
  expect(pickDirectory).toHaveBeenLastCalledWith({ requestLongTermAccess: true });
});

it('resolves to null when the user cancels', async () => {
  pickDirectory.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await pickExternalDirectory()).toBeNull();
});

it('refuses a directory without lasting access', async () => {
  pickDirectory.mockResolvedValueOnce({ uri: ANDROID_STORAGE_URI, bookmarkStatus: 'error', bookmarkError: 'Denied' });

  await expect(pickExternalDirectory()).rejects.toMatchObject({ code: 'backupDirectoryUnavailable' });
});
