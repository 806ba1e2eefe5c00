import {isAnyOf} from '@reduxjs/toolkit';
import {serverApi} from '../api/serverApi';
import {
  pollDue,
  socketClosed,
  socketOpened,
  woke,
} from '../connection/connectionSlice';
import type {SessionScope} from '../session/scope';

const POLL_INTERVAL_MS = 5_000;

/** Asks for changes whenever the socket may have missed some. */
export function keepPolling(scope: SessionScope): void {
  const {dispatch} = scope;

  function tick(): void {
    const {live, reachable} = scope.getState().connection;
    if (!live || !reachable) {
      dispatch(pollDue());
    }
    scope.after(POLL_INTERVAL_MS, tick);
  }

  scope.after(POLL_INTERVAL_MS, tick);
  scope.onEnd(scope.services.onWake(() => dispatch(woke())));
  scope.on(isAnyOf(woke, socketOpened, socketClosed), () =>
    dispatch(pollDue()),
  );
  scope.on(isAnyOf(woke, socketOpened), () =>
    dispatch(serverApi.util.invalidateTags(['Live'])),
  );
}
