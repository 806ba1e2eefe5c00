import {
  can,
  moneyText,
  parseCount,
  parseMoney,
  type OfficeProduct,
  type OfficeProductInput,
} from '@wfs/domain';
import {accepted} from '../forms/checks';
import type {Draft} from '../forms/RecordForm';

export interface VariantDraft {
  id: string;
  /** One for each of the product's `options`. */
  values: string[];
  barcode: string;
  opening_stock: string;
  isNew: boolean;
}

export interface ProductValues {
  name: string;
  sku: string;
  barcode: string;
  sale_price: string;
  purchase_price: string;
  min_stock: string;
  opening_stock: string;
  /** What the variants differ in, such as size and colour. */
  options: string[];
  variants: VariantDraft[];
}

export const PRODUCT_DRAFT: Draft<
  OfficeProduct,
  ProductValues,
  OfficeProductInput
> = {
  noun: 'Product',
  title: product => product.name,

  open(product) {
    const variants = product?.variants ?? [];
    const options = [
      ...new Set(variants.flatMap(variant => Object.keys(variant.attributes))),
    ];
    return {
      name: product?.name ?? '',
      sku: product?.sku ?? '',
      barcode: product?.barcode ?? '',
      sale_price: moneyText(product?.sale_price ?? ''),
      purchase_price: moneyText(
        product ? (product.purchase_price ?? '') : '0.00',
      ),
      min_stock: String(product?.min_stock ?? 0),
      opening_stock: '0',
      options: options.length > 0 ? options : ['Size'],
      variants: variants.map(({id, attributes, barcode}) => ({
        id,
        values: options.map(option => attributes[option] ?? ''),
        barcode: barcode ?? '',
        opening_stock: '0',
        isNew: false,
      })),
    };
  },

  toInput: ({options, variants, ...product}, {user, company}) => ({
    ...product,
    sale_price: accepted(parseMoney(product.sale_price, company.currency)),
    // Empty when the form was opened before the user could see costs.
    purchase_price: can(user, 'view_cost')
      ? parseMoney(product.purchase_price, company.currency).value
      : undefined,
    min_stock: accepted(parseCount(product.min_stock)),
    opening_stock:
      variants.length > 0 ? 0 : accepted(parseCount(product.opening_stock)),
    variants: variants.map(({id, values, barcode, opening_stock}) => ({
      id,
      barcode,
      opening_stock: accepted(parseCount(opening_stock)),
      attributes: Object.fromEntries(
        options
          .map((option, column) => [option.trim(), values[column]?.trim()])
          .filter(([, value]) => value),
      ),
    })),
  }),
};
