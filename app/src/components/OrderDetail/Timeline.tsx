import {ORDER_STATUS_LABELS, ORDER_STATUS_TONES} from '@wfs/domain';
import Clock from 'lucide-react-native/icons/clock';
import FilePlus from 'lucide-react-native/icons/file-plus';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {formatDateTime} from '../../utils/dates';
import {Card} from '../ui/Card';
import {Fact} from '../ui/Fact';
import {useOrderFields} from './useOrderFields';

export function Timeline({orderId}: {orderId: string}): ReactElement {
  const order = useOrderFields(
    orderId,
    'status',
    'created_at',
    'driver_name',
    'dispatched_at',
    'delivered_at',
  );
  const ending =
    order.status === 'partial'
      ? 'Delivered in part'
      : ORDER_STATUS_LABELS[order.status];
  return (
    <Card title="Timeline" icon={Clock}>
      <Fact
        icon={FilePlus}
        label="Created"
        value={formatDateTime(order.created_at)}
      />
      <Fact
        icon={UserRound}
        tone={order.driver_name ? 'indigo' : 'grey'}
        label="Driver"
        value={order.driver_name ?? 'None assigned'}
      />
      {order.dispatched_at && (
        <Fact
          icon={Truck}
          tone="blue"
          label="Dispatched on"
          value={formatDateTime(order.dispatched_at)}
        />
      )}
      {order.delivered_at && (
        <Fact
          icon={PackageCheck}
          tone={ORDER_STATUS_TONES[order.status]}
          label={`${ending} on`}
          value={formatDateTime(order.delivered_at)}
        />
      )}
    </Card>
  );
}
