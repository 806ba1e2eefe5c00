import {Type, type Static} from 'typebox';
import {LIMITS} from '../limits';
import {Name, Nullable, Text} from './common';

/** A customer reads back as `Customer`. */
export const OfficeCustomerInput = Type.Partial(
  Type.Object({
    name: Name,
    phone: Nullable(Text(LIMITS.name)),
    address: Nullable(Text(LIMITS.text)),
    country: Nullable(
      Type.String({
        pattern: '^([A-Za-z]{2})?$',
        description: 'A two-letter country code, such as "DE".',
      }),
    ),
    lat: Nullable(Type.Number({minimum: -90, maximum: 90})),
    lng: Nullable(Type.Number({minimum: -180, maximum: 180})),
  }),
  {description: 'A new customer needs `name`.'},
);
export type OfficeCustomerInput = Static<typeof OfficeCustomerInput>;
