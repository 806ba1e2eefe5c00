import {productSearchText, type Product} from '@wfs/domain';

/** Products and their variants to a chunk, which makes about 150 KB. */
const CHUNK_ITEMS = 500;

/** Its text is folded once, on arrival: folding a whole catalogue takes a phone seconds. */
export type CachedProduct = Product & {search_text: string};

/** The unit of storing and of copying, so that one change costs the same in any catalogue. */
export type Chunk = readonly CachedProduct[];

export function findProduct(
  chunks: Chunk[],
  id: string,
): CachedProduct | undefined {
  for (const chunk of chunks) {
    const found = chunk.find(product => product.id === id);
    if (found) {
      return found;
    }
  }
  return undefined;
}

/** Changes the products concerned, or drops them on null. Other chunks stay the same objects. */
export function editProducts(
  chunks: Chunk[],
  isConcerned: (product: CachedProduct) => boolean,
  edit: (product: CachedProduct) => CachedProduct | null,
): Chunk[] {
  return chunks.map(chunk =>
    chunk.some(isConcerned)
      ? chunk.flatMap(product =>
          isConcerned(product) ? (edit(product) ?? []) : product,
        )
      : chunk,
  );
}

function append(chunks: Chunk[], products: CachedProduct[]): Chunk[] {
  const tail: CachedProduct[][] = [];
  let room = 0;
  for (const product of [...(chunks.at(-1) ?? []), ...products]) {
    const items = 1 + product.variants.length;
    if (items > room) {
      tail.push([]);
      room = CHUNK_ITEMS;
    }
    tail.at(-1)!.push(product);
    room -= items;
  }
  return [...chunks.slice(0, -1), ...tail];
}

/** A known product keeps its place, unless new variants could make its chunk too large. */
export function withProducts(chunks: Chunk[], products: Product[]): Chunk[] {
  const unplaced = new Map(
    products.map(product => [
      product.id,
      {...product, search_text: productSearchText(product)},
    ]),
  );
  const updated = editProducts(
    chunks,
    known => unplaced.has(known.id),
    known => {
      const product = unplaced.get(known.id)!;
      if (product.variants.length > known.variants.length) {
        return null;
      }
      unplaced.delete(known.id);
      return product;
    },
  );
  return unplaced.size > 0 ? append(updated, [...unplaced.values()]) : updated;
}
