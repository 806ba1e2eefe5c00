import {
  can,
  type NotificationMessage,
  type Permission,
  type User,
} from '@wfs/domain';
import type {NotificationRow} from '../db/fieldTables';

export type Kind = NotificationMessage['kind'];

type Recipient = Pick<User, 'permissions' | 'push_prefs'>;

const AUDIENCES: Record<Kind, Permission[]> = {
  new_order: ['orders'],
  low_stock: ['lookup'],
  due: ['finance', 'dashboard'],
};

export const KINDS = Object.keys(AUDIENCES) as Kind[];

export function wants(user: Recipient, kind: Kind): boolean {
  return user.push_prefs[kind] && can(user, ...AUDIENCES[kind]);
}

export function messageFor(
  user: Recipient,
  {id, kind, target_id, title, body, amount}: NotificationRow,
): NotificationMessage {
  return {
    type: 'notification',
    id,
    kind,
    target_id,
    title,
    body: amount && can(user, 'view_finance') ? `${body}: ${amount}` : body,
  };
}
