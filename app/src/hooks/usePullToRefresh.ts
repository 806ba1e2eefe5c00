import {useState} from 'react';
import {woke} from '../features/connection/connectionSlice';
import {useDispatcher} from '../store/hooks';

export interface PullToRefresh {
  refreshing: boolean;
  onRefresh(): void;
}

/** Refreshes everything, the user's permissions too, and spins until `refetch` is done. */
export function usePullToRefresh(
  refetch: () => PromiseLike<unknown>,
): PullToRefresh {
  const dispatch = useDispatcher();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    dispatch(woke());
    await refetch();
    setRefreshing(false);
  }

  return {refreshing, onRefresh};
}
