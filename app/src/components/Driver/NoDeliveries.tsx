import Truck from 'lucide-react-native/icons/truck';
import type {ReactElement} from 'react';
import type {ApiError} from '../../features/api/http';
import {useSelect} from '../../store/hooks';
import {EmptyState} from '../ui/EmptyState';
import {LoadFailure} from '../ui/LoadFailure';
import {Loading} from '../ui/Loading';

export function NoDeliveries({
  error,
  onRetry,
}: {
  error: ApiError | undefined;
  onRetry(): void;
}): ReactElement {
  const everSynced = useSelect(
    state => state.orders.sync.updatedAt !== undefined,
  );
  if (everSynced) {
    return (
      <EmptyState
        icon={Truck}
        title="No deliveries"
        hint="Your orders appear here once the warehouse dispatches them."
      />
    );
  }
  return error ? (
    <LoadFailure error={error} onRetry={onRetry} />
  ) : (
    <Loading label="Loading deliveries" />
  );
}
