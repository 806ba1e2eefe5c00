import type {ReactElement} from 'react';
import {ProductsUnavailable} from '../Catalogue/ProductsUnavailable';
import {useProduct} from '../Catalogue/useProduct';
import {ScreenBody} from '../ui/Screen';
import {ProductCard} from './ProductCard';

export function FoundProduct({
  productId,
  variantId,
}: {
  productId: string;
  variantId?: string;
}): ReactElement {
  const {product, error} = useProduct(productId);
  return (
    <ScreenBody tabIndex={0}>
      {product ? (
        <ProductCard product={product} variantId={variantId} />
      ) : (
        <ProductsUnavailable error={error} />
      )}
    </ScreenBody>
  );
}
