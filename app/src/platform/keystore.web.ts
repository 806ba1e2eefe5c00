import type {Keystore} from '../types/services';

const key = 'warehouse-field-sales.app.session';

/** A browser has no keystore. Session storage ends with the tab. */
export const keystore: Keystore = {
  async read(): Promise<string | null> {
    return sessionStorage.getItem(key);
  },

  async write(secret: string): Promise<void> {
    sessionStorage.setItem(key, secret);
  },

  async clear(): Promise<void> {
    sessionStorage.removeItem(key);
  },
};
