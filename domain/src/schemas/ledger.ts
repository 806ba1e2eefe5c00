import {Type, type Static} from 'typebox';
import {CHEQUE_STATUSES} from '../finance';
import {Day, Id, Money, OneOf, Price, Timestamp} from './common';

const entry = {
  id: Id,
  customer_id: Id,
  customer_name: Type.String(),
  amount: Money,
};
const entryInput = {customer_id: Id, amount: Price};

const receivable = {due_date: Day, paid: Type.Boolean()};
const cheque = {due_date: Day, status: OneOf(CHEQUE_STATUSES)};
const payment = {paid_at: Timestamp};

/** `GET /office/receivables`, where `?status=` is `paid` or `unpaid`. */
export const Receivable = Type.Object({...entry, ...receivable});
export type Receivable = Static<typeof Receivable>;

/** `PUT /office/receivables/{id}`. A new one is unpaid unless it says otherwise. */
export const ReceivableInput = Type.Partial(
  Type.Object({...entryInput, ...receivable}),
);
export type ReceivableInput = Static<typeof ReceivableInput>;

/** `GET /office/cheques` */
export const Cheque = Type.Object({...entry, ...cheque});
export type Cheque = Static<typeof Cheque>;

/** `PUT /office/cheques/{id}`. A new one is pending unless it says otherwise. */
export const ChequeInput = Type.Partial(
  Type.Object({...entryInput, ...cheque}),
);
export type ChequeInput = Static<typeof ChequeInput>;

/** `GET /office/payments` */
export const Payment = Type.Object({...entry, ...payment});
export type Payment = Static<typeof Payment>;

/** `PUT /office/payments/{id}`. A new one was paid now unless it says otherwise. */
export const PaymentInput = Type.Partial(
  Type.Object({...entryInput, ...payment}),
);
export type PaymentInput = Static<typeof PaymentInput>;
