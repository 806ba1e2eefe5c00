import {can, type ProductChanges} from '@wfs/domain';
import type {Mark} from '../changes/feed';
import {followFeed, type Step} from '../changes/follow';
import type {Actor} from '../context';
import {alphabetically, readPage, type ListQuery} from '../db/lists';
import type {Db} from '../db/tables';
import {readRecords} from '../office/collection';
import {products} from '../office/products/collection';

const PAGE_PRODUCTS = 500;

export async function readProductChanges(
  db: Db,
  actor: Actor,
  {cursor, limit = PAGE_PRODUCTS}: ListQuery,
): Promise<ProductChanges> {
  const catalogue = db
    .selectFrom('products')
    .select('id')
    .where('company_id', '=', actor.company_id);
  const {ids, ...step} = await followFeed(db, actor.company_id, cursor, {
    scope: can(actor, 'view_cost') ? 'costs' : 'plain',
    fill: page =>
      readPage(catalogue, {cursor: page, limit}, alphabetically('products')),
    changedSince: (from, head) => changedSince(db, actor, from, head, limit),
  });
  return {
    ...step,
    items: ids.length > 0 ? await readRecords(db, actor, products, ids) : [],
  };
}

async function changedSince(
  db: Db,
  actor: Actor,
  from: Mark,
  head: Mark,
  limit: number,
): Promise<Step> {
  const changes = await db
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
  const pageEnd = changes[limit - 1];
  return {
    ids: [...new Set(changes.map(change => change.id))],
    // Products are never deleted, and everyone sees them all.
    removed: [],
    mark: pageEnd ?? head,
    more: pageEnd !== undefined,
  };
}
