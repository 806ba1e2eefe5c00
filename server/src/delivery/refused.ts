import {randomUUID} from 'node:crypto';
import type {Order, Refusal} from '@wfs/domain';
import {Id, RefusedDelivery} from '@wfs/domain/schemas';
import {Type} from 'typebox';
import {recordChanges} from '../changes/record';
import type {Write} from '../context';
import {byColumn, readPage} from '../db/lists';
import {orderCustomerName, related, relatedHoldsWords} from '../db/related';
import {insertRows} from '../db/rows';
import type {Collection} from '../office/collection';

/** Keeps a late result for the office, unless it only repeats the one recorded. */
export async function keepRefusedDelivery(
  write: Write,
  stored: Order,
  reported: Order,
  refusal: Refusal,
): Promise<Refusal> {
  const isRepeat =
    refusal.code === 'finished' &&
    reported.lines.every(
      (line, at) => line.delivery_result === stored.lines[at]?.delivery_result,
    );
  if (isRepeat) {
    return refusal;
  }
  const id = randomUUID();
  await insertRows(write.db, 'refused_deliveries', [
    {
      company_id: write.actor.company_id,
      id,
      order_id: stored.id,
      user_id: write.actor.id,
      reason: refusal.code as RefusedDelivery['reason'],
      finished_at: reported.delivered_at ?? write.at,
      lines: reported.lines.map(line => ({...line, unit_cost: undefined})),
    },
  ]);
  await recordChanges(write, [
    {collection: 'refused-deliveries', id, action: 'created'},
  ]);
  return {
    ...refusal,
    message: `${refusal.message} Your result was passed to the office.`,
  };
}

export const refusedDeliveries: Collection<
  RefusedDelivery,
  {order_id: string}
> = {
  name: 'refused-deliveries',
  item: RefusedDelivery,
  filters: {order_id: Type.Optional(Id)},

  list: (db, actor, {order_id, ...query}) =>
    readPage(
      db
        .selectFrom('refused_deliveries as r')
        .selectAll()
        .select([
          related('r.order_id', 'orders', 'number').as('order_number'),
          orderCustomerName('r.order_id').as('customer_name'),
          related('r.user_id', 'users', 'display_name').as('user_name'),
        ])
        .where(({and}) => and({company_id: actor.company_id, order_id}))
        .where(relatedHoldsWords('r.order_id', 'orders', query.q)),
      query,
      byColumn('r', 'finished_at', 'desc'),
    ),
};
