import {
  can,
  canSeeOrder,
  LIMITS,
  OPEN_STATUSES,
  type OrderChanges,
} from '@wfs/domain';
import {
  advanceFeed,
  cursorExpired,
  formatMark,
  parseMark,
  type Mark,
} from '../changes/feed';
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

interface Step {
  ids: string[];
  removed: string[];
  mark: Mark;
  /** While the open orders are still being sent: the list's own cursor. */
  fill?: string | null;
  more: boolean;
}

/** A cursor reads `mark.scope`, or `mark.scope.fill` between the pages of the first fill. */
export async function readOrderChanges(
  db: Db,
  actor: Actor,
  {cursor, limit = LIMITS.pageDefault}: ListQuery,
): Promise<OrderChanges> {
  const scope = can(actor, 'orders') ? 'all' : 'own';
  const [place = '', cursorScope, fill] = cursor?.split('.') ?? [];
  const from = cursor ? parseMark(place) : undefined;
  if (from && cursorScope !== scope) {
    throw cursorExpired();
  }
  const head = await advanceFeed(db, actor.company_id, from);
  const step =
    from && !fill
      ? await changedSince(db, actor, from, head, limit)
      : await openOrders(db, actor, from ?? head, fill, limit);

  return {
    items: await readOrders(db, actor, step.ids).then(orders =>
      orders.filter(order => canSeeOrder(actor, order)),
    ),
    removed: step.removed,
    next: [formatMark(step.mark), scope, step.fill].filter(Boolean).join('.'),
    more: step.more,
  };
}

/** The mark stays where the fill began, so what changes between its pages follows it. */
async function openOrders(
  db: Db,
  actor: Actor,
  mark: Mark,
  cursor: string | undefined,
  limit: number,
): Promise<Step> {
  const filter = {...visibleTo(actor), statuses: OPEN_STATUSES, cursor, limit};
  const {items, next} = await listOrders(db, actor, filter);
  let lines = 0;
  const fitting =
    items.findIndex(order => (lines += order.line_count) >= PAGE_LINES) + 1;
  if (fitting > 0 && fitting < items.length) {
    return openOrders(db, actor, mark, cursor, fitting);
  }
  const ids = items.map(order => order.id);
  return {ids, removed: [], mark, fill: next, more: Boolean(next ?? cursor)};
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
