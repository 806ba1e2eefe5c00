import {Type, type Static} from 'typebox';
import {LIMITS} from '../limits';
import {Day, Id, Money, Nullable, OneOf} from './common';
import {LowStockRow} from './dashboard';

export const TopProduct = Type.Object({
  id: Id,
  name: Type.String(),
  sku: Type.String(),
  quantity: Type.Integer(),
  sales: Money,
});
export type TopProduct = Static<typeof TopProduct>;

export const AgingWarning = Type.Object({
  kind: OneOf(['aging_receivable']),
  id: Id,
  customer_name: Type.String(),
  amount: Money,
  due_date: Day,
  days_overdue: Type.Integer(),
});
export type AgingWarning = Static<typeof AgingWarning>;

export const LowStockWarning = Type.Object({
  kind: OneOf(['low_stock']),
  ...LowStockRow.properties,
});
export type LowStockWarning = Static<typeof LowStockWarning>;

export type FinanceWarning = AgingWarning | LowStockWarning;

/** `GET /finance` */
export const Finance = Type.Object({
  margin: Nullable(
    Type.String({
      description: 'Per cent, such as "23.50". Null with no sales.',
    }),
  ),
  receivables: Money,
  pending_cheques: Type.Object({count: Type.Integer(), sum: Money}),
  stock_value: Money,
  top_products: Type.Array(TopProduct),
  warnings: Type.Array(Type.Union([AgingWarning, LowStockWarning]), {
    description: `Up to ${LIMITS.pageMax} of each kind. \`warning_counts\` tells how many there are.`,
  }),
  warning_counts: Type.Object({
    aging_receivable: Type.Integer(),
    low_stock: Type.Integer(),
  }),
});
export type Finance = Static<typeof Finance>;
