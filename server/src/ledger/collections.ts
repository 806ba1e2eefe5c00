import {CHEQUE_STATUSES, type ChequeStatus} from '@wfs/domain';
import {
  Cheque,
  ChequeInput,
  OneOf,
  Payment,
  PaymentInput,
  Receivable,
  ReceivableInput,
} from '@wfs/domain/schemas';
import {sql} from 'kysely';
import {Type} from 'typebox';
import type {Collection, Writable} from '../office/collection';
import {required} from '../office/input';
import {listEntries, saveEntries} from './entries';

export const receivables: Collection<Receivable, {status: 'paid' | 'unpaid'}> &
  Writable<ReceivableInput> = {
  name: 'receivables',
  permission: 'finance',
  item: Receivable,
  input: ReceivableInput,
  filters: {status: Type.Optional(OneOf(['paid', 'unpaid']))},

  list: (db, actor, {status, ...query}) => {
    const conditions = status
      ? [sql<boolean>`paid = ${status === 'paid'}`]
      : [];
    return listEntries(db, actor, 'receivables', query, conditions);
  },

  save: (write, items) =>
    saveEntries(write, 'receivables', items, (entry, input, stored) => ({
      ...entry,
      due_date: required('due_date', input.due_date ?? stored?.due_date),
      paid: input.paid ?? stored?.paid ?? false,
    })),
};

export const cheques: Collection<Cheque, {status: ChequeStatus}> &
  Writable<ChequeInput> = {
  name: 'cheques',
  permission: 'finance',
  item: Cheque,
  input: ChequeInput,
  filters: {status: Type.Optional(OneOf(CHEQUE_STATUSES))},

  list: (db, actor, {status, ...query}) => {
    const conditions = status ? [sql<boolean>`status = ${status}`] : [];
    return listEntries(db, actor, 'cheques', query, conditions);
  },

  save: (write, items) =>
    saveEntries(write, 'cheques', items, (entry, input, stored) => ({
      ...entry,
      due_date: required('due_date', input.due_date ?? stored?.due_date),
      status: input.status ?? stored?.status ?? 'pending',
    })),
};

export const payments: Collection<Payment> & Writable<PaymentInput> = {
  name: 'payments',
  permission: 'finance',
  item: Payment,
  input: PaymentInput,

  list: (db, actor, query) => listEntries(db, actor, 'payments', query, []),

  save: (write, items) =>
    saveEntries(write, 'payments', items, (entry, input, stored) => ({
      ...entry,
      paid_at: new Date(
        input.paid_at ?? stored?.paid_at ?? write.at,
      ).toISOString(),
    })),
};
