import {
  localDay,
  startOfDay,
  type Payment,
  type PaymentInput,
} from '@wfs/domain';
import type {ReactElement} from 'react';
import {formPage, RecordForm, type Draft} from '../forms/RecordForm';
import {RecordList} from '../ui/RecordList';
import {DayOf} from '../ui/values';
import {
  entryColumns,
  entryDay,
  EntryFields,
  entryInput,
  openEntry,
  type EntryValues,
} from './entries';

const COLUMNS = entryColumns<Payment>({
  label: 'Paid on',
  render: payment => <DayOf at={payment.paid_at} />,
});

const DRAFT: Draft<Payment, EntryValues, PaymentInput> = {
  noun: 'Payment',
  title: payment => `Payment from ${payment.customer_name}`,
  open: (payment, {company}) =>
    openEntry(
      payment,
      localDay(new Date(payment?.paid_at ?? Date.now()), company.time_zone),
    ),
  toInput: (values, {company}) => ({
    ...entryInput(values, company),
    paid_at: startOfDay(entryDay(values), company.time_zone).toISOString(),
  }),
};

export function PaymentList(): ReactElement {
  return <RecordList columns={COLUMNS} searches="customer" add="New payment" />;
}

export const PaymentForm = formPage<Payment>(({record}) => (
  <RecordForm draft={DRAFT} record={record}>
    <EntryFields dayLabel="Paid on" />
  </RecordForm>
));
