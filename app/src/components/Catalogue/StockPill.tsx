import type {ReactElement} from 'react';
import {totalStock, type StockItem} from '../../features/counts/stockItems';
import {formatCount} from '../../utils/numbers';
import {Pill} from '../ui/Pill';
import {stockLook} from './stockLook';

export function StockPill({
  items,
  minStock,
}: {
  items: StockItem[];
  minStock: number;
}): ReactElement {
  const {label, tone} = stockLook(items, minStock);
  return (
    <Pill label={`${label}: ${formatCount(totalStock(items))}`} tone={tone} />
  );
}
