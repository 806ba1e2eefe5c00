import {Type, type Static} from 'typebox';
import {LIMITS} from '../limits';
import {PURCHASE_STATUSES} from '../stock/receiving';
import {
  Counter,
  Day,
  ErrorReply,
  Id,
  Name,
  Nullable,
  OneOf,
  SearchQuery,
  Timestamp,
} from './common';
import {NamedStockItem} from './products';

export const PurchaseLine = Type.Object({
  id: Id,
  ...NamedStockItem.properties,
  ordered: Type.Integer(),
  received: Type.Integer(),
});
export type PurchaseLine = Static<typeof PurchaseLine>;

/** `GET /purchase-orders/{id}`, and the same under `/office`. */
export const PurchaseOrder = Type.Object({
  id: Id,
  supplier: Type.String(),
  expected_date: Day,
  status: OneOf(PURCHASE_STATUSES),
  version: Type.Integer(),
  received_at: Nullable(Timestamp),
  received_by: Nullable(Id),
  received_by_name: Nullable(Type.String()),
  lines: Type.Array(PurchaseLine),
});
export type PurchaseOrder = Static<typeof PurchaseOrder>;

/** `GET /purchase-orders`: the earliest first for `awaited`, otherwise the latest. */
export const PurchaseOrdersQuery = Type.Object({
  ...SearchQuery.properties,
  status: Type.Optional(OneOf(PURCHASE_STATUSES)),
});
export type PurchaseOrdersQuery = Static<typeof PurchaseOrdersQuery>;

/** `POST /purchase-orders/{id}/receive`. A stale `version` gets 409. */
export const ReceiveBody = Type.Object({
  client_id: Id,
  status: OneOf(['received', 'short']),
  version: Type.Optional(Counter),
  lines: Type.Optional(
    Type.Array(
      Type.Object({
        id: Id,
        received: Type.Integer({minimum: 0, maximum: LIMITS.quantity}),
      }),
      {maxItems: LIMITS.orderLines, description: 'With "short": every line.'},
    ),
  ),
});
export type ReceiveBody = Static<typeof ReceiveBody>;

export const ReceiveReply = Type.Object({purchase_order: PurchaseOrder});
export type ReceiveReply = Static<typeof ReceiveReply>;

export const ReceiveConflict = Type.Object({
  ...ErrorReply.properties,
  purchase_order: Type.Optional(PurchaseOrder),
});
export type ReceiveConflict = Static<typeof ReceiveConflict>;

/** A new line needs `product_id` and `ordered`. */
const PurchaseLineInput = Type.Object({
  id: Id,
  product_id: Type.Optional(Id),
  variant_id: Type.Optional(Nullable(Id)),
  ordered: Type.Optional(Type.Integer({minimum: 1, maximum: LIMITS.quantity})),
});

/** `PUT /office/purchase-orders/{id}`. A new one needs `supplier`, `expected_date` and `lines`. */
export const PurchaseOrderInput = Type.Partial(
  Type.Object({
    supplier: Name,
    expected_date: Day,
    lines: Type.Array(PurchaseLineInput, {
      minItems: 1,
      maxItems: LIMITS.orderLines,
    }),
    status: OneOf(PURCHASE_STATUSES),
  }),
);
export type PurchaseOrderInput = Static<typeof PurchaseOrderInput>;
