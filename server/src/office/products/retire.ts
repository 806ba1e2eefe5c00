import {OPEN_STATUSES} from '@wfs/domain';
import type {Write} from '../../context';
import {FOREIGN_KEY_VIOLATION, sqlState} from '../../db/failures';
import {related} from '../../db/related';
import {byId, isAnyOf} from '../../db/rows';
import {conflict} from '../../errors';
import {lockLevels} from '../../stock/levels';
import type {ProductPlan} from './plan';

/** Removes the variants that are no longer listed, and the own level of a product that gains variants. */
export async function retireStockItems(
  write: Write,
  plans: readonly ProductPlan[],
): Promise<void> {
  for (const [item, {before, after, variants}] of plans.entries()) {
    const kept = byId(variants.after);
    const removed = variants.before
      .map(variant => variant.id)
      .filter(id => !kept.has(id));
    if (
      removed.length > 0 &&
      !(await removeVariants(write, after.id, removed))
    ) {
      throw conflict(
        {
          code: 'variant_in_use',
          message: 'A variant with stock or history cannot be removed.',
          field: 'variants',
        },
        {item},
      );
    }
    const gainsVariants = before?.has_variants === false && after.has_variants;
    if (gainsVariants && !(await removeOwnLevel(write, after.id))) {
      throw conflict(
        {
          code: 'product_in_use',
          message:
            'A product can gain variants only while it has no stock, open order or awaited purchase order.',
          field: 'variants',
        },
        {item},
      );
    }
  }
}

/** Stock and history are rows that point to a variant, so the foreign keys decide. */
async function removeVariants(
  write: Write,
  productId: string,
  ids: string[],
): Promise<boolean> {
  await lockLevels(write, [productId]);
  try {
    await write.db
      .deleteFrom('variants')
      .where('company_id', '=', write.actor.company_id)
      .where(isAnyOf('id', ids))
      .execute();
    return true;
  } catch (error) {
    if (sqlState(error) === FOREIGN_KEY_VIOLATION) {
      return false;
    }
    throw error;
  }
}

async function removeOwnLevel(
  {db, actor}: Write,
  productId: string,
): Promise<boolean> {
  const ordered = await db
    .selectFrom('orders as o')
    .innerJoin('order_lines as l', join =>
      join
        .onRef('l.company_id', '=', 'o.company_id')
        .onRef('l.order_id', '=', 'o.id'),
    )
    .select('o.id')
    .where('o.company_id', '=', actor.company_id)
    .where('o.status', 'in', OPEN_STATUSES)
    .where('l.product_id', '=', productId)
    .unionAll(
      db
        .selectFrom('purchase_lines as l')
        .select('id')
        .where('company_id', '=', actor.company_id)
        .where('product_id', '=', productId)
        .where(
          related('l.purchase_order_id', 'purchase_orders', 'status'),
          '=',
          'awaited',
        ),
    )
    .executeTakeFirst();
  if (ordered) {
    return false;
  }
  const {numDeletedRows} = await db
    .deleteFrom('stock_levels')
    .where('company_id', '=', actor.company_id)
    .where('product_id', '=', productId)
    .where('quantity', '=', 0)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
