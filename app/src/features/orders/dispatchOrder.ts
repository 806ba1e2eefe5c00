import type {Order, OrderConflict, OrderReply} from '@wfs/domain';
import {newClientId} from '../../utils/newClientId';
import {callServer} from '../api/callServer';
import {isPassing} from '../api/http';
import {selectWritesTo} from '../outbox/selectors';
import type {AppState, AppThunk} from '../state';
import {receiveReply} from './receive';

/** Why Dispatch cannot be used just now, or null. */
export function selectDispatchBlocker(
  state: AppState,
  orderId: string,
): string | null {
  if (!state.connection.reachable) {
    return 'No connection';
  }
  return selectWritesTo(state, orderId).length > 0 ? 'Taps waiting' : null;
}

/** What the user should know before the order leaves. Empty when all is well. */
export function selectDispatchWarning(
  state: AppState,
  orderId: string,
): string {
  const putBack = Object.values(state.memos[orderId]?.putBack ?? {});
  return [
    putBack.length > 0 &&
      `Take out what the office removed: ${putBack.map(line => `${line.quantity} × ${line.name}`).join(', ')}.`,
    !state.orders.byId[orderId]?.driver_id &&
      'No driver is assigned, so no driver will see this order. That is fine for a pick-up or a courier.',
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Never queued: goods leave only on the server's word, for the version that the user saw. */
export const dispatchOrder =
  ({
    id,
    number,
    version,
  }: Pick<Order, 'id' | 'number' | 'version'>): AppThunk<Promise<void>> =>
  async (dispatch, getState, {toast}) => {
    if (selectWritesTo(getState(), id).length > 0) {
      return; // A tap came just before, and the button is about to say so.
    }
    const {data, error} = await dispatch(
      callServer<OrderReply>({
        method: 'POST',
        path: `/orders/${id}/dispatch`,
        body: {client_id: newClientId(), version},
        expects: 'order',
      }),
    );
    const order = error ? (error as OrderConflict).order : data.order;
    if (order) {
      dispatch(receiveReply(order));
    }

    if (!error) {
      toast({level: 'success', title: `Order ${number} is on its way`});
    } else if (isPassing(error)) {
      toast({
        level: 'error',
        title: 'Dispatch needs a connection',
        detail:
          'The server did not confirm it. If the order stays Ready, try again.',
      });
    } else {
      toast({
        level: 'error',
        title: `Could not dispatch order ${number}`,
        detail: error.message,
      });
    }
  };
