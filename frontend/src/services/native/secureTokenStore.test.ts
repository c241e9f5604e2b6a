import * as SecureStore from 'expo-secure-store';
import { secureTokenStore } from './secureTokenStore';

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(async (key: string) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key: string, value: string) => void values.set(key, value)),
    deleteItemAsync: jest.fn(async (key: string) => void values.delete(key)),
  };
});

it('loads the saved token', async () => {
  await secureTokenStore.saveToken('token-1');

  expect(await secureTokenStore.loadToken()).toBe('token-1');
});

it('loads null after the token is deleted', async () => {
  await secureTokenStore.saveToken('token-1');
  await secureTokenStore.deleteToken();

  expect(await secureTokenStore.loadToken()).toBeNull();
});

it('loads null when the stored value cannot be decrypted', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt the value'));

  expect(await secureTokenStore.loadToken()).toBeNull();
});

it('keeps the token readable while the phone is locked', async () => {
  await secureTokenStore.saveToken('token-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token-1', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
