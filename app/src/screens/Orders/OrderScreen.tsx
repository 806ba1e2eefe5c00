import {useState, type ReactElement} from 'react';
import {ActionBar} from '../../components/OrderDetail/ActionBar';
import {LineList} from '../../components/OrderDetail/LineList';
import {OrderHeader} from '../../components/OrderDetail/OrderHeader';
import {OrderUnavailable} from '../../components/OrderDetail/OrderUnavailable';
import {OrdersBanner} from '../../components/Orders/OrdersBanner';
import {Screen} from '../../components/ui/Screen';
import type {FilterChoice} from '../../components/OrderDetail/useSteadyRows';
import {useCan} from '../../hooks/useSession';
import {useWatchedOrder} from '../../hooks/useWatchedOrder';
import type {ScreenProps} from '../../navigation/routes';

export function OrderScreen({route}: ScreenProps<'OrderDetail'>): ReactElement {
  const {id} = route.params;
  const allowed = useCan('orders', 'delivery');
  const watched = useWatchedOrder(id);
  const [choice, setChoice] = useState<FilterChoice>({filter: 'all'});

  if (!allowed || !watched.cached) {
    return <OrderUnavailable allowed={allowed} {...watched} />;
  }
  return (
    <Screen>
      <OrderHeader
        orderId={id}
        filter={choice.filter}
        onFilter={filter => setChoice({filter})}
      />
      <OrdersBanner />
      <LineList orderId={id} choice={choice} />
      <ActionBar orderId={id} />
    </Screen>
  );
}
