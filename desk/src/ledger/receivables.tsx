import {dayText, type Receivable, type ReceivableInput} from '@wfs/domain';
import type {ReactElement} from 'react';
import {Tick} from '../forms/Field';
import {formPage, RecordForm, type Draft} from '../forms/RecordForm';
import {Pill} from '../ui/Pill';
import {RecordList} from '../ui/RecordList';
import {
  entryColumns,
  entryDay,
  EntryFields,
  entryInput,
  openEntry,
  type EntryValues,
} from './entries';

const STATUSES = {unpaid: 'Unpaid', paid: 'Paid'};

const COLUMNS = entryColumns<Receivable>(
  {label: 'Due', render: receivable => dayText(receivable.due_date)},
  {
    label: 'Status',
    render: ({paid}) => (
      <Pill tone={paid ? 'green' : 'amber'}>
        {paid ? STATUSES.paid : STATUSES.unpaid}
      </Pill>
    ),
  },
);

const DRAFT: Draft<Receivable, EntryValues & {paid: boolean}, ReceivableInput> =
  {
    noun: 'Receivable',
    title: receivable => `Receivable from ${receivable.customer_name}`,
    open: receivable => ({
      ...openEntry(receivable, receivable?.due_date),
      paid: receivable?.paid ?? false,
    }),
    toInput: (values, {company}) => ({
      ...entryInput(values, company),
      due_date: entryDay(values),
      paid: values.paid,
    }),
  };

export function ReceivableList(): ReactElement {
  return (
    <RecordList
      columns={COLUMNS}
      searches="customer"
      statuses={STATUSES}
      add="New receivable"
    />
  );
}

export const ReceivableForm = formPage<Receivable>(({record}) => (
  <RecordForm draft={DRAFT} record={record}>
    <EntryFields dayLabel="Due date">
      <Tick name="paid" label="Paid" />
    </EntryFields>
  </RecordForm>
));
