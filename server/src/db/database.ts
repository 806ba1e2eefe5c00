import type {Db} from './tables';

/** The one NOTIFY channel, which carries events between server processes. */
export const CHANNEL = 'wfs_events';

export interface Listener {
  onPayload: (payload: string) => void;
  /** What is sent while not listening is lost. */
  onListening: (listening: boolean) => void;
}

export interface Subscription {
  /** Resolves once the listener has had everything committed so far. */
  caughtUp: () => Promise<void>;
  stop: () => Promise<void>;
}

export interface Database {
  db: Db;
  listen: (listener: Listener) => Promise<Subscription>;
  close: () => Promise<void>;
}
