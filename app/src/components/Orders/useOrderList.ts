import type {OrderSummary} from '@wfs/domain';
import {useMemo} from 'react';
import type {ApiError} from '../../features/api/http';
import {listOrders} from '../../features/orders/orderList';
import {
  useOrderPagesInfiniteQuery,
  type OrderFilter,
} from '../../features/orders/ordersApi';
import {withWaitingWrites} from '../../features/orders/shownOrder';
import {selectQueueByRecord} from '../../features/outbox/selectors';
import {
  usePullToRefresh,
  type PullToRefresh,
} from '../../hooks/usePullToRefresh';
import {useSession} from '../../hooks/useSession';
import {useSelect} from '../../store/hooks';

interface OrderList extends PullToRefresh {
  orders: OrderSummary[];
  loading: boolean;
  loadingMore: boolean;
  error: ApiError | undefined;
  loadMore(): void;
}

export function useOrderList({q, status}: OrderFilter): OrderList {
  const {user} = useSession();
  const byId = useSelect(state => state.orders.byId);
  const reachable = useSelect(state => state.connection.reachable);
  const writes = useSelect(selectQueueByRecord);
  const query = useOrderPagesInfiniteQuery({q, status});
  const pages = query.currentData?.pages;
  const morePages = query.hasNextPage && reachable;

  const orders = useMemo(() => {
    const cached = Object.values(byId).map(order =>
      withWaitingWrites(order, writes.get(order.id) ?? [], user),
    );
    const listed = pages?.flatMap(page => page.items) ?? [];
    return listOrders({cached, listed, morePages}, {q, status});
  }, [byId, writes, user, pages, morePages, q, status]);

  return {
    orders,
    loading: query.isFetching && !pages,
    loadingMore: query.isFetchingNextPage,
    error: pages ? undefined : (query.error as ApiError | undefined),
    loadMore: () => morePages && !query.isFetching && query.fetchNextPage(),
    ...usePullToRefresh(query.refetch),
  };
}
