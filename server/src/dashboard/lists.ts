import {
  can,
  OPEN_STATUSES,
  roundMoney,
  type DueRow,
  type LowStockRow,
  type Page,
  type Payment,
  type PendingOrderRow,
  type Permission,
  type SaleRow,
} from '@wfs/domain';
import {sql} from 'kysely';
import type {Actor} from '../context';
import {alphabetically, byColumn, readPage, type ListQuery} from '../db/lists';
import {related} from '../db/related';
import {
  inThisMonth,
  lowLevels,
  lowProducts,
  soldLines,
  soldOrders,
  upcomingDues,
  type Books,
} from '../finance/sources';
import {listEntries} from '../ledger/entries';
import {stock} from '../office/products/collection';
import {listOrders} from '../orders/list';

function mapPage<From, To>(
  {items, next}: Page<From>,
  convert: (item: From) => To,
): Page<To> {
  return {items: items.map(convert), next};
}

function moneyFor(
  actor: Actor,
  permission: Permission,
  amount: string,
): string | undefined {
  return can(actor, permission) ? roundMoney(amount) : undefined;
}

export async function listSales(
  books: Books,
  query: ListQuery,
  actor: Actor,
): Promise<Page<SaleRow>> {
  const sums = sql<{sales: string; profit: string}>`(
    select sum(sales) as sales, sum(profit) as profit
    from ${soldLines(books, sql`order_id = orders.id`)})`;
  const select = soldOrders(books)
    .crossJoinLateral(sums.as('sums'))
    .select(['id', 'number', 'status', 'delivered_at', 'sales', 'profit'])
    .select(
      related('orders.customer_id', 'customers', 'name').as('customer_name'),
    )
    .$narrowType<{delivered_at: string}>();
  const page = await readPage(
    select,
    query,
    byColumn('orders', 'delivered_at', 'desc'),
  );
  return mapPage(page, row => ({
    ...row,
    sales: roundMoney(row.sales),
    profit: moneyFor(actor, 'view_cost', row.profit),
  }));
}

export async function listCollections(
  books: Books,
  query: ListQuery,
  actor: Actor,
): Promise<Page<Payment>> {
  const page = await listEntries(books.db, actor, 'payments', query, [
    inThisMonth(books, 'paid_at'),
  ]);
  return mapPage(page, row => ({...row, amount: roundMoney(row.amount)}));
}

export async function listPendingOrders(
  {db}: Books,
  query: ListQuery,
  actor: Actor,
): Promise<Page<PendingOrderRow>> {
  const page = await listOrders(db, actor, {...query, statuses: OPEN_STATUSES});
  return mapPage(page, order => ({
    ...order,
    customer_name: order.customer.name,
    total: moneyFor(actor, 'view_finance', order.total),
  }));
}

const lowVariants = sql<LowStockRow['variants']>`array_to_json(array(
  select json_build_object('id', v.id, 'attributes', v.attributes, 'stock', low.quantity)
  from (${lowLevels}) low
    join variants v on v.company_id = products.company_id and v.id = low.variant_id
  order by v.position))`;

export function listLowStock(
  books: Books,
  query: ListQuery,
): Promise<Page<LowStockRow>> {
  const select = lowProducts(books)
    .select(['id', 'name', 'sku', 'min_stock'])
    .select([stock.as('stock'), lowVariants.as('variants')]);
  return readPage(select, query, alphabetically('products'));
}

export async function listUpcomingDues(
  books: Books,
  query: ListQuery,
  actor: Actor,
): Promise<Page<DueRow>> {
  const select = upcomingDues(books)
    .select(['id', 'kind', 'due_date', 'amount'])
    .select(
      related('dues.customer_id', 'customers', 'name').as('customer_name'),
    );
  const page = await readPage(
    select,
    query,
    byColumn('dues', 'due_date', 'asc'),
  );
  return mapPage(page, due => ({
    ...due,
    amount: moneyFor(actor, 'view_finance', due.amount),
  }));
}
