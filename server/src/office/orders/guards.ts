import {
  isInWarehouse,
  isOpen,
  ORDER_STATUS_LABELS,
  type OfficeOrderInput,
  type OrderStatus,
  type Refusal,
} from '@wfs/domain';
import type {OrderRow} from '../../db/tables';
import {badInput, conflict} from '../../errors';

function isFinished(status: OrderStatus): boolean {
  return !isOpen(status) && status !== 'cancelled';
}

export function closedRefusal(status: OrderStatus): Refusal {
  return {
    code: 'order_closed',
    message:
      status === 'dispatched'
        ? 'This order has been dispatched. Only its notes and driver can change.'
        : `This order is ${ORDER_STATUS_LABELS[status]} and can no longer change.`,
  };
}

/** A new order starts as Preparing, unless it is history. */
export function checkNewStatus({
  status = 'preparing',
  delivered_at,
  created_at,
}: OfficeOrderInput): void {
  if (status !== 'preparing' && !isFinished(status)) {
    throw badInput(
      'status',
      'of a new order must be "preparing" or "delivered".',
    );
  }
  if (isFinished(status) !== Boolean(delivered_at)) {
    throw badInput('delivered_at', 'and the status "delivered" go together.');
  }
  if (
    delivered_at &&
    created_at &&
    Date.parse(delivered_at) < Date.parse(created_at)
  ) {
    throw badInput('delivered_at', 'must not be before created_at.');
  }
}

/**
 * An update cannot set the status. One that the order has had may be sent again,
 * since the office's copy can be behind. Any other is refused and not ignored.
 */
export function checkSentStatus(
  {status = 'preparing', delivered_at}: OfficeOrderInput,
  stored: OrderRow,
): void {
  const reached =
    isInWarehouse(status) ||
    status === stored.status ||
    (status === 'dispatched' && stored.dispatched_at !== null) ||
    (isFinished(status) && isFinished(stored.status));
  const sameDelivery =
    !delivered_at ||
    new Date(delivered_at).toISOString() === stored.delivered_at;
  if (reached && sameDelivery) {
    return;
  }
  throw conflict(
    isOpen(stored.status)
      ? {
          code: 'status_not_settable',
          message:
            'An existing order changes status by dispatch, delivery or cancel.',
          field: 'status',
        }
      : closedRefusal(stored.status),
  );
}
