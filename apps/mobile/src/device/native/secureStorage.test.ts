import { getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(async ({ service }) => service === 'session' && { password: 'token' }),
  setGenericPassword: jest.fn(async () => ({ service: 'session' })),
  resetGenericPassword: jest.fn(),
}));

it('reads a stored value', async () => {
  expect(await secureStorage.getItem('session')).toBe('token');
});

it('reads null for an unknown key', async () => {
  expect(await secureStorage.getItem('unknown')).toBeNull();
});

it('rejects, and does not report an empty store, when the keychain is unreadable', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('Keychain is locked'));

  await expect(secureStorage.getItem('session')).rejects.toThrow('Keychain is locked');
});

it('binds a value to this phone', async () => {
  await secureStorage.setItem('session', 'token');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain refuses a value', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(secureStorage.setItem('session', 'token')).rejects.toThrow('key session');
});

it('removes only the given key', async () => {
  await secureStorage.removeItem('session');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'session' });
});
