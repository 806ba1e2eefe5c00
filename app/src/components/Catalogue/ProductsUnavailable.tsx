import PackageSearch from 'lucide-react-native/icons/package-search';
import type {ReactElement} from 'react';
import type {ApiError} from '../../features/api/http';
import {woke} from '../../features/connection/connectionSlice';
import {useDispatcher, useSelect} from '../../store/hooks';
import {EmptyState} from '../ui/EmptyState';
import {LoadFailure} from '../ui/LoadFailure';
import {Loading} from '../ui/Loading';

/** Stands in for what neither the phone nor, so far, the server has given. */
export function ProductsUnavailable({
  error,
}: {
  error: ApiError | undefined;
}): ReactElement {
  const dispatch = useDispatcher();
  const restored = useSelect(state => state.catalogue.restored);
  if (!error || !restored) {
    return <Loading label="Loading products" />;
  }
  return error.status === 404 || error.status === 400 ? (
    <EmptyState
      icon={PackageSearch}
      tone="grey"
      title="Product not found"
      hint="Go back and search for it."
    />
  ) : (
    <LoadFailure error={error} onRetry={() => dispatch(woke())} />
  );
}
