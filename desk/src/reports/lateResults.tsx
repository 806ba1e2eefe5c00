// Delivery results that the server refused, and kept because the customer may have the goods.
import {Alert, AlertTitle, Typography} from '@mui/material';
import type {RefusedDelivery} from '@wfs/domain';
import type {ReactElement, ReactNode} from 'react';
import {useGetList} from 'react-admin';
import {ResultPill} from '../orders/pills';
import type {Column} from '../ui/columns';
import {RecordList} from '../ui/RecordList';
import {Rows} from '../ui/Rows';
import {countText, Goods, Time} from '../ui/values';
import {ORDER_COLUMNS, OrderLink, useReportsOf} from './ofOrder';

/** Long enough for Friday's result to be seen on Monday. */
const RECENT_MS = 4 * 24 * 3_600_000;

const REASONS: Record<RefusedDelivery['reason'], string> = {
  cancelled: 'The order had been cancelled',
  reassigned: 'The order had been taken off this driver',
  finished: 'Another result had been recorded',
};

const COLUMNS: Column<RefusedDelivery>[] = [
  ...ORDER_COLUMNS,
  {label: 'When', render: result => <Time at={result.finished_at} />},
  {label: 'By', render: result => result.user_name},
  {label: 'Why it was refused', render: result => REASONS[result.reason]},
  {
    label: 'Lines delivered',
    align: 'right',
    render: ({lines}) =>
      `${lines.filter(line => line.delivery_result === 'delivered').length} of ${lines.length}`,
  },
];

const LINE_COLUMNS: Column<RefusedDelivery['lines'][number]>[] = [
  {label: 'Product', render: line => <Goods item={line} />},
  {label: 'Reported', render: line => <ResultPill line={line} />},
  {label: 'Quantity', align: 'right', render: line => countText(line.quantity)},
];

export function LateResultList(): ReactElement {
  return (
    <RecordList columns={COLUMNS} searches="order or customer">
      <Typography>
        These delivery results came too late to change their order or the stock.
        The customer may have the goods all the same.
      </Typography>
    </RecordList>
  );
}

export function OrderLateResults({orderId}: {orderId: string}): ReactNode {
  return useReportsOf<RefusedDelivery>('refused-deliveries', orderId).map(
    result => (
      <Alert
        key={result.id}
        severity="warning"
        slotProps={{message: {sx: {flex: 1}}}}>
        <AlertTitle>
          {result.user_name} reported a delivery on{' '}
          <Time at={result.finished_at} />
        </AlertTitle>
        {REASONS[result.reason]}, so this changed neither the order nor the
        stock. The customer may have these goods.
        <Rows rows={result.lines} columns={LINE_COLUMNS} />
      </Alert>
    ),
  );
}

export function RecentLateResult(): ReactNode {
  const {data} = useGetList<RefusedDelivery>('refused-deliveries', {
    pagination: {page: 1, perPage: 1},
  });
  const latest = data?.find(
    result => Date.now() - Date.parse(result.finished_at) < RECENT_MS,
  );
  return (
    latest && (
      <Alert severity="warning">
        A delivery result for order <OrderLink report={latest} /> came too late
        to count. Late results lists them all.
      </Alert>
    )
  );
}
