import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import PackageSearch from 'lucide-react-native/icons/package-search';
import type {ReactElement} from 'react';
import {isPassing} from '../../features/api/http';
import type {WatchedOrder} from '../../hooks/useWatchedOrder';
import {EmptyState} from '../ui/EmptyState';
import {LoadFailure} from '../ui/LoadFailure';
import {Loading} from '../ui/Loading';
import {Screen, ScreenBody} from '../ui/Screen';
import {TopBar} from '../ui/TopBar';

export function OrderUnavailable({
  allowed,
  failure,
  retry,
}: WatchedOrder & {allowed: boolean}): ReactElement {
  const {goBack} = useNavigation();

  function reason(): ReactElement {
    if (!allowed || failure?.status === 403) {
      return (
        <EmptyState
          icon={Lock}
          tone="grey"
          title="No access"
          hint="Your account may not open orders. Ask the office if you need to."
        />
      );
    }
    if (!failure) {
      return <Loading label="Loading the order" />;
    }
    return isPassing(failure) ? (
      <LoadFailure error={failure} onRetry={retry} />
    ) : (
      <EmptyState
        icon={PackageSearch}
        tone="grey"
        title="Order not found"
        hint="The link may be wrong, or the order is not assigned to you."
      />
    );
  }

  return (
    <Screen>
      <TopBar title="Order" onBack={goBack} />
      <ScreenBody>{reason()}</ScreenBody>
    </Screen>
  );
}
