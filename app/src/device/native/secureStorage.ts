import * as Keychain from 'react-native-keychain';
import type {KeyValueStore} from '../storage';

async function removeItem(service: string) {
  await Keychain.resetGenericPassword({service});
}

export const secureStorage: KeyValueStore = {
  async getItem(service) {
    const entry = await Keychain.getGenericPassword({service});
    return entry ? entry.password : null;
  },

  async setItem(service, value) {
    const saved = await Keychain.setGenericPassword(service, value, {
      service,
      // Never restored to another phone, and read without a prompt of its own.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) {
      throw new Error(`The keychain did not save ${service}`);
    }
  },

  removeItem,

  async clear() {
    const services = await Keychain.getAllGenericPasswordServices();
    await Promise.all(services.map(removeItem));
  },
};
