import {counts} from '../counts/collection';
import {refusedDeliveries} from '../delivery/refused';
import {cheques, payments, receivables} from '../ledger/collections';
import {photos} from '../photos/collection';
import {purchaseOrders} from '../receiving/collection';
import type {Collection, Writable} from './collection';
import {customers} from './customers';
import {orders} from './orders/collection';
import {products} from './products/collection';
import {users} from './users';

export type AnyCollection = Collection<{id: string}>;
export type AnyWritable = AnyCollection & Writable<object>;

export const COLLECTIONS: readonly (AnyCollection | AnyWritable)[] = [
  users,
  customers,
  products,
  orders,
  purchaseOrders,
  receivables,
  cheques,
  payments,
  counts,
  photos,
  refusedDeliveries,
];
