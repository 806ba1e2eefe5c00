import {isInWarehouse, type LineRev, type OrderLine} from '@wfs/domain';
import {countOf} from '../../utils/numbers';
import {selectCan} from '../auth/profile';
import {enqueue} from '../outbox/enqueue';
import {selectWritesTo} from '../outbox/selectors';
import type {AppState, AppThunk} from '../state';
import {refusalsCleared} from './memosSlice';
import {findLine} from './lineIndex';
import {isReadyWrite, selectShownLine, selectShownOrder} from './shownOrder';

export function selectCanMark(state: AppState, orderId: string): boolean {
  const order = state.orders.byId[orderId];
  return (
    order !== undefined &&
    isInWarehouse(order.status) &&
    selectCan(state, 'orders')
  );
}

/** `lines` are as shown, so their `rev` already counts the taps that are waiting. */
const setReady =
  (orderId: string, lines: OrderLine[], ready: boolean): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const order = state.orders.byId[orderId];
    const [first] = lines;
    if (!order || !first || !selectCanMark(state, orderId)) {
      return;
    }
    const previous = selectWritesTo(state, orderId).filter(isReadyWrite).at(-1);
    const subject =
      lines.length === 1 ? first.name : countOf(lines.length, 'line');
    dispatch(
      enqueue({
        kind: 'ready',
        record: orderId,
        label: `Order ${order.number}, ${subject} ${ready ? 'ready' : 'not ready'}`,
        order_number: order.number,
        expected_version: previous
          ? previous.expected_version + 1
          : order.version,
        ready,
        lines: lines.map(({id, rev}) => ({id, rev})),
      }),
    );
    const lineIds = lines
      .map(line => line.id)
      .filter(id => state.memos[orderId]?.refusals[id]);
    if (lineIds.length > 0) {
      dispatch(refusalsCleared({orderId, lineIds}));
    }
  };

export const toggleLine =
  (orderId: string, lineId: string): AppThunk =>
  (dispatch, getState) => {
    const line = selectShownLine(getState(), orderId, lineId);
    if (line) {
      dispatch(setReady(orderId, [line], !line.ready));
    }
  };

/** Returns the lines that it changed, as it left them, for `undoPrepareAll`. */
export const prepareAll =
  (orderId: string): AppThunk<LineRev[]> =>
  (dispatch, getState) => {
    const lines =
      selectShownOrder(getState(), orderId)?.lines.filter(
        line => !line.ready,
      ) ?? [];
    dispatch(setReady(orderId, lines, true));
    return lines.map(({id, rev}) => ({id, rev: rev + 1}));
  };

/** The prepared lines that are still as this user left them. */
export function selectUndoable(
  state: AppState,
  orderId: string,
  prepared: LineRev[],
): OrderLine[] {
  const order = selectShownOrder(state, orderId);
  return prepared.flatMap(({id, rev}) => {
    const line = findLine(order, id);
    return line?.rev === rev && line.ready_by === state.auth.session?.user.id
      ? [line]
      : [];
  });
}

export const undoPrepareAll =
  (orderId: string, prepared: LineRev[]): AppThunk =>
  (dispatch, getState) =>
    dispatch(
      setReady(orderId, selectUndoable(getState(), orderId, prepared), false),
    );
