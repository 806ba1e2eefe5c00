import {isOpen, type Order} from '@wfs/domain';
import {inTransaction, type Actor, type Context} from '../../context';
import {conflict} from '../../errors';
import {moveOrderStock} from '../../orders/dispatch';
import {readOrder} from '../../orders/read';
import {advanceOrder, lockOrder} from '../../orders/update';
import {closedRefusal} from './guards';

/** Cancelling twice is harmless. A dispatched order's goods go back into stock. */
export function cancelOrder(
  context: Context,
  actor: Actor,
  id: string,
): Promise<Order> {
  return inTransaction(context, actor, async write => {
    const order = await lockOrder(write, id);
    if (isOpen(order.status)) {
      await advanceOrder(write, order, {status: 'cancelled'});
    } else if (order.status !== 'cancelled') {
      throw conflict(closedRefusal(order.status), {
        order: await readOrder(write.db, actor, id),
      });
    }
    if (order.status === 'dispatched') {
      await moveOrderStock(write, id, 'cancel');
    }
    return readOrder(write.db, actor, id);
  });
}
