import {Type, type Static} from 'typebox';
import {LIMITS} from '../limits';
import {
  Id,
  IdList,
  Nullable,
  OneOf,
  PageQuery,
  Text,
  Timestamp,
} from './common';

export const OfficeCollection = OneOf([
  'users',
  'customers',
  'products',
  'orders',
  'purchase-orders',
  'receivables',
  'cheques',
  'payments',
  'counts',
  'photos',
  'refused-deliveries',
]);
export type OfficeCollection = Static<typeof OfficeCollection>;

/** What every office list takes. A collection may add filters, such as `status`. */
export const OfficeQuery = Type.Object({
  ...PageQuery.properties,
  q: Type.Optional(Text(LIMITS.name)),
  ids: Type.Optional(IdList),
});
export type OfficeQuery = Static<typeof OfficeQuery>;

export const OfficeChange = Type.Object({
  collection: OfficeCollection,
  id: Id,
  action: Type.String({
    description:
      'What happened, such as "created", "updated", "ready", "dispatched" or "stock".',
  }),
  user_id: Nullable(Id),
  at: Timestamp,
});
export type OfficeChange = Static<typeof OfficeChange>;

export const OfficeChanges = Type.Object({
  items: Type.Array(OfficeChange),
  next: Type.String(),
  more: Type.Boolean({description: 'Another page is waiting behind `next`.'}),
});
export type OfficeChanges = Static<typeof OfficeChanges>;
