import {isInWarehouse, ORDER_STATUS_LABELS, type Order} from '@wfs/domain';
import type {ReactElement} from 'react';
import {RecentLateResult} from '../reports/lateResults';
import type {Column} from '../ui/columns';
import {RecordList} from '../ui/RecordList';
import {Money, Time} from '../ui/values';
import {StatusPill} from './pills';

const COLUMNS: Column<Order>[] = [
  {label: 'Number', render: order => order.number},
  {label: 'Customer', render: order => order.customer.name},
  {label: 'Status', render: order => <StatusPill status={order.status} />},
  {
    label: 'Lines',
    render: ({status, ready_count, line_count}) =>
      isInWarehouse(status)
        ? `${ready_count} of ${line_count} ready`
        : line_count,
  },
  {label: 'Driver', render: order => order.driver_name},
  {label: 'Entered', render: order => <Time at={order.created_at} />},
  {
    label: 'Total',
    align: 'right',
    render: order => <Money amount={order.total} />,
  },
];

export function OrderList(): ReactElement {
  return (
    <RecordList
      columns={COLUMNS}
      searches="number or customer"
      statuses={ORDER_STATUS_LABELS}
      add="New order">
      <RecentLateResult />
    </RecordList>
  );
}
