import type {PhotoFiles} from './photos';
import type {SessionScope} from '../features/session/scope';
import type {PushChannel} from './push';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Holds one secret, the session. */
export interface Keystore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface SocketListener {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

export interface Notice {
  level: 'success' | 'info' | 'error';
  title: string;
  detail?: string;
}

/** All that `features/` needs from the outside, so that it also runs without a phone. */
export interface Services {
  /** Unsent work and preferences. They outlive a sign-out. */
  queueStorage: KeyValueStorage;
  /** Copies of the server's data. */
  cacheStorage: KeyValueStorage;
  keystore: Keystore;
  photoFiles: PhotoFiles;
  fetch(
    url: string,
    init: RequestInit,
  ): Promise<Pick<Response, 'status' | 'text'>>;
  openSocket(url: string, listener: SocketListener): Socket;
  onWake(listener: () => void): () => void;
  pushChannel(scope: SessionScope): PushChannel;
  devicePlatform(): string;
  toast(notice: Notice): void;
}
