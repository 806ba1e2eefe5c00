import type {OrderStatus} from '@wfs/domain';
import {OfficeOrderInput, Order, OrdersQuery} from '@wfs/domain/schemas';
import {listOrders} from '../../orders/list';
import {readOrders} from '../../orders/read';
import type {Collection, Writable} from '../collection';
import {saveOrders} from './save';

export const orders: Collection<Order, {status: OrderStatus}> &
  Writable<OfficeOrderInput> = {
  name: 'orders',
  item: Order,
  input: OfficeOrderInput,
  filters: {status: OrdersQuery.properties.status},
  save: saveOrders,

  list: async (db, actor, {status, ...query}) => {
    const page = await listOrders(db, actor, {
      ...query,
      statuses: status && [status],
    });
    const ids = page.items.map(order => order.id);
    return {items: await readOrders(db, actor, ids), next: page.next};
  },
};
