import {dayText, type PurchaseLine, type PurchaseOrder} from '@wfs/domain';
import type {ReactElement} from 'react';
import type {Column} from '../ui/columns';
import {EditLink} from '../ui/EditLink';
import {Page} from '../ui/Page';
import {Columns, Fact, Panel} from '../ui/Panel';
import {Pill} from '../ui/Pill';
import {Rows} from '../ui/Rows';
import {useRoutedRecord} from '../ui/useRoutedRecord';
import {countText, Goods, Time} from '../ui/values';
import {Waiting} from '../ui/Waiting';
import {PurchasePill} from './PurchasePill';

const AWAITED: Column<PurchaseLine>[] = [
  {label: 'Product', render: line => <Goods item={line} />},
  {label: 'Ordered', align: 'right', render: line => countText(line.ordered)},
];

const ARRIVED: Column<PurchaseLine>[] = [
  ...AWAITED,
  {
    label: 'Received',
    align: 'right',
    render: ({ordered, received}) => (
      <>
        {received < ordered && (
          <Pill tone="orange">{countText(ordered - received)} short</Pill>
        )}{' '}
        {countText(received)}
      </>
    ),
  },
];

export function PurchasePage(): ReactElement {
  const {data: order, error} = useRoutedRecord<PurchaseOrder>();
  if (!order) {
    return <Waiting error={error} />;
  }
  const isAwaited = order.status === 'awaited';
  return (
    <Page
      title={order.supplier}
      status={<PurchasePill status={order.status} />}
      actions={isAwaited && <EditLink id={order.id} />}>
      <Panel title="Details">
        <Columns>
          <Fact label="Expected">{dayText(order.expected_date)}</Fact>
          <Fact label="Arrived">
            {order.received_at && <Time at={order.received_at} />}
          </Fact>
          <Fact label="Booked in by">{order.received_by_name}</Fact>
        </Columns>
      </Panel>
      <Panel title="Lines">
        <Rows rows={order.lines} columns={isAwaited ? AWAITED : ARRIVED} />
      </Panel>
    </Page>
  );
}
