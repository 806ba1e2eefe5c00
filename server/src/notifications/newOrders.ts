import type {Write} from '../context';
import {loadRows} from '../db/rows';
import type {OrderRow} from '../db/tables';
import {raise} from './raise';

export async function notifyNewOrders(
  write: Write,
  orders: readonly OrderRow[],
): Promise<void> {
  const customers = await loadRows(
    write,
    'customers',
    orders.map(order => order.customer_id),
  );
  const notices = orders.map(({id, number, customer_id, line_count}) => ({
    target_id: id,
    title: `New order ${number}`,
    body: `${customers.get(customer_id)?.name}, ${line_count} ${line_count === 1 ? 'line' : 'lines'}`,
  }));
  await raise(write, write.actor.company_id, 'new_order', notices);
}
