import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useOrderFields} from '../OrderDetail/useOrderFields';
import {OrderStatusPill} from '../Orders/OrderStatusPill';
import {TopBar} from '../ui/TopBar';

export function DeliveryHeader({orderId}: {orderId: string}): ReactElement {
  const order = useOrderFields(orderId, 'number', 'customer', 'status');
  return (
    <TopBar
      title={order.number}
      subtitle={`Delivery to ${order.customer.name}`}
      onBack={useNavigation().goBack}
      aside={<OrderStatusPill status={order.status} />}
    />
  );
}
