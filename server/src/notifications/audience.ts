import {
  can,
  mayBeNotified,
  type NotificationKind,
  type NotificationMessage,
  type User,
} from '@wfs/domain';
import type {LiveClient} from '../live/hub';

export interface Notification extends Omit<NotificationMessage, 'type'> {
  /** Formatted money, kept apart from `body` because it needs `view_finance`. */
  amount: string | null;
}

type Recipient = Pick<User, 'permissions' | 'push_prefs'>;

export function wants(user: Recipient, kind: NotificationKind): boolean {
  return user.push_prefs[kind] && mayBeNotified(user, kind);
}

/** Sends it by the user's permissions and toggles as they are now. */
export function offer(
  {actor, send}: LiveClient,
  {id, kind, target_id, title, body, amount}: Notification,
): void {
  if (wants(actor, kind)) {
    const shown =
      amount && can(actor, 'view_finance') ? `${body}: ${amount}` : body;
    send({type: 'notification', id, kind, target_id, title, body: shown});
  }
}
