import PackageOpen from 'lucide-react-native/icons/package-open';
import type {ReactElement} from 'react';
import {AnswerList} from '../../components/Answers/AnswerList';
import {PurchaseCard} from '../../components/Receiving/PurchaseCard';
import {EmptyState} from '../../components/ui/EmptyState';
import {Screen} from '../../components/ui/Screen';
import {TopBar} from '../../components/ui/TopBar';
import {AWAITED} from '../../features/receiving/purchasesApi';

export function AwaitedScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Receiving" />
      <AnswerList
        question={AWAITED}
        Card={PurchaseCard}
        empty={
          <EmptyState
            icon={PackageOpen}
            title="Nothing is awaited"
            hint="Purchase orders appear here once the office enters them."
          />
        }
      />
    </Screen>
  );
}
