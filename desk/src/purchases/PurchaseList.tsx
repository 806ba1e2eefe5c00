import {dayText, PURCHASE_STATUS_LABELS, type PurchaseOrder} from '@wfs/domain';
import type {ReactElement} from 'react';
import type {Column} from '../ui/columns';
import {RecordList} from '../ui/RecordList';
import {PurchasePill} from './PurchasePill';

const COLUMNS: Column<PurchaseOrder>[] = [
  {label: 'Supplier', render: order => order.supplier},
  {label: 'Expected', render: order => dayText(order.expected_date)},
  {label: 'Status', render: order => <PurchasePill status={order.status} />},
  {label: 'Lines', align: 'right', render: order => order.lines.length},
];

export function PurchaseList(): ReactElement {
  return (
    <RecordList
      columns={COLUMNS}
      searches="supplier"
      statuses={PURCHASE_STATUS_LABELS}
      add="New purchase order"
    />
  );
}
