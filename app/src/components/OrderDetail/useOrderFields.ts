import type {Order} from '@wfs/domain';
import {shallowEqual} from 'react-redux';
import {selectShownOrder} from '../../features/orders/shownOrder';
import {useSelect} from '../../store/hooks';

/** Just these fields of a cached order, so that a part redraws only when its own change. */
export function useOrderFields<Field extends keyof Order>(
  orderId: string,
  ...fields: Field[]
): Pick<Order, Field> {
  return useSelect(state => {
    const order = selectShownOrder(state, orderId);
    return Object.fromEntries(
      fields.map(field => [field, order?.[field]]),
    ) as Pick<Order, Field>;
  }, shallowEqual);
}
