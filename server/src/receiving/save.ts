import type {PurchaseOrderInput} from '@wfs/domain';
import type {Write} from '../context';
import {groupBy, insertRows, isAnyOf, loadRows, upsertRows} from '../db/rows';
import type {WithId} from '../office/collection';
import {eachItem, refuseRepeatedIds} from '../office/input';
import {loadGoods} from '../office/products/references';
import {recordEdits} from '../office/saveRows';
import {lockPurchases} from './lock';
import {planPurchase, type PurchaseBooks} from './plan';

type Input = WithId<PurchaseOrderInput>;

export async function savePurchaseOrders(
  write: Write,
  items: readonly Input[],
): Promise<void> {
  const {db, actor} = write;
  const books = await loadBooks(write, items);
  const plans = eachItem(items, item =>
    planPurchase(actor, item, books),
  ).filter(plan => plan !== null);
  const changed = plans.map(plan => plan.after);
  const ids = changed.map(order => order.id);

  await upsertRows(db, 'purchase_orders', changed);
  await db
    .deleteFrom('purchase_lines')
    .where('company_id', '=', actor.company_id)
    .where(isAnyOf('purchase_order_id', ids))
    .execute();
  await insertRows(
    db,
    'purchase_lines',
    plans.flatMap(plan => plan.lines),
  );
  await recordEdits(write, 'purchase-orders', plans);
}

async function loadBooks(
  write: Write,
  items: readonly Input[],
): Promise<PurchaseBooks> {
  const {orders, lines: own} = await lockPurchases(
    write,
    items.map(item => item.id),
  );
  const sent = items.flatMap(item => item.lines ?? []);
  return {
    orders,
    lines: await loadRows(
      write,
      'purchase_lines',
      sent.map(line => line.id),
    ),
    linesByOrder: groupBy(own.values(), line => line.purchase_order_id),
    goods: await loadGoods(write, [...sent, ...own.values()]),
    refuseRepeatedLine: refuseRepeatedIds(),
  };
}
