import {Typography} from '@mui/material';
import {
  isInWarehouse,
  orderTotal,
  type Order,
  type OrderLine,
} from '@wfs/domain';
import type {ReactElement} from 'react';
import {Link} from 'react-admin';
import {OrderLateResults} from '../reports/lateResults';
import {OrderPhotos} from '../reports/photos';
import type {Column} from '../ui/columns';
import {Page} from '../ui/Page';
import {Columns, Fact, Panel} from '../ui/Panel';
import {Rows} from '../ui/Rows';
import {useRoutedRecord} from '../ui/useRoutedRecord';
import {countText, Goods, Money, Remark, Time} from '../ui/values';
import {Waiting} from '../ui/Waiting';
import {OrderActions} from './OrderActions';
import {ReadyPill, ResultPill, StatusPill} from './pills';

const LINE_COLUMNS: Column<OrderLine>[] = [
  {label: 'Product', render: line => <Goods item={line} />},
  {label: 'State', render: line => <LineState line={line} />},
  {label: 'Quantity', align: 'right', render: line => countText(line.quantity)},
  {
    label: 'Unit cost',
    align: 'right',
    needs: 'view_cost',
    render: ({unit_cost}) => unit_cost && <Money amount={unit_cost} />,
  },
  {
    label: 'Unit price',
    align: 'right',
    render: line => <Money amount={line.unit_price} />,
  },
  {
    label: 'Amount',
    align: 'right',
    render: line => <Money amount={orderTotal([line])} />,
  },
];

export function OrderPage(): ReactElement {
  const {data: order, error} = useRoutedRecord<Order>();
  if (!order) {
    return <Waiting error={error} />;
  }
  const {customer, status} = order;
  const hasLeft = !isInWarehouse(status);
  return (
    <Page
      title={`Order ${order.number}`}
      status={
        <Typography role="status">
          <StatusPill status={status} />{' '}
          {!hasLeft && `${order.ready_count} of ${order.line_count} ready`}
        </Typography>
      }
      actions={<OrderActions key={order.id} order={order} />}>
      {hasLeft && <OrderLateResults orderId={order.id} />}
      <Panel title="Details">
        <Columns count={4}>
          <Fact label="Customer">
            <Link to={`/customers/${customer.id}`}>{customer.name}</Link>
          </Fact>
          <Fact label="Phone">{customer.phone}</Fact>
          <Fact label="Address">{customer.address}</Fact>
          <Fact label="Driver">{order.driver_name ?? 'None'}</Fact>
          <Fact label="Entered">
            <Time at={order.created_at} />
          </Fact>
          <Fact label="Dispatched">
            {order.dispatched_at && <Time at={order.dispatched_at} />}
          </Fact>
          <Fact label="Delivery finished">
            {order.delivered_at && <Time at={order.delivered_at} />}
          </Fact>
          <Fact label="Notes" wide>
            {order.notes}
          </Fact>
        </Columns>
      </Panel>
      {hasLeft && <OrderPhotos orderId={order.id} />}
      <Panel title="Lines">
        <Rows rows={order.lines} columns={LINE_COLUMNS} />
        <Typography
          sx={{p: 2, textAlign: 'right', fontSize: '1rem', fontWeight: 600}}>
          Total <Money amount={order.total} />
        </Typography>
      </Panel>
    </Page>
  );
}

function LineState({line}: {line: OrderLine}): ReactElement {
  return line.delivery_result === 'pending' ? (
    <>
      <ReadyPill ready={line.ready} />
      {line.ready && line.ready_at && (
        <Remark>
          {line.ready_by_name}, <Time at={line.ready_at} />
        </Remark>
      )}
    </>
  ) : (
    <ResultPill line={line} />
  );
}
