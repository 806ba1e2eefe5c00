import {can, type Permission, type Viewer} from './permissions';
import type {PushPrefs} from './schemas';

export type NotificationKind = keyof PushPrefs;

const AUDIENCES: Record<NotificationKind, Permission[]> = {
  new_order: ['orders'],
  low_stock: ['lookup'],
  due: ['finance', 'dashboard'],
};

export const NOTIFICATION_KINDS = Object.keys(AUDIENCES) as NotificationKind[];

/** Whether the user may open what a notification of this kind leads to. */
export function mayBeNotified(
  viewer: Pick<Viewer, 'permissions'>,
  kind: NotificationKind,
): boolean {
  return can(viewer, ...AUDIENCES[kind]);
}
