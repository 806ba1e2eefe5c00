import {ORDER_STATUS_LABELS, statusFromDelivery} from '@wfs/domain';
import {enqueue} from '../outbox/enqueue';
import type {AppThunk} from '../state';
import {linesMarked, refusedResultDropped} from './deliveriesSlice';
import {photosReleased} from './photosSlice';
import {selectCanFinish, selectUnmarked} from './selectors';

/** Lines that are marked Not taken stay so. */
export const markRestDelivered =
  (orderId: string): AppThunk =>
  (dispatch, getState) => {
    const lines = selectUnmarked(getState(), orderId).map(id => ({
      id,
      delivery_result: 'delivered' as const,
    }));
    dispatch(linesMarked({orderId, lines}));
  };

export const finishDelivery =
  (orderId: string): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const order = state.orders.byId[orderId];
    const lines = order?.lines.flatMap(
      ({id}) => state.deliveries.marks[orderId]?.[id] ?? [],
    );
    if (
      !order ||
      lines?.length !== order.lines.length ||
      !selectCanFinish(state, orderId)
    ) {
      return;
    }
    dispatch(
      enqueue({
        kind: 'delivery',
        record: orderId,
        label: `Order ${order.number} finished as ${ORDER_STATUS_LABELS[statusFromDelivery(lines)]}`,
        order_number: order.number,
        customer_name: order.customer.name,
        lines,
      }),
    );
    dispatch(refusedResultDropped(orderId));
    dispatch(photosReleased(orderId));
  };
