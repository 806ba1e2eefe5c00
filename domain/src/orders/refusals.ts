import {isInWarehouse, type OrderStatus} from './status';

/** Why a write changed nothing: the `code` and `message` of its 409. */
export interface Refusal {
  code: string;
  message: string;
}

function orderClosed(status: OrderStatus): Refusal {
  return {
    code: 'order_closed',
    message:
      status === 'cancelled'
        ? 'The office cancelled this order.'
        : 'This order has already been dispatched.',
  };
}

/** Explains a line that `judgeReady` refused. */
export function readyRefusal(status: OrderStatus): Refusal {
  return isInWarehouse(status)
    ? {code: 'stale_line', message: 'Someone else changed this line first.'}
    : orderClosed(status);
}

/** Null when the order may leave. `seenVersion` is the version the user looked at. */
export function dispatchRefusal(
  order: {status: OrderStatus; version: number},
  seenVersion?: number,
): Refusal | null {
  if (!isInWarehouse(order.status)) {
    return orderClosed(order.status);
  }
  if (seenVersion !== undefined && seenVersion !== order.version) {
    return {
      code: 'stale_order',
      message: 'This order has just changed. Check it, then dispatch again.',
    };
  }
  return order.status === 'ready'
    ? null
    : {code: 'not_ready', message: 'Some lines are not ready yet.'};
}
