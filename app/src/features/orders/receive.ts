import type {Order, OrderMessage} from '@wfs/domain';
import {selectWritesTo} from '../outbox/selectors';
import type {AppThunk} from '../state';
import {officeEdited} from './memosSlice';
import {mergeOrder, mergeReadiness} from './merge';
import {describeEdits, findOfficeEdits} from './officeEdits';
import {ordersStored, orderWanted} from './ordersSlice';
import {selectShownOrder} from './shownOrder';

export const receiveOrders =
  (orders: Order[]): AppThunk =>
  (dispatch, getState, {toast}) => {
    const before = getState();
    const merged = orders.map(order =>
      mergeOrder(before.orders.byId[order.id], order),
    );
    for (const order of merged) {
      const shown = selectShownOrder(before, order.id);
      const found = shown && findOfficeEdits(shown, order);
      if (found) {
        dispatch(officeEdited({orderId: order.id, ...found}));
      }
      // The change may be scrolled out of sight. Waiting taps bring their own toast.
      const detail = shown && describeEdits(found, shown.notes !== order.notes);
      if (
        detail &&
        before.orders.onScreen.includes(order.id) &&
        selectWritesTo(before, order.id).length === 0
      ) {
        toast({
          level: 'info',
          title: `The office changed order ${order.number}`,
          detail,
        });
      }
    }
    dispatch(ordersStored(merged));
  };

/** Takes in word of one change, and asks for the whole order if that is not enough. */
export const receiveChange =
  ({
    order_id: id,
    version,
    lines,
  }: Pick<OrderMessage, 'order_id' | 'version' | 'lines'>): AppThunk =>
  (dispatch, getState) => {
    const cached = getState().orders.byId[id];
    const merged =
      cached && lines ? mergeReadiness(cached, version, lines) : cached;
    if (merged && merged !== cached) {
      dispatch(ordersStored([merged]));
    }
    if (!merged || merged.version < version) {
      dispatch(orderWanted({id, version}));
    }
  };

/**
 * Takes in the order in a write's reply, which may hold only some lines. A late
 * reply does not bring back an order that has left the cache: the server is asked.
 */
export const receiveReply =
  (order: Order): AppThunk =>
  (dispatch, getState) => {
    const usableWhole =
      order.lines.length === order.line_count &&
      order.id in getState().orders.byId;
    dispatch(
      usableWhole
        ? receiveOrders([order])
        : receiveChange({...order, order_id: order.id}),
    );
  };
