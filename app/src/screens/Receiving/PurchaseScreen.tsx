import PackageSearch from 'lucide-react-native/icons/package-search';
import type {ReactElement} from 'react';
import {Unanswered} from '../../components/Answers/Unanswered';
import {ReceiptPage} from '../../components/Receiving/ReceiptPage';
import {usePurchase} from '../../components/Receiving/usePurchase';
import {EmptyState} from '../../components/ui/EmptyState';
import {NoAccess} from '../../components/ui/NoAccess';
import {Screen, ScreenBody} from '../../components/ui/Screen';
import {TopBar} from '../../components/ui/TopBar';
import {isPassing} from '../../features/api/http';
import {useCan} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/routes';

export function PurchaseScreen({
  route,
  navigation,
}: ScreenProps<'Purchase'>): ReactElement {
  const allowed = useCan('receiving');
  const {order, ...answer} = usePurchase(route.params.id, allowed);
  if (order) {
    return <ReceiptPage order={order} />;
  }

  const missing =
    answer.error && !isPassing(answer.error) ? (
      <EmptyState
        icon={PackageSearch}
        tone="grey"
        title="Purchase order not found"
        hint="The link may be wrong. Look under Receiving."
      />
    ) : (
      <Unanswered answer={answer} />
    );
  return (
    <Screen>
      <TopBar title="Purchase order" onBack={navigation.goBack} />
      <ScreenBody>{allowed ? missing : <NoAccess />}</ScreenBody>
    </Screen>
  );
}
