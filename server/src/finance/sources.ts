import {localDay, monthRange, upcomingDays, type Company} from '@wfs/domain';
import {
  sql,
  type AliasedRawBuilder,
  type RawBuilder,
  type SelectQueryBuilder,
} from 'kysely';
import type {Actor, Context} from '../context';
import type {Db, Tables} from '../db/tables';

// What each figure counts is said once here, so a tile, its list, Finance and
// the notifications always agree.

type Rows<Name extends keyof Tables> = SelectQueryBuilder<Tables, Name, object>;

/** A company's books at one moment. */
export interface Books {
  db: Db;
  company: Company;
  now: Date;
}

export function booksOf(context: Context, {company}: Actor): Books {
  return {db: context.db, company, now: context.now()};
}

export function today({company, now}: Books): string {
  return localDay(now, company.time_zone);
}

export function inThisMonth(
  {company, now}: Books,
  column: string,
): RawBuilder<boolean> {
  const {from, until} = monthRange(now, company.time_zone);
  const time = sql.ref(column);
  return sql`(${time} >= ${from.toISOString()} and ${time} < ${until.toISOString()})`;
}

export const rowCount = sql<number>`count(*)`.as('count');
export const amountSum = sql<string>`coalesce(sum(amount), 0)`.as('sum');

export function soldOrders(books: Books): Rows<'orders'> {
  return books.db
    .selectFrom('orders')
    .where('company_id', '=', books.company.id)
    .where('status', 'in', ['delivered', 'partial'])
    .where(inThisMonth(books, 'delivered_at'));
}

interface SoldLine {
  company_id: string;
  product_id: string;
  quantity: number;
  sales: string;
  profit: string;
}

type SoldLines = AliasedRawBuilder<SoldLine, 'sold'>;

/** Some orders' delivered lines, unrounded. */
export function soldLines(
  {company}: Books,
  whichOrders: RawBuilder<unknown>,
): SoldLines {
  return sql<SoldLine>`(
    select company_id, product_id, quantity, quantity * unit_price as sales,
      quantity * (unit_price - unit_cost) as profit
    from order_lines
    where company_id = ${company.id} and ${whichOrders}
      and delivery_result = 'delivered')`.as('sold');
}

/** The array has them fetched in one walk of an index. A join might read all of history. */
export function linesSoldThisMonth(books: Books): SoldLines {
  const ids = soldOrders(books).select('id');
  return soldLines(books, sql`order_id = any(array${ids})`);
}

export function upcomingDues(books: Books): Rows<'dues'> {
  const {first, last} = upcomingDays(today(books));
  return books.db
    .selectFrom('dues')
    .where('company_id', '=', books.company.id)
    .where('due_date', '>=', first)
    .where('due_date', '<=', last);
}

/** The database's side of `isLowStock`: a product's levels at or under its minimum. */
export const lowLevels = sql`
  select variant_id, quantity from stock_levels
  where company_id = products.company_id and product_id = products.id
    and quantity <= products.min_stock`;

export function lowProducts({db, company}: Books): Rows<'products'> {
  return db
    .selectFrom('products')
    .where('company_id', '=', company.id)
    .where(sql<boolean>`exists (${lowLevels})`);
}
