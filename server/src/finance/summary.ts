import {
  daysBetween,
  lastAgingDay,
  LIMITS,
  marginPercent,
  roundMoney,
  type AgingWarning,
  type Finance,
} from '@wfs/domain';
import {sql} from 'kysely';
import {listLowStock} from '../dashboard/lists';
import {related} from '../db/related';
import {
  amountSum,
  lowProducts,
  rowCount,
  soldLines,
  soldOrders,
  today,
  type Books,
} from './sources';

const TOP_PRODUCTS = 10;

export async function readFinance(books: Books): Promise<Finance> {
  const [sales, receivables, cheques, stock, aging, low, lowTotal] =
    await Promise.all([
      readSales(books),
      totalDue(books, 'receivable'),
      totalDue(books, 'cheque'),
      stockValue(books),
      agingReceivables(books),
      listLowStock(books, {limit: LIMITS.pageMax}),
      lowProducts(books).select(rowCount).executeTakeFirstOrThrow(),
    ]);
  return {
    ...sales,
    receivables: receivables.sum,
    pending_cheques: cheques,
    stock_value: stock,
    warnings: [
      ...aging.oldest,
      ...low.items.map(item => ({...item, kind: 'low_stock' as const})),
    ],
    warning_counts: {aging_receivable: aging.count, low_stock: lowTotal.count},
  };
}

/** One pass over the month's lines gives both the best sellers and the totals. */
async function readSales(
  books: Books,
): Promise<Pick<Finance, 'margin' | 'top_products'>> {
  const ranking = soldOrders(books)
    .crossJoinLateral(soldLines)
    .select([
      'company_id',
      'sold.product_id as id',
      sql<number>`sum(quantity)`.as('quantity'),
      sql<string>`sum(sales)`.as('sales'),
      sql<string>`sum(sum(sales)) over ()`.as('all_sales'),
      sql<string>`sum(sum(profit)) over ()`.as('all_profit'),
    ])
    .groupBy(['company_id', 'sold.product_id']);
  const top = await books.db
    .selectFrom(ranking.as('ranked'))
    .selectAll()
    .select([
      related('ranked.id', 'products', 'name').as('name'),
      related('ranked.id', 'products', 'sku').as('sku'),
    ])
    .orderBy('quantity', 'desc')
    .orderBy('sales', 'desc')
    .orderBy('id')
    .limit(TOP_PRODUCTS)
    .execute();
  return {
    margin: top[0] ? marginPercent(top[0].all_profit, top[0].all_sales) : null,
    top_products: top.map(row => ({...row, sales: roundMoney(row.sales)})),
  };
}

async function totalDue(
  {db, company}: Books,
  kind: 'receivable' | 'cheque',
): Promise<{count: number; sum: string}> {
  const {count, sum} = await db
    .selectFrom('dues')
    .select([rowCount, amountSum])
    .where('company_id', '=', company.id)
    .where('kind', '=', kind)
    .executeTakeFirstOrThrow();
  return {count, sum: roundMoney(sum)};
}

async function stockValue({db, company}: Books): Promise<string> {
  const {rows} = await sql<{value: string | null}>`
    select sum(l.quantity * p.purchase_price) as value
    from products p join stock_levels l on l.company_id = p.company_id and l.product_id = p.id
    where p.company_id = ${company.id}`.execute(db);
  return roundMoney(rows[0]?.value ?? 0);
}

async function agingReceivables(
  books: Books,
): Promise<{oldest: AgingWarning[]; count: number}> {
  const day = today(books);
  const rows = await books.db
    .selectFrom('receivables as r')
    .select(['id', 'amount', 'due_date'])
    .select(related('r.customer_id', 'customers', 'name').as('customer_name'))
    .select(sql<number>`count(*) over ()`.as('count'))
    .where('company_id', '=', books.company.id)
    .where('paid', '=', false)
    .where('due_date', '<=', lastAgingDay(day))
    .orderBy('due_date')
    .orderBy('id')
    .limit(LIMITS.pageMax)
    .execute();
  return {
    oldest: rows.map(row => ({
      ...row,
      kind: 'aging_receivable',
      amount: roundMoney(row.amount),
      days_overdue: daysBetween(row.due_date, day),
    })),
    count: rows[0]?.count ?? 0,
  };
}
