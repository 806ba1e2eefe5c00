import type {PurchaseOrder} from '@wfs/domain';
import {useState} from 'react';
import type {ApiError} from '../../features/api/http';
import {
  purchasesApi,
  selectListedPurchase,
} from '../../features/receiving/purchasesApi';
import {
  usePullToRefresh,
  type PullToRefresh,
} from '../../hooks/usePullToRefresh';
import {useAppStore} from '../../store/hooks';

export interface Purchase extends PullToRefresh {
  order: PurchaseOrder | undefined;
  error: ApiError | undefined;
}

export function usePurchase(id: string, allowed: boolean): Purchase {
  const {getState} = useAppStore();
  const [listed] = useState(() => selectListedPurchase(getState(), id));
  const query = purchasesApi.usePurchaseQuery(id, {skip: !allowed});
  return {
    order: allowed ? (query.currentData ?? listed) : undefined,
    error: query.error as ApiError | undefined,
    ...usePullToRefresh(query.refetch),
  };
}
