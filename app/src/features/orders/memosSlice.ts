import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Refusal} from '@wfs/domain';
import type {OfficeEdits} from './officeEdits';
import {ordersDropped} from './ordersSlice';

/** What this user has yet to learn about an order. */
export interface OrderMemo extends OfficeEdits {
  /** By line, until it is tapped again. */
  refusals: Record<string, Refusal>;
  seenNotes?: string;
  /** Gathered while the order's taps replay, and told in one toast at the end. */
  untold?: {refusedLines: number; reason?: string};
}

type Memos = Record<string, OrderMemo>;
type About<Fields = unknown> = PayloadAction<{orderId: string} & Fields>;

function memoOf(memos: Memos, orderId: string): OrderMemo {
  return (memos[orderId] ??= {edits: {}, putBack: {}, refusals: {}});
}

export const memosSlice = createSlice({
  name: 'memos',
  initialState: {} as Memos,
  reducers: {
    memosRestored: (_state, {payload}: PayloadAction<Memos>) => payload,
    officeEdited(state, {payload}: About<OfficeEdits>) {
      const memo = memoOf(state, payload.orderId);
      Object.assign(memo.edits, payload.edits);
      Object.assign(memo.putBack, payload.putBack);
      Object.keys(payload.edits).forEach(id => delete memo.putBack[id]);
    },
    putBackDismissed(state, {payload}: About<{lineId: string}>) {
      delete state[payload.orderId]?.putBack[payload.lineId];
    },
    notesSeen(state, {payload}: About<{notes: string}>) {
      memoOf(state, payload.orderId).seenNotes = payload.notes;
    },
    linesRefused(
      state,
      {payload}: About<{lineIds: string[]; refusal: Refusal}>,
    ) {
      const memo = memoOf(state, payload.orderId);
      payload.lineIds.forEach(id => (memo.refusals[id] = payload.refusal));
      memo.untold = {
        refusedLines: (memo.untold?.refusedLines ?? 0) + payload.lineIds.length,
        reason: payload.refusal.message,
      };
    },
    refusalsCleared(state, {payload}: About<{lineIds: string[]}>) {
      payload.lineIds.forEach(
        id => delete state[payload.orderId]?.refusals[id],
      );
    },
    changedElsewhere(state, {payload}: About) {
      memoOf(state, payload.orderId).untold ??= {refusedLines: 0};
    },
    told(state, {payload}: About) {
      delete state[payload.orderId]?.untold;
    },
  },
  extraReducers: builder =>
    builder.addCase(ordersDropped, (state, {payload}) => {
      payload.filter(id => !state[id]?.untold).forEach(id => delete state[id]);
    }),
});

export const {
  memosRestored,
  officeEdited,
  putBackDismissed,
  notesSeen,
  linesRefused,
  refusalsCleared,
  changedElsewhere,
  told,
} = memosSlice.actions;
