import {expect, test} from 'vitest';
import {orderTotal} from '../src';

test.each([
  {lines: [[1, '1.005']], total: '1.01'},
  {lines: [[3, '23.375']], total: '70.13'},
  {
    lines: [
      [1, '0.10'],
      [1, '0.20'],
    ],
    total: '0.30',
  },
  {
    lines: [
      [1, '0.004'],
      [1, '0.004'],
    ],
    total: '0.01',
  },
  {lines: [[999_999, '9999999999.9999']], total: '9999989999999900.00'},
])('a total is exact, and rounded once, half up: $total', ({lines, total}) => {
  expect(
    orderTotal(lines.map(([quantity, unit_price]) => ({quantity, unit_price}))),
  ).toBe(total);
});
