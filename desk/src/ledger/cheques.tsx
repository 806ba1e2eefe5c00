import {
  CHEQUE_STATUSES,
  dayText,
  type Cheque,
  type ChequeInput,
  type ChequeStatus,
} from '@wfs/domain';
import type {ReactElement} from 'react';
import {Field} from '../forms/Field';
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

const LABELS = {pending: 'Pending', cleared: 'Cleared', bounced: 'Bounced'};
const TONES = {pending: 'amber', cleared: 'green', bounced: 'red'} as const;

const COLUMNS = entryColumns<Cheque>(
  {label: 'Due', render: cheque => dayText(cheque.due_date)},
  {
    label: 'Status',
    render: ({status}) => <Pill tone={TONES[status]}>{LABELS[status]}</Pill>,
  },
);

const DRAFT: Draft<Cheque, EntryValues & {status: ChequeStatus}, ChequeInput> =
  {
    noun: 'Cheque',
    title: cheque => `Cheque from ${cheque.customer_name}`,
    open: cheque => ({
      ...openEntry(cheque, cheque?.due_date),
      status: cheque?.status ?? 'pending',
    }),
    toInput: (values, {company}) => ({
      ...entryInput(values, company),
      due_date: entryDay(values),
      status: values.status,
    }),
  };

export function ChequeList(): ReactElement {
  return (
    <RecordList
      columns={COLUMNS}
      searches="customer"
      statuses={LABELS}
      add="New cheque"
    />
  );
}

export const ChequeForm = formPage<Cheque>(({record}) => (
  <RecordForm draft={DRAFT} record={record}>
    <EntryFields dayLabel="Due date">
      <Field
        name="status"
        label="Status"
        select
        slotProps={{select: {native: true}}}>
        {CHEQUE_STATUSES.map(status => (
          <option key={status} value={status}>
            {LABELS[status]}
          </option>
        ))}
      </Field>
    </EntryFields>
  </RecordForm>
));
