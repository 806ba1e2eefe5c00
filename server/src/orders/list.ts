import {can, type OrderStatus, type OrderSummary, type Page} from '@wfs/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Actor} from '../context';
import {
  byColumn,
  holdsWord,
  holdsWords,
  readPage,
  type ListQuery,
} from '../db/lists';
import type {Db} from '../db/tables';

export interface OrderFilter extends ListQuery {
  statuses?: readonly OrderStatus[];
  driverId?: string;
}

/** The list's side of `canSeeOrder`: without `orders`, only the user's own deliveries. */
export function visibleTo(actor: Actor): OrderFilter {
  return can(actor, 'orders') ? {} : {driverId: actor.id};
}

const NEWEST_FIRST = byColumn('orders', 'created_at', 'desc');

const customerName = sql<string>`(select name from customers c
  where c.company_id = orders.company_id and c.id = orders.customer_id)`;

/**
 * Every order has the "SO" of "SO-1234", so looking that up would read the index for all
 * of history. It gets only the digits: "is true" keeps the whole word from it.
 */
function holdsByDigits(column: string, word: string): RawBuilder<boolean> {
  const digits = word.match(/\d{3,}/g)?.join(' ');
  const whole = holdsWord(column, word);
  return digits && digits !== word
    ? sql`${holdsWords(column, digits)} and (${whole}) is true`
    : whole;
}

export async function listOrders(
  db: Db,
  actor: Actor,
  filter: OrderFilter,
): Promise<Page<OrderSummary>> {
  let select = db
    .selectFrom('orders')
    .select([
      'id',
      'number',
      'status',
      'version',
      'customer_id',
      'driver_id',
      'created_at',
      'total',
      'line_count',
      'ready_count',
      customerName.as('customer'),
    ])
    .where('company_id', '=', actor.company_id)
    .where(holdsWords('search_text', filter.q, holdsByDigits));
  if (filter.statuses) {
    // Not parameters, because a rare status needs a plan of its own.
    select = select.where('status', 'in', filter.statuses.map(sql.lit));
  }
  if (filter.driverId) {
    select = select.where('driver_id', '=', filter.driverId);
  }
  const {items, next} = await readPage(select, filter, NEWEST_FIRST, db);
  return {
    items: items.map(row =>
      Object.assign(row, {customer: {id: row.customer_id, name: row.customer}}),
    ),
    next,
  };
}
