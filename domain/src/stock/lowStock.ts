export function isLowStock(quantity: number, minStock: number): boolean {
  return quantity <= minStock;
}

/** A product with variants is low when any one combination is. */
export function isProductLow(product: {
  stock: number;
  min_stock: number;
  variants: readonly {stock: number}[];
}): boolean {
  const levels = product.variants.length > 0 ? product.variants : [product];
  return levels.some(level => isLowStock(level.stock, product.min_stock));
}

/** Only the change that crosses the threshold is announced. */
export function fellLow(
  before: number,
  after: number,
  minStock: number,
): boolean {
  return !isLowStock(before, minStock) && isLowStock(after, minStock);
}
