import {Type, type Static} from 'typebox';
import {
  FeedEnd,
  Id,
  IdList,
  Nullable,
  OneOf,
  SearchQuery,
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
  ...SearchQuery.properties,
  ids: Type.Optional(IdList),
});
export type OfficeQuery = Static<typeof OfficeQuery>;

const OfficeChange = Type.Object({
  collection: OfficeCollection,
  id: Id,
  action: Type.String({
    description:
      'What happened, such as "created", "updated", "ready", "dispatched" or "stock".',
  }),
  user_id: Nullable(Id),
  at: Timestamp,
});

export const OfficeChanges = Type.Object({
  items: Type.Array(OfficeChange),
  ...FeedEnd.properties,
});
export type OfficeChanges = Static<typeof OfficeChanges>;
