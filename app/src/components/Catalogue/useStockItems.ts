import type {Product} from '@wfs/domain';
import {useMemo} from 'react';
import {
  scannedFirst,
  stockItemsOf,
  type StockItem,
} from '../../features/counts/stockItems';
import {selectQueueByRecord} from '../../features/outbox/selectors';
import {useSelect} from '../../store/hooks';

export function useStockItems(
  product: Product,
  scannedId?: string,
): StockItem[] {
  const writes = useSelect(selectQueueByRecord);
  return useMemo(
    () => scannedFirst(stockItemsOf(product, writes), scannedId),
    [product, writes, scannedId],
  );
}
