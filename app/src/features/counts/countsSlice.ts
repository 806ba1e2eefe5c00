import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Count} from '../outbox/writes';

/** One row of the counter. These shapes are a stored format: see docs/formats.md. */
export interface Tally {
  typed: string;
  /** The level on screen when the user began this row. */
  previous: number;
}

/** By item key. */
export type Tallies = Record<string, Tally>;

/** Numbers that were entered and not saved yet. */
export interface CountDraft {
  product_id: string;
  name: string;
  tallies: Tallies;
}

export interface RefusedCount extends Count {
  message: string;
  /** The server's level, when the refusal was that it had moved. */
  stock?: number;
}

interface CountsState {
  /** By product id. */
  drafts: Record<string, CountDraft>;
  /** By item key. */
  refused: Record<string, RefusedCount>;
}

const initialState: CountsState = {drafts: {}, refused: {}};

export const countsSlice = createSlice({
  name: 'counts',
  initialState,
  reducers: {
    draftsRestored(state, {payload}: PayloadAction<CountsState['drafts']>) {
      state.drafts = {...payload, ...state.drafts};
    },
    draftChanged(state, {payload}: PayloadAction<CountDraft>) {
      if (Object.keys(payload.tallies).length > 0) {
        state.drafts[payload.product_id] = payload;
      } else {
        delete state.drafts[payload.product_id];
      }
    },
    refusedCountsRestored(
      state,
      {payload}: PayloadAction<CountsState['refused']>,
    ) {
      state.refused = {...payload, ...state.refused};
    },
    countRefused(
      state,
      {payload}: PayloadAction<{key: string; count: RefusedCount}>,
    ) {
      state.refused[payload.key] = payload.count;
    },
    refusedCountDropped(state, {payload: key}: PayloadAction<string>) {
      delete state.refused[key];
    },
  },
});

export const {
  draftsRestored,
  draftChanged,
  refusedCountsRestored,
  countRefused,
  refusedCountDropped,
} = countsSlice.actions;
