import {Type, type Static} from 'typebox';
import {LIMITS} from '../limits';
import {FeedEnd, Id, Nullable, PageQuery, SearchQuery, Text} from './common';
import {OfficeProduct, OfficeVariant} from './officeProducts';
import {Attributes} from './orders';

const Picked = Type.Optional(
  Type.Integer({
    description:
      'Units marked Ready but not dispatched, which still count as stock. Left out of `/products/changes`.',
  }),
);

export const Variant = Type.Object({
  ...OfficeVariant.properties,
  picked: Picked,
});
export type Variant = Static<typeof Variant>;

/** `GET /products/{id}`; `GET /products` gives a page of them, by name. */
export const Product = Type.Object({
  ...OfficeProduct.properties,
  picked: Picked,
  variants: Type.Array(Variant),
  /** The variant whose barcode was scanned or typed. */
  matched_variant_id: Type.Optional(Id),
});
export type Product = Static<typeof Product>;

/** `GET /products`. An unknown barcode gives an empty page. */
export const ProductsQuery = Type.Object({
  ...SearchQuery.properties,
  barcode: Type.Optional(Text(LIMITS.text)),
});
export type ProductsQuery = Static<typeof ProductsQuery>;

/** Its pages may be larger than a list's, so that a first fill takes few requests. */
export const ProductChangesQuery = Type.Object({
  cursor: PageQuery.properties.cursor,
  limit: Type.Optional(
    Type.Integer({minimum: 1, maximum: LIMITS.batchRecords}),
  ),
});

/** `GET /products/changes?cursor=`. With no cursor, the whole catalogue. */
export const ProductChanges = Type.Object({
  items: Type.Array(Product),
  removed: Type.Array(Id),
  ...FeedEnd.properties,
});
export type ProductChanges = Static<typeof ProductChanges>;

/** How another record names a product, or one combination of it. */
export const NamedStockItem = Type.Object({
  product_id: Id,
  variant_id: Nullable(Id),
  name: Type.String(),
  sku: Type.String(),
  attributes: Nullable(Attributes),
});
export type NamedStockItem = Static<typeof NamedStockItem>;
