import type {NotificationKind} from '@wfs/domain';
import {randomUUID} from 'node:crypto';
import {insertRows} from '../db/rows';
import type {Db} from '../db/tables';
import {publish} from '../live/events';
import {wants, type Notification} from './audience';

type Notice = Pick<Notification, 'target_id' | 'title' | 'body'> & {
  amount?: string;
};

/** Past this many at once, as in an import, one notification stands for the rest. */
const MOST_AT_ONCE = 50;

const PLURALS: Record<NotificationKind, string> = {
  new_order: 'new orders',
  low_stock: 'products low on stock',
  due: 'payments due soon',
};

function condense(
  kind: NotificationKind,
  notices: readonly Notice[],
): readonly Notice[] {
  const [first, ...others] = notices.slice(MOST_AT_ONCE - 1);
  if (!first || others.length === 0) {
    return notices;
  }
  const summary = {
    target_id: first.target_id,
    title: `${others.length + 1} more ${PLURALS[kind]}`,
    body: `${first.body}, and others`,
  };
  return [...notices.slice(0, MOST_AT_ONCE - 1), summary];
}

/** Keeps the notices for each user who wants them, and sends them once the transaction commits. */
export async function raise(
  {db, at}: {db: Db; at: string},
  companyId: string,
  kind: NotificationKind,
  notices: readonly Notice[],
): Promise<void> {
  if (notices.length === 0) {
    return;
  }
  const staff = await db
    .selectFrom('users')
    .select(['id', 'permissions', 'push_prefs'])
    .where('company_id', '=', companyId)
    .where('active', '=', true)
    .execute();
  const audience = staff.filter(user => wants(user, kind));
  const notifications = condense(kind, notices).map(notice => ({
    amount: null,
    ...notice,
    id: randomUUID(),
    kind,
  }));

  await insertRows(
    db,
    'notifications',
    notifications.flatMap(notification =>
      audience.map(user => ({
        ...notification,
        company_id: companyId,
        user_id: user.id,
        created_at: at,
      })),
    ),
  );
  await publish(
    db,
    companyId,
    notifications.map(notification => ({kind: 'notification', notification})),
  );
}
