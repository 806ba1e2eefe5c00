import {
  moneyText,
  normalizeBarcode,
  type NamedStockItem,
  type OfficeProduct,
} from '@wfs/domain';
import {v4 as newId} from 'uuid';

/** A line of an order or purchase order while it is being edited. */
export interface LineDraft extends Omit<NamedStockItem, 'variant_id'> {
  id: string;
  variant_id: string;
  /** To choose from, on a line that has just been added. */
  variants: OfficeProduct['variants'];
  quantity: string;
  unit_price: string;
}

export function storedLine(
  line: NamedStockItem & {id: string; unit_price?: string},
  quantity: number,
): LineDraft {
  const {id, product_id, name, sku, attributes} = line;
  return {
    id,
    product_id,
    name,
    sku,
    attributes,
    variant_id: line.variant_id ?? '',
    variants: [],
    quantity: String(quantity),
    unit_price: moneyText(line.unit_price ?? ''),
  };
}

/** A variant's own barcode, typed or scanned, chooses that variant. */
export function newLine(
  {id, name, sku, variants, sale_price}: OfficeProduct,
  typed: string,
): LineDraft {
  const scanned = variants.find(
    ({barcode}) =>
      barcode && normalizeBarcode(barcode) === normalizeBarcode(typed),
  );
  return {
    id: newId(),
    product_id: id,
    name,
    sku,
    attributes: null,
    variant_id: scanned?.id ?? '',
    variants,
    quantity: '1',
    unit_price: moneyText(sale_price),
  };
}

export function lineIds({id, product_id, variant_id}: LineDraft): {
  id: string;
  product_id: string;
  variant_id: string | null;
} {
  return {id, product_id, variant_id: variant_id || null};
}
