import type {OrderStatus, OrderSummary, Page} from '@wfs/domain';
import {serverApi} from '../api/serverApi';

export interface OrderFilter {
  q: string;
  status: OrderStatus | null;
}

export const {useOrderPagesInfiniteQuery} = serverApi.injectEndpoints({
  endpoints: build => ({
    orderPages: build.infiniteQuery<Page<OrderSummary>, OrderFilter, string>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: page => page.next,
      },
      query: ({queryArg, pageParam}) => ({
        path: '/orders',
        query: {...queryArg, cursor: pageParam},
        expects: 'items',
      }),
      providesTags: ['Live'],
    }),
  }),
});
