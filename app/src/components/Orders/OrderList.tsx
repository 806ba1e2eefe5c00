import type {OrderSummary} from '@wfs/domain';
import Package from 'lucide-react-native/icons/package';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ApiError} from '../../features/api/http';
import type {OrderFilter} from '../../features/orders/ordersApi';
import {useListAnchoring} from '../../hooks/useListAnchoring';
import {useSelect} from '../../store/hooks';
import {EmptyState} from '../ui/EmptyState';
import {List} from '../ui/List';
import {LoadFailure} from '../ui/LoadFailure';
import {Loading} from '../ui/Loading';
import {OrderCard} from './OrderCard';
import {useOrderList} from './useOrderList';

const drawOrder = ({item}: {item: OrderSummary}): ReactElement => (
  <OrderCard order={item} />
);
const keyOf = (order: OrderSummary): string => order.id;

function emptyHint(
  {q, status}: OrderFilter,
  error: ApiError | undefined,
): string {
  if (error) {
    return 'None on this phone. Older orders need a connection.';
  }
  return q || status
    ? 'Try another search or status.'
    : 'Orders appear here as soon as the office enters them.';
}

export const OrderList = memo((filter: OrderFilter): ReactElement => {
  const {orders, loading, loadingMore, error, loadMore, refreshing, onRefresh} =
    useOrderList(filter);
  const everSynced = useSelect(
    state => state.orders.sync.updatedAt !== undefined,
  );
  const anchoring = useListAnchoring<OrderSummary>(
    `${filter.status} ${filter.q}`,
  );

  function whenEmpty(): ReactElement {
    if (loading) {
      return <Loading label="Loading orders" />;
    }
    return error && !everSynced ? (
      <LoadFailure error={error} onRetry={onRefresh} />
    ) : (
      <EmptyState
        icon={Package}
        title="No orders"
        hint={emptyHint(filter, error)}
      />
    );
  }

  return (
    <List
      {...anchoring}
      data={orders}
      renderItem={drawOrder}
      keyExtractor={keyOf}
      ListEmptyComponent={whenEmpty()}
      ListFooterComponent={
        loadingMore ? <Loading label="Loading older orders" /> : null
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      refreshing={refreshing}
      onRefresh={onRefresh}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.inset}
    />
  );
});

const styles = StyleSheet.create({
  inset: {paddingTop: 12, paddingBottom: 4},
});
