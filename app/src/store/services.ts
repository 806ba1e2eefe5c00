import {showToast} from '../components/ui/Toasts';
import {keystore} from '../platform/keystore';
import {openSocket} from '../platform/socket';
import {cacheStorage, queueStorage} from '../platform/storage';
import {onWake} from '../platform/wake';
import type {Services} from '../types/services';

export const services: Services = {
  queueStorage,
  cacheStorage,
  keystore,
  fetch: (url, init) => fetch(url, init),
  openSocket,
  onWake,
  toast: showToast,
};
