import {LIMITS, type OrderChanges} from '@wfs/domain';
import {callServer} from '../api/callServer';
import type {SessionScope} from '../session/scope';
import {cursorLost, cursorReached, ordersDropped} from './ordersSlice';
import {receiveOrders} from './receive';

export interface ChangeReader {
  readPage(): Promise<'caught_up' | 'more' | 'failed'>;
  /** Fetches every open order again. The cache stays in use meanwhile. */
  startOver(): void;
}

/** Follows `GET /orders/changes` into the cache. */
export function createChangeReader({
  dispatch,
  getState,
}: SessionScope): ChangeReader {
  /** A fill from scratch. Orders that it does not bring are dropped at its end. */
  let fill: {cursor?: string; unseen: Set<string>} | null = null;
  let round = 0;

  const cachedIds = (): string[] => Object.keys(getState().orders.byId);

  function startOver(): void {
    round += 1;
    fill = null;
    dispatch(cursorLost());
  }

  async function readPage(): ReturnType<ChangeReader['readPage']> {
    const {checkpoint} = getState().orders.sync;
    if (!checkpoint) {
      fill ??= {unseen: new Set(cachedIds())};
    }
    const askedIn = round;
    const cursor = (fill ?? checkpoint)?.cursor;
    const {data, error} = await dispatch(
      callServer<OrderChanges>({
        path: '/orders/changes',
        query: {cursor, limit: LIMITS.pageDefault},
        expects: 'removed',
      }),
    );
    if (askedIn !== round) {
      return 'more';
    }
    if (error?.code === 'cursor_expired') {
      // The database was restored, so its versions may be older than the cached ones.
      dispatch(ordersDropped(cachedIds()));
      startOver();
      return 'more';
    }
    if (error) {
      if (error.status === 400) {
        startOver();
      }
      return 'failed';
    }

    dispatch(receiveOrders(data.items));
    dispatch(ordersDropped(data.removed));
    data.items.forEach(order => fill?.unseen.delete(order.id));
    if (fill && data.more) {
      fill.cursor = data.next;
    } else {
      dispatch(ordersDropped([...(fill?.unseen ?? [])]));
      dispatch(cursorReached(data.next));
      fill = null;
    }
    return data.more ? 'more' : 'caught_up';
  }

  return {readPage, startOver};
}
