import {isOpen} from '@wfs/domain';
import {useEffect} from 'react';
import type {ApiError} from '../features/api/http';
import {
  orderHidden,
  orderShown,
  orderWanted,
} from '../features/orders/ordersSlice';
import {useAppStore, useSelect} from '../store/hooks';

export interface WatchedOrder {
  cached: boolean;
  failure: ApiError | undefined;
  retry(): void;
}

/** Keeps the order in the cache while a screen shows it, and fetches it if need be. */
export function useWatchedOrder(id: string): WatchedOrder {
  const {dispatch, getState} = useAppStore();
  const cached = useSelect(state => state.orders.byId[id] !== undefined);
  const failure = useSelect(state => state.orders.failures[id]);

  useEffect(() => {
    dispatch(orderShown(id));
    const order = getState().orders.byId[id];
    if (order && !isOpen(order.status)) {
      // A new phone number or address is pushed for open orders only.
      dispatch(orderWanted({id, version: 0}));
    }
    return () => {
      dispatch(orderHidden(id));
    };
  }, [dispatch, getState, id]);

  const missing = !cached && !failure;
  useEffect(() => {
    if (missing) {
      dispatch(orderWanted({id, version: 0}));
    }
  }, [dispatch, id, missing]);

  return {
    cached,
    failure,
    retry: () => dispatch(orderWanted({id, version: 0})),
  };
}
