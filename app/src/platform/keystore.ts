import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {Keystore} from '../types/services';

const service = 'com.warehousefieldsales.session';

export const keystore: Keystore = {
  async read(): Promise<string | null> {
    const entry = await getGenericPassword({service});
    return entry ? entry.password : null;
  },

  async write(secret: string): Promise<void> {
    const stored = await setGenericPassword('session', secret, {
      service,
      // Never in a backup or on another device, and read without a prompt.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Error('The keystore refused the session');
    }
  },

  async clear(): Promise<void> {
    await resetGenericPassword({service});
  },
};
