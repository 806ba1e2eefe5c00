import {isLowStock} from '@wfs/domain';
import type {Tone} from '../../constants/theme';
import type {StockItem} from '../../features/counts/stockItems';

/** The state of one level, or of all of a product's, in a word and a colour. */
export function stockLook(
  items: StockItem[],
  minStock: number,
): {label: string; tone: Tone} {
  if (items.every(item => item.stock <= 0)) {
    return {label: 'Out of stock', tone: 'red'};
  }
  return items.some(item => isLowStock(item.stock, minStock))
    ? {label: 'Low stock', tone: 'amber'}
    : {label: 'In stock', tone: 'green'};
}
