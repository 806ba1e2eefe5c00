import {expect, it} from 'vitest';
import {deliveryRefusal, withDelivery} from '../src';

const at = hour => `2026-05-04T${hour}:00:00.000Z`;
const order = {
  status: 'dispatched',
  driver_id: 'dana',
  dispatched_at: at(10),
  delivered_at: null,
  lines: ['a', 'b'].map(id => ({
    id,
    delivery_result: 'pending',
    not_taken_reason: null,
  })),
};
const write = (results, finished_at = at(11)) => ({
  finished_at,
  lines: order.lines.map(({id}, index) => ({
    id,
    delivery_result: results[index],
    not_taken_reason: ' Dented ',
  })),
});

it.each([
  [['delivered', 'delivered'], 'delivered'],
  [['delivered', 'not_taken'], 'partial'],
  [['not_taken', 'not_taken'], 'returned'],
])('%j makes the order %s', (results, status) => {
  expect(withDelivery(order, write(results)).status).toBe(status);
});

it('keeps a reason only for a line that was not taken', () => {
  const {lines} = withDelivery(order, write(['delivered', 'not_taken']));
  expect(lines.map(line => line.not_taken_reason)).toEqual([null, 'Dented']);
});

it.each([
  ['09', 10],
  [11, 11],
  [23, 12],
])('holds a Finish at %s:00 between Dispatch and now', (tapped, kept) => {
  const finish = write(['delivered', 'delivered'], at(tapped));
  expect(withDelivery(order, finish, at(12)).delivered_at).toBe(at(kept));
});

it('leaves an order that was cancelled meanwhile as it is', () => {
  const cancelled = {...order, status: 'cancelled'};
  expect(withDelivery(cancelled, write(['delivered', 'delivered']))).toBe(
    cancelled,
  );
});

it.each([
  ['dispatched', 'dana', 'delivery', undefined],
  ['dispatched', 'olga', 'office', undefined],
  ['dispatched', 'dirk', 'delivery', 'reassigned'],
  ['cancelled', 'dana', 'delivery', 'cancelled'],
  ['ready', 'dana', 'delivery', 'not_dispatched'],
  ['partial', 'dana', 'delivery', 'finished'],
])(
  'a %s order finished by %s with %s is refused as %s',
  (status, id, permission, code) => {
    expect(
      deliveryRefusal({...order, status}, {id, permissions: [permission]})
        ?.code,
    ).toBe(code);
  },
);
