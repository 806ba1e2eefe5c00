import {
  createAction,
  createSlice,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {ClientMessage, ServerMessage} from '@wfs/domain';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    /** Whether the server answered the last call. A hint: calls are tried anyway. */
    reachable: true,
    /** Whether the socket is signed in. */
    live: false,
  },
  reducers: {
    reachabilityChanged(state, {payload}: PayloadAction<boolean>) {
      state.reachable = payload;
    },
    socketOpened(state) {
      state.live = true;
    },
    socketClosed(state) {
      state.live = false;
    },
  },
});

export const {reachabilityChanged, socketOpened, socketClosed} =
  connectionSlice.actions;

/** The app came to the foreground, the network changed, or the user asked for a refresh. */
export const woke = createAction('connection/woke');

/** Changes may have been missed: time to ask the server. */
export const pollDue = createAction('connection/pollDue');

export const messageReceived = createAction<ServerMessage>(
  'connection/messageReceived',
);

/** Goes out on the socket if it is live, and is dropped if not. */
export const messageSent = createAction<ClientMessage>(
  'connection/messageSent',
);

/** Whether the action is a reason to retry at once, cutting a backoff short. */
export function mayBeBackOnline(action: UnknownAction): boolean {
  return (
    woke.match(action) ||
    socketOpened.match(action) ||
    (reachabilityChanged.match(action) && action.payload)
  );
}
