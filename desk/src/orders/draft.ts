import {
  parseCount,
  parseMoney,
  type OfficeOrderInput,
  type Order,
} from '@wfs/domain';
import {RequestError} from '../api/http';
import {readPage} from '../api/records';
import {accepted} from '../forms/checks';
import type {Choice} from '../forms/Picker';
import type {Draft} from '../forms/RecordForm';
import {lineIds, storedLine, type LineDraft} from '../lines/draft';
import {numberAfter} from './numbers';

export interface OrderValues {
  number: string;
  customer: Choice | null;
  driver: Choice | null;
  notes: string;
  lines: LineDraft[];
}

export async function suggestNumber(): Promise<string> {
  const {items} = await readPage<Order>('orders', {limit: 1});
  return numberAfter(items[0]?.number ?? '1000');
}

/** The server allows a number twice, but two clerks who start together are offered the same one. */
async function refuseUsedNumber(id: string, number: string): Promise<void> {
  const {items} = await readPage<Order>('orders', {q: number});
  const twin = items.find(order => order.number === number && order.id !== id);
  if (twin) {
    throw new RequestError({
      code: 'number_taken',
      field: 'number',
      message: `An order for ${twin.customer.name} already has this number.`,
    });
  }
}

/** `current` is the order as it now stands, which decides what may still be sent. */
export function orderDraft(
  current: Order | undefined,
  suggested: string,
): Draft<Order, OrderValues, OfficeOrderInput> {
  return {
    noun: 'Order',
    title: order => `Edit order ${order.number}`,

    open: order => ({
      number: order?.number ?? suggested,
      customer: order
        ? {id: order.customer_id, label: order.customer.name}
        : null,
      driver: order?.driver_id
        ? {id: order.driver_id, label: order.driver_name ?? ''}
        : null,
      notes: order?.notes ?? '',
      lines: order?.lines.map(line => storedLine(line, line.quantity)) ?? [],
    }),

    toInput: ({number, customer, driver, notes, lines}, {company}) => ({
      notes,
      driver_id: driver?.id ?? null,
      ...(current?.status !== 'dispatched' && {
        number: number.trim(),
        customer_id: customer?.id,
        lines: lines.map(line => ({
          ...lineIds(line),
          quantity: accepted(parseCount(line.quantity)),
          unit_price: accepted(parseMoney(line.unit_price, company.currency)),
        })),
      }),
    }),

    async beforeSave(id, {number}) {
      if (number && number !== current?.number) {
        await refuseUsedNumber(id, number);
      }
    },
  };
}
