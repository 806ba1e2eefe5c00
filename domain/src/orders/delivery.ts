import {can, type Viewer} from '../permissions';
import type {DeliveryLine} from '../schemas';
import type {Refusal} from './refusals';
import {
  isInWarehouse,
  statusFromDelivery,
  type DeliveryResult,
  type OrderStatus,
} from './status';

interface DeliveryWrite {
  finished_at: string;
  lines: readonly DeliveryLine[];
}

interface DeliveryState {
  status: OrderStatus;
  driver_id: string | null;
  dispatched_at: string | null;
  delivered_at: string | null;
  lines: readonly {
    id: string;
    delivery_result: DeliveryResult;
    not_taken_reason: string | null;
  }[];
}

export const NOT_DISPATCHED: Refusal = {
  code: 'not_dispatched',
  message: 'This order has not been dispatched yet.',
};

/** The assigned driver may, and so may the office, for pick-ups and couriers. */
export function canDeliver(
  viewer: Viewer,
  order: {driver_id: string | null},
): boolean {
  return (
    can(viewer, 'office') ||
    (can(viewer, 'delivery') && order.driver_id === viewer.id)
  );
}

/** Null when this user may finish the order now. */
export function deliveryRefusal(
  order: Pick<DeliveryState, 'status' | 'driver_id'>,
  viewer: Viewer,
): Refusal | null {
  if (order.status === 'cancelled') {
    return {code: 'cancelled', message: 'The office cancelled this order.'};
  }
  if (!canDeliver(viewer, order)) {
    return {
      code: 'reassigned',
      message: 'This order is no longer assigned to you.',
    };
  }
  if (isInWarehouse(order.status)) {
    return NOT_DISPATCHED;
  }
  return order.status === 'dispatched'
    ? null
    : {code: 'finished', message: 'This delivery was already recorded.'};
}

/**
 * The order as a delivery leaves it. The server stores this, and the phone lays
 * a waiting delivery over its cached order. Only a Dispatched order changes.
 */
export function withDelivery<State extends DeliveryState>(
  order: State,
  write: DeliveryWrite,
  now: string = write.finished_at,
): State {
  if (order.status !== 'dispatched') {
    return order;
  }
  const marks = new Map(write.lines.map(mark => [mark.id, mark]));
  const lines = order.lines.map(line => {
    const {delivery_result, not_taken_reason} = marks.get(line.id) ?? line;
    const reason = delivery_result === 'not_taken' && not_taken_reason?.trim();
    return {...line, delivery_result, not_taken_reason: reason || null};
  });
  // A phone's clock can be wrong in either direction.
  const deliveredAt = Math.max(
    Date.parse(order.dispatched_at ?? now),
    Math.min(Date.parse(write.finished_at), Date.parse(now)),
  );
  return {
    ...order,
    lines,
    status: statusFromDelivery(lines),
    delivered_at: new Date(deliveredAt).toISOString(),
  };
}
