import {Type, type Static} from 'typebox';
import {LIMITS} from '../limits';
import {Id, Nullable, OneOf, Text, Timestamp} from './common';
import {OrderLine} from './orders';

export const DeliveryLine = Type.Object({
  id: Id,
  delivery_result: OneOf(['delivered', 'not_taken']),
  not_taken_reason: Type.Optional(Nullable(Text(LIMITS.text))),
});
export type DeliveryLine = Static<typeof DeliveryLine>;

/**
 * `POST /orders/{id}/delivery`, with every line of the order. The reply is an
 * OrderReply, or an OrderConflict, which has no `order` after a reassignment.
 */
export const DeliveryBody = Type.Object({
  client_id: Id,
  finished_at: Timestamp,
  lines: Type.Array(DeliveryLine, {minItems: 1, maxItems: LIMITS.orderLines}),
});
export type DeliveryBody = Static<typeof DeliveryBody>;

/**
 * `GET /office/refused-deliveries?order_id=`: a result that came too late to
 * change the order. It is kept because the customer has the goods.
 */
export const RefusedDelivery = Type.Object({
  id: Id,
  order_id: Id,
  order_number: Type.String(),
  customer_name: Type.String(),
  user_id: Id,
  user_name: Type.String(),
  reason: OneOf(['cancelled', 'reassigned', 'finished']),
  finished_at: Timestamp,
  lines: Type.Array(
    Type.Pick(OrderLine, [
      'id',
      'name',
      'sku',
      'attributes',
      'quantity',
      'delivery_result',
      'not_taken_reason',
    ]),
  ),
});
export type RefusedDelivery = Static<typeof RefusedDelivery>;

/**
 * The reply to `POST /orders/{id}/photos` (multipart: `client_id`, `photo`).
 * `GET /orders/{id}/photos` and `GET /office/photos?order_id=` give pages.
 */
export const DeliveryPhoto = Type.Object({
  id: Id,
  order_id: Id,
  order_number: Type.String(),
  customer_name: Type.String(),
  storage_path: Type.String({
    description: '`/photos/{id}`: GET it with the bearer token for the JPEG.',
  }),
  taken_by: Id,
  taken_by_name: Type.String(),
  taken_at: Timestamp,
});
export type DeliveryPhoto = Static<typeof DeliveryPhoto>;
