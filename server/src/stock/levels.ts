import {sql} from 'kysely';
import {recordChanges} from '../changes/record';
import type {Write} from '../context';
import {insertRows, isAnyOf} from '../db/rows';
import type {MovementReason, StockItem} from '../db/tables';
import {conflict} from '../errors';
import {notifyLowStock} from '../notifications/lowStock';

export interface Move extends StockItem {
  change: number;
}

export interface LevelChange extends StockItem {
  before: number;
  after: number;
}

export function stockKey(item: StockItem): string {
  return `${item.product_id} ${item.variant_id}`;
}

/**
 * Locks these products' levels and returns them by `stockKey`. To rule out a
 * deadlock, lock orders and purchase orders first, and all levels in one call.
 */
export async function lockLevels(
  {db, actor}: Write,
  productIds: readonly string[],
): Promise<Map<string, number>> {
  const levels = await db
    .selectFrom('stock_levels')
    .select(['product_id', 'variant_id', 'quantity'])
    .where('company_id', '=', actor.company_id)
    .where(isAnyOf('product_id', productIds))
    .orderBy('product_id')
    .orderBy('variant_id')
    .forUpdate()
    .execute();
  return new Map(levels.map(level => [stockKey(level), level.quantity]));
}

/** The only way a level changes, so that it always equals the sum of its movements. */
export async function moveStock(
  write: Write,
  reason: MovementReason,
  sourceId: string,
  moves: readonly Move[],
): Promise<void> {
  const real = moves.filter(move => move.change !== 0);
  if (real.length === 0) {
    return;
  }
  const productIds = [...new Set(real.map(move => move.product_id))];
  const changes = applyMoves(await lockLevels(write, productIds), real);

  await sql`
    update stock_levels l set quantity = c.after, updated_at = ${write.at}
    from json_to_recordset(${JSON.stringify(changes)})
      as c(product_id uuid, variant_id uuid, after bigint)
    where l.company_id = ${write.actor.company_id} and ${isAnyOf('l.product_id', productIds)}
      and l.product_id = c.product_id and l.variant_id is not distinct from c.variant_id`.execute(
    write.db,
  );
  await recordMovements(write, reason, sourceId, real);
  await recordChanges(
    write,
    productIds.map(id => ({collection: 'products', id, action: 'stock'})),
  );
  await notifyLowStock(write, changes);
}

/** Creates the levels of new products and variants, each `change` being the opening stock. */
export async function openLevels(
  write: Write,
  moves: readonly Move[],
): Promise<void> {
  await insertRows(
    write.db,
    'stock_levels',
    moves.map(({product_id, variant_id, change}) => ({
      company_id: write.actor.company_id,
      product_id,
      variant_id,
      quantity: change,
      updated_at: write.at,
    })),
  );
  const stocked = moves.filter(move => move.change !== 0);
  await recordMovements(write, 'opening', null, stocked);
}

function applyMoves(
  levels: Map<string, number>,
  moves: readonly Move[],
): LevelChange[] {
  const changes = new Map<string, LevelChange>();
  for (const {product_id, variant_id, change} of moves) {
    const key = stockKey({product_id, variant_id});
    const before = levels.get(key);
    if (before === undefined) {
      throw conflict({
        code: 'product_changed',
        message: "The office has changed this product's variants.",
      });
    }
    const after = (changes.get(key)?.after ?? before) + change;
    changes.set(key, {product_id, variant_id, before, after});
  }
  return [...changes.values()];
}

function recordMovements(
  {db, actor, at}: Write,
  reason: MovementReason,
  sourceId: string | null,
  moves: readonly Move[],
): Promise<void> {
  return insertRows(
    db,
    'stock_movements',
    moves.map(({product_id, variant_id, change}) => ({
      company_id: actor.company_id,
      product_id,
      variant_id,
      change,
      reason,
      source_id: sourceId,
      user_id: actor.id,
      at,
    })),
  );
}
