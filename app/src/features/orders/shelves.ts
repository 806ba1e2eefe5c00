import type {Order} from '@wfs/domain';
import type {Shelf} from '../storage/mirror';
import {memosRestored, type OrderMemo} from './memosSlice';
import {ordersStored, syncRestored} from './ordersSlice';

export const ordersShelf: Shelf<Order> = {
  name: 'orders',
  select: state => state.orders.byId,
  restored: orders => ordersStored(Object.values(orders)),
  accepts: order =>
    Array.isArray(order.lines) && order.lines.length === order.line_count,
};

export const orderSyncShelf: Shelf = {
  name: 'order-sync',
  select: state => state.orders.sync,
  restored: syncRestored,
};

export const memosShelf: Shelf<OrderMemo> = {
  name: 'order-memos',
  select: state => state.memos,
  restored: memosRestored,
};
