import type {Product} from '@wfs/domain';
import {useMemo, type ReactElement} from 'react';
import {findProduct} from '../../features/catalogue/chunks';
import {useProductQuery} from '../../features/catalogue/productsApi';
import type {ApiError} from '../../features/api/http';
import {useSelect} from '../../store/hooks';
import {ProductsUnavailable} from './ProductsUnavailable';

interface Props {
  id: string;
  children(product: Product): ReactElement;
}

/** Gets a product from the phone's copy, or from the server until the copy has it. */
export function WithProduct({id, children}: Props): ReactElement {
  const chunks = useSelect(state => state.catalogue.chunks);
  const cached = useMemo(() => findProduct(chunks, id), [chunks, id]);
  const query = useProductQuery(id, {skip: cached !== undefined});
  const product = cached ?? query.currentData;
  return product ? (
    children(product)
  ) : (
    <ProductsUnavailable error={query.error as ApiError | undefined} />
  );
}
