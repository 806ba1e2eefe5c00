import type {OrderMessage} from '@wfs/domain';
import {CHANNEL} from '../db/database';
import {prepared} from '../db/prepared';
import type {Db} from '../db/tables';
import type {Notification} from '../notifications/audience';

export type LiveEvent =
  /** To those who may see the order. `drivers` also holds one who has just lost it. */
  | {kind: 'order'; drivers: (string | null)[]; message: OrderMessage}
  /** To those who want its kind. */
  | {kind: 'notification'; notification: Notification}
  /** The user's record changed, or one of their tokens was revoked. */
  | {kind: 'account'; user_id: string}
  /** The change feed has more. An order event says so too. */
  | {kind: 'changes'};

export type CompanyEvent = LiveEvent & {company_id: string};

const notify = prepared(
  `select pg_notify('${CHANNEL}', payload) from unnest($1::text[]) payload`,
);

/** The events reach every server process when, and only if, the transaction commits. */
export async function publish(
  db: Db,
  companyId: string,
  events: readonly LiveEvent[],
): Promise<void> {
  if (events.length > 0) {
    await notify(db, [
      events.map(event => JSON.stringify({...event, company_id: companyId})),
    ]);
  }
}
