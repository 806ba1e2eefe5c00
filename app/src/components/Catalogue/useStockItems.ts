import type {Product} from '@wfs/domain';
import {useMemo} from 'react';
import {
  scannedFirst,
  stockItemsOf,
  type StockItem,
} from '../../features/counts/stockItems';
import {selectQueueByRecord} from '../../features/outbox/selectors';
import {useSelectWhileFocused} from '../../hooks/useSelectWhileFocused';

export function useStockItems(
  product: Product,
  scannedId?: string,
): StockItem[] {
  const writes = useSelectWhileFocused(selectQueueByRecord);
  return useMemo(
    () => scannedFirst(stockItemsOf(product, writes), scannedId),
    [product, writes, scannedId],
  );
}
