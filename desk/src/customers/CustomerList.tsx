import type {Customer} from '@wfs/domain';
import type {ReactElement} from 'react';
import type {Column} from '../ui/columns';
import {RecordList} from '../ui/RecordList';
import {addressLine} from './CustomerField';

const COLUMNS: Column<Customer>[] = [
  {label: 'Name', render: customer => customer.name},
  {label: 'Phone', render: customer => customer.phone},
  {label: 'Address', render: addressLine},
  {label: 'Country', render: customer => customer.country},
];

export function CustomerList(): ReactElement {
  return <RecordList columns={COLUMNS} searches="name" add="New customer" />;
}
