import type {OfficeCollection} from '@wfs/domain';
import type {Write} from '../context';
import {insertRows} from '../db/rows';
import {publish, type LiveEvent} from '../live/events';

export interface Change {
  collection: OfficeCollection;
  id: string;
  action: string;
  former_driver_id?: string | null;
}

/**
 * Adds to the change feed and tells the office's sockets, along with any other
 * `events`. For an order, call `announceOrders`, which tells the phones too.
 */
export async function recordChanges(
  {db, actor, at}: Write,
  changes: readonly Change[],
  events: readonly LiveEvent[] = [],
): Promise<void> {
  if (changes.length === 0) {
    return;
  }
  const {company_id, id: user_id} = actor;
  await insertRows(
    db,
    'changes',
    changes.map(change => ({
      former_driver_id: null,
      ...change,
      company_id,
      user_id,
      at,
    })),
  );
  await publish(db, company_id, [...events, {kind: 'changes'}]);
}
