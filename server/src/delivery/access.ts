import {can, canDeliver, canSeeOrder} from '@wfs/domain';
import type {Actor, Write} from '../context';
import type {OrderRow} from '../db/tables';
import {notFound} from '../errors';
import {lockOrder} from '../orders/update';

/** Who may see a delivery's result and photos. */
export function seesDelivery(
  actor: Actor,
  order: {driver_id: string | null},
): boolean {
  return can(actor, 'office') || canSeeOrder(actor, order);
}

/**
 * Locks an order that the user may deliver, or once could: a driver who was out
 * of reach when it was reassigned may have handed the goods over. Any other is 404.
 */
export async function lockDelivery(
  write: Write,
  id: string,
): Promise<OrderRow> {
  const {db, actor} = write;
  const order = await lockOrder(write, id);
  if (canDeliver(actor, order)) {
    return order;
  }
  const reassignment = await db
    .selectFrom('changes')
    .select('seq')
    .where('company_id', '=', actor.company_id)
    .where('id', '=', id)
    .where('former_driver_id', '=', actor.id)
    .executeTakeFirst();
  if (!reassignment) {
    throw notFound('Order');
  }
  return order;
}
