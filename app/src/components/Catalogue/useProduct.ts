import type {Product} from '@wfs/domain';
import {useMemo} from 'react';
import type {ApiError} from '../../features/api/http';
import {findProduct} from '../../features/catalogue/chunks';
import {useProductQuery} from '../../features/catalogue/productsApi';
import {useSelectWhileFocused} from '../../hooks/useSelectWhileFocused';
import {useFreshStock} from './useFreshStock';

interface ProductOrWhyNot {
  product: Product | undefined;
  error: ApiError | undefined;
}

/** From the phone's copy, or from the server until the copy has it. */
export function useProduct(id: string): ProductOrWhyNot {
  const chunks = useSelectWhileFocused(state => state.catalogue.chunks);
  const restored = useSelectWhileFocused(state => state.catalogue.restored);
  const cached = useMemo(() => findProduct(chunks, id), [chunks, id]);
  const query = useProductQuery(id, {skip: cached !== undefined});
  useFreshStock();
  return {
    product: cached ?? query.currentData,
    error: restored ? (query.error as ApiError | undefined) : undefined,
  };
}
