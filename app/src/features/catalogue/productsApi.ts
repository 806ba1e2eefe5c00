import type {Page, Product} from '@wfs/domain';
import {serverApi} from '../api/serverApi';
import type {ProductFilter} from './search';

/** Replies may hold purchase prices, so none outlasts the screen that asked. */
const WHILE_SHOWN = {providesTags: ['Live'], keepUnusedDataFor: 0} as const;

/** For what the cached catalogue lacks: products still on their way, and picked units. */
export const {useProductsQuery, useProductQuery} = serverApi.injectEndpoints({
  endpoints: build => ({
    products: build.query<Page<Product>, ProductFilter>({
      query: filter => ({path: '/products', query: filter, expects: 'items'}),
      ...WHILE_SHOWN,
    }),
    product: build.query<Product, string>({
      query: id => ({
        path: `/products/${encodeURIComponent(id)}`,
        expects: 'variants',
      }),
      ...WHILE_SHOWN,
    }),
  }),
});
