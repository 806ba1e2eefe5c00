import type {OrderStatus} from '@wfs/domain';
import {useState, type ReactElement} from 'react';
import {OrderList} from '../../components/Orders/OrderList';
import {OrdersBanner} from '../../components/Orders/OrdersBanner';
import {StatusChips} from '../../components/Orders/StatusChips';
import {Screen} from '../../components/ui/Screen';
import {SearchBox} from '../../components/ui/SearchBox';
import {TopBar} from '../../components/ui/TopBar';
import {useThrottled} from '../../hooks/useThrottled';

export function OrderListScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState<OrderStatus | null>(null);
  const q = useThrottled(typed.trim());

  return (
    <Screen>
      <TopBar title="Orders">
        <SearchBox
          label="Search orders"
          placeholder="Number or customer"
          value={typed}
          onChangeText={setTyped}
        />
        <StatusChips chosen={status} onChoose={setStatus} />
      </TopBar>
      <OrdersBanner />
      <OrderList q={q} status={status} />
    </Screen>
  );
}
