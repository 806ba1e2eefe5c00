import type {NotificationMessage} from '@wfs/domain';

export type PushEvent = Omit<NotificationMessage, 'type'>;

/** How notifications reach the app. A push vendor would be one more version of it. */
export interface PushChannel {
  /** Resolves to this device's token. */
  register(): Promise<string>;
  /** A notification came while the app was running. */
  onMessage(listener: (event: PushEvent) => void): void;
  /** The user tapped a notification. `count` is how many of its kind it stood for. */
  onOpen(listener: (event: PushEvent & {count?: number}) => void): void;
}
