// What photos and late results share: each belongs to an order.
import {LIMITS, type DeliveryPhoto} from '@wfs/domain';
import type {ReactElement} from 'react';
import {Link, useGetList} from 'react-admin';
import type {Column} from '../ui/columns';

type Report = Pick<
  DeliveryPhoto,
  'id' | 'order_id' | 'order_number' | 'customer_name'
>;

export function OrderLink({report}: {report: Report}): ReactElement {
  return (
    <Link to={`/orders/${report.order_id}/show`} underline="always">
      {report.order_number}
    </Link>
  );
}

export const ORDER_COLUMNS: Column<Report>[] = [
  {label: 'Order', render: report => <OrderLink report={report} />},
  {label: 'Customer', render: report => report.customer_name},
];

export function useReportsOf<Item extends Report>(
  collection: 'photos' | 'refused-deliveries',
  order_id: string,
): Item[] {
  const pagination = {page: 1, perPage: LIMITS.pageMax};
  return (
    useGetList<Item>(collection, {filter: {order_id}, pagination}).data ?? []
  );
}
