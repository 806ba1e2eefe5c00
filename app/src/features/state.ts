import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '../types/services';
import {serverApi} from './api/serverApi';
import {accountSlice, sessionClosed} from './auth/accountSlice';
import {catalogueSlice} from './catalogue/catalogueSlice';
import {connectionSlice} from './connection/connectionSlice';
import {countsSlice} from './counts/countsSlice';
import {memosSlice} from './orders/memosSlice';
import {ordersSlice} from './orders/ordersSlice';
import {outboxSlice} from './outbox/outboxSlice';
import {preferencesSlice} from './preferences/preferencesSlice';

const slices = combineSlices(
  serverApi,
  accountSlice,
  catalogueSlice,
  connectionSlice,
  countsSlice,
  memosSlice,
  ordersSlice,
  outboxSlice,
  preferencesSlice,
);

export type AppState = ReturnType<typeof slices>;
export type Dispatcher = ThunkDispatch<AppState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  AppState,
  Services,
  UnknownAction
>;

/** Nothing of one user stays in memory for the next. */
export function appReducer(
  state: AppState | undefined,
  action: UnknownAction,
): AppState {
  return slices(
    sessionClosed.match(action) ? {preferences: state?.preferences} : state,
    action,
  );
}
