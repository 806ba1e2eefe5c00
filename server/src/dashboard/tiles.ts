import {
  can,
  OPEN_STATUSES,
  roundMoney,
  type Dashboard,
  type Viewer,
} from '@wfs/domain';
import {sql} from 'kysely';
import {
  amountSum,
  inThisMonth,
  linesSoldThisMonth,
  lowProducts,
  rowCount,
  upcomingDues,
  type Books,
} from '../finance/sources';

export async function readTiles(
  books: Books,
  viewer: Viewer,
): Promise<Dashboard> {
  const [pending, low, dues, money] = await Promise.all([
    books.db
      .selectFrom('orders')
      .select(rowCount)
      .where('company_id', '=', books.company.id)
      .where('status', 'in', OPEN_STATUSES)
      .executeTakeFirstOrThrow(),
    lowProducts(books).select(rowCount).executeTakeFirstOrThrow(),
    upcomingDues(books).select(rowCount).executeTakeFirstOrThrow(),
    can(viewer, 'view_finance') ? readMoneyTiles(books) : {},
  ]);
  return {
    ...money,
    pending_orders: pending.count,
    low_stock: low.count,
    upcoming_dues: dues.count,
  };
}

async function readMoneyTiles(books: Books): Promise<Partial<Dashboard>> {
  const [sold, collected] = await Promise.all([
    books.db
      .selectFrom(linesSoldThisMonth(books))
      .select([
        sql<string>`coalesce(sum(sales), 0)`.as('sales'),
        sql<string>`coalesce(sum(profit), 0)`.as('profit'),
      ])
      .executeTakeFirstOrThrow(),
    books.db
      .selectFrom('payments')
      .select(amountSum)
      .where('company_id', '=', books.company.id)
      .where(inThisMonth(books, 'paid_at'))
      .executeTakeFirstOrThrow(),
  ]);
  return {
    net_profit: roundMoney(sold.profit),
    sales: roundMoney(sold.sales),
    collections: roundMoney(collected.sum),
  };
}
