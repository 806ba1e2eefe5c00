import {can, type ProductChanges} from '@wfs/domain';
import {
  advanceFeed,
  cursorExpired,
  formatMark,
  parseMark,
  type Mark,
} from '../changes/feed';
import type {Actor} from '../context';
import {alphabetically, readPage, type ListQuery} from '../db/lists';
import type {Db} from '../db/tables';
import {readRecords} from '../office/collection';
import {products} from '../office/products/collection';

const PAGE_PRODUCTS = 500;

interface Step {
  touched: {id: string}[];
  mark: Mark;
  /** While the catalogue is still being sent: the list's own cursor. */
  fill?: string | null;
  more: boolean;
}

/**
 * A cursor reads as an order cursor does. Its scope is whether costs were sent,
 * so a phone starts again when the user gains or loses `view_cost`.
 */
export async function readProductChanges(
  db: Db,
  actor: Actor,
  {cursor, limit = PAGE_PRODUCTS}: ListQuery,
): Promise<ProductChanges> {
  const scope = can(actor, 'view_cost') ? 'costs' : 'plain';
  const [place, sentScope = scope, fill] = cursor ? cursor.split('.') : [];
  const from = place === undefined ? undefined : parseMark(place);
  if (sentScope !== scope) {
    throw cursorExpired();
  }
  const head = await advanceFeed(db, actor.company_id, from);
  const step =
    from && !fill
      ? await changedSince(db, actor, from, head, limit)
      : await cataloguePage(db, actor, from ?? head, {cursor: fill, limit});

  const ids = [...new Set(step.touched.map(product => product.id))];
  return {
    items: ids.length > 0 ? await readRecords(db, actor, products, ids) : [],
    // Products are never deleted, and everyone sees them all.
    removed: [],
    next: [formatMark(step.mark), scope, step.fill].filter(Boolean).join('.'),
    more: step.more,
  };
}

/** The mark stays where the fill began, so what changes between its pages follows it. */
async function cataloguePage(
  db: Db,
  actor: Actor,
  mark: Mark,
  query: ListQuery,
): Promise<Step> {
  const {items, next} = await readPage(
    db
      .selectFrom('products')
      .select('id')
      .where('company_id', '=', actor.company_id),
    query,
    alphabetically('products'),
  );
  return {
    touched: items,
    mark,
    fill: next,
    more: Boolean(next ?? query.cursor),
  };
}

async function changedSince(
  db: Db,
  actor: Actor,
  from: Mark,
  head: Mark,
  limit: number,
): Promise<Step> {
  const touched = await db
    .selectFrom('changes')
    .select(['id', 'position', 'stamp'])
    .where('company_id', '=', actor.company_id)
    .where('position', '>', from.position)
    .where('position', '<=', head.position)
    .where('collection', '=', 'products')
    .orderBy('position')
    .limit(limit)
    .$narrowType<Mark>()
    .execute();
  const pageEnd = touched[limit - 1];
  return {touched, mark: pageEnd ?? head, more: pageEnd !== undefined};
}
