import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import type {ApiError} from '../../features/api/http';
import {EmptyState} from './EmptyState';

/** For when a fetch failed and the phone has no copy to show instead. */
export function LoadFailure({
  error,
  onRetry,
}: {
  error: ApiError;
  onRetry(): void;
}): ReactElement {
  const action = {label: 'Try again', onPress: onRetry};
  return error.status === 0 ? (
    <EmptyState
      icon={WifiOff}
      tone="amber"
      title="No connection"
      hint="This is not on your phone yet. Move to a better signal."
      action={action}
    />
  ) : (
    <EmptyState
      icon={TriangleAlert}
      tone="red"
      title="Could not load"
      hint={error.message}
      action={action}
    />
  );
}
