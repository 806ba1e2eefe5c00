import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../types/services';

// Two databases, so that a full or damaged cache cannot block the queue.
export const queueStorage: KeyValueStorage = createAsyncStorage('queue');
export const cacheStorage: KeyValueStorage = createAsyncStorage('cache');
