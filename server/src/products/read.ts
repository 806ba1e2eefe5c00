import {
  matchBarcode,
  normalizeBarcode,
  productSearchTerm,
  type Page,
  type Product,
  type ProductsQuery,
} from '@wfs/domain';
import type {Actor} from '../context';
import {prepared} from '../db/prepared';
import {groupBy} from '../db/rows';
import type {Db, StockItem} from '../db/tables';
import {notFound} from '../errors';
import {readRecords} from '../office/collection';
import {products} from '../office/products/collection';

const selectByBarcode = prepared<{id: string}>(`
  select id from products where company_id = $1 and barcode_key = $2
  union
  select product_id from variants where company_id = $1 and barcode_key = $2`);

// "offset 0" keeps the planner on the open orders' lines, however long the history.
const selectPicked = prepared<StockItem & {units: number}>(`
  select l.product_id, l.variant_id, sum(l.quantity) as units
  from orders o, lateral (
    select product_id, variant_id, quantity from order_lines
    where company_id = $1 and order_id = o.id and ready offset 0) l
  where o.company_id = $1 and o.status in ('preparing', 'ready') and o.ready_count > 0
    and l.product_id = any($2)
  group by l.product_id, l.variant_id`);

async function withPicked(
  db: Db,
  actor: Actor,
  items: Product[],
): Promise<Product[]> {
  const ids = items.map(product => product.id);
  const picks = groupBy(
    await selectPicked(db, [actor.company_id, ids]),
    pick => pick.product_id,
  );
  return items.map(product => {
    const own = picks.get(product.id) ?? [];
    const units = new Map(own.map(pick => [pick.variant_id, pick.units]));
    return {
      ...product,
      picked: own.reduce((sum, pick) => sum + pick.units, 0),
      variants: product.variants.map(variant => ({
        ...variant,
        picked: units.get(variant.id) ?? 0,
      })),
    };
  });
}

export async function readProduct(
  db: Db,
  actor: Actor,
  id: string,
): Promise<Product> {
  const [product] = await withPicked(
    db,
    actor,
    await readRecords(db, actor, products, [id]),
  );
  if (!product) {
    throw notFound('Product');
  }
  return product;
}

export async function findProducts(
  db: Db,
  actor: Actor,
  {barcode, q = '', ...paging}: ProductsQuery,
): Promise<Page<Product>> {
  const scanned =
    barcode === undefined
      ? undefined
      : await selectByBarcode(db, [
          actor.company_id,
          normalizeBarcode(barcode),
        ]);
  const {items, next} = await products.list(db, actor, {
    ...paging,
    q: productSearchTerm(q),
    ids: scanned?.map(product => product.id),
  });
  const matched = items.map(item => matchBarcode(item, barcode ?? q) ?? item);
  return {items: await withPicked(db, actor, matched), next};
}
