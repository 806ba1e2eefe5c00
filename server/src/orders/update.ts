import {OPEN_STATUSES} from '@wfs/domain';
import {sql, type Expression, type SqlBool} from 'kysely';
import {recordChanges} from '../changes/record';
import type {Write} from '../context';
import type {OrderRow} from '../db/tables';
import {notFound} from '../errors';
import type {LiveEvent} from '../live/events';

/** An order as it stands after a change. */
export interface OrderNews extends Pick<
  OrderRow,
  'id' | 'version' | 'status' | 'driver_id'
> {
  former_driver_id?: string | null;
}

function orderEvent(order: OrderNews): LiveEvent {
  const {id, version, status, driver_id, former_driver_id} = order;
  return {
    kind: 'order',
    drivers: former_driver_id ? [driver_id, former_driver_id] : [driver_id],
    message: {type: 'order', order_id: id, version, status},
  };
}

/** Tells both feeds and every socket of orders whose version has just risen. */
export function announceOrders(
  write: Write,
  action: string,
  orders: readonly OrderNews[],
): Promise<void> {
  return recordChanges(
    write,
    orders.map(({id, former_driver_id = null}) => ({
      collection: 'orders',
      id,
      action,
      former_driver_id,
    })),
    orders.map(order => orderEvent(order)),
  );
}

/** Whoever changes an order or its lines holds this lock, and raises its version. */
export function lockOrder({db, actor}: Write, id: string): Promise<OrderRow> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where('company_id', '=', actor.company_id)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('Order'));
}

/** Moves a locked order on in its life: stores the change, raises the version and announces it. */
export async function advanceOrder(
  write: Write,
  order: OrderRow,
  change: Pick<OrderRow, 'status'> &
    Partial<Pick<OrderRow, 'dispatched_at' | 'delivered_at'>>,
): Promise<void> {
  const update = {...change, version: order.version + 1};
  await write.db
    .updateTable('orders')
    .set(update)
    .where('company_id', '=', order.company_id)
    .where('id', '=', order.id)
    .execute();
  await announceOrders(write, change.status, [{...order, ...update}]);
}

/** Has phones fetch the open orders that show a customer, product or driver that was edited. */
export async function refreshOpenOrders(
  write: Write,
  concerned: Expression<SqlBool>,
): Promise<void> {
  const orders = await write.db
    .updateTable('orders')
    .set({version: sql`version + 1`})
    .where('company_id', '=', write.actor.company_id)
    .where('status', 'in', OPEN_STATUSES)
    .where(concerned)
    .returning(['id', 'version', 'status', 'driver_id'])
    .execute();
  await announceOrders(write, 'updated', orders);
}
