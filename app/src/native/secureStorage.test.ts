import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keychainStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('returns null for a missing key', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keychainStorage.getItem('deviceId')).toBeNull();
});

it('returns a stored value', async () => {
  getGenericPassword.mockResolvedValue({ username: 'deviceId', password: 'A1' });

  expect(await keychainStorage.getItem('deviceId')).toBe('A1');
});

it('stores each key as its own service, for this device only', async () => {
  setGenericPassword.mockResolvedValue({ service: 'deviceId' });

  await keychainStorage.setItem('deviceId', 'A1');

  expect(setGenericPassword).toHaveBeenCalledWith('deviceId', 'A1', {
    service: 'deviceId',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain refuses a write', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychainStorage.setItem('deviceId', 'A1')).rejects.toThrow('Keychain write failed');
});
