import localStorageBackend, {
  createAsyncStorage,
} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../types/services';

/** localStorage is written synchronously, so a reload cannot lose a tap. */
export const queueStorage: KeyValueStorage = localStorageBackend;

/** IndexedDB, which has room for a catalogue. */
export const cacheStorage: KeyValueStorage = createAsyncStorage('cache');
