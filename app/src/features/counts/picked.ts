import {createSelector} from '@reduxjs/toolkit';
import {can, isInWarehouse, type Product} from '@wfs/domain';
import {withWaitingWrites} from '../orders/shownOrder';
import {selectQueueByRecord} from '../outbox/selectors';
import type {AppState} from '../state';

/** Units marked Ready but not dispatched, by variant id, or under null for a plain product. */
export type Picked = Map<string | null, number | undefined>;

export function pickedOnServer({picked, variants}: Product): Picked {
  return new Map([
    [null, picked],
    ...variants.map(variant => [variant.id, variant.picked] as const),
  ]);
}

/** For a dead spot. Undefined unless the phone holds every open order. */
export const selectPickedInCache = createSelector(
  (state: AppState) => state.orders.sync.checkpoint && state.orders.byId,
  selectQueueByRecord,
  (state: AppState) => state.auth.session?.user,
  (_state: AppState, productId: string) => productId,
  (orders, writes, user, productId): Picked | undefined => {
    if (!orders || !user || !can(user, 'orders')) {
      return undefined;
    }
    const picked: Picked = new Map();
    Object.values(orders)
      .filter(order => isInWarehouse(order.status))
      .flatMap(
        order =>
          withWaitingWrites(order, writes.get(order.id) ?? [], user).lines,
      )
      .filter(line => line.ready && line.product_id === productId)
      .forEach(line =>
        picked.set(
          line.variant_id,
          (picked.get(line.variant_id) ?? 0) + line.quantity,
        ),
      );
    return picked;
  },
);
