import type {OrderConflict, OrderReply} from '@wfs/domain';
import {orderWanted} from '../orders/ordersSlice';
import {receiveReply} from '../orders/receive';
import type {WriteKind} from '../outbox/kinds';
import type {QueuedDelivery} from '../outbox/writes';
import {resultRefused} from './deliveriesSlice';

export const deliveryKind: WriteKind<QueuedDelivery, OrderReply> = {
  request: ({client_id, record, made_at, lines}) => ({
    method: 'POST',
    path: `/orders/${record}/delivery`,
    body: {client_id, finished_at: made_at, lines},
    expects: 'order',
  }),

  settle:
    ({record: order_id, order_number, customer_name}, {data, error}) =>
    (dispatch, _getState, {toast}) => {
      const order = error ? (error as OrderConflict).order : data.order;
      if (order) {
        dispatch(receiveReply(order));
      } else if (error?.code === 'reassigned') {
        dispatch(orderWanted({id: order_id, version: 0}));
      }

      if (error && error.code !== 'discarded') {
        dispatch(
          resultRefused({
            order_id,
            order_number,
            customer_name,
            message: error.message,
          }),
        );
        toast({
          level: 'error',
          title: `Order ${order_number} was not finished`,
          detail: error.message,
        });
      }
    },
};
