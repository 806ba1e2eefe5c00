import {dispatchRefusal, type DispatchBody, type Order} from '@wfs/domain';
import type {Actor, Context, Write} from '../context';
import {conflict} from '../errors';
import {moveStock} from '../stock/levels';
import {applyOnce, receiptFor} from '../writes/applyOnce';
import {ifVisible, readOrder} from './read';
import {advanceOrder, lockOrder} from './update';

export async function dispatchOrder(
  context: Context,
  actor: Actor,
  id: string,
  {client_id, version}: DispatchBody,
): Promise<Order> {
  const receipt = receiptFor(actor, client_id, ['dispatch', id, version]);
  const {outcome} = await applyOnce(context, actor, receipt, async write => {
    const order = ifVisible(actor, await lockOrder(write, id));
    const refusal = dispatchRefusal(order, version);
    if (!refusal) {
      await advanceOrder(write, order, {
        status: 'dispatched',
        dispatched_at: write.at,
      });
      await moveOrderStock(write, id, 'dispatch');
    }
    return refusal;
  });

  const order = ifVisible(actor, await readOrder(context.db, actor, id));
  if (outcome) {
    throw conflict(outcome, {order});
  }
  return order;
}

/** Takes an order's goods out of stock, or puts them back. */
export async function moveOrderStock(
  write: Write,
  orderId: string,
  reason: 'dispatch' | 'cancel',
): Promise<void> {
  const lines = await write.db
    .selectFrom('order_lines')
    .select(['product_id', 'variant_id', 'quantity'])
    .where('company_id', '=', write.actor.company_id)
    .where('order_id', '=', orderId)
    .execute();
  const sign = reason === 'dispatch' ? -1 : 1;
  const moves = lines.map(line => ({...line, change: sign * line.quantity}));
  await moveStock(write, reason, orderId, moves);
}
