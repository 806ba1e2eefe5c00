// What receivables, cheques and payments share: a customer, an amount and a day.
import {
  dayText,
  moneyText,
  parseDay,
  parseMoney,
  type Company,
  type Payment,
} from '@wfs/domain';
import type {ReactElement, ReactNode} from 'react';
import {CustomerField} from '../customers/CustomerField';
import {accepted} from '../forms/checks';
import {DayField} from '../forms/DayField';
import {MoneyField} from '../forms/Field';
import type {Choice} from '../forms/Picker';
import type {Column} from '../ui/columns';
import {Columns, Panel} from '../ui/Panel';
import {Money} from '../ui/values';

type Entry = Omit<Payment, 'paid_at'>;

export interface EntryValues {
  customer: Choice | null;
  amount: string;
  day: string;
}

export function entryColumns<Row extends Entry>(
  ...own: Column<Row>[]
): Column<Row>[] {
  return [
    {label: 'Customer', render: entry => entry.customer_name},
    ...own,
    {
      label: 'Amount',
      align: 'right',
      render: entry => <Money amount={entry.amount} />,
    },
  ];
}

export function openEntry(entry?: Entry, day?: string): EntryValues {
  return {
    customer: entry
      ? {id: entry.customer_id, label: entry.customer_name}
      : null,
    amount: moneyText(entry?.amount ?? ''),
    day: day ? dayText(day) : '',
  };
}

export function entryInput(
  {customer, amount}: EntryValues,
  {currency}: Company,
): {customer_id?: string; amount: string} {
  return {
    customer_id: customer?.id,
    amount: accepted(parseMoney(amount, currency)),
  };
}

export function entryDay({day}: EntryValues): string {
  return accepted(parseDay(day));
}

export function EntryFields({
  dayLabel,
  children,
}: {
  dayLabel: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Panel title="Details">
      <Columns>
        <CustomerField />
        <MoneyField name="amount" label="Amount" />
        <DayField name="day" label={dayLabel} />
        {children}
      </Columns>
    </Panel>
  );
}
