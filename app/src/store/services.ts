import {showToast} from '../components/ui/Toasts';
import {socketChannel} from '../features/notifications/socketChannel';
import {devicePlatform} from '../platform/device';
import {keystore} from '../platform/keystore';
import {photoFiles} from '../platform/photoFiles';
import {openSocket} from '../platform/socket';
import {cacheStorage, queueStorage} from '../platform/storage';
import {onWake} from '../platform/wake';
import type {Services} from '../types/services';

export const services: Services = {
  queueStorage,
  cacheStorage,
  keystore,
  photoFiles,
  fetch: (url, init) => fetch(url, init),
  openSocket,
  onWake,
  pushChannel: socketChannel,
  devicePlatform,
  toast: showToast,
};
