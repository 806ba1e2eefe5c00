import {Type, type Static} from 'typebox';
import {LIMITS} from '../limits';
import {ErrorReply, Id, Nullable, Timestamp} from './common';
import {NamedStockItem, Product} from './products';

/** `POST /counts` */
export const CountBody = Type.Object({
  client_id: Id,
  product_id: Id,
  variant_id: Type.Optional(Nullable(Id)),
  counted: Type.Integer({minimum: 0, maximum: LIMITS.quantity}),
  previous: Type.Integer({
    minimum: Number.MIN_SAFE_INTEGER,
    maximum: Number.MAX_SAFE_INTEGER,
    description: 'The level that the counter saw.',
  }),
});
export type CountBody = Static<typeof CountBody>;

/** The reply to `POST /counts`; `GET /office/counts` gives a page of them. */
export const CountEntry = Type.Object({
  id: Id,
  ...NamedStockItem.properties,
  counted: Type.Integer(),
  previous: Type.Integer(),
  user_id: Id,
  user_name: Type.String(),
  created_at: Timestamp,
  client_id: Id,
});
export type CountEntry = Static<typeof CountEntry>;

/** The 409 `stock_moved`. To save anyway, send `stock` as `previous` with a new `client_id`. */
export const CountConflict = Type.Object({
  ...ErrorReply.properties,
  stock: Type.Optional(Type.Integer({description: 'The level now.'})),
  product: Type.Optional(Product),
});
export type CountConflict = Static<typeof CountConflict>;
