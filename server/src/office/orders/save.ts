import {isOpen, type OfficeOrderInput} from '@wfs/domain';
import {recordChanges} from '../../changes/record';
import type {Write} from '../../context';
import {byId, groupBy, isAnyOf, loadRows, upsertRows} from '../../db/rows';
import {notifyNewOrders} from '../../notifications/newOrders';
import {IMPORTED} from '../../orders/changes';
import {announceOrders} from '../../orders/update';
import type {WithId} from '../collection';
import {eachItem, refuseRepeatedIds} from '../input';
import {loadGoods} from '../products/references';
import {planOrder, type Books, type OrderPlan} from './plan';

type Input = WithId<OfficeOrderInput>;

export async function saveOrders(
  write: Write,
  items: readonly Input[],
): Promise<void> {
  const books = await loadBooks(write, items);
  const plans = eachItem(items, item => planOrder(write, item, books)).filter(
    plan => plan !== null,
  );

  const removed = plans.flatMap(plan => plan.removedLines).map(line => line.id);
  if (removed.length > 0) {
    await write.db
      .deleteFrom('order_lines')
      .where('company_id', '=', write.actor.company_id)
      .where(isAnyOf('id', removed))
      .execute();
  }
  await upsertRows(
    write.db,
    'orders',
    plans.map(plan => plan.after),
  );
  await upsertRows(
    write.db,
    'order_lines',
    plans.flatMap(plan => plan.changedLines),
  );
  await announce(write, plans);
}

/** The orders are locked before their lines are read, so that no tap made meanwhile is overwritten. */
async function loadBooks(
  write: Write,
  items: readonly Input[],
): Promise<Books> {
  const orders = await write.db
    .selectFrom('orders')
    .selectAll()
    .where('company_id', '=', write.actor.company_id)
    .where(
      isAnyOf(
        'id',
        items.map(item => item.id),
      ),
    )
    .forNoKeyUpdate()
    .execute();
  const own = await loadRows(
    write,
    'order_lines',
    orders.map(order => order.id),
    'order_id',
  );
  const sent = items.flatMap(item => item.lines ?? []);
  const foreign = await loadRows(
    write,
    'order_lines',
    sent.map(line => line.id).filter(id => !own.has(id)),
  );
  return {
    orders: byId(orders),
    lines: new Map([...own, ...foreign]),
    linesByOrder: groupBy(own.values(), line => line.order_id),
    customers: await loadRows(
      write,
      'customers',
      [...items, ...orders].map(order => order.customer_id),
    ),
    users: await loadRows(
      write,
      'users',
      items.map(item => item.driver_id),
    ),
    goods: await loadGoods(write, [...sent, ...own.values()]),
    refuseRepeatedLine: refuseRepeatedIds(),
  };
}

async function announce(write: Write, plans: OrderPlan[]): Promise<void> {
  const added = plans.filter(plan => !plan.before).map(plan => plan.after);
  const created = added.filter(order => isOpen(order.status));
  const history = added.filter(order => !isOpen(order.status));
  const updated = plans.flatMap(({before, after}) =>
    before ? {...after, former_driver_id: before.driver_id} : [],
  );

  await announceOrders(write, 'created', created);
  await announceOrders(write, 'updated', updated);
  await notifyNewOrders(write, created);
  await recordChanges(
    write,
    history.map(({id}) => ({collection: 'orders', id, action: IMPORTED})),
  );
}
