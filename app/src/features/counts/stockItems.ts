import {variantLabel, type NamedStockItem, type Product} from '@wfs/domain';
import type {QueuedCount, Write} from '../outbox/writes';

export type ItemIds = Pick<NamedStockItem, 'product_id' | 'variant_id'>;

/** What has a level of its own: a plain product, or one combination of a product. */
export interface StockItem extends ItemIds {
  key: string;
  /** Such as "M / Red", and empty for a plain product. */
  combination: string;
  barcode: string | null;
  /** With this phone's waiting counts laid over it. */
  stock: number;
  waiting: boolean;
}

const isCountWrite = (write: Write): write is QueuedCount =>
  write.kind === 'count';

export function itemKey({product_id, variant_id}: ItemIds): string {
  return variant_id ? `${product_id}:${variant_id}` : product_id;
}

export function stockItemsOf(
  product: Product,
  writesByRecord: Map<string, Write[]>,
): StockItem[] {
  const levels = product.has_variants
    ? product.variants
    : [{...product, id: null, attributes: null}];
  return levels.map(({id, attributes, barcode, stock}) => {
    const ids = {product_id: product.id, variant_id: id};
    const key = itemKey(ids);
    const count = writesByRecord.get(key)?.filter(isCountWrite).at(-1);
    return {
      ...ids,
      key,
      combination: variantLabel(attributes),
      barcode,
      stock: count?.counted ?? stock,
      waiting: count !== undefined,
    };
  });
}

export function totalStock(items: StockItem[]): number {
  return items.reduce((sum, item) => sum + item.stock, 0);
}

/** The combination whose barcode was scanned comes first. */
export function scannedFirst(
  items: StockItem[],
  variantId: string | undefined,
): StockItem[] {
  return [
    ...items.filter(item => item.variant_id === variantId),
    ...items.filter(item => item.variant_id !== variantId),
  ];
}
