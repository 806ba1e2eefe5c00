import {Type, type Static} from 'typebox';
import {ORDER_STATUSES} from '../orders/status';
import {Day, Id, Money, OneOf, Timestamp} from './common';
import type {Payment} from './ledger';
import {Variant} from './products';

/** `GET /dashboard`. Here and in the lists, money needs `view_finance`. */
export const Dashboard = Type.Object({
  net_profit: Type.Optional(Money),
  sales: Type.Optional(Money),
  collections: Type.Optional(Money),
  pending_orders: Type.Integer(),
  low_stock: Type.Integer(),
  upcoming_dues: Type.Integer(),
});
export type Dashboard = Static<typeof Dashboard>;

const orderRow = {
  id: Id,
  number: Type.String(),
  customer_name: Type.String(),
  status: OneOf(ORDER_STATUSES),
};

/** An order delivered this month. `profit` also needs `view_cost`. */
export const SaleRow = Type.Object({
  ...orderRow,
  delivered_at: Timestamp,
  sales: Money,
  profit: Type.Optional(Money),
});
export type SaleRow = Static<typeof SaleRow>;

export const PendingOrderRow = Type.Object({
  ...orderRow,
  created_at: Timestamp,
  line_count: Type.Integer(),
  ready_count: Type.Integer(),
  total: Type.Optional(Money),
});
export type PendingOrderRow = Static<typeof PendingOrderRow>;

/** A product that is low. `variants` holds only the combinations that are. */
export const LowStockRow = Type.Object({
  id: Id,
  name: Type.String(),
  sku: Type.String(),
  stock: Type.Integer(),
  min_stock: Type.Integer(),
  variants: Type.Array(Type.Pick(Variant, ['id', 'attributes', 'stock'])),
});
export type LowStockRow = Static<typeof LowStockRow>;

export const DueRow = Type.Object({
  id: Id,
  kind: OneOf(['receivable', 'cheque']),
  customer_name: Type.String(),
  due_date: Day,
  amount: Type.Optional(Money),
});
export type DueRow = Static<typeof DueRow>;

/** `GET /dashboard/{tile}?cursor=` gives a page of the rows behind that tile. */
export interface DashboardRows {
  net_profit: SaleRow;
  sales: SaleRow;
  collections: Payment;
  pending_orders: PendingOrderRow;
  low_stock: LowStockRow;
  upcoming_dues: DueRow;
}
export type DashboardTile = keyof DashboardRows;
