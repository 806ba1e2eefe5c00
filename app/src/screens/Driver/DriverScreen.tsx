import type {ReactElement} from 'react';
import {DeliveryList} from '../../components/Driver/DeliveryList';
import {OrdersBanner} from '../../components/Orders/OrdersBanner';
import {Screen} from '../../components/ui/Screen';
import {TopBar} from '../../components/ui/TopBar';

export function DriverScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Driver" />
      <OrdersBanner />
      <DeliveryList />
    </Screen>
  );
}
