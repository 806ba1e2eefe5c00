import {
  findByBarcode,
  foldText,
  matchBarcode,
  matchesWords,
  normalizeBarcode,
  productSearchTerm,
  searchWords,
  type Product,
} from '@wfs/domain';
import type {CachedProduct, Chunk} from './chunks';

export type ProductFilter =
  {q: string; barcode?: undefined} | {q?: undefined; barcode: string};

const byText = (a: CachedProduct, b: CachedProduct): number =>
  a.search_text < b.search_text ? -1 : Number(a.search_text > b.search_text);

function holdingWords(chunks: Chunk[], words: string[]): CachedProduct[] {
  return chunks.flatMap(chunk =>
    chunk.filter(product => matchesWords(product.search_text, words)),
  );
}

/** One letter matches most of a catalogue, and sorting all of that would stall the typing. */
function firstByName(
  products: CachedProduct[],
  limit: number,
): CachedProduct[] {
  let first: CachedProduct[] = [];
  let last: CachedProduct | undefined;
  for (const product of products) {
    if (!last || product.search_text < last.search_text) {
      first.push(product);
    }
    if (first.length === 2 * limit) {
      first = first.sort(byText).slice(0, limit);
      last = first.at(-1);
    }
  }
  return first.sort(byText).slice(0, limit);
}

export function withBarcode(chunks: Chunk[], barcode: string): Product[] {
  return findByBarcode(
    holdingWords(chunks, [foldText(normalizeBarcode(barcode))]),
    barcode,
  );
}

/** The first `limit` matches by name, after any product whose whole SKU was typed. */
export function searchChunks(
  chunks: Chunk[],
  typed: string,
  limit: number,
): Product[] {
  const matches = holdingWords(chunks, searchWords(productSearchTerm(typed)));
  const whole = typed.trim().toLowerCase();
  const exact = matches.filter(
    ({sku}) => sku.length === whole.length && sku.toLowerCase() === whole,
  );
  return [...new Set([...exact, ...firstByName(matches, limit)])]
    .slice(0, limit)
    .map(product => matchBarcode(product, typed) ?? product);
}

/** Whether text that ended in Enter is a scan: a known barcode, or a long number that finds nothing. */
export function isScan(chunks: Chunk[], typed: string): boolean {
  const code = normalizeBarcode(typed);
  return (
    (code !== '' && withBarcode(chunks, code).length > 0) ||
    (/^\d{8,}$/.test(code) && searchChunks(chunks, typed, 1).length === 0)
  );
}
