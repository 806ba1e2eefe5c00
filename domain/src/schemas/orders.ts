import {Type, type Static} from 'typebox';
import {LIMITS} from '../limits';
import {DELIVERY_RESULTS, ORDER_STATUSES} from '../orders/status';
import {
  Counter,
  ErrorReply,
  FeedEnd,
  Id,
  Money,
  Nullable,
  OneOf,
  SearchQuery,
  Timestamp,
} from './common';

export const Customer = Type.Object({
  id: Id,
  name: Type.String(),
  phone: Nullable(Type.String()),
  address: Nullable(Type.String()),
  country: Nullable(Type.String()),
  lat: Nullable(Type.Number()),
  lng: Nullable(Type.Number()),
});
export type Customer = Static<typeof Customer>;

export const Attributes = Type.Record(Type.String(), Type.String());

export const LineRev = Type.Object({id: Id, rev: Counter});
export type LineRev = Static<typeof LineRev>;

/** The part of a line that a Ready write changes. */
export const LineReadiness = Type.Object({
  ...LineRev.properties,
  ready: Type.Boolean(),
  ready_by: Nullable(Id),
  ready_by_name: Nullable(Type.String()),
  ready_at: Nullable(Timestamp),
});
export type LineReadiness = Static<typeof LineReadiness>;

export const OrderLine = Type.Object({
  ...LineReadiness.properties,
  product_id: Id,
  variant_id: Nullable(Id),
  name: Type.String(),
  sku: Type.String(),
  attributes: Nullable(Attributes),
  quantity: Type.Integer(),
  unit_price: Money,
  unit_cost: Type.Optional(Money),
  delivery_result: OneOf(DELIVERY_RESULTS),
  not_taken_reason: Nullable(Type.String()),
});
export type OrderLine = Static<typeof OrderLine>;

/** An order as lists show it. */
export const OrderSummary = Type.Object({
  id: Id,
  number: Type.String(),
  status: OneOf(ORDER_STATUSES),
  version: Type.Integer(),
  customer_id: Id,
  customer: Type.Pick(Customer, ['id', 'name']),
  driver_id: Nullable(Id),
  created_at: Timestamp,
  total: Money,
  line_count: Type.Integer(),
  ready_count: Type.Integer(),
});
export type OrderSummary = Static<typeof OrderSummary>;

export const Order = Type.Object({
  ...OrderSummary.properties,
  customer: Customer,
  notes: Type.String(),
  driver_name: Nullable(Type.String()),
  dispatched_at: Nullable(Timestamp),
  delivered_at: Nullable(Timestamp),
  lines: Type.Array(OrderLine, {
    description:
      'All `line_count` lines, except in the reply to an accepted Ready write, which holds the lines concerned.',
  }),
});
export type Order = Static<typeof Order>;

export const OrdersQuery = Type.Object({
  ...SearchQuery.properties,
  status: Type.Optional(OneOf(ORDER_STATUSES)),
});
export type OrdersQuery = Static<typeof OrdersQuery>;

export const OrderChanges = Type.Object({
  items: Type.Array(Order),
  removed: Type.Array(Id),
  ...FeedEnd.properties,
});
export type OrderChanges = Static<typeof OrderChanges>;

export const LineReadyBody = Type.Object({
  client_id: Id,
  ready: Type.Boolean(),
  rev: Counter,
});
export type LineReadyBody = Static<typeof LineReadyBody>;

export const BulkReadyBody = Type.Object({
  client_id: Id,
  ready: Type.Boolean(),
  lines: Type.Array(LineRev, {minItems: 1, maxItems: LIMITS.orderLines}),
});
export type BulkReadyBody = Static<typeof BulkReadyBody>;

export const DispatchBody = Type.Object({
  client_id: Id,
  version: Type.Optional(Counter),
});
export type DispatchBody = Static<typeof DispatchBody>;

export const OrderReply = Type.Object({order: Order});
export type OrderReply = Static<typeof OrderReply>;

export const BulkReadyReply = Type.Object({
  order: Order,
  refused: Type.Array(Id),
});
export type BulkReadyReply = Static<typeof BulkReadyReply>;

export const OrderConflict = Type.Object({
  ...ErrorReply.properties,
  order: Type.Optional(Order),
});
export type OrderConflict = Static<typeof OrderConflict>;
