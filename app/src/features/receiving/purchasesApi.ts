import type {PurchaseOrder} from '@wfs/domain';
import {isPage, type Question} from '../answers/answersApi';
import {serverApi} from '../api/serverApi';
import type {AppState} from '../state';

export const AWAITED: Question = {
  request: {
    path: '/purchase-orders',
    query: {status: 'awaited'},
    expects: 'items',
  },
  under: ['receiving'],
};

export const purchasesApi = serverApi.injectEndpoints({
  endpoints: build => ({
    purchase: build.query<PurchaseOrder, string>({
      query: id => ({path: `/purchase-orders/${id}`, expects: 'lines'}),
      providesTags: ['Live'],
      keepUnusedDataFor: 0,
    }),
  }),
});

/** The list holds whole purchase orders, so one opens at once, also offline. */
export function selectListedPurchase(
  state: AppState,
  id: string,
): PurchaseOrder | undefined {
  const list = state.answers[AWAITED.request.path]?.reply;
  const rows = list && isPage(list) ? list.items : [];
  return rows.find(row => row.id === id) as PurchaseOrder | undefined;
}
