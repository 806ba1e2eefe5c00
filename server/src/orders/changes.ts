import {
  can,
  canSeeOrder,
  LIMITS,
  OPEN_STATUSES,
  type OrderChanges,
  type OrderSummary,
  type Page,
} from '@wfs/domain';
import type {Mark} from '../changes/feed';
import {followFeed, type Step} from '../changes/follow';
import type {Actor} from '../context';
import type {ListQuery} from '../db/lists';
import type {Db} from '../db/tables';
import {listOrders, visibleTo} from './list';
import {readOrders} from './read';

/** A page ends with the order that takes it to this many lines. */
const PAGE_LINES = 2_000;
const CHANGES_PER_READ = 2_000;

/** The feed's action for an order loaded as history, which no phone needs to cache. */
export const IMPORTED = 'imported';

export async function readOrderChanges(
  db: Db,
  actor: Actor,
  {cursor, limit = LIMITS.pageDefault}: ListQuery,
): Promise<OrderChanges> {
  const {ids, ...step} = await followFeed(db, actor.company_id, cursor, {
    scope: can(actor, 'orders') ? 'all' : 'own',
    fill: page => openOrders(db, actor, page, limit),
    changedSince: (from, head) => changedSince(db, actor, from, head, limit),
  });
  const orders = await readOrders(db, actor, ids);
  return {...step, items: orders.filter(order => canSeeOrder(actor, order))};
}

async function openOrders(
  db: Db,
  actor: Actor,
  cursor: string | undefined,
  limit: number,
): Promise<Page<OrderSummary>> {
  const filter = {...visibleTo(actor), statuses: OPEN_STATUSES, cursor, limit};
  const page = await listOrders(db, actor, filter);
  let lines = 0;
  const fitting =
    page.items.findIndex(order => (lines += order.line_count) >= PAGE_LINES) +
    1;
  return fitting > 0 && fitting < page.items.length
    ? openOrders(db, actor, cursor, fitting)
    : page;
}

async function changedSince(
  db: Db,
  actor: Actor,
  from: Mark,
  head: Mark,
  limit: number,
): Promise<Step> {
  const changes =
    from.position < head.position
      ? await readChanges(db, actor, from, head)
      : [];
  const ids = new Set<string>();
  const removed = new Set<string>();
  let lines = 0;
  let mark = from;
  let more = changes.length === CHANGES_PER_READ;

  for (const change of changes) {
    if (!canSeeOrder(actor, change)) {
      if (change.former_driver_id === actor.id) {
        removed.add(change.id);
      }
    } else if (!ids.has(change.id)) {
      if (ids.size === limit || lines >= PAGE_LINES) {
        more = true;
        break;
      }
      ids.add(change.id);
      lines += change.line_count;
    }
    mark = change;
  }
  return {ids: [...ids], removed: [...removed], mark: more ? mark : head, more};
}

interface OrderChange extends Mark {
  id: string;
  driver_id: string | null;
  former_driver_id: string | null;
  line_count: number;
}

function readChanges(
  db: Db,
  actor: Actor,
  from: Mark,
  head: Mark,
): Promise<OrderChange[]> {
  return db
    .selectFrom('changes as c')
    .innerJoin('orders as o', join =>
      join
        .onRef('o.company_id', '=', 'c.company_id')
        .onRef('o.id', '=', 'c.id'),
    )
    .select(['c.position', 'c.stamp', 'c.former_driver_id'])
    .select(['o.id', 'o.driver_id', 'o.line_count'])
    .where('c.company_id', '=', actor.company_id)
    .where('c.position', '>', from.position)
    .where('c.position', '<=', head.position)
    .where('c.collection', '=', 'orders')
    .where('c.action', '!=', IMPORTED)
    .orderBy('c.position')
    .limit(CHANGES_PER_READ)
    .$narrowType<Mark>()
    .execute();
}
