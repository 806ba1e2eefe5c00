import {LIMITS, type Product} from '@wfs/domain';
import {useMemo, useState} from 'react';
import type {ApiError} from '../../features/api/http';
import {useProductsQuery} from '../../features/catalogue/productsApi';
import {
  searchChunks,
  withBarcode,
  type ProductFilter,
} from '../../features/catalogue/search';
import {useSelect} from '../../store/hooks';

export interface ProductMatches {
  products: Product[];
  /** Whether more may match than these, because the phone has only part of the catalogue. */
  partial: boolean;
  error: ApiError | undefined;
  showMore(): void;
}

/** Searches the phone's copy. The server answers only until that copy is whole. */
export function useProductList(filter: ProductFilter): ProductMatches {
  const {q, barcode} = filter;
  const chunks = useSelect(state => state.catalogue.chunks);
  const whole = useSelect(
    state => state.catalogue.sync.updatedAt !== undefined,
  );
  const query = useProductsQuery(filter, {skip: whole});

  const [shown, setShown] = useState<{q?: string; limit: number}>();
  const limit = shown && shown.q === q ? shown.limit : LIMITS.pageDefault;
  const cached = useMemo(
    () =>
      barcode === undefined
        ? searchChunks(chunks, q, limit)
        : withBarcode(chunks, barcode),
    [chunks, q, barcode, limit],
  );

  const listed = whole ? undefined : query.currentData?.items;
  return {
    products: listed ?? cached,
    partial: !whole && !listed,
    error: query.error as ApiError | undefined,
    showMore: () => cached.length === limit && setShown({q, limit: limit * 2}),
  };
}
