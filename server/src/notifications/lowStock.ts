import {fellLow, LIMITS, variantLabel} from '@wfs/domain';
import type {Write} from '../context';
import {loadGoods} from '../office/products/references';
import type {LevelChange} from '../stock/levels';
import {raise} from './raise';

export async function notifyLowStock(
  write: Write,
  changes: readonly LevelChange[],
): Promise<void> {
  const falls = changes.filter(({before, after}) => after < before);
  const {products, variants} = await loadGoods(write, falls);
  const notices = falls.flatMap(({product_id, variant_id, before, after}) => {
    const product = products.get(product_id);
    if (!product || !fellLow(before, after, product.min_stock)) {
      return [];
    }
    const label = variantLabel(
      variants.get(variant_id ?? '')?.attributes ?? null,
    );
    // Cut short, because an event that is too long would fail the stock change itself.
    const name = [...`${product.name} ${label}`]
      .slice(0, LIMITS.name)
      .join('')
      .trim();
    return {
      target_id: product_id,
      title: 'Low stock',
      body: `${name}: ${after} left`,
    };
  });
  await raise(write, write.actor.company_id, 'low_stock', notices);
}
