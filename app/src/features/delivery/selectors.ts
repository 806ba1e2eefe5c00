import {createSelector} from '@reduxjs/toolkit';
import {deliveryRefusal, type Order} from '@wfs/domain';
import {isDeliveryWrite} from '../orders/shownOrder';
import {selectWritesTo} from '../outbox/selectors';
import type {QueuedDelivery} from '../outbox/writes';
import type {AppState} from '../state';
import type {KeptPhoto} from './photosSlice';

/** The driver's orders that the server has as Dispatched, the longest on the road first. */
export function onTheRoad(
  orders: Record<string, Order>,
  driverId: string,
): Order[] {
  return Object.values(orders)
    .filter(
      order => order.status === 'dispatched' && order.driver_id === driverId,
    )
    .sort(
      (a, b) => Date.parse(a.dispatched_at!) - Date.parse(b.dispatched_at!),
    );
}

export function selectUnsentResult(
  state: AppState,
  orderId: string,
): QueuedDelivery | undefined {
  return selectWritesTo(state, orderId).find(isDeliveryWrite);
}

export function selectCanFinish(state: AppState, orderId: string): boolean {
  const order = state.orders.byId[orderId];
  const user = state.auth.session?.user;
  return Boolean(
    order &&
    user &&
    !deliveryRefusal(order, user) &&
    !selectUnsentResult(state, orderId),
  );
}

export const selectUnmarked = createSelector(
  (state: AppState, orderId: string) => state.orders.byId[orderId]?.lines,
  (state: AppState, orderId: string) => state.deliveries.marks[orderId],
  (lines, marks): string[] =>
    (lines ?? []).map(({id}) => id).filter(id => !marks?.[id]),
);

export function selectPhotoOf(
  state: AppState,
  orderId: string,
): KeptPhoto | undefined {
  return Object.values(state.photos.kept).find(
    photo => photo.order_id === orderId,
  );
}
