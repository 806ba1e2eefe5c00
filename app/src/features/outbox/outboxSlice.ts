import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Write} from './writes';

interface OutboxState {
  /** By `client_id`. */
  writes: Record<string, Write>;
  /** False while the phone's storage refuses to take the queue. */
  saved: boolean;
  /** False when some stored work could not be read. It is left where it is. */
  readWhole: boolean;
}

const initialState: OutboxState = {writes: {}, saved: true, readWhole: true};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    writesRestored(state, {payload}: PayloadAction<Record<string, Write>>) {
      state.writes = {...payload, ...state.writes};
    },
    /** Adds a write, or replaces the one with its `client_id`. */
    writePut(state, {payload}: PayloadAction<Write>) {
      state.writes[payload.client_id] = payload;
    },
    writeRemoved(state, {payload}: PayloadAction<Write>) {
      delete state.writes[payload.client_id];
    },
    queueSaved(state, {payload}: PayloadAction<boolean>) {
      state.saved = payload;
    },
    queueRead(state, {payload}: PayloadAction<{whole: boolean}>) {
      state.readWhole = payload.whole;
    },
  },
});

export const {writesRestored, writePut, writeRemoved, queueSaved, queueRead} =
  outboxSlice.actions;
