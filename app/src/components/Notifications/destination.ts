import {CommonActions} from '@react-navigation/native';
import {can, mayBeNotified, type Viewer} from '@wfs/domain';
import type {Banner} from '../../features/notifications/bannersSlice';
import {toTab} from '../../navigation/toTab';

/** Where a tapped notification leads, or null if the user may not go there. */
export function destinationOf(
  {kind, target_id, count}: Banner,
  user: Viewer,
): CommonActions.Action | null {
  if (!mayBeNotified(user, kind)) {
    return null;
  }
  switch (kind) {
    case 'new_order':
      return count > 1
        ? toTab({screen: 'Orders'})
        : CommonActions.navigate('OrderDetail', {id: target_id});
    case 'low_stock':
      return toTab({screen: 'Lookup', params: {productId: target_id}});
    case 'due':
      return toTab({screen: can(user, 'finance') ? 'Finance' : 'Home'});
  }
}
