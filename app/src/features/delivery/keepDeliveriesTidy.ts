import {selectCan} from '../auth/profile';
import {foundCurrent} from '../orders/ordersSlice';
import type {SessionScope} from '../session/scope';
import {marksDropped} from './deliveriesSlice';
import {photosReleased} from './photosSlice';
import {selectCanFinish, selectUnsentResult} from './selectors';

/**
 * Once an order is finished, cancelled or reassigned, its marks go and its photo is sent.
 * Only a current cache can tell: after signing in, every order is missing for a moment.
 */
export function keepDeliveriesTidy({
  on,
  dispatch,
  getState,
}: SessionScope): void {
  on(foundCurrent.match, () => {
    const state = getState();
    const isOver = (orderId: string): boolean =>
      selectCan(state, 'delivery') &&
      !selectCanFinish(state, orderId) &&
      !selectUnsentResult(state, orderId);

    Object.keys(state.deliveries.marks)
      .filter(isOver)
      .forEach(orderId => dispatch(marksDropped(orderId)));
    Object.values(state.photos.kept)
      .filter(photo => photo.held && isOver(photo.order_id))
      .forEach(photo => dispatch(photosReleased(photo.order_id)));
  });
}
