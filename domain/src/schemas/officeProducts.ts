import {Type, type Static} from 'typebox';
import {LIMITS} from '../limits';
import {Id, Money, Name, Nullable, Price, Text} from './common';
import {Attributes} from './orders';

const StockQuantity = Type.Integer({minimum: 0, maximum: LIMITS.quantity});
const Barcode = Nullable(Text(LIMITS.name));

export const OfficeVariantInput = Type.Object(
  {
    id: Id,
    attributes: Type.Optional(
      Type.Unsafe<Record<string, string>>({
        type: 'object',
        propertyNames: Name,
        additionalProperties: Name,
        minProperties: 1,
        maxProperties: 10,
      }),
    ),
    barcode: Type.Optional(Barcode),
    opening_stock: Type.Optional(StockQuantity),
  },
  {description: 'A new variant needs `attributes`.'},
);
export type OfficeVariantInput = Static<typeof OfficeVariantInput>;

export const OfficeProductInput = Type.Partial(
  Type.Object({
    name: Name,
    sku: Name,
    barcode: Barcode,
    sale_price: Price,
    purchase_price: Price,
    min_stock: StockQuantity,
    opening_stock: StockQuantity,
    variants: Type.Array(OfficeVariantInput, {maxItems: LIMITS.batchRecords}),
  }),
  {
    description:
      'A new product needs `name`, `sku` and `sale_price`. `variants` is the whole list. Opening stock applies only at creation.',
  },
);
export type OfficeProductInput = Static<typeof OfficeProductInput>;

export const OfficeVariant = Type.Object({
  id: Id,
  attributes: Attributes,
  barcode: Nullable(Type.String()),
  stock: Type.Integer(),
});

export const OfficeProduct = Type.Object({
  id: Id,
  name: Type.String(),
  sku: Type.String(),
  barcode: Nullable(Type.String()),
  sale_price: Money,
  purchase_price: Type.Optional(Money),
  min_stock: Type.Integer(),
  has_variants: Type.Boolean(),
  stock: Type.Integer({description: 'With variants, the sum of theirs.'}),
  variants: Type.Array(OfficeVariant),
});
export type OfficeProduct = Static<typeof OfficeProduct>;
