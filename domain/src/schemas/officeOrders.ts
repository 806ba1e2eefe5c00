import {Type, type Static} from 'typebox';
import {LIMITS} from '../limits';
import {DELIVERY_RESULTS, ORDER_STATUSES} from '../orders/status';
import {Id, Name, Nullable, OneOf, Price, Text, Timestamp} from './common';

export const OfficeOrderLineInput = Type.Object(
  {
    id: Id,
    product_id: Type.Optional(Id),
    variant_id: Type.Optional(Nullable(Id)),
    quantity: Type.Optional(
      Type.Integer({minimum: 1, maximum: LIMITS.quantity}),
    ),
    unit_price: Type.Optional(Price),
    unit_cost: Type.Optional(Price),
    delivery_result: Type.Optional(OneOf(DELIVERY_RESULTS)),
    not_taken_reason: Type.Optional(Nullable(Text(LIMITS.text))),
  },
  {
    description:
      'A new line needs `product_id`, `quantity` and `unit_price`. The delivery result applies only to history.',
  },
);
export type OfficeOrderLineInput = Static<typeof OfficeOrderLineInput>;

/** An order reads back as `Order`. */
export const OfficeOrderInput = Type.Partial(
  Type.Object({
    number: Name,
    customer_id: Id,
    notes: Nullable(Text(LIMITS.notes)),
    driver_id: Nullable(Id),
    lines: Type.Array(OfficeOrderLineInput, {
      minItems: 1,
      maxItems: LIMITS.orderLines,
    }),
    created_at: Timestamp,
    status: OneOf(ORDER_STATUSES),
    delivered_at: Nullable(Timestamp),
  }),
  {
    description:
      'A new order needs `number`, `customer_id` and `lines`, which is always the whole list. To load history, create it with `status: "delivered"` and `delivered_at`.',
  },
);
export type OfficeOrderInput = Static<typeof OfficeOrderInput>;
