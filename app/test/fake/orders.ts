import {
  can,
  canSeeOrder,
  isInWarehouse,
  orderTotal,
  statusFromReadiness,
} from '@wfs/domain';
import {notFound} from './refuse';

/** The stored order, if this user may see it. */
export function findOrder({world, user, params}) {
  const order = world.table('orders').get(params.id);
  return order && canSeeOrder(user, order) ? order : notFound('Order');
}

/** An order as it goes out to this user. */
export function presentOrder({world, user}, order, lines = order.lines) {
  return {
    ...order,
    customer: world.table('customers').get(order.customer_id),
    driver_name:
      world.table('users').get(order.driver_id)?.display_name ?? null,
    lines: lines.map(line =>
      can(user, 'view_cost') ? line : {...line, unit_cost: undefined},
    ),
  };
}

/** Stores a changed order under its next version, and announces it. */
export function storeOrder(world, changed, readiness?) {
  const before = world.table('orders').get(changed.id);
  const {lines, status} = changed;
  const ready_count = lines.filter(line => line.ready).length;
  const order = {
    ...changed,
    version: (before?.version ?? 0) + 1,
    status: isInWarehouse(status)
      ? statusFromReadiness(ready_count, lines.length)
      : status,
    total: orderTotal(lines),
    line_count: lines.length,
    ready_count,
  };
  world.table('orders').set(order.id, order);
  const changes = world.table('order changes');
  changes.set(changes.size, {id: order.id, driver_id: before?.driver_id});
  world.emit(
    {
      type: 'order',
      order_id: order.id,
      version: order.version,
      status: order.status,
      lines: readiness,
    },
    user => canSeeOrder(user, order) || canSeeOrder(user, before ?? order),
  );
  return order;
}
