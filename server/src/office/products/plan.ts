import {
  normalizeBarcode,
  productSearchText,
  type OfficeProductInput,
  type OfficeVariantInput,
} from '@wfs/domain';
import type {Actor} from '../../context';
import type {CompanyRow, ProductRow, VariantRow} from '../../db/tables';
import {badInput, demand} from '../../errors';
import type {Move} from '../../stock/levels';
import type {WithId} from '../collection';
import {eachChild, idTaken, nullableText, required, tidyPrice} from '../input';
import type {Edit} from '../saveRows';

/** What the database holds of the records that a request names. */
export interface Catalogue {
  products: Map<string, ProductRow>;
  variants: Map<string, VariantRow>;
  variantsByProduct: Map<string, VariantRow[]>;
  refuseRepeatedVariant: (variant: {id: string}) => void;
}

export interface ProductPlan extends Edit<ProductRow> {
  variants: {before: VariantRow[]; after: VariantRow[]};
  /** The stock levels to create. */
  opening: Move[];
}

export function planProduct(
  actor: Actor,
  input: WithId<OfficeProductInput>,
  catalogue: Catalogue,
): ProductPlan {
  if (input.purchase_price !== undefined) {
    demand(actor, 'view_cost');
  }
  const key = {company_id: actor.company_id, id: input.id};
  const before = catalogue.products.get(input.id);
  const storedVariants = (
    catalogue.variantsByProduct.get(input.id) ?? []
  ).toSorted((a, b) => a.position - b.position);
  const variants = input.variants
    ? eachChild('variants', input.variants, (variant, position) =>
        buildVariant(key, variant, position, catalogue),
      )
    : storedVariants;

  const product = {
    ...key,
    ...barcodeColumns(input.barcode, before?.barcode),
    name: required('name', input.name ?? before?.name).trim(),
    sku: required('sku', input.sku ?? before?.sku).trim(),
    sale_price: tidyPrice(
      required('sale_price', input.sale_price ?? before?.sale_price),
    ),
    purchase_price: tidyPrice(
      input.purchase_price ?? before?.purchase_price ?? '0',
    ),
    min_stock: input.min_stock ?? before?.min_stock ?? 0,
    has_variants: variants.length > 0,
  };
  const after = {
    ...product,
    search_text: productSearchText({...product, variants}),
  };
  return {
    before,
    after,
    variants: {before: storedVariants, after: variants},
    opening: openingStock(input, {before, after}, catalogue),
  };
}

function buildVariant(
  product: CompanyRow,
  input: OfficeVariantInput,
  position: number,
  catalogue: Catalogue,
): VariantRow {
  catalogue.refuseRepeatedVariant(input);
  const stored = catalogue.variants.get(input.id);
  if (stored && stored.product_id !== product.id) {
    throw idTaken('product');
  }
  return {
    company_id: product.company_id,
    id: input.id,
    product_id: product.id,
    position,
    attributes: required('attributes', input.attributes ?? stored?.attributes),
    ...barcodeColumns(input.barcode, stored?.barcode),
  };
}

function barcodeColumns(
  sent: string | null | undefined,
  stored: string | null | undefined,
): Pick<ProductRow, 'barcode' | 'barcode_key'> {
  const barcode = nullableText(sent, stored);
  return {barcode, barcode_key: barcode && normalizeBarcode(barcode)};
}

function openingStock(
  input: WithId<OfficeProductInput>,
  {before, after}: Edit<ProductRow>,
  catalogue: Catalogue,
): Move[] {
  if (after.has_variants) {
    const perVariant = input.variants?.some(
      variant => variant.opening_stock !== undefined,
    );
    if (!before && input.opening_stock && !perVariant) {
      throw badInput(
        'opening_stock',
        'must be given for each variant, because this product has variants.',
      );
    }
    return (input.variants ?? [])
      .filter(variant => !catalogue.variants.has(variant.id))
      .map(({id, opening_stock = 0}) => ({
        product_id: input.id,
        variant_id: id,
        change: opening_stock,
      }));
  }
  const change = before ? 0 : (input.opening_stock ?? 0);
  return !before || before.has_variants
    ? [{product_id: input.id, variant_id: null, change}]
    : [];
}
