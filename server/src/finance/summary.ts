import {
  daysBetween,
  lastAgingDay,
  LIMITS,
  marginPercent,
  roundMoney,
  type AgingWarning,
  type Finance,
  type LowStockWarning,
} from '@wfs/domain';
import {sql} from 'kysely';
import {listLowStock} from '../dashboard/lists';
import {alphabetically} from '../db/lists';
import {related} from '../db/related';
import {
  amountSum,
  linesSoldThisMonth,
  lowProducts,
  rowCount,
  today,
  type Books,
} from './sources';

const TOP_PRODUCTS = 10;

/** The first of one kind, and how many there are. */
interface Warnings<Warning> {
  first: Warning[];
  count: number;
}

const countBeforeLimit = sql<number>`count(*) over ()`.as('count');

export async function readFinance(books: Books): Promise<Finance> {
  const [sales, receivables, cheques, stock, aging, low] = await Promise.all([
    readSales(books),
    totalDue(books, 'receivable'),
    totalDue(books, 'cheque'),
    stockValue(books),
    agingReceivables(books),
    lowStock(books),
  ]);
  return {
    ...sales,
    receivables: receivables.sum,
    pending_cheques: cheques,
    stock_value: stock,
    warnings: [...aging.first, ...low.first],
    warning_counts: {aging_receivable: aging.count, low_stock: low.count},
  };
}

/** One pass over the month's lines gives both the best sellers and the totals. */
async function readSales(
  books: Books,
): Promise<Pick<Finance, 'margin' | 'top_products'>> {
  const ranking = books.db
    .selectFrom(linesSoldThisMonth(books))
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

async function agingReceivables(books: Books): Promise<Warnings<AgingWarning>> {
  const day = today(books);
  const rows = await books.db
    .selectFrom('receivables as r')
    .select(['id', 'amount', 'due_date'])
    .select(related('r.customer_id', 'customers', 'name').as('customer_name'))
    .select(countBeforeLimit)
    .where('company_id', '=', books.company.id)
    .where('paid', '=', false)
    .where('due_date', '<=', lastAgingDay(day))
    .orderBy('due_date')
    .orderBy('id')
    .limit(LIMITS.pageMax)
    .execute();
  return {
    first: rows.map(row => ({
      ...row,
      kind: 'aging_receivable',
      amount: roundMoney(row.amount),
      days_overdue: daysBetween(row.due_date, day),
    })),
    count: rows[0]?.count ?? 0,
  };
}

/** The count has to look at every product, so it also picks those to list. */
async function lowStock(books: Books): Promise<Warnings<LowStockWarning>> {
  const limit = LIMITS.pageMax;
  const rows = await lowProducts(books)
    .select(['id', countBeforeLimit])
    .orderBy(alphabetically('products').key)
    .orderBy('id')
    .limit(limit)
    .execute();
  const ids = rows.map(row => row.id);
  const {items} = await listLowStock(books, {ids, limit});
  return {
    first: items.map(item => ({...item, kind: 'low_stock'})),
    count: rows[0]?.count ?? 0,
  };
}
