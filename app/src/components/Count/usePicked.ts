import {useMemo} from 'react';
import {useProductQuery} from '../../features/catalogue/productsApi';
import {
  pickedOnServer,
  selectPickedInCache,
  type Picked,
} from '../../features/counts/picked';
import {useSelect} from '../../store/hooks';
import {STOCK_INTERVAL_MS} from '../Catalogue/useFreshStock';

/** Undefined when neither the server nor the cached orders can tell. */
export function usePicked(productId: string): Picked | undefined {
  const {currentData, error} = useProductQuery(productId, {
    pollingInterval: STOCK_INTERVAL_MS,
  });
  const onServer = useMemo(
    () => currentData && pickedOnServer(currentData),
    [currentData],
  );
  const inCache = useSelect(state =>
    onServer && !error ? undefined : selectPickedInCache(state, productId),
  );
  return inCache ?? onServer;
}
