import type {Order} from '@wfs/domain';
import {callServer} from '../api/callServer';
import {isPassing} from '../api/http';
import {profileChanged} from '../auth/accountSlice';
import {selectCan} from '../auth/profile';
import {messageReceived, pollDue} from '../connection/connectionSlice';
import type {SessionScope} from '../session/scope';
import {createTask, type Attempt} from '../session/task';
import type {AppThunk} from '../state';
import {selectOverflow} from './cacheLimit';
import {createChangeReader} from './changeReader';
import {
  foundCurrent,
  orderFetchEnded,
  ordersDropped,
  orderWanted,
} from './ordersSlice';
import {receiveChange, receiveOrders} from './receive';

/** With more orders than this to fetch, reading the changes takes fewer calls. */
const MOST_SINGLE_FETCHES = 5;
const UPDATED_AT_STEP_MS = 20_000;

const fetchOrder =
  (id: string): AppThunk<Promise<Attempt>> =>
  async (dispatch, getState) => {
    const asked = getState().orders.wanted[id];
    const {data, error} = await dispatch(
      callServer<Order>({
        path: `/orders/${encodeURIComponent(id)}`,
        expects: 'lines',
      }),
    );
    if (error && isPassing(error)) {
      dispatch(orderFetchEnded({id, error}));
      return 'retry';
    }
    dispatch(orderFetchEnded({id, error, answered: asked}));
    if (error) {
      dispatch(ordersDropped([id]));
    } else {
      dispatch(receiveOrders([data]));
    }
    return 'done';
  };

/** Keeps every open order cached. It makes one call at a time, so answers cannot cross. */
export function keepOrdersFresh(scope: SessionScope): void {
  const {dispatch, getState} = scope;
  const changes = createChangeReader(scope);
  let behind = true;

  const wantedIds = (): string[] => Object.keys(getState().orders.wanted);

  async function readChanges(): Promise<Attempt> {
    behind = false;
    const outcome = await changes.readPage();
    behind ||= outcome !== 'caught_up';
    return outcome === 'failed' ? 'retry' : 'done';
  }

  function nextCall(): Promise<Attempt> | null {
    const wanted = wantedIds();
    const awaitedOnScreen = wanted.find(
      id =>
        getState().orders.onScreen.includes(id) &&
        !getState().orders.failures[id],
    );
    if (
      !awaitedOnScreen &&
      behind &&
      selectCan(getState(), 'orders', 'delivery')
    ) {
      return readChanges();
    }
    const id = awaitedOnScreen ?? wanted[0];
    return id ? dispatch(fetchOrder(id)) : null;
  }

  const task = createTask(scope, async () => {
    const call = nextCall();
    if (!call) {
      dispatch(foundCurrent(Date.now()));
      return 'done';
    }
    const attempt = await call;
    if (attempt === 'done') {
      dispatch(ordersDropped(selectOverflow(getState())));
      task.run();
    }
    return attempt;
  });

  function catchUp(): void {
    behind = true;
    task.runNow();
  }

  scope.on(pollDue.match, catchUp);
  scope.on(orderWanted.match, () => {
    behind ||= wantedIds().length > MOST_SINGLE_FETCHES;
    task.runNow();
  });
  scope.on(messageReceived.match, ({payload: message}) => {
    if (message.type === 'order') {
      dispatch(receiveChange(message));
    }
    // Any word on a live socket shows that nothing was missed, which moves "Last updated".
    if (
      Date.now() - (getState().orders.sync.updatedAt ?? 0) >
      UPDATED_AT_STEP_MS
    ) {
      task.run();
    }
  });
  scope.on(profileChanged.match, ({payload: {changed}}) => {
    if (changed.includes('orders') || changed.includes('delivery')) {
      if (!selectCan(getState(), 'orders')) {
        dispatch(ordersDropped(Object.keys(getState().orders.byId)));
      }
      changes.startOver();
      catchUp();
    }
  });
}
