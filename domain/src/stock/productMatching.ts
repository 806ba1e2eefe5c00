import {normalizeBarcode} from '../barcode';
import {foldText, matchesWords, searchWords} from '../search';

interface Findable {
  name: string;
  sku: string;
  barcode?: string | null;
  variants: readonly {
    id: string;
    attributes: Record<string, string>;
    barcode?: string | null;
  }[];
}

type Matched<Product> = Product & {matched_variant_id?: string};

/**
 * The folded text that a search looks in. The server stores it, so a change
 * here needs a migration.
 */
export function productSearchText(product: Findable): string {
  return foldText(
    [
      product.name,
      product.sku,
      ...new Set(
        product.variants.flatMap(variant => Object.values(variant.attributes)),
      ),
      ...[product, ...product.variants].map(item =>
        normalizeBarcode(item.barcode ?? ''),
      ),
    ].join(' '),
  );
}

/** Null unless the code is the product's own or one of its variants'. */
export function matchBarcode<Product extends Findable>(
  product: Product,
  scanned: string,
): Matched<Product> | null {
  const code = normalizeBarcode(scanned);
  const bearsCode = ({barcode}: {barcode?: string | null}): boolean =>
    code !== '' && normalizeBarcode(barcode ?? '') === code;
  const variant = product.variants.find(bearsCode);
  if (variant) {
    return {...product, matched_variant_id: variant.id};
  }
  return bearsCode(product) ? product : null;
}

/** `GET /products?barcode=` over a cached catalogue. */
export function findByBarcode<Product extends Findable>(
  products: readonly Product[],
  scanned: string,
): Matched<Product>[] {
  return products.flatMap(product => matchBarcode(product, scanned) ?? []);
}

/**
 * A keyboard-style scanner types into the search box. Every spelling of a barcode
 * is found as words within the stored one, except a GTIN-14 with its extra zero.
 */
export function productSearchTerm(typed: string): string {
  const code = normalizeBarcode(typed);
  return typed.replace(/\s/g, '') === `0${code}` ? code : typed;
}

/** What `GET /products?q=` finds among these, in their order. */
export function searchProducts<Product extends Findable>(
  products: readonly Product[],
  typed: string,
): Matched<Product>[] {
  const words = searchWords(productSearchTerm(typed));
  return products
    .filter(product => matchesWords(productSearchText(product), words))
    .map(product => matchBarcode(product, typed) ?? product);
}
