import {isOpen, type Order} from '@wfs/domain';
import {selectQueueByRecord} from '../outbox/selectors';
import type {AppState} from '../state';
import {newestFirst} from './orderList';

export const CACHE_LIMITS = {
  open: {orders: 2_000, lines: 40_000},
  finished: {orders: 100, lines: 4_000},
} as const;

function pastLimit(
  orders: Order[],
  limit: {orders: number; lines: number},
): Order[] {
  let lines = 0;
  return orders.filter(
    (order, index) =>
      (lines += order.line_count) > limit.lines || index >= limit.orders,
  );
}

/** The oldest orders past the limits, except those on screen or with unsent work. */
export function selectOverflow(state: AppState): string[] {
  const orders = Object.values(state.orders.byId).sort(newestFirst);
  return [
    ...pastLimit(
      orders.filter(order => isOpen(order.status)),
      CACHE_LIMITS.open,
    ),
    ...pastLimit(
      orders.filter(order => !isOpen(order.status)),
      CACHE_LIMITS.finished,
    ),
  ]
    .map(order => order.id)
    .filter(
      id =>
        !state.orders.onScreen.includes(id) &&
        !selectQueueByRecord(state).has(id),
    );
}
