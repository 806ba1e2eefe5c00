import {can, canSeeOrder, type Order} from '@wfs/domain';
import type {Actor} from '../context';
import {prepared} from '../db/prepared';
import {byId} from '../db/rows';
import type {Db} from '../db/tables';
import {notFound} from '../errors';

/** One statement, so that an order's version always matches its lines. `$1` is the company. */
export function selectOrders(orders = 'orders', lines = 'order_lines'): string {
  return `
    select o.id, o.number, o.status, o.version, o.customer_id, o.driver_id, o.notes,
      o.created_at, o.dispatched_at, o.delivered_at, o.total, o.line_count, o.ready_count,
      (select to_json(c) from (
        select id, name, phone, address, country, lat, lng from customers
        where company_id = $1 and id = o.customer_id) c) as customer,
      (select display_name from users
        where company_id = $1 and id = o.driver_id) as driver_name,
      array_to_json(array(select line from (
        select l.id, l.rev, l.ready, l.ready_by, l.ready_by_name,
          to_char(l.ready_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as ready_at,
          l.product_id, l.variant_id, p.name, p.sku,
          (select attributes from variants
            where company_id = $1 and id = l.variant_id) as attributes,
          l.quantity, l.unit_price::text, l.unit_cost::text,
          l.delivery_result, l.not_taken_reason
        from ${lines} l,
          lateral (select name, sku from products
            where company_id = $1 and id = l.product_id limit 1) p
        where l.company_id = $1 and l.order_id = o.id
        order by l.position) line)) as lines
    from ${orders} o
    where o.company_id = $1`;
}

const selectOne = prepared<Order>(`${selectOrders()} and o.id = $2`);
const selectMany = prepared<Order>(`${selectOrders()} and o.id = any($2)`);

export function hideCosts(order: Order, actor: Actor): Order {
  if (!can(actor, 'view_cost')) {
    for (const line of order.lines) {
      line.unit_cost = undefined;
    }
  }
  return order;
}

/** Whole orders of the user's company, in the order of `ids`. The caller decides who may see them. */
export async function readOrders(
  db: Db,
  actor: Actor,
  ids: readonly string[],
): Promise<Order[]> {
  const found = byId(
    ids.length > 0 ? await selectMany(db, [actor.company_id, ids]) : [],
  );
  return ids
    .flatMap(id => found.get(id) ?? [])
    .map(order => hideCosts(order, actor));
}

/** One order of the user's company, or a 404. */
export async function readOrder(
  db: Db,
  actor: Actor,
  id: string,
): Promise<Order> {
  const [order] = await selectOne(db, [actor.company_id, id]);
  if (!order) {
    throw notFound('Order');
  }
  return hideCosts(order, actor);
}

/** In the field, an order that the user may not see does not exist. */
export function ifVisible<Seen extends {driver_id: string | null}>(
  actor: Actor,
  order: Seen,
): Seen {
  if (!canSeeOrder(actor, order)) {
    throw notFound('Order');
  }
  return order;
}
