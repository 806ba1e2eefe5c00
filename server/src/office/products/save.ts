import {isDeepStrictEqual} from 'node:util';
import type {OfficeProductInput} from '@wfs/domain';
import {sql} from 'kysely';
import type {Write} from '../../context';
import {byId, groupBy, isAnyOf, loadRows, upsertRows} from '../../db/rows';
import {refreshOpenOrders} from '../../orders/update';
import {openLevels} from '../../stock/levels';
import type {WithId} from '../collection';
import {eachItem, refuseRepeatedIds} from '../input';
import {recordEdits} from '../saveRows';
import {planProduct, type Catalogue, type ProductPlan} from './plan';
import {retireStockItems} from './retire';

type Input = WithId<OfficeProductInput>;

export async function saveProducts(
  write: Write,
  items: readonly Input[],
): Promise<void> {
  const catalogue = await loadCatalogue(write, items);
  const plans = eachItem(items, item =>
    planProduct(write.actor, item, catalogue),
  );
  const changed = plans.filter(isChange);

  const relabelled = changed.filter(isRelabelled).map(plan => plan.after.id);
  if (relabelled.length > 0) {
    await refreshOpenOrders(
      write,
      sql`exists (select from order_lines l
        where l.company_id = orders.company_id and l.order_id = orders.id
          and ${isAnyOf('l.product_id', relabelled)})`,
    );
  }
  await retireStockItems(write, plans);
  await upsertRows(
    write.db,
    'products',
    changed.map(plan => plan.after),
  );
  await upsertRows(
    write.db,
    'variants',
    changed.flatMap(plan => plan.variants.after),
  );
  await openLevels(
    write,
    changed.flatMap(plan => plan.opening),
  );
  await recordEdits(write, 'products', changed);
}

async function loadCatalogue(
  write: Write,
  items: readonly Input[],
): Promise<Catalogue> {
  const ids = items.map(item => item.id);
  const own = await loadRows(write, 'variants', ids, 'product_id');
  const variantIds = items
    .flatMap(item => item.variants ?? [])
    .map(variant => variant.id);
  return {
    products: await loadRows(write, 'products', ids),
    variants: await loadRows(write, 'variants', variantIds),
    variantsByProduct: groupBy(own.values(), variant => variant.product_id),
    refuseRepeatedVariant: refuseRepeatedIds(),
  };
}

function isChange(plan: ProductPlan): boolean {
  return (
    !isDeepStrictEqual(plan.before, plan.after) ||
    !isDeepStrictEqual(plan.variants.before, plan.variants.after) ||
    isRelabelled(plan)
  );
}

/** Whether an order line reads differently now. The order of attributes counts too. */
function isRelabelled({before, after, variants}: ProductPlan): boolean {
  if (!before) {
    return false;
  }
  const kept = byId(variants.after);
  return (
    before.name !== after.name ||
    before.sku !== after.sku ||
    variants.before.some(
      ({id, attributes}) =>
        JSON.stringify(attributes) !==
        JSON.stringify(kept.get(id)?.attributes ?? attributes),
    )
  );
}
