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
];
