import type {ReactElement} from 'react';
import {DeliveryBar} from '../../components/Driver/DeliveryBar';
import {DeliveryHeader} from '../../components/Driver/DeliveryHeader';
import {DeliveryLines} from '../../components/Driver/DeliveryLines';
import {OrderUnavailable} from '../../components/OrderDetail/OrderUnavailable';
import {OrdersBanner} from '../../components/Orders/OrdersBanner';
import {Screen} from '../../components/ui/Screen';
import {useCan} from '../../hooks/useSession';
import {useWatchedOrder} from '../../hooks/useWatchedOrder';
import type {ScreenProps} from '../../navigation/routes';

export function DeliveryScreen({route}: ScreenProps<'Delivery'>): ReactElement {
  const {id} = route.params;
  const allowed = useCan('delivery');
  const watched = useWatchedOrder(id);

  return allowed && watched.cached ? (
    <Screen>
      <DeliveryHeader orderId={id} />
      <OrdersBanner />
      <DeliveryLines orderId={id} />
      <DeliveryBar orderId={id} />
    </Screen>
  ) : (
    <OrderUnavailable allowed={allowed} {...watched} />
  );
}
