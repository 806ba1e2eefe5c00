import type {Write} from '../../context';
import {loadRows} from '../../db/rows';
import type {ProductRow, StockItem, VariantRow} from '../../db/tables';
import {badInput} from '../../errors';
import {nullable, referenced} from '../input';

/** The products and variants that some lines name. */
export interface Goods {
  products: Map<string, ProductRow>;
  variants: Map<string, VariantRow>;
}

/** Pass the stored lines along with those sent, since a sent line may omit its product. */
export async function loadGoods(
  write: Write,
  lines: readonly Partial<StockItem>[],
): Promise<Goods> {
  return {
    products: await loadRows(
      write,
      'products',
      lines.map(line => line.product_id),
    ),
    variants: await loadRows(
      write,
      'variants',
      lines.map(line => line.variant_id),
    ),
  };
}

/** What a line of an order or purchase order is for, checked to have a stock level. */
export function resolveGoods(
  goods: Goods,
  sent: Partial<StockItem>,
  stored?: StockItem,
): {product: ProductRow; item: StockItem} {
  const product = referenced(
    'product_id',
    goods.products,
    sent.product_id ?? stored?.product_id,
  );
  const variantId = nullable(
    sent.variant_id,
    stored?.product_id === product.id ? stored.variant_id : null,
  );
  // A closed order may be older than its product's variants, and can still be sent again.
  const hadNone = stored?.product_id === product.id && !stored.variant_id;
  if (variantId === null && product.has_variants && !hadNone) {
    throw badInput(
      'variant_id',
      'is required, because this product has variants.',
    );
  }
  if (variantId && goods.variants.get(variantId)?.product_id !== product.id) {
    throw badInput('variant_id', 'names no variant of this product.');
  }
  return {product, item: {product_id: product.id, variant_id: variantId}};
}
