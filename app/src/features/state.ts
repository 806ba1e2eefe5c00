import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '../types/services';
import {answersSlice} from './answers/answersSlice';
import {serverApi} from './api/serverApi';
import {accountSlice, sessionClosed} from './auth/accountSlice';
import {catalogueSlice} from './catalogue/catalogueSlice';
import {connectionSlice} from './connection/connectionSlice';
import {countsSlice} from './counts/countsSlice';
import {bannersSlice} from './notifications/bannersSlice';
import {deliveriesSlice} from './delivery/deliveriesSlice';
import {photosSlice} from './delivery/photosSlice';
import {memosSlice} from './orders/memosSlice';
import {ordersSlice} from './orders/ordersSlice';
import {outboxSlice} from './outbox/outboxSlice';
import {preferencesSlice} from './preferences/preferencesSlice';

const slices = combineSlices(
  serverApi,
  accountSlice,
  answersSlice,
  bannersSlice,
  catalogueSlice,
  connectionSlice,
  countsSlice,
  deliveriesSlice,
  memosSlice,
  ordersSlice,
  outboxSlice,
  photosSlice,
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
