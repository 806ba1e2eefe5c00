import {describe, expect, it} from 'vitest';
import {
  fellLow,
  isProductLow,
  parseCount,
  receiptProblem,
  receiptRefusal,
  receivedLines,
} from '../src';

describe('a typed count', () => {
  it.each([
    [' 012 ', 12],
    ['999999', 999999],
    ['0', 0],
    ['1\u202f200', 1200],
    ["1'200", 1200],
  ])('%j is %i', (typed, value) => {
    expect(parseCount(typed)).toEqual({value});
  });

  it.each([
    ['1000000', 'above 999,999'],
    ['1,5', 'not a whole number'],
    ['1.200', 'could be 1200 or 1.2'],
    ['-1', 'below 0'],
    ['', 'Enter a number'],
    ['1e3', 'not a whole number'],
    ['1 2', 'not a whole number'],
  ])('%j is refused: %s', (typed, reason) => {
    expect(parseCount(typed)).toEqual({error: expect.stringContaining(reason)});
  });
});

describe('low stock', () => {
  it('begins at the minimum', () => {
    expect(isProductLow({stock: 5, min_stock: 5, variants: []})).toBe(true);
    expect(isProductLow({stock: 6, min_stock: 5, variants: []})).toBe(false);
  });

  it('takes only one low combination', () => {
    expect(
      isProductLow({
        stock: 52,
        min_stock: 5,
        variants: [{stock: 50}, {stock: 2}],
      }),
    ).toBe(true);
  });

  it('is announced only on crossing the threshold', () => {
    expect([fellLow(6, 5, 5), fellLow(5, 4, 5), fellLow(9, 6, 5)]).toEqual([
      true,
      false,
      false,
    ]);
  });
});

describe('receiving', () => {
  const lines = [
    {id: 'a', ordered: 10},
    {id: 'b', ordered: 4},
  ];
  const sent = received =>
    Object.entries(received).map(([id, units]) => ({id, received: units}));

  it.each([
    [{status: 'received'}, [10, 4]],
    [{status: 'short', lines: sent({b: 4, a: 7})}, [7, 4]],
    [{status: 'short', lines: sent({a: 0, b: 0})}, [0, 0]],
  ])('%j books %j', (receipt, units) => {
    expect(receiptProblem(lines, receipt)).toBeNull();
    expect(receivedLines(lines, receipt).map(line => line.received)).toEqual(
      units,
    );
  });

  it.each([
    ['short', {a: 10, b: 4}, 'lines'],
    ['short', {a: 7}, 'lines'],
    ['short', {a: 7, b: 5}, 'lines.1.received'],
    ['short', {a: 7, c: 4}, 'lines.1.id'],
    ['received', {a: 7, b: 4}, 'status'],
  ])('%s with %j is wrong in %s', (status, received, field) => {
    expect(receiptProblem(lines, {status, lines: sent(received)})?.field).toBe(
      field,
    );
  });

  it('happens once, and only for the version on screen', () => {
    expect(receiptRefusal({status: 'awaited', version: 2}, 2)).toBeNull();
    expect(receiptRefusal({status: 'awaited', version: 2}, 1)?.code).toBe(
      'stale_purchase_order',
    );
    expect(receiptRefusal({status: 'short', version: 2})?.code).toBe(
      'already_received',
    );
  });
});
