import type {Write} from '../context';
import type {PurchaseLineRow, PurchaseOrderRow} from '../db/fieldTables';
import {byId, isAnyOf, loadRows} from '../db/rows';

export interface Purchases {
  orders: Map<string, PurchaseOrderRow>;
  lines: Map<string, PurchaseLineRow>;
}

/** Whoever changes a purchase order or its lines holds this lock, and raises its version. */
export async function lockPurchases(
  write: Write,
  ids: readonly string[],
): Promise<Purchases> {
  const orders = await write.db
    .selectFrom('purchase_orders')
    .selectAll()
    .where('company_id', '=', write.actor.company_id)
    .where(isAnyOf('id', ids))
    .forNoKeyUpdate()
    .execute();
  const lines = await loadRows(
    write,
    'purchase_lines',
    ids,
    'purchase_order_id',
  );
  return {orders: byId(orders), lines};
}
