import {readyRefusal, type Order, type OrderConflict} from '@wfs/domain';
import {countOf} from '../../utils/numbers';
import type {WriteKind} from '../outbox/kinds';
import {writePut, writeRemoved} from '../outbox/outboxSlice';
import {selectWritesTo} from '../outbox/selectors';
import type {QueuedReady} from '../outbox/writes';
import type {AppState, AppThunk} from '../state';
import {changedElsewhere, linesRefused, told} from './memosSlice';
import {receiveReply} from './receive';
import {isReadyWrite} from './shownOrder';

function tapsAfter(state: AppState, write: QueuedReady): QueuedReady[] {
  return selectWritesTo(state, write.record)
    .filter(isReadyWrite)
    .filter(later => later.seq > write.seq);
}

/** Later taps on a refused line were made on a view that no longer holds. */
const strikeFromLaterTaps =
  (write: QueuedReady, lineIds: string[]): AppThunk =>
  (dispatch, getState) => {
    const struck = new Set(lineIds);
    for (const later of tapsAfter(getState(), write)) {
      const lines = later.lines.filter(line => !struck.has(line.id));
      if (lines.length < later.lines.length) {
        dispatch(
          lines.length > 0 ? writePut({...later, lines}) : writeRemoved(later),
        );
      }
    }
  };

const toastAfterLastTap =
  (write: QueuedReady): AppThunk =>
  (dispatch, getState, {toast}) => {
    const untold = getState().memos[write.record]?.untold;
    if (!untold || tapsAfter(getState(), write).length > 0) {
      return;
    }
    toast(
      untold.refusedLines > 0
        ? {
            level: 'error',
            title: `Order ${write.order_number}: ${countOf(untold.refusedLines, 'line')} not saved`,
            detail: untold.reason,
          }
        : {
            level: 'info',
            title: `Order ${write.order_number} changed elsewhere`,
            detail: 'Your taps were saved too.',
          },
    );
    dispatch(told({orderId: write.record}));
  };

export const readyKind: WriteKind<
  QueuedReady,
  {order: Order; refused?: string[]}
> = {
  request({client_id, record, ready, lines}) {
    const only = lines.length === 1 ? lines[0] : undefined;
    return {
      method: 'POST',
      path: only
        ? `/orders/${record}/lines/${only.id}/ready`
        : `/orders/${record}/ready`,
      body: only
        ? {client_id, ready, rev: only.rev}
        : {client_id, ready, lines},
      expects: 'order',
    };
  },

  settle:
    (write, {data, error}) =>
    dispatch => {
      const orderId = write.record;
      const order = error ? (error as OrderConflict).order : data.order;
      if (order) {
        dispatch(receiveReply(order));
      }

      const lineIds = error
        ? write.lines.map(line => line.id)
        : (data.refused ?? []);
      if (lineIds.length > 0) {
        const {code, message} = error ?? readyRefusal(data.order.status);
        dispatch(strikeFromLaterTaps(write, lineIds));
        dispatch(linesRefused({orderId, lineIds, refusal: {code, message}}));
      } else if (order && order.version > write.expected_version + 1) {
        dispatch(changedElsewhere({orderId}));
      }
      dispatch(toastAfterLastTap(write));
    },
};
