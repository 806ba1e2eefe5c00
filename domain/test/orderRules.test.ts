import {describe, expect, test} from 'vitest';
import {
  canSeeOrder,
  dispatchRefusal,
  judgeReady,
  readyRefusal,
  statusFromDelivery,
} from '../src';

describe('a Ready write', () => {
  const order = {
    status: 'preparing',
    line_count: 2,
    ready_count: 1,
    lines: [
      {id: 'a', rev: 3, ready: true},
      {id: 'b', rev: 0, ready: false},
    ],
  };
  const judge = (ready, lines, state = order) =>
    judgeReady(state, {ready, lines}, {id: 'u', display_name: 'Uma'}, 'now');

  test('raises the rev by one, records who and when, and completes the order', () => {
    expect(judge(true, [{id: 'b', rev: 0}])).toEqual({
      accepted: [
        {
          id: 'b',
          rev: 1,
          ready: true,
          ready_by: 'u',
          ready_by_name: 'Uma',
          ready_at: 'now',
        },
      ],
      refused: [],
      ready_count: 2,
      status: 'ready',
    });
  });

  test('does not count a ready line twice, and unmarking forgets who marked it', () => {
    expect(judge(true, [{id: 'a', rev: 3}]).ready_count).toBe(1);
    expect(judge(false, [{id: 'a', rev: 3}])).toMatchObject({
      ready_count: 0,
      accepted: [{rev: 4, ready_by: null, ready_at: null}],
    });
  });

  test('is judged line by line', () => {
    expect(
      judge(true, [
        {id: 'a', rev: 2},
        {id: 'b', rev: 0},
        {id: 'gone', rev: 0},
      ]),
    ).toMatchObject({
      accepted: [{id: 'b'}],
      refused: ['a', 'gone'],
    });
  });

  test.each(['dispatched', 'delivered', 'cancelled'])(
    'changes nothing in a %s order',
    status => {
      expect(judge(true, [{id: 'b', rev: 0}], {...order, status})).toEqual({
        accepted: [],
        refused: ['b'],
        ready_count: 1,
        status,
      });
      expect(readyRefusal(status).code).toBe('order_closed');
    },
  );
});

test.each([
  ['ready', 5, undefined],
  ['ready', undefined, undefined],
  ['ready', 4, 'stale_order'],
  ['preparing', 5, 'not_ready'],
  ['dispatched', 4, 'order_closed'],
])(
  'Dispatch of a %s order at version 5, seen at %s, meets %s',
  (status, seen, code) => {
    expect(dispatchRefusal({status, version: 5}, seen)?.code).toBe(code);
  },
);

test.each([
  [['delivered', 'delivered'], 'delivered'],
  [['delivered', 'not_taken'], 'partial'],
  [['not_taken', 'not_taken'], 'returned'],
])('the results %j make an order %s', (results, status) => {
  expect(
    statusFromDelivery(results.map(delivery_result => ({delivery_result}))),
  ).toBe(status);
});

test.each([
  ['orders', null, true],
  ['delivery', 'me', true],
  ['delivery', 'other', false],
  ['office', 'me', false],
])(
  'with %s, an order driven by %s is visible: %s',
  (permission, driver_id, visible) => {
    expect(
      canSeeOrder({id: 'me', permissions: [permission]}, {driver_id}),
    ).toBe(visible);
  },
);
