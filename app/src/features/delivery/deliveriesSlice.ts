import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DeliveryLine} from '@wfs/domain';

/** By line id. These shapes are a stored format: see docs/formats.md. */
export type Marks = Record<string, DeliveryLine>;

/** It names its order, which may have left the phone. */
export interface RefusedResult {
  order_id: string;
  order_number: string;
  customer_name: string;
  message: string;
}

interface DeliveriesState {
  /** By order id, for as long as the order is this driver's to finish. */
  marks: Record<string, Marks>;
  /** By order id, until the driver dismisses it. */
  refused: Record<string, RefusedResult>;
}

const initialState: DeliveriesState = {marks: {}, refused: {}};

export const deliveriesSlice = createSlice({
  name: 'deliveries',
  initialState,
  reducers: {
    marksRestored(state, {payload}: PayloadAction<DeliveriesState['marks']>) {
      state.marks = {...payload, ...state.marks};
    },
    linesMarked(
      state,
      {payload}: PayloadAction<{orderId: string; lines: DeliveryLine[]}>,
    ) {
      const marks = (state.marks[payload.orderId] ??= {});
      // A typed reason outlasts a slip onto Delivered.
      payload.lines.forEach(
        line => (marks[line.id] = {...marks[line.id], ...line}),
      );
    },
    marksDropped(state, {payload: orderId}: PayloadAction<string>) {
      delete state.marks[orderId];
    },
    refusedResultsRestored(
      state,
      {payload}: PayloadAction<DeliveriesState['refused']>,
    ) {
      state.refused = {...payload, ...state.refused};
    },
    resultRefused(state, {payload}: PayloadAction<RefusedResult>) {
      state.refused[payload.order_id] = payload;
    },
    refusedResultDropped(state, {payload: orderId}: PayloadAction<string>) {
      delete state.refused[orderId];
    },
  },
});

export const {
  marksRestored,
  linesMarked,
  marksDropped,
  refusedResultsRestored,
  resultRefused,
  refusedResultDropped,
} = deliveriesSlice.actions;
