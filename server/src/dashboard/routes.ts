import type {DashboardRows, DashboardTile} from '@wfs/domain';
import {
  Dashboard,
  DueRow,
  LowStockRow,
  Page,
  PageQuery,
  Payment,
  PendingOrderRow,
  SaleRow,
} from '@wfs/domain/schemas';
import type {TSchema} from 'typebox';
import type {Actor} from '../context';
import type {ListQuery} from '../db/lists';
import {booksOf, type Books} from '../finance/sources';
import type {Access, App} from '../http/types';
import {
  listCollections,
  listLowStock,
  listPendingOrders,
  listSales,
  listUpcomingDues,
} from './lists';
import {readTiles} from './tiles';

const SEES_HOME: Access = {allOf: ['dashboard']};
const SEES_MONEY: Access = {allOf: ['dashboard', 'view_finance']};

export function dashboardRoutes(app: App): void {
  app.get(
    '/dashboard',
    {
      config: {access: SEES_HOME},
      schema: {summary: "Home's figures", response: {200: Dashboard}},
    },
    ({actor}) => readTiles(booksOf(app, actor), actor),
  );

  function addList<Tile extends DashboardTile>(
    tile: Tile,
    access: Access,
    row: TSchema,
    list: (
      books: Books,
      query: ListQuery,
      actor: Actor,
    ) => Promise<Page<DashboardRows[Tile]>>,
  ): void {
    app.get(
      `/dashboard/${tile}`,
      {
        config: {access},
        schema: {
          summary: `List the records behind ${tile}`,
          querystring: PageQuery,
          response: {200: Page(row)},
        },
      },
      ({actor, query}) => list(booksOf(app, actor), query, actor),
    );
  }

  addList('net_profit', SEES_MONEY, SaleRow, listSales);
  addList('sales', SEES_MONEY, SaleRow, listSales);
  addList('collections', SEES_MONEY, Payment, listCollections);
  addList('pending_orders', SEES_HOME, PendingOrderRow, listPendingOrders);
  addList('low_stock', SEES_HOME, LowStockRow, listLowStock);
  addList('upcoming_dues', SEES_HOME, DueRow, listUpcomingDues);
}
