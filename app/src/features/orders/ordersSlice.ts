import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import type {Order} from '@wfs/domain';
import type {ApiError} from '../api/http';

export type OrderSync = {
  /** Where `GET /orders/changes` goes on, and the versions that were cached at that point. */
  checkpoint?: {cursor: string; versions: Record<string, number>};
  /** When the cache was last known to match the server. */
  updatedAt?: number;
};

interface OrdersState {
  /** The server's orders, without this phone's waiting writes. */
  byId: Record<string, Order>;
  sync: OrderSync;
  /** Orders to fetch, each with the least version that will do. */
  wanted: Record<string, number>;
  /** Why the last fetch of an order failed. */
  failures: Record<string, ApiError>;
  /** Orders that a screen shows, once for each screen. */
  onScreen: string[];
}

const initialState: OrdersState = {
  byId: {},
  sync: {},
  wanted: {},
  failures: {},
  onScreen: [],
};

export const ordersSlice = createSlice({
  name: 'orders',
  initialState,
  reducers: {
    ordersStored(state, {payload}: PayloadAction<Order[]>) {
      for (const order of payload) {
        state.byId[order.id] = order;
        delete state.failures[order.id];
        if ((state.wanted[order.id] ?? 0) <= order.version) {
          delete state.wanted[order.id];
        }
      }
    },
    ordersDropped(state, {payload}: PayloadAction<string[]>) {
      for (const id of payload) {
        delete state.byId[id];
        delete state.sync.checkpoint?.versions[id];
      }
    },
    orderWanted(
      state,
      {payload}: PayloadAction<{id: string; version: number}>,
    ) {
      state.wanted[payload.id] = Math.max(
        payload.version,
        state.wanted[payload.id] ?? 0,
      );
      delete state.failures[payload.id];
    },
    /** `answered` is the wanted version that the server has given its final word on. */
    orderFetchEnded(
      state,
      {
        payload,
      }: PayloadAction<{id: string; error?: ApiError; answered?: number}>,
    ) {
      if (payload.error) {
        state.failures[payload.id] = payload.error;
      }
      if (state.wanted[payload.id] === payload.answered) {
        delete state.wanted[payload.id];
      }
    },
    cursorReached(state, {payload: cursor}: PayloadAction<string>) {
      if (cursor !== state.sync.checkpoint?.cursor) {
        const orders = Object.values(original(state.byId) ?? {});
        state.sync.checkpoint = {
          cursor,
          versions: Object.fromEntries(
            orders.map(order => [order.id, order.version]),
          ),
        };
      }
    },
    cursorLost(state) {
      delete state.sync.checkpoint;
    },
    foundCurrent(state, {payload}: PayloadAction<number>) {
      state.sync.updatedAt = payload;
    },
    /** The cursor holds only if every order it covers came back from storage too. */
    syncRestored(state, {payload}: PayloadAction<OrderSync>) {
      const intact = Object.entries(payload.checkpoint?.versions ?? {}).every(
        ([id, version]) => (state.byId[id]?.version ?? -1) >= version,
      );
      state.sync = intact ? payload : {updatedAt: payload.updatedAt};
    },
    orderShown(state, {payload}: PayloadAction<string>) {
      state.onScreen.push(payload);
    },
    orderHidden(state, {payload}: PayloadAction<string>) {
      const first = state.onScreen.indexOf(payload);
      state.onScreen = state.onScreen.filter((_id, index) => index !== first);
    },
  },
});

export const {
  ordersStored,
  ordersDropped,
  orderWanted,
  orderFetchEnded,
  cursorReached,
  cursorLost,
  foundCurrent,
  syncRestored,
  orderShown,
  orderHidden,
} = ordersSlice.actions;
