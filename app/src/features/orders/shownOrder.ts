import {createSelector} from '@reduxjs/toolkit';
import {
  judgeReady,
  withDelivery,
  type Actor,
  type Order,
  type OrderLine,
} from '@wfs/domain';
import {selectWritesTo} from '../outbox/selectors';
import type {QueuedDelivery, QueuedReady, Write} from '../outbox/writes';
import type {AppState} from '../state';
import {findLine, withReadiness} from './lineIndex';

export const isReadyWrite = (write: Write): write is QueuedReady =>
  write.kind === 'ready';

export const isDeliveryWrite = (write: Write): write is QueuedDelivery =>
  write.kind === 'delivery';

function withWaitingTaps(
  order: Order,
  taps: QueuedReady[],
  actor: Actor,
): Order {
  const tapped = new Map<string, OrderLine>();
  const lineNow = (id: string): OrderLine | undefined =>
    tapped.get(id) ?? findLine(order, id);
  for (const tap of taps) {
    const lines = tap.lines.flatMap(({id}) => lineNow(id) ?? []);
    for (const change of judgeReady({...order, lines}, tap, actor, tap.made_at)
      .accepted) {
      tapped.set(change.id, {...lineNow(change.id)!, ...change});
    }
  }
  return withReadiness(order, [...tapped.values()]);
}

/** The server's order with this phone's waiting writes laid over it, judged as the server will. */
export function withWaitingWrites(
  order: Order,
  writes: Write[],
  actor: Actor,
): Order {
  const tapped = withWaitingTaps(order, writes.filter(isReadyWrite), actor);
  const result = writes.find(isDeliveryWrite);
  return result
    ? withDelivery(tapped, {...result, finished_at: result.made_at})
    : tapped;
}

export const selectShownOrder = createSelector(
  (state: AppState, orderId: string) => state.orders.byId[orderId],
  selectWritesTo,
  (state: AppState) => state.auth.session?.user,
  (order, writes, user): Order | undefined =>
    order && user && withWaitingWrites(order, writes, user),
);

export function selectShownLine(
  state: AppState,
  orderId: string,
  lineId: string,
): OrderLine | undefined {
  return findLine(selectShownOrder(state, orderId), lineId);
}
