import {randomUUID} from 'node:crypto';
import type {NotificationRow} from '../db/fieldTables';
import {insertRows} from '../db/rows';
import type {Db} from '../db/tables';
import {publish} from '../live/events';
import {messageFor, wants, type Kind} from './audience';

export type Notice = Pick<NotificationRow, 'target_id' | 'title' | 'body'> & {
  amount?: string;
};

/** Past this many at once, as in an import, one notification stands for the rest. */
const MOST_AT_ONCE = 20;

const PLURALS: Record<Kind, string> = {
  new_order: 'new orders',
  low_stock: 'products low on stock',
  due: 'payments due soon',
};

function condense(kind: Kind, notices: readonly Notice[]): readonly Notice[] {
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
  kind: Kind,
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
  const copies = condense(kind, notices).flatMap(notice =>
    audience.map(user => ({
      user,
      row: {
        ...notice,
        amount: notice.amount ?? null,
        company_id: companyId,
        user_id: user.id,
        id: randomUUID(),
        kind,
        created_at: at,
      },
    })),
  );

  await insertRows(
    db,
    'notifications',
    copies.map(copy => copy.row),
  );
  await publish(
    db,
    companyId,
    copies.map(({user, row}) => ({
      kind: 'user',
      user_id: user.id,
      message: messageFor(user, row),
    })),
  );
}
