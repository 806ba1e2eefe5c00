import type {OrderStatus} from '../orders/status';
import type {PushPrefs} from './auth';
import type {LineReadiness} from './orders';

/** With `lines`, they are all that this version changed. Without, fetch the order. */
export interface OrderMessage {
  type: 'order';
  order_id: string;
  version: number;
  status: OrderStatus;
  lines?: LineReadiness[];
}

export interface NotificationMessage {
  type: 'notification';
  id: string;
  kind: keyof PushPrefs;
  target_id: string;
  title: string;
  body: string;
}

export type ServerMessage =
  | {type: 'hello'}
  | {type: 'pong'}
  /** The user's own record changed: fetch `/me`. */
  | {type: 'profile'}
  /** To users with `office`: the change feed has more. */
  | {type: 'changes'}
  | OrderMessage
  | NotificationMessage;

export type ClientMessage =
  | {token: string}
  | {type: 'ping'}
  /** The app has had these notifications, so the server can drop them. */
  | {type: 'received'; ids: string[]};
