import * as Keychain from 'react-native-keychain';
import {secureStorage} from '../../src/device/native/secureStorage';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only'},
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'no prompt'},
    getGenericPassword: jest.fn(
      async ({service}) => entries.get(service) ?? false,
    ),
    setGenericPassword: jest.fn(async (username, password, {service}) => {
      entries.set(service, {username, password});
      return {service};
    }),
    resetGenericPassword: async ({service}) => entries.delete(service),
    getAllGenericPasswordServices: async () => [...entries.keys()],
  };
});

const saved = () => Promise.all(['token', 'passes'].map(secureStorage.getItem));

beforeEach(async () => {
  await secureStorage.setItem('token', 'secret');
  await secureStorage.setItem('passes', '[]');
});

test('each key is an entry of its own', async () => {
  expect(await saved()).toEqual(['secret', '[]']);
  await secureStorage.removeItem('token');
  expect(await saved()).toEqual([null, '[]']);
});

test('clearing removes every entry', async () => {
  await secureStorage.clear();
  expect(await saved()).toEqual([null, null]);
});

test('secrets stay on this phone and raise no prompt', () => {
  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('token', 'secret', {
    service: 'token',
    accessible: 'this device only',
    storage: 'no prompt',
  });
});

test('an unavailable keychain is not mistaken for an empty one', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce(
    new Error('Keystore locked'),
  );
  await expect(secureStorage.getItem('token')).rejects.toThrow(
    'Keystore locked',
  );
});

test('a save that the keychain declines is a failure', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);
  await expect(secureStorage.setItem('token', 'new')).rejects.toThrow(
    'did not save token',
  );
});
