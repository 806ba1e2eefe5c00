import type {Order} from '@wfs/domain';
import {useMemo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ApiError} from '../../features/api/http';
import {onTheRoad} from '../../features/delivery/selectors';
import {useOrderPagesInfiniteQuery} from '../../features/orders/ordersApi';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useSession} from '../../hooks/useSession';
import {useSelect} from '../../store/hooks';
import {List} from '../ui/List';
import {DeliveryCard} from './DeliveryCard';
import {NoDeliveries} from './NoDeliveries';
import {RefusedResults} from './RefusedResults';

export function DeliveryList(): ReactElement {
  const {user} = useSession();
  const byId = useSelect(state => state.orders.byId);
  const orders = useMemo(() => onTheRoad(byId, user.id), [byId, user.id]);
  // The cache has the orders. This call times a refresh, and says why when the server fails.
  const {error, refetch} = useOrderPagesInfiniteQuery({
    q: '',
    status: 'dispatched',
  });
  const pull = usePullToRefresh(refetch);

  return (
    <List<Order>
      {...pull}
      data={orders}
      renderItem={({item}) => <DeliveryCard id={item.id} />}
      keyExtractor={order => order.id}
      ListHeaderComponent={<RefusedResults />}
      ListEmptyComponent={
        <NoDeliveries
          error={error as ApiError | undefined}
          onRetry={pull.onRefresh}
        />
      }
      contentContainerStyle={styles.inset}
    />
  );
}

const styles = StyleSheet.create({
  inset: {paddingTop: 12, paddingBottom: 4},
});
