import type {DueRow, Payment} from '@wfs/domain';
import type {ReactElement} from 'react';
import {formatDay, formatRecent} from '../../utils/dates';
import {RecordCard} from '../Answers/RecordCard';

const DUE_LOOKS = {
  receivable: {pill: 'Receivable', tone: 'orange'},
  cheque: {pill: 'Cheque', tone: 'blue'},
} as const;

export function PaymentCard({row}: {row: Payment}): ReactElement {
  return (
    <RecordCard
      tone="green"
      title={row.customer_name}
      note={`Paid ${formatRecent(row.paid_at)}`}
      amount={row.amount}
    />
  );
}

export function DueCard({row}: {row: DueRow}): ReactElement {
  return (
    <RecordCard
      {...DUE_LOOKS[row.kind]}
      title={row.customer_name}
      note={`Due ${formatDay(row.due_date)}`}
      amount={row.amount}
    />
  );
}
